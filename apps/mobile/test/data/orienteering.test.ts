import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { meanBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createEuclideanProblem, getTotalCost, getTotalScore } from '../../dev/fixtures/orienteering';
import { solveOrienteering } from '../../src/domain/orienteering';

const instances = JSON.parse(readFileSync(join(process.env.DATA_DIRECTORY, 'orienteering.json'), 'utf8'));

const results = instances.map(({ name, nodes, costLimit, referenceScore }) => {
  const problem = createEuclideanProblem(nodes, { costLimit, isRoundTrip: true });
  const route = solveOrienteering(problem);
  const gapPercent = 100 * (1 - getTotalScore(problem, route) / referenceScore);
  return { name, costLimit, cost: getTotalCost(problem, route), gapPercent };
});

test.each(results)('$name stays within its cost limit', ({ cost, costLimit }) => {
  expect(cost).toBeLessThanOrEqual(costLimit);
});

test.each(results)('$name scores within 12% of the reference', ({ gapPercent }) => {
  expect(gapPercent).toBeLessThanOrEqual(12);
});

test('the mean score is within 3% of the reference', () => {
  expect(meanBy(results, ({ gapPercent }) => gapPercent)).toBeLessThanOrEqual(3);
});
