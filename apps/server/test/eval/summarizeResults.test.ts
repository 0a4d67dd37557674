import { expect, test } from 'vitest';
import { summarizeResults } from '../../eval/summarizeResults';

const FAILED_RESULT = { failure: 'timeout', measurement: null };

function createResult(overrides = {}) {
  const measurement = { latencyMs: 1_000, lengthRatio: 1, failedChecks: [] };
  return { failure: null, measurement: { ...measurement, ...overrides } };
}

test.each([
  ['right language', '1/2', { failedChecks: ['language'] }],
  ['right length', '1/2', { failedChecks: ['length'] }],
  ['length ratio', 1.25, { lengthRatio: 1.5 }],
  ['no markup', '1/2', { failedChecks: ['markup'] }],
  ['no loop', '1/2', { failedChecks: ['repetition'] }],
  ['years supported', '1/2', { failedChecks: ['years'] }],
  ['median ms', 3_000, { latencyMs: 5_000 }],
  ['max ms', 5_000, { latencyMs: 5_000 }],
])('"%s" is %s for a good narration and one with %j', (column, expectedValue, overrides) => {
  expect(summarizeResults([createResult(), createResult(overrides)])[column]).toBe(expectedValue);
});

test('counts a failed request under "answered" only', () => {
  expect(summarizeResults([createResult(), FAILED_RESULT])).toMatchObject({
    answered: '1/2',
    'right language': '1/1',
  });
});

test('reports no measure when every request failed', () => {
  expect(summarizeResults([FAILED_RESULT])).toEqual({ answered: '0/1' });
});
