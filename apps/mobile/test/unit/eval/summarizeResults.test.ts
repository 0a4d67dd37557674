import { summarizeResults } from '../../../eval/summarizeResults';

const FAILED_RESULT = { failure: 'timeout', measurement: null };

function createResult(overrides = {}) {
  const measurement = {
    latencyMs: 1_000,
    isRightLanguage: true,
    lengthRatio: 1,
    hasMarkup: false,
    unsupportedYears: [],
  };
  return { failure: null, measurement: { ...measurement, ...overrides } };
}

test.each([
  ['right language', '1/2', { isRightLanguage: false }],
  ['right length', '1/2', { lengthRatio: 0.69 }],
  ['right length', '1/2', { lengthRatio: 1.31 }],
  ['length ratio', 1.25, { lengthRatio: 1.5 }],
  ['no markup', '1/2', { hasMarkup: true }],
  ['years supported', '1/2', { unsupportedYears: [1620] }],
  ['years supported', '1/1', { unsupportedYears: null }],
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
