import { LANGUAGES } from '@tour-guide/contracts';
import { expect, test } from 'vitest';
import { evaluateCase } from '../../eval/evaluateCase';
import { createEvaluationCases } from '../../eval/evaluationCases';
import { createModelTestApp } from '../support/createModelTestApp';
import { createErrorBehavior } from '../support/startModelServer';
import { useTestDatabase } from '../support/useTestDatabase';

const database = await useTestDatabase();

async function evaluateKind(kind, appOptions = { behavior: { text: 'It was built in 1620.' } }) {
  const { app } = await createModelTestApp(database.url, appOptions);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const evaluationCase = createEvaluationCases('en').find((candidate) => candidate.kind === kind);
  return evaluateCase(evaluationCase, { url, length: 'standard' });
}

test.each(LANGUAGES)('uses the same famous sights in %s', (language) => {
  const famousCases = createEvaluationCases(language).filter(({ kind }) => kind === 'famous');

  expect(famousCases.map(({ sight }) => sight.id)).toEqual([
    'bundled:rome-pantheon',
    'bundled:kyoto-kiyomizu-dera',
  ]);
});

test('reports a year in the narration of a name-only sight', async () => {
  const { measurement } = await evaluateKind('name-only');

  expect(measurement.failedChecks).toContain('years');
});

test('does not check the years of a famous sight that has no source', async () => {
  const { measurement } = await evaluateKind('famous');

  expect(measurement.failedChecks).not.toContain('years');
});

test.each([
  ['generation_failed', { finishReason: 'length' }],
  ['rate_limited', createErrorBehavior(429, { 'retry-after': '3600' })],
])('reports the failure %s', async (expectedFailure, behavior) => {
  expect((await evaluateKind('obscure', { behavior })).failure).toBe(expectedFailure);
});
