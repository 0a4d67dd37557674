import { createFakeLocationService } from '../../../dev/fakes/createFakeLocationService';
import { createFixAt } from '../../../dev/fixtures/walks';
import { LocationStore } from '../../../src/state/LocationStore';

const FIRST_FIX = createFixAt([0, 0]);
const SECOND_FIX = createFixAt([0, 500]);

function createLocationStore(state = {}) {
  const locationService = createFakeLocationService({ permission: 'precise', fix: FIRST_FIX, ...state });
  const locationStore = new LocationStore(locationService);
  return { locationService, locationStore, getState: locationStore.store.getState };
}

beforeEach(() => void jest.useFakeTimers());

test('loads the permission without a prompt', async () => {
  const { locationService, locationStore, getState } = createLocationStore({ permission: 'denied' });

  await locationStore.loadPermission();

  expect(getState().permission).toBe('denied');
  expect(locationService.getPromptCount()).toBe(0);
});

test("stores the user's answer to the prompt", async () => {
  const { locationStore, getState } = createLocationStore({
    permission: 'undetermined',
    promptResult: 'approximate',
  });

  await locationStore.requestPermission();

  expect(getState().permission).toBe('approximate');
});

test('reports the last known position, then the current one', async () => {
  const { locationService, locationStore, getState } = createLocationStore();
  jest.spyOn(locationService, 'getCurrentFix').mockResolvedValue(SECOND_FIX);
  const onFix = jest.fn();

  await locationStore.locateUser(onFix);

  expect(onFix.mock.calls).toEqual([[FIRST_FIX], [SECOND_FIX]]);
  expect(getState()).toMatchObject({ fix: SECOND_FIX, status: 'idle' });
});

test('is unavailable after 10 s without a position', async () => {
  const { locationStore, getState } = createLocationStore({ fix: null });
  void locationStore.locateUser(jest.fn());

  await jest.advanceTimersByTimeAsync(9_999);
  expect(getState().status).toBe('locating');

  await jest.advanceTimersByTimeAsync(1);
  expect(getState().status).toBe('unavailable');
});

test('recovers from a timeout when a watched fix arrives', async () => {
  const { locationService, locationStore, getState } = createLocationStore({ fix: null });
  locationStore.watchFixes(jest.fn());
  void locationStore.locateUser(jest.fn());
  await jest.advanceTimersByTimeAsync(10_000);

  locationService.emitFix(SECOND_FIX);

  expect(getState()).toMatchObject({ fix: SECOND_FIX, status: 'idle' });
});

test('is disabled while location services are off', async () => {
  const { locationStore, getState } = createLocationStore({ isEnabled: false });

  await locationStore.locateUser(jest.fn());

  expect(getState()).toMatchObject({ fix: null, status: 'disabled' });
});

test('discards the position when permission is revoked', async () => {
  const { locationService, locationStore, getState } = createLocationStore();
  await locationStore.locateUser(jest.fn());
  locationService.setState({ permission: 'blocked' });

  await locationStore.loadPermission();

  expect(getState().fix).toBeNull();
});

test('ignores fixes after the watch has ended', () => {
  const { locationService, locationStore, getState } = createLocationStore();
  const stopWatching = locationStore.watchFixes(jest.fn());
  locationService.emitFix(FIRST_FIX);

  stopWatching();
  locationService.emitFix(SECOND_FIX);

  expect(getState().fix).toEqual(FIRST_FIX);
});
