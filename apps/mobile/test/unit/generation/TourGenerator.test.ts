import { createSampleSight } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const SIGHT = createSampleSight();

describe('"Listen"', () => {
  test('returns a generating tour at once', async () => {
    const { tourGenerator, tourStore } = await startTourRuntime();

    const result = tourGenerator.listenToSight(SIGHT);

    const [tour] = tourStore.getTours();
    expect(result).toEqual({ status: 'opened', tourId: tour.id });
    expect(tour.status).toBe('generating');
  });

  test('stores the narration as plain text', async () => {
    const { narrationService, tourGenerator, tourStore } = await startTourRuntime();
    narrationService.setText('Look at the **dome**.');

    tourGenerator.listenToSight(SIGHT);
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ status: 'ready', narration: 'Look at the dome.' }]);
  });

  test('is tapped twice: one request, one record', async () => {
    const { narrationService, tourGenerator, tourStore } = await startTourRuntime();

    tourGenerator.listenToSight(SIGHT);
    tourGenerator.listenToSight(SIGHT);
    await flushPromises();

    expect(narrationService.requests).toHaveLength(1);
    expect(tourStore.getTours()).toHaveLength(1);
  });

  test.each([true, false])('reuses a ready tour when isOnline is %s', async (isOnline) => {
    const { networkService, tourGenerator } = await startTourRuntime({ tours: [createReadyTour()] });
    networkService.setOnline(isOnline);

    expect(tourGenerator.listenToSight(SIGHT)).toEqual({ status: 'opened', tourId: 'tour-1' });
  });

  test.each([
    ['sight', createReadyTour({ sight: createSampleSight({ id: 'osm:n2' }) })],
    ['language', createReadyTour({ language: 'fr' })],
    ['length', createReadyTour({ length: 'short' })],
  ])('does not reuse a tour with another %s', async (_name, tour) => {
    const { tourGenerator, tourStore } = await startTourRuntime({ tours: [tour] });

    tourGenerator.listenToSight(SIGHT);

    expect(tourStore.getTours()).toHaveLength(2);
  });

  test('creates no tour while offline', async () => {
    const { networkService, tourGenerator, tourStore } = await startTourRuntime();
    networkService.setOnline(false);

    expect(tourGenerator.listenToSight(SIGHT)).toEqual({ status: 'offline' });
    expect(tourStore.getTours()).toEqual([]);
  });

  test("retries the sight's failed tour instead of adding another", async () => {
    const { tourGenerator, tourStore } = await startTourRuntime({
      tours: [createReadyTour({ status: 'failed' })],
    });

    tourGenerator.listenToSight(SIGHT);
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ id: 'tour-1', status: 'ready' }]);
  });
});

describe('failures', () => {
  test.each([
    ['busy', 'busy'],
    ['unreachable', 'other'],
    ['failed', 'other'],
  ] as const)('the service failure %s fails the tour as %s', async (serviceFailure, expected) => {
    const { narrationService, tourGenerator, tourStore } = await startTourRuntime();
    narrationService.setBehavior({ failure: serviceFailure });

    tourGenerator.listenToSight(SIGHT);
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ status: 'failed', failure: expected }]);
  });

  test('losing the connection fails the tour as offline', async () => {
    const { networkService, tourGenerator, tourStore } = await startTourRuntime();

    tourGenerator.listenToSight(SIGHT);
    networkService.setOnline(false);
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ status: 'failed', failure: 'offline' }]);
  });

  test('a response with nothing but markup fails the tour', async () => {
    const { narrationService, tourGenerator, tourStore } = await startTourRuntime();
    narrationService.setText('---\n<p></p>');

    tourGenerator.listenToSight(SIGHT);
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ status: 'failed' }]);
  });

  test('one 30 s deadline covers details and generation', async () => {
    const { narrationService, placesService, tourGenerator, tourStore } = await startTourRuntime();
    placesService.setBehavior({ delayMs: 5_000 });
    narrationService.setBehavior({ delayMs: 26_000 });
    tourGenerator.listenToSight(SIGHT);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(tourStore.getTours()).toMatchObject([{ status: 'generating' }]);

    await jest.advanceTimersByTimeAsync(1);
    expect(tourStore.getTours()).toMatchObject([{ status: 'failed', failure: 'other' }]);
    expect(narrationService.requests[0].signal?.aborted).toBe(true);
  });

  test('Retry makes a failed tour ready', async () => {
    const failedTour = createReadyTour({ status: 'failed', failure: 'busy' });
    const { tourGenerator, tourStore } = await startTourRuntime({ tours: [failedTour] });

    tourGenerator.retryTour('tour-1');
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ status: 'ready', failure: null }]);
  });

  test('Retry is refused while offline', async () => {
    const { networkService, tourGenerator } = await startTourRuntime({
      tours: [createReadyTour({ status: 'failed' })],
    });
    networkService.setOnline(false);

    expect(tourGenerator.retryTour('tour-1')).toEqual({ status: 'offline' });
  });
});

describe('retelling', () => {
  const oldTour = createReadyTour({ createdAt: '2020-01-01T00:00:00.000Z' });

  test('"Write a new story", even tapped twice, adds one tour and keeps the old one', async () => {
    const { narrationService, tourGenerator, tourStore } = await startTourRuntime({ tours: [oldTour] });
    narrationService.setText('A new narration.');

    tourGenerator.rewriteTour(oldTour);
    tourGenerator.rewriteTour(oldTour);
    await flushPromises();

    expect(tourStore.getTours()).toMatchObject([{ narration: 'A new narration.' }, oldTour]);
  });

  test('"Listen" reuses the newest of two ready tours', async () => {
    const { tourGenerator } = await startTourRuntime({ tours: [createReadyTour({ id: 'newest' }), oldTour] });

    expect(tourGenerator.listenToSight(SIGHT)).toEqual({ status: 'opened', tourId: 'newest' });
  });

  test('"Retell in Japanese" adds a Japanese tour and keeps the old one', async () => {
    const { narrationService, settingsStore, tourGenerator, tourStore } = await startTourRuntime({
      tours: [oldTour],
    });
    settingsStore.updateSettings({ language: 'ja' });

    tourGenerator.listenToSight(oldTour.sight);
    await flushPromises();

    expect(narrationService.requests[0].system).toContain('Write in Japanese');
    expect(tourStore.getTours()).toMatchObject([{ language: 'ja', status: 'ready' }, oldTour]);
  });
});
