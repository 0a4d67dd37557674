import { createSampleSight } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const SIGHT = createSampleSight();

/** Opens the sheet and lets `elapsedMs` pass, with a model that takes 5 s. */
async function openSheet({ elapsedMs, failure }: { elapsedMs: number; failure?: 'busy' }) {
  const runtime = await startTourRuntime();
  runtime.narrationService.setBehavior({ delayMs: 5_000, failure });
  runtime.tourPrefetcher.schedulePrefetch(SIGHT);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const getPrefetchFlags = () =>
    runtime.narrationService.requests.map(({ isPrefetch }) => isPrefetch ?? false);
  return { ...runtime, getPrefetchFlags };
}

test('requests only the details during the first second', async () => {
  const { narrationService, placesService } = await openSheet({ elapsedMs: 999 });

  expect(placesService.requests.details).toEqual([
    { id: 'bundled:rome-pantheon', language: 'en', narrationLength: 'standard' },
  ]);
  expect(narrationService.requests).toEqual([]);
});

test('starts a generation marked as a prefetch after 1 s', async () => {
  const { getPrefetchFlags } = await openSheet({ elapsedMs: 1_000 });

  expect(getPrefetchFlags()).toEqual([true]);
});

test('a finished prefetch is not listed, stored or spoken', async () => {
  const { speechService, storageService, tourStore } = await openSheet({ elapsedMs: 10_000 });

  expect(tourStore.getTours()).toEqual([]);
  expect(storageService.items.size).toBe(0);
  expect(speechService.utterances).toEqual([]);
});

test('an address that arrives in the first second reaches the prompt without delaying it', async () => {
  const { narrationService, tourPrefetcher } = await openSheet({ elapsedMs: 500 });

  tourPrefetcher.schedulePrefetch({ ...SIGHT, address: 'Via Nuova' });
  await jest.advanceTimersByTimeAsync(500);

  expect(narrationService.requests[0].user).toContain('Address: Via Nuova');
});

describe('"Listen"', () => {
  test.each([
    [4_000, 2_000],
    [60_000, 0],
  ])('after %i ms joins the prefetch, and speech starts %i ms later', async (elapsedMs, expectedWaitMs) => {
    const { getPrefetchFlags, speechService, tourGenerator } = await openSheet({ elapsedMs });

    tourGenerator.listenToSight(SIGHT);
    await jest.advanceTimersByTimeAsync(expectedWaitMs);

    expect(speechService.getCurrentText()).toBe('This is a sample story.');
    expect(getPrefetchFlags()).toEqual([true]);
  });

  test('in the first second makes one ordinary request', async () => {
    const { getPrefetchFlags, tourGenerator } = await openSheet({ elapsedMs: 500 });

    tourGenerator.listenToSight(SIGHT);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPrefetchFlags()).toEqual([false]);
  });

  test.each([
    ['has failed', 10_000],
    ['fails after it was joined', 2_000],
  ])('makes an ordinary request when the prefetch %s', async (_name, elapsedMs) => {
    const { getPrefetchFlags, narrationService, tourGenerator, tourStore } = await openSheet({
      elapsedMs,
      failure: 'busy',
    });
    narrationService.setBehavior({});

    tourGenerator.listenToSight(SIGHT);
    await jest.advanceTimersByTimeAsync(4_000);

    expect(getPrefetchFlags()).toEqual([true, false]);
    expect(tourStore.getTours()).toMatchObject([{ status: 'ready' }]);
  });

  test('does not use a prefetch in another language', async () => {
    const { narrationService, settingsStore, tourGenerator } = await openSheet({ elapsedMs: 10_000 });
    settingsStore.updateSettings({ language: 'ja' });

    tourGenerator.listenToSight(SIGHT);
    await flushPromises();

    expect(narrationService.requests[1].system).toContain('Write in Japanese');
  });
});

describe('cancellation', () => {
  test('closing the sheet in the first second prevents the request', async () => {
    const { narrationService, tourPrefetcher } = await openSheet({ elapsedMs: 500 });

    tourPrefetcher.cancelPrefetch();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(narrationService.requests).toEqual([]);
  });

  test('closing the sheet aborts the request', async () => {
    const { narrationService, tourPrefetcher } = await openSheet({ elapsedMs: 2_000 });

    tourPrefetcher.cancelPrefetch();

    expect(narrationService.requests[0].signal?.aborted).toBe(true);
  });

  test("another sight's sheet replaces the running prefetch", async () => {
    const { narrationService, tourPrefetcher } = await openSheet({ elapsedMs: 2_000 });

    tourPrefetcher.schedulePrefetch(createSampleSight({ id: 'osm:n2' }));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(narrationService.requests.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
  });
});

test.each([
  ['while offline', { isOnline: false, tours: [] }],
  ['for a reusable tour', { isOnline: true, tours: [createReadyTour()] }],
])('does not run %s', async (_name, { isOnline, tours }) => {
  const { narrationService, networkService, tourPrefetcher } = await startTourRuntime({ tours });
  networkService.setOnline(isOnline);

  tourPrefetcher.schedulePrefetch(SIGHT);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(narrationService.requests).toEqual([]);
});
