import { createStore } from 'zustand/vanilla';
import type { NetworkService } from '../../src/services/NetworkService';

export interface FakeNetworkService extends NetworkService {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkService(): FakeNetworkService {
  const isOnlineStore = createStore<boolean>(() => true);
  return {
    setOnline: isOnlineStore.setState,
    isOnline: isOnlineStore.getState,
    subscribe: isOnlineStore.subscribe,
  };
}
