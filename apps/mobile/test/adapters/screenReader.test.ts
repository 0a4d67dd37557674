import '../support/native/installNativeMocks';
import { AccessibilityInfo } from 'react-native';
import { createScreenReaderService } from '../../src/adapters/device/createScreenReaderService';
import { flushNativeEvents } from '../support/native/NativeModuleMock';

const accessibilityInfo = jest.mocked(AccessibilityInfo);

test('detects a screen reader that runs at launch', async () => {
  accessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  const service = createScreenReaderService();
  await flushNativeEvents();

  expect(service.isEnabled()).toBe(true);
});

test('detects a screen reader that is switched on later', async () => {
  const service = createScreenReaderService();
  await flushNativeEvents();

  const [, emitChange] = accessibilityInfo.addEventListener.mock.lastCall;
  emitChange(true);

  expect(service.isEnabled()).toBe(true);
});

test('announces without interrupting the screen reader', () => {
  createScreenReaderService().announceText('Story ready');

  expect(accessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Story ready', {
    queue: true,
  });
});
