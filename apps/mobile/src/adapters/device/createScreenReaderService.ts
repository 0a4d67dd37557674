import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { ScreenReaderService } from '../../services/ScreenReaderService';

export function createScreenReaderService(): ScreenReaderService {
  const isEnabledStore = createStore<boolean>(() => false);
  const setEnabled = (isEnabled: boolean): void => isEnabledStore.setState(isEnabled);

  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: isEnabledStore.getState,
    subscribe: isEnabledStore.subscribe,
    announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  };
}
