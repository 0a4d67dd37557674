import { range } from 'es-toolkit';
import { createStopTour } from '../../../dev/fixtures/tours';
import { createSamplePlan, createSightAt } from '../../../dev/fixtures/walks';
import { getDownloadProgress } from '../../../src/domain/walk/downloadProgress';
import { findStopTour } from '../../../src/domain/walk/stopTour';
import { removeStop } from '../../../src/domain/walk/walk';
import { ServiceError } from '../../../src/services/ServiceError';
import { launchRuntime } from '../../support/launchRuntime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createPlannedWalk(stopCount = 2) {
  const runtime = await launchRuntime();
  const { tourStore, walkDownloader, walkStore } = runtime;
  const sights = range(stopCount).map((index) => createSightAt(`Sight ${index}`, [0, 100 * index]));
  runtime.placesService.setPlaces(sights);
  const walk = walkStore.createWalk(createSamplePlan(sights));
  return {
    ...runtime,
    sights,
    walk,
    downloadWalk: () => walkDownloader.downloadWalk(walk.id),
    getProgress: () =>
      getDownloadProgress(walk, tourStore.getTours(), walkDownloader.store.getState()[walk.id]),
  };
}

test("stores every stop's tour and photo", async () => {
  const { downloadWalk, getProgress, photoFileService } = await createPlannedWalk();

  await downloadWalk();

  expect(getProgress()).toEqual({
    isActive: false,
    isComplete: true,
    failure: null,
    playableCount: 2,
    stopStatuses: ['ready', 'ready'],
  });
  expect(photoFileService.files.size).toBe(2);
});

test('downloads four stops at a time', async () => {
  const { downloadWalk, getProgress, narrationService } = await createPlannedWalk(5);
  narrationService.setBehavior({ delayMs: 5_000 });

  downloadWalk();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getProgress().stopStatuses).toEqual([
    'downloading',
    'downloading',
    'downloading',
    'downloading',
    'queued',
  ]);
});

test('makes one request per stop when called twice', async () => {
  const { downloadWalk, narrationService } = await createPlannedWalk();

  await Promise.all([downloadWalk(), downloadWalk()]);

  expect(narrationService.requests).toHaveLength(2);
});

test.each([
  ['reuses a tour of the same language and length', {}, 1],
  ['does not reuse a tour in another language', { language: 'fr' }, 2],
])('%s', async (_title, tourOverrides, expectedRequestCount) => {
  const { downloadWalk, narrationService, sights, tourStore } = await createPlannedWalk();
  tourStore.addTour(createStopTour(sights[0], tourOverrides));

  await downloadWalk();

  expect(narrationService.requests).toHaveLength(expectedRequestCount);
});

test('shows a stop as missing after its tour is deleted', async () => {
  const { downloadWalk, getProgress, sights, tourStore, walk } = await createPlannedWalk();
  await downloadWalk();

  tourStore.deleteTour(findStopTour(tourStore.getTours(), walk, sights[1]).id);

  expect(getProgress()).toMatchObject({ isComplete: false, stopStatuses: ['ready', 'missing'] });
});

describe('failures', () => {
  test('reports that the phone is offline', async () => {
    const { downloadWalk, getProgress, networkService } = await createPlannedWalk();
    networkService.setOnline(false);

    await downloadWalk();

    expect(getProgress()).toMatchObject({ failure: 'offline', stopStatuses: ['failed', 'failed'] });
  });

  test('retries only the stop that failed', async () => {
    const { downloadWalk, getProgress, narrationService } = await createPlannedWalk();
    const generateSpy = jest
      .spyOn(narrationService, 'generate')
      .mockRejectedValueOnce(new ServiceError('failed'));
    await downloadWalk();
    generateSpy.mockClear();

    await downloadWalk();

    expect(generateSpy).toHaveBeenCalledTimes(1);
    expect(getProgress().isComplete).toBe(true);
  });

  test('retries a stop that came without its sources', async () => {
    const { downloadWalk, getProgress, placesService, sights } = await createPlannedWalk();
    placesService.setDetails(sights[0].id, { sources: [], isPartial: true });
    await downloadWalk();
    expect(getProgress().stopStatuses).toEqual(['incomplete', 'ready']);

    placesService.setDetails(sights[0].id, {});
    await downloadWalk();

    expect(getProgress().stopStatuses).toEqual(['ready', 'ready']);
  });

  test('retries a photo without generating its narration again', async () => {
    const { downloadWalk, narrationService, photoFileService, placesService } = await createPlannedWalk();
    jest.spyOn(placesService, 'getPhoto').mockRejectedValueOnce(new ServiceError('timeout'));
    await downloadWalk();

    await downloadWalk();

    expect(photoFileService.files.size).toBe(2);
    expect(narrationService.requests).toHaveLength(2);
  });
});

describe('rate limit', () => {
  test('sends no request until Retry-After has passed, and then completes', async () => {
    const { downloadWalk, getProgress, narrationService } = await createPlannedWalk(6);
    narrationService.setBehavior({ failure: 'busy', retryAfterMs: 40_000 });
    downloadWalk();

    await jest.advanceTimersByTimeAsync(39_000);
    expect(narrationService.requests).toHaveLength(4);
    expect(getProgress().stopStatuses[0]).toBe('waiting');

    narrationService.setBehavior({});
    await jest.advanceTimersByTimeAsync(1_000);
    expect(getProgress().isComplete).toBe(true);
  });

  test('fails as busy at once on a daily limit', async () => {
    const { downloadWalk, getProgress, narrationService } = await createPlannedWalk(6);
    narrationService.setBehavior({ failure: 'busy', retryAfterMs: 3_600_000 });

    await downloadWalk();

    expect(getProgress()).toMatchObject({ isActive: false, failure: 'busy', playableCount: 0 });
    expect(narrationService.requests).toHaveLength(4);
  });

  test('30 phones that share 30 generations a minute all complete 12 stops', async () => {
    const phones = await Promise.all(range(30).map(() => createPlannedWalk(12)));
    let remainingCount = 30;
    setInterval(() => (remainingCount = 30), 60_000);
    for (const { narrationService } of phones) {
      narrationService.generate = async () => {
        if (remainingCount-- <= 0) throw new ServiceError('busy', 60_000);
        return { text: 'A story.' };
      };
    }

    for (const { downloadWalk } of phones) downloadWalk();
    await jest.advanceTimersByTimeAsync(12 * 60_000);

    expect(phones.filter(({ getProgress }) => getProgress().isComplete)).toHaveLength(30);
  });
});

describe('cancellation', () => {
  test('aborts the request in flight and keeps the finished tours', async () => {
    const { downloadWalk, getProgress, narrationService, walk, walkDownloader } = await createPlannedWalk(5);
    narrationService.setBehavior({ delayMs: 5_000 });
    downloadWalk();
    await jest.advanceTimersByTimeAsync(6_000);

    walkDownloader.cancelDownload(walk.id);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(narrationService.requests[4].signal.aborted).toBe(true);
    expect(getProgress()).toMatchObject({ isActive: false, failure: null, playableCount: 4 });
  });

  test('can download again after cancelling a wait for the rate limit', async () => {
    const { downloadWalk, getProgress, narrationService, walk, walkDownloader } = await createPlannedWalk(6);
    narrationService.setBehavior({ failure: 'busy', retryAfterMs: 40_000 });
    downloadWalk();
    await jest.advanceTimersByTimeAsync(1_000);

    walkDownloader.cancelDownload(walk.id);
    narrationService.setBehavior({});
    await downloadWalk();

    expect(getProgress().isComplete).toBe(true);
  });

  test('does not request a queued stop that was removed', async () => {
    const { downloadWalk, narrationService, sights, walk, walkStore } = await createPlannedWalk(5);
    const download = downloadWalk();

    walkStore.updateWalk(walk.id, (currentWalk) => removeStop(currentWalk, sights[4].id));
    await download;

    expect(narrationService.requests).toHaveLength(4);
  });

  test('keeps no tour for a stop that was removed during its request', async () => {
    const { downloadWalk, narrationService, sights, tourStore, walk, walkStore } = await createPlannedWalk(3);
    narrationService.setBehavior({ delayMs: 5_000 });
    downloadWalk();
    await jest.advanceTimersByTimeAsync(1_000);

    walkStore.updateWalk(walk.id, (currentWalk) => removeStop(currentWalk, sights[0].id));
    await jest.advanceTimersByTimeAsync(5_000);

    expect(tourStore.getTours()).toHaveLength(2);
  });

  test('stores nothing after the walk is deleted', async () => {
    const { downloadWalk, narrationService, storageService, walk, walkStore } = await createPlannedWalk(6);
    narrationService.setBehavior({ delayMs: 5_000 });
    downloadWalk();
    await jest.advanceTimersByTimeAsync(1_000);

    walkStore.deleteWalk(walk.id);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(storageService.items.size).toBe(0);
  });
});
