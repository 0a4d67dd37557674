import { LANGUAGES } from '@tour-guide/contracts';
import { createFakeNarrationService } from '../../../dev/fakes/createFakeNarrationService';
import { createFakePlacesService } from '../../../dev/fakes/createFakePlacesService';
import { evaluateCase } from '../../../eval/evaluateCase';
import { createEvaluationCases } from '../../../eval/evaluationCases';

function createServices(narrationBehavior = {}) {
  const narrationService = createFakeNarrationService(narrationBehavior);
  narrationService.setText('It was built in 1620.');
  return { narrationService, placesService: createFakePlacesService() };
}

function evaluateKind(kind, services) {
  const evaluationCase = createEvaluationCases('en').find((candidate) => candidate.kind === kind);
  return evaluateCase(evaluationCase, 'standard', services);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(LANGUAGES)('uses the same famous sights in %s', (language) => {
  const famousCases = createEvaluationCases(language).filter(({ kind }) => kind === 'famous');

  expect(famousCases.map(({ sight }) => sight.id)).toEqual([
    'bundled:rome-pantheon',
    'bundled:kyoto-kiyomizu-dera',
  ]);
});

test('reports a year in the narration of a name-only sight', async () => {
  const { measurement } = await evaluateKind('name-only', createServices());

  expect(measurement.unsupportedYears).toEqual([1620]);
});

test("checks the years of a famous sight against the server's source", async () => {
  const services = createServices();
  const source = { title: 'Pantheon', language: 'en', text: 'Its towers date from 1620.' };
  services.placesService.setDetails('bundled:rome-pantheon', { sources: [source] });

  const { measurement } = await evaluateKind('famous', services);

  expect(measurement.unsupportedYears).toEqual([]);
});

test('does not check the years of a famous sight that has no source', async () => {
  const services = createServices();
  services.placesService.setDetails('bundled:rome-pantheon', { sources: [] });

  const { measurement } = await evaluateKind('famous', services);

  expect(measurement.unsupportedYears).toBeNull();
});

test('generates without a source when the details request fails', async () => {
  const services = createServices();
  services.placesService.setBehavior({ failure: 'failed' });

  const { measurement } = await evaluateKind('famous', services);

  expect(measurement.sourceCount).toBe(0);
});

test('sends no request until Retry-After has passed', async () => {
  const services = createServices({ failure: 'busy', retryAfterMs: 20_000 });

  void evaluateKind('obscure', services);
  await jest.advanceTimersByTimeAsync(19_999);

  expect(services.narrationService.requests).toHaveLength(1);
});

test('excludes the wait for Retry-After from the latency', async () => {
  const services = createServices({ failure: 'busy', retryAfterMs: 20_000 });

  const resultPromise = evaluateKind('obscure', services);
  await jest.advanceTimersByTimeAsync(1);
  services.narrationService.setBehavior({ delayMs: 3_000 });
  await jest.runAllTimersAsync();

  expect((await resultPromise).measurement.latencyMs).toBe(3_000);
});

test('does not wait for a daily limit', async () => {
  const { failure } = await evaluateKind(
    'obscure',
    createServices({ failure: 'busy', retryAfterMs: 3_600_000 }),
  );

  expect(failure).toBe('rate-limited');
});

test.each([
  ['rate-limited', { failure: 'busy', retryAfterMs: 1_000 }],
  ['busy', { failure: 'busy' }],
  ['failed', { failure: 'failed' }],
  ['timeout', { delayMs: 31_000 }],
])('reports the failure %s for a server that behaves as %j', async (expectedFailure, behavior) => {
  const resultPromise = evaluateKind('obscure', createServices(behavior));
  await jest.runAllTimersAsync();

  expect((await resultPromise).failure).toBe(expectedFailure);
});
