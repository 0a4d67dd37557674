import { meanBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { solveOrienteering } from '../../src/features/walks/orienteering/solveOrienteering';
import { solveReferenceInstances } from '../support/orienteering';

const results = solveReferenceInstances(process.env.DATA_DIRECTORY, solveOrienteering);

test.each(results)('$name stays within its cost limit', ({ cost, costLimit }) => {
  expect(cost).toBeLessThanOrEqual(costLimit);
});

test.each(results)('$name scores within 12% of the reference', ({ gapPercent }) => {
  expect(gapPercent).toBeLessThanOrEqual(12);
});

test('the mean score is within 3% of the reference', () => {
  expect(meanBy(results, ({ gapPercent }) => gapPercent)).toBeLessThanOrEqual(3);
});
