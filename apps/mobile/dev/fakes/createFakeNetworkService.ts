import type { NetworkService } from '../../src/services/NetworkService';

export interface FakeNetworkService extends NetworkService {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkService(): FakeNetworkService {
  const listeners = new Set<() => void>();
  let isOnline = true;

  return {
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener();
    },
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
