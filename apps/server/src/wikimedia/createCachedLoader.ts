import { serialize } from 'node:v8';
import { LRUCache } from 'lru-cache';
import { ALLOWANCES, getRequester } from './Requester';

const TTL_MS = 24 * 60 * 60 * 1000;
/** Counted for the key and the bookkeeping, so that empty results are bounded too. */
const ENTRY_OVERHEAD_BYTES = 500;

/**
 * Calls `requestValue` unless the value of `key` is cached, or in flight for the same purpose: details must not
 * wait for a request that is queued as a thumbnail's. A failure is not cached.
 */
export type CachedLoader<Value> = (key: string, requestValue: () => Promise<Value>) => Promise<Value>;

export function createCachedLoader<Value>(maxBytes: number): CachedLoader<Value> {
  // An entry wraps its value, because LRUCache cannot hold null.
  const cache = new LRUCache<string, { value: Value }, () => Promise<Value>>({
    ttl: TTL_MS,
    maxSize: maxBytes,
    sizeCalculation: (entry) => ENTRY_OVERHEAD_BYTES + serialize(entry).byteLength,
    fetchMethod: async (_key, _staleEntry, { context: requestValue }) => ({ value: await requestValue() }),
    // A request that is evicted while in flight still answers its callers.
    ignoreFetchAbort: true,
  });
  return async (key, requestValue) => {
    for (const purpose of Object.keys(ALLOWANCES)) {
      const cachedEntry = cache.get(`${purpose}:${key}`);
      if (cachedEntry) return cachedEntry.value;
    }
    const entry = await cache.forceFetch(`${getRequester().purpose}:${key}`, { context: requestValue });
    return entry.value;
  };
}
