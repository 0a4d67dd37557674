import { createStore } from 'zustand/vanilla';
import type { ScreenReaderService } from '../../src/services/ScreenReaderService';

export interface FakeScreenReaderService extends ScreenReaderService {
  announcements: string[];
  setEnabled: (isEnabled: boolean) => void;
}

export function createFakeScreenReaderService(): FakeScreenReaderService {
  const isEnabledStore = createStore<boolean>(() => false);
  const announcements: string[] = [];

  return {
    announcements,
    setEnabled: isEnabledStore.setState,
    isEnabled: isEnabledStore.getState,
    subscribe: isEnabledStore.subscribe,
    announceText(text) {
      announcements.push(text);
    },
  };
}
