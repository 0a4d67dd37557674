import type { StorageService } from '../../src/services/StorageService';

export interface FakeStorageService extends StorageService {
  /** The stored values, which a test can read, seed or corrupt. */
  items: Map<string, string>;
  /** While true, `setItem` rejects. */
  setFull: (isFull: boolean) => void;
}

export function createFakeStorageService(): FakeStorageService {
  const items = new Map<string, string>();
  let isFull = false;

  return {
    items,
    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      if (isFull) return Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...items.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, items.get(key) ?? null])),
    multiRemove(keys) {
      for (const key of keys) items.delete(key);
      return Promise.resolve();
    },
  };
}
