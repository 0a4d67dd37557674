import '../support/native/installExpoGoMock';
import '../support/native/installNativeMocks';
import { Platform } from 'react-native';
import { createLocationService } from '../../src/adapters/device/createLocationService';
import { isMapAvailable, isMapUnreliable } from '../../src/adapters/device/mapAvailability';
import { nativeKeepAwake } from '../support/native/nativeKeepAwake';
import { nativeLocation } from '../support/native/nativeLocation';
import { flushNativeEvents } from '../support/native/NativeModuleMock';

const service = createLocationService();

function startTracking(onFix = jest.fn()) {
  return service.startTracking({ notification: { title: 'Walk', body: 'Stories play on arrival' }, onFix });
}

afterEach(() => service.stopTracking());

test('tracks in the foreground, with the screen kept awake', async () => {
  expect(await startTracking()).toBe('foreground');
  expect(nativeKeepAwake.isActive()).toBe(true);
});

test('reports each fix once after tracking was started twice', async () => {
  const onFix = jest.fn();
  await Promise.all([startTracking(onFix), startTracking(onFix)]);

  nativeLocation.emitLocation({ latitude: 41.9, longitude: 12.48, accuracy: 8 });
  await flushNativeEvents();

  expect(onFix.mock.calls).toEqual([[{ lat: 41.9, lng: 12.48, accuracyMeters: 8 }]]);
});

test('releases the location updates and the screen when tracking stops', async () => {
  await startTracking();

  await service.stopTracking();

  expect(nativeLocation.watchIds.size).toBe(0);
  expect(nativeKeepAwake.isActive()).toBe(false);
});

test('has a map without a Google Maps key', () => {
  expect(isMapAvailable()).toBe(true);
});

test('treats the map as unreliable only on Android', () => {
  expect(isMapUnreliable()).toBe(Platform.select({ ios: false, android: true }));
});
