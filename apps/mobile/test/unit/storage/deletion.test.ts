import { delay } from 'es-toolkit';
import { SAMPLE_PHOTO } from '../../../dev/fakes/sampleDetails';
import { createSampleSight } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { createSamplePlan } from '../../../dev/fixtures/walks';
import type { Runtime } from '../../../src/state/Runtime';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

describe('deleting a tour', () => {
  test('removes its records and photo, and keeps those of other tours', async () => {
    const { photoFileService, progressStore, storageService, tourStore } = await startTourRuntime({
      tours: [createReadyTour(), createReadyTour({ id: 'tour-2' })],
    });
    progressStore.updateProgress('tour-1', { lastPlayedPositionChar: 21 });
    await tourStore.savePhoto('tour-1', SAMPLE_PHOTO);
    await tourStore.savePhoto('tour-2', SAMPLE_PHOTO);

    tourStore.deleteTour('tour-1');
    await flushPromises();

    expect([...storageService.items.keys()]).toEqual(['tour:v1:tour-2']);
    expect([...photoFileService.files.keys()]).toEqual(['tour-2.jpg']);
  });

  test('stops its playback', async () => {
    const { playbackController, speechService, tourStore } = await startTourRuntime({
      tours: [createReadyTour()],
    });
    playbackController.playTour('tour-1');
    await flushPromises();

    tourStore.deleteTour('tour-1');
    await flushPromises();

    expect(speechService.getCurrentText()).toBeNull();
  });

  test('cancels its request', async () => {
    const { narrationService, tourGenerator, tourStore } = await startTourRuntime();
    narrationService.setBehavior({ delayMs: 5_000 });
    tourGenerator.listenToSight(createSampleSight());
    await flushPromises();

    tourStore.deleteTour(tourStore.getTours()[0].id);

    expect(narrationService.requests[0].signal?.aborted).toBe(true);
  });

  test('discards a photo that arrives afterwards', async () => {
    const { photoFileService, placesService, tourGenerator, tourStore } = await startTourRuntime();
    placesService.setBehavior({ delayMs: 1_000 });
    tourGenerator.listenToSight(createSampleSight());
    await jest.advanceTimersByTimeAsync(1_500);

    tourStore.clearTours();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(placesService.requests.photo).toHaveLength(1);
    expect(photoFileService.files.size).toBe(0);
  });
});

describe('"Delete all data"', () => {
  const request = createReadyTour({ sight: createSampleSight({ id: 'osm:n2' }) });
  const plan = createSamplePlan([createSampleSight(), request.sight]);

  test.each<[string, (runtime: Runtime) => unknown]>([
    ['a narration', ({ tourGenerator }) => tourGenerator.listenToSight(request.sight)],
    ['an answer', ({ followUpGenerator }) => followUpGenerator.askQuestion('tour-1', 'Why?')],
    [
      'a download',
      ({ walkDownloader, walkStore }) => walkDownloader.downloadWalk(walkStore.createWalk(plan).id),
    ],
  ])(
    'while %s is pending: storage is empty, and stays empty after the response',
    async (_name, startRequest) => {
      const runtime = await startTourRuntime({ tours: [createReadyTour()] });
      // This response ignores the abort signal, as one that has already arrived does.
      jest
        .spyOn(runtime.narrationService, 'generate')
        .mockImplementation(() => delay(5_000).then(() => ({ text: 'Late.' })));
      startRequest(runtime);
      await flushPromises();

      await runtime.dataDeleter.deleteAllData();
      await jest.advanceTimersByTimeAsync(60_000);

      expect(runtime.tourStore.getTours()).toEqual([]);
      expect(runtime.storageService.items.size).toBe(0);
      expect(runtime.photoFileService.files.size).toBe(0);
    },
  );

  test('during playback leaves no position in storage', async () => {
    const { dataDeleter, playbackController, storageService } = await startTourRuntime({
      tours: [createReadyTour()],
    });
    playbackController.playTour('tour-1');
    await flushPromises();

    await dataDeleter.deleteAllData();
    await flushPromises();

    expect(storageService.items.size).toBe(0);
  });

  test('removes unreadable records and photos without a tour', async () => {
    const { dataDeleter, photoFileService, storageService } = await startTourRuntime();
    storageService.items.set('tour:v1:corrupt', '{');
    photoFileService.files.set('corrupt.jpg', SAMPLE_PHOTO);

    await dataDeleter.deleteAllData();

    expect(storageService.items.size).toBe(0);
    expect(photoFileService.files.size).toBe(0);
  });

  test('restores the settings of a first launch', async () => {
    const { dataDeleter, settingsStore } = await startTourRuntime({ languageTags: ['fr-FR'] });
    settingsStore.updateSettings({ language: 'ja', onboarded: true });

    await dataDeleter.deleteAllData();

    expect(settingsStore.getSettings()).toMatchObject({ language: 'fr', onboarded: false });
  });

  test('rejects when storage cannot remove the records', async () => {
    const { dataDeleter, storageService } = await startTourRuntime({ tours: [createReadyTour()] });
    jest.spyOn(storageService, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await expect(dataDeleter.deleteAllData()).rejects.toThrow('I/O error');
  });
});
