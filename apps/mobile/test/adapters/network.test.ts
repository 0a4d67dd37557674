import '../support/native/installNativeMocks';
import { createNetworkService } from '../../src/adapters/device/createNetworkService';
import { setAppState } from '../support/native/appState';
import { flushNativeEvents } from '../support/native/NativeModuleMock';
import { nativeNetInfo } from '../support/native/nativeNetInfo';

async function startService() {
  globalThis.fetch = jest.fn();
  const service = createNetworkService();
  await flushNativeEvents();
  return service;
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s at launch to isOnline %s', async (isConnected, expectedResult) => {
  nativeNetInfo.isConnected = isConnected;

  const service = await startService();

  expect(service.isOnline()).toBe(expectedResult);
});

test('notifies a subscriber once per change', async () => {
  const service = await startService();
  const observedStates = [];
  service.subscribe(() => observedStates.push(service.isOnline()));

  for (const isConnected of [true, false, false, true]) nativeNetInfo.emitConnection(isConnected);

  expect(observedStates).toEqual([false, true]);
});

test('notices a connection that returned while the app was suspended', async () => {
  nativeNetInfo.isConnected = false;
  const service = await startService();

  nativeNetInfo.isConnected = true;
  setAppState('active');
  await flushNativeEvents();

  expect(service.isOnline()).toBe(true);
});

test('sends no reachability request', async () => {
  await startService();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
