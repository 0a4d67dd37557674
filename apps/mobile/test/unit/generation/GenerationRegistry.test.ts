import { createSampleSight } from '../../../dev/fixtures/sights';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const REQUEST = { sight: createSampleSight(), language: 'en', length: 'standard' } as const;

/** Each function joins the generation of REQUEST, and returns the function that leaves it. */
const JOIN_FUNCTIONS = {
  listen({ tourGenerator, tourStore }) {
    const { tourId } = tourGenerator.listenToSight(REQUEST.sight);
    return () => tourStore.deleteTour(tourId);
  },
  prefetch({ tourPrefetcher }) {
    tourPrefetcher.schedulePrefetch(REQUEST.sight);
    return () => tourPrefetcher.cancelPrefetch();
  },
  download({ tourDownloader }) {
    const controller = new AbortController();
    tourDownloader.downloadTour(REQUEST, controller.signal);
    return () => controller.abort();
  },
};

describe.each([
  ['prefetch', 'listen'],
  ['prefetch', 'download'],
  ['listen', 'download'],
  ['download', 'listen'],
  ['download', 'download'],
  ['download', 'prefetch'],
])('%s, then %s', (firstName, secondName) => {
  async function joinBoth() {
    const runtime = await startTourRuntime();
    runtime.narrationService.setBehavior({ delayMs: 5_000 });
    const leaveFirst = JOIN_FUNCTIONS[firstName](runtime);
    await jest.advanceTimersByTimeAsync(1_500);
    const leaveSecond = JOIN_FUNCTIONS[secondName](runtime);
    await jest.advanceTimersByTimeAsync(1_500);
    return { ...runtime, leaveFirst, leaveSecond };
  }

  test('make one request and one tour', async () => {
    const { narrationService, tourStore } = await joinBoth();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(narrationService.requests).toHaveLength(1);
    expect(tourStore.getTours()).toMatchObject([{ status: 'ready' }]);
  });

  test('keep the request when the first leaves', async () => {
    const { leaveFirst, narrationService } = await joinBoth();

    leaveFirst();
    await jest.advanceTimersByTimeAsync(0);

    expect(narrationService.requests.map(({ signal }) => signal.aborted)).toEqual([false]);
  });

  test('abort the request when both leave', async () => {
    const { leaveFirst, leaveSecond, narrationService } = await joinBoth();

    leaveFirst();
    leaveSecond();
    await jest.advanceTimersByTimeAsync(0);

    expect(narrationService.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});

test('"Listen" gets a narration although it joined a download that fails for lack of details', async () => {
  const runtime = await startTourRuntime();
  runtime.placesService.setBehavior({ delayMs: 1_000, failure: 'failed' });
  JOIN_FUNCTIONS.download(runtime);

  JOIN_FUNCTIONS.listen(runtime);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(runtime.tourStore.getTours()).toMatchObject([{ status: 'ready', detailsStatus: 'missing' }]);
});
