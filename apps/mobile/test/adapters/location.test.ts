import '../support/native/installNativeMocks';
import { Accuracy } from 'expo-location';
import { Platform } from 'react-native';
import { createLocationService } from '../../src/adapters/device/createLocationService';
import { setAppState } from '../support/native/appState';
import { nativeKeepAwake } from '../support/native/nativeKeepAwake';
import { nativeLocation } from '../support/native/nativeLocation';
import { flushNativeEvents } from '../support/native/NativeModuleMock';

const COORDS = { latitude: 41.9, longitude: 12.48, accuracy: 8 };
const EXPECTED_FIX = { lat: 41.9, lng: 12.48, accuracyMeters: 8 };

const service = createLocationService();

function startTracking(onFix = jest.fn()) {
  return service.startTracking({ notification: { title: 'Walk', body: 'Stories play on arrival' }, onFix });
}

afterEach(() => service.stopTracking());

describe('permission', () => {
  test.each([
    ['precise', { status: 'granted', isPrecise: true }],
    ['approximate', { status: 'granted', isPrecise: false }],
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
  ])('is %s for %j', async (expectedPermission, nativePermission) => {
    nativeLocation.permission = nativePermission;

    expect(await service.getPermission()).toBe(expectedPermission);
  });

  test('is granted through the system prompt', async () => {
    nativeLocation.permission.status = 'undetermined';

    expect(await service.requestPermission()).toBe('precise');
  });
});

describe.each(['getLastKnownFix', 'getCurrentFix'])('%s', (methodName) => {
  test('resolves to the position', async () => {
    nativeLocation.emitLocation(COORDS);

    expect(await service[methodName]()).toEqual(EXPECTED_FIX);
  });

  test('resolves to null without permission', async () => {
    nativeLocation.emitLocation(COORDS);
    nativeLocation.permission.status = 'denied';

    expect(await service[methodName]()).toBeNull();
  });
});

test('discards a last known position from before a flight', async () => {
  nativeLocation.emitLocation(COORDS);
  jest.advanceTimersByTime(2 * 3_600_000);

  expect(await service.getLastKnownFix()).toBeNull();
});

test.each([-1, 0])('treats an accuracy of %d as unknown', async (accuracy) => {
  nativeLocation.emitLocation({ ...COORDS, accuracy });

  expect(await service.getCurrentFix()).toMatchObject({ accuracyMeters: null });
});

describe('watchFixes', () => {
  test('reports fixes', async () => {
    const onFix = jest.fn();
    service.watchFixes(onFix);

    nativeLocation.emitLocation(COORDS);
    await flushNativeEvents();

    expect(onFix.mock.calls).toEqual([[EXPECTED_FIX]]);
  });

  test('stops a watch that has not finished starting', async () => {
    const stopWatching = service.watchFixes(jest.fn());

    stopWatching();
    await flushNativeEvents();

    expect(nativeLocation.watchIds.size).toBe(0);
  });
});

describe('tracking', () => {
  test('reports fixes with the screen locked', async () => {
    const onFix = jest.fn();
    await startTracking(onFix);

    setAppState('background');
    nativeLocation.emitLocation(COORDS);
    await flushNativeEvents();

    expect(onFix.mock.calls).toEqual([[EXPECTED_FIX]]);
  });

  test('requests an accurate fix every 10 m', async () => {
    await startTracking();

    expect([...nativeLocation.tasks.values()]).toMatchObject([
      { accuracy: Accuracy.High, distanceInterval: 10 },
    ]);
  });

  test('ignores a temporary loss of signal', async () => {
    const logError = jest.spyOn(console, 'error');
    await startTracking();

    nativeLocation.executeTasks({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    await flushNativeEvents();

    expect(logError).not.toHaveBeenCalled();
    expect(nativeLocation.tasks.size).toBe(1);
  });

  test('keeps the screen awake only where a start in the background is refused', async () => {
    setAppState('background');

    expect(await startTracking()).toBe(Platform.select({ ios: 'background', android: 'foreground' }));
    expect(nativeKeepAwake.isActive()).toBe(Platform.select({ ios: false, android: true }));
  });

  test('rejects without permission', async () => {
    nativeLocation.permission.status = 'denied';

    await expect(startTracking()).rejects.toThrow('Not authorized');
  });

  test('rejects while location services are off', async () => {
    nativeLocation.isEnabled = false;

    await expect(startTracking()).rejects.toThrow('Location services are disabled');
  });

  test('stops updates that have not finished starting', async () => {
    await Promise.all([startTracking(), service.stopTracking()]);

    expect(nativeLocation.tasks.size).toBe(0);
  });

  test('stops updates that the system restored after the app was killed', async () => {
    nativeLocation.tasks.set('walk-location', {});

    nativeLocation.emitLocation(COORDS);
    await flushNativeEvents();

    expect(nativeLocation.tasks.size).toBe(0);
  });
});
