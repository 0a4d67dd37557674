import { flushPromises } from '../../support/flushPromises';
import { launchRuntime } from '../../support/launchRuntime';
import { GATE, PALACE, startSampleWalk, TOWER } from '../../support/startSampleWalk';

test.each([
  [{ permission: 'undetermined', promptResult: 'precise' }, 'background', true],
  [{ trackingMode: 'foreground' }, 'foreground', true],
  [{ promptResult: 'denied' }, 'denied', false],
  [{ permission: 'blocked' }, 'denied', false],
  [{ permission: 'approximate' }, 'approximate', false],
  [{ isEnabled: false }, 'disabled', false],
  [{ trackingMode: null }, 'unavailable', false],
])('with location %j, has status %s', async (location, expectedStatus, expectedIsTracking) => {
  const { locationService, walkTracker } = await startSampleWalk({ location });

  expect(walkTracker.store.getState().status).toBe(expectedStatus);
  expect(locationService.isTracking()).toBe(expectedIsTracking);
});

test('detects arrivals once precise location is granted in system settings', async () => {
  const { emitFixAt, locationService, speechService, walkTracker } = await startSampleWalk({
    location: { permission: 'approximate' },
  });

  locationService.setState({ permission: 'precise' });
  await walkTracker.refreshTracking();
  await emitFixAt([0, 200]);

  expect(speechService.getCurrentText()).toBe('About Gate.');
});

test('does not restart running updates on a refresh', async () => {
  const { locationService, walkTracker } = await startSampleWalk();
  const startTrackingSpy = jest.spyOn(locationService, 'startTracking');

  await walkTracker.refreshTracking();

  expect(startTrackingSpy).not.toHaveBeenCalled();
});

test('keeps tracking on the ride from a hotel 10 km away', async () => {
  const { emitFixAt, locationService } = await startSampleWalk();

  for (const metersSouth of [10_000, 11_000, 4_000]) await emitFixAt([0, -metersSouth]);

  expect(locationService.isTracking()).toBe(true);
});

test('keeps tracking after a fix that is 5 km off and says so', async () => {
  const { emitFixAt, locationService } = await startSampleWalk();
  await emitFixAt([0, 0]);

  await emitFixAt([0, -5_000], 5_000);

  expect(locationService.isTracking()).toBe(true);
});

describe('stops tracking', () => {
  test.each([
    ['the user ends the walk', ({ walkGuide, walkId }) => walkGuide.endWalk(walkId)],
    ['the walk is deleted', ({ walkId, walkStore }) => walkStore.deleteWalk(walkId)],
    ['all walks are deleted', ({ walkStore }) => walkStore.clearWalks()],
    ['the last stop is skipped', ({ skipStops }) => skipStops(PALACE)],
    ['a new process launches', ({ services }) => launchRuntime(services)],
  ])('when %s', async (_title, performAction) => {
    const runtime = await startSampleWalk();
    await runtime.skipStops(GATE, TOWER);

    await performAction(runtime);
    await flushPromises();

    expect(runtime.locationService.isTracking()).toBe(false);
  });

  test('when the last narration ends', async () => {
    const { emitFixAt, finishUtterance, locationService, skipStops } = await startSampleWalk();
    await skipStops(GATE, TOWER);
    await emitFixAt([300, 800]);

    await finishUtterance();

    expect(locationService.isTracking()).toBe(false);
  });

  test('when the stop request arrives while the platform is starting updates', async () => {
    const { locationService, walkTracker } = await launchRuntime();
    const { startTracking } = locationService;
    jest.spyOn(locationService, 'startTracking').mockImplementation(async (options) => {
      walkTracker.stopTracking();
      await flushPromises();
      return startTracking(options);
    });

    await walkTracker.startTracking({ notification: { title: 'Walk', body: '' }, onFix: jest.fn() });
    await flushPromises();

    expect(locationService.isTracking()).toBe(false);
    expect(walkTracker.store.getState().status).toBe('stopped');
  });
});
