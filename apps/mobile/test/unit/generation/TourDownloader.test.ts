import { createSampleDetails, createSampleSight } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const REQUEST = { sight: createSampleSight(), language: 'en', length: 'standard' } as const;
const UNSOURCED_TOUR = createReadyTour({
  sources: [],
  detailsStatus: 'partial',
  createdAt: '2020-01-01T00:00:00.000Z',
});
const { signal } = new AbortController();

test('resolves when the tour and its photo are stored', async () => {
  const { tourDownloader, tourStore } = await startTourRuntime();

  const result = await tourDownloader.downloadTour(REQUEST, signal);

  const [tour] = tourStore.getTours();
  expect(result).toEqual({ status: 'ready', tourId: tour.id });
  expect(tour).toMatchObject({ status: 'ready', photoFileName: `${tour.id}.jpg` });
});

test('plays nothing', async () => {
  const { speechService, tourDownloader } = await startTourRuntime();

  await tourDownloader.downloadTour(REQUEST, signal);
  await flushPromises();

  expect(speechService.utterances).toEqual([]);
});

test('a failure reports retryAfterMs and leaves no tour', async () => {
  const { narrationService, tourDownloader, tourStore } = await startTourRuntime();
  narrationService.setBehavior({ failure: 'busy', retryAfterMs: 20_000 });

  const result = await tourDownloader.downloadTour(REQUEST, signal);

  expect(result).toEqual({ status: 'failed', failure: 'busy', retryAfterMs: 20_000, isTransient: true });
  expect(tourStore.getTours()).toEqual([]);
});

test('fails as offline without a connection', async () => {
  const { networkService, tourDownloader } = await startTourRuntime();
  networkService.setOnline(false);

  expect(await tourDownloader.downloadTour(REQUEST, signal)).toMatchObject({ failure: 'offline' });
});

test('cancelling aborts the request', async () => {
  const { narrationService, tourDownloader } = await startTourRuntime();
  narrationService.setBehavior({ delayMs: 5_000 });
  const controller = new AbortController();
  const download = tourDownloader.downloadTour(REQUEST, controller.signal);
  await flushPromises();

  controller.abort();

  expect(await download).toEqual({ status: 'cancelled' });
  expect(narrationService.requests[0].signal?.aborted).toBe(true);
});

test('reuses a ready tour and adds its missing photo', async () => {
  const tour = createReadyTour({ photoCredit: createSampleDetails().photo });
  const { tourDownloader, tourStore } = await startTourRuntime({ tours: [tour] });

  await tourDownloader.downloadTour(REQUEST, signal);

  expect(tourStore.getTours()).toEqual([{ ...tour, photoFileName: 'tour-1.jpg' }]);
});

describe('during a download that takes 5 s', () => {
  async function startDownload(callerSignal = signal) {
    const runtime = await startTourRuntime();
    runtime.narrationService.setBehavior({ delayMs: 5_000 });
    const download = runtime.tourDownloader.downloadTour(REQUEST, callerSignal);
    await flushPromises();
    return { ...runtime, download };
  }

  test('"Listen" makes no second request or tour', async () => {
    const { download, narrationService, tourGenerator, tourStore } = await startDownload();

    const { tourId } = tourGenerator.listenToSight(REQUEST.sight);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await download).toEqual({ status: 'ready', tourId });
    expect(narrationService.requests).toHaveLength(1);
    expect(tourStore.getTours()).toHaveLength(1);
  });

  test('"Listen" still succeeds when the download is cancelled', async () => {
    const controller = new AbortController();
    const { tourGenerator, tourStore } = await startDownload(controller.signal);
    tourGenerator.listenToSight(REQUEST.sight);
    await flushPromises();

    controller.abort();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(tourStore.getTours()).toMatchObject([{ status: 'ready' }]);
  });
});

test('writes from the sources when only the first details response lacks them', async () => {
  const { placesService, tourDownloader, tourStore } = await startTourRuntime();
  jest
    .spyOn(placesService, 'getDetails')
    .mockResolvedValueOnce({ ...createSampleDetails(), sources: [], isPartial: true });

  await tourDownloader.downloadTour(REQUEST, signal);

  expect(tourStore.getTours()).toMatchObject([{ detailsStatus: 'complete' }]);
});

test('generates a tour again when its missing sources are available', async () => {
  const { tourDownloader, tourStore } = await startTourRuntime({ tours: [UNSOURCED_TOUR] });

  await tourDownloader.downloadTour(REQUEST, signal);

  expect(tourStore.getTours()).toMatchObject([{ detailsStatus: 'complete' }, UNSOURCED_TOUR]);
});

test('reuses a tour whose sources are still unavailable', async () => {
  const { placesService, tourDownloader } = await startTourRuntime({ tours: [UNSOURCED_TOUR] });
  placesService.setDetails(REQUEST.sight.id, { sources: [], isPartial: true });

  expect(await tourDownloader.downloadTour(REQUEST, signal)).toEqual({ status: 'ready', tourId: 'tour-1' });
});
