import { createSampleSight } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60_000;

test.each([3, 365])('the app is opened %i days later: all tours and settings are there', async (dayCount) => {
  const { settingsStore, storageService } = await startTourRuntime({ tours: [createReadyTour()] });
  settingsStore.updateSettings({ language: 'fr' });
  await jest.advanceTimersByTimeAsync(dayCount * DAY_MS);

  const restarted = await startTourRuntime({ storageService });

  expect(restarted.tourStore.getTours()).toEqual([createReadyTour()]);
  expect(restarted.settingsStore.getSettings().language).toBe('fr');
});

test('lists stored tours newest first', async () => {
  const { storageService } = await startTourRuntime({
    tours: [
      createReadyTour({ id: 'february', createdAt: '2027-02-01T00:00:00.000Z' }),
      createReadyTour({ id: 'march', createdAt: '2027-03-01T00:00:00.000Z' }),
      createReadyTour({ id: 'january', createdAt: '2027-01-01T00:00:00.000Z' }),
    ],
  });

  const { tourStore } = await startTourRuntime({ storageService });

  expect(tourStore.getTours().map(({ id }) => id)).toEqual(['march', 'february', 'january']);
});

test('the app is killed while a story is pending: it is failed at the next launch', async () => {
  const { narrationService, storageService, tourGenerator } = await startTourRuntime();
  narrationService.setBehavior({ delayMs: Infinity });
  tourGenerator.listenToSight(createSampleSight());

  const { tourStore } = await startTourRuntime({ storageService });

  expect(tourStore.getTours()).toMatchObject([{ status: 'failed', failure: 'other' }]);
});

test('the app is killed while an answer is pending: it is failed at the next launch, with its text', async () => {
  const { followUpGenerator, narrationService, storageService } = await startTourRuntime({
    tours: [createReadyTour()],
  });
  narrationService.setBehavior({ delayMs: Infinity });
  followUpGenerator.askQuestion('tour-1', 'Who built it?');

  const { tourStore } = await startTourRuntime({ storageService });

  expect(tourStore.getTour('tour-1')?.followUps).toMatchObject([
    { question: 'Who built it?', status: 'failed' },
  ]);
});

test.each([
  ['truncated', '{"id":"tour-2","sig'],
  ['invalid outline', JSON.stringify({ ...createReadyTour({ id: 'tour-2' }), outline: [[12, null]] })],
])('one stored record is corrupt (%s): the others open', async (_name, value) => {
  const { storageService } = await startTourRuntime({ tours: [createReadyTour()] });
  storageService.items.set('tour:v1:tour-2', value);

  const { tourStore } = await startTourRuntime({ storageService });

  expect(tourStore.getTours()).toMatchObject([{ id: 'tour-1' }]);
});

test('storage is full: the failure is reported, and the tour still plays', async () => {
  const { speechService, storageService, tourGenerator, writeQueue } = await startTourRuntime();
  storageService.setFull(true);

  tourGenerator.listenToSight(createSampleSight());
  await flushPromises();

  expect(writeQueue.store.getState().failedKeys).toContainEqual(expect.stringMatching(/^tour:/));
  expect(speechService.getCurrentText()).toBe('This is a sample story.');
});

test('a tour does not refer to a photo that could not be written', async () => {
  const { photoFileService, tourGenerator, tourStore } = await startTourRuntime();
  photoFileService.setFull(true);

  tourGenerator.listenToSight(createSampleSight());
  await flushPromises();

  expect(tourStore.getTours()).toMatchObject([{ status: 'ready', photoFileName: null }]);
});
