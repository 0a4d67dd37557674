import { serialize } from 'node:v8';
import { chunk, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

const TTL_MS = 24 * 60 * 60 * 1000;
/** Counted for the key and the bookkeeping, so that empty results are bounded too. */
const ENTRY_OVERHEAD_BYTES = 500;

/** Caches promises, so concurrent callers share one request. A rejected promise is removed. */
export class RequestCache<Value> {
  private readonly entries: LRUCache<string, Promise<Value>>;

  constructor(maxBytes: number) {
    this.entries = new LRUCache({ maxSize: maxBytes, ttl: TTL_MS });
  }

  loadValue(key: string, requestValue: () => Promise<Value>): Promise<Value> {
    return this.entries.get(key) ?? this.addEntry(key, requestValue());
  }

  /** Requests the keys that are neither cached nor in flight. `requestBatch` returns a value per key. */
  async loadValues(
    keys: string[],
    batchSize: number,
    requestBatch: (batchKeys: string[]) => Promise<Value[]>,
  ): Promise<Map<string, Value>> {
    const promises = new Map<string, Promise<Value>>();
    const missingKeys: string[] = [];
    for (const key of uniq(keys)) {
      const cachedPromise = this.entries.get(key);
      if (cachedPromise) promises.set(key, cachedPromise);
      else missingKeys.push(key);
    }

    for (const batchKeys of chunk(missingKeys, batchSize)) {
      const batch = requestBatch(batchKeys);
      for (const [index, key] of batchKeys.entries()) {
        const promise = batch.then((values) => values[index]);
        promises.set(key, this.addEntry(key, promise));
      }
    }

    const entries = [...promises].map(async ([key, promise]): Promise<[string, Value]> => [
      key,
      await promise,
    ]);
    return new Map(await Promise.all(entries));
  }

  private addEntry(key: string, promise: Promise<Value>): Promise<Value> {
    this.entries.set(key, promise, { size: ENTRY_OVERHEAD_BYTES });
    promise.then(
      (value) => {
        // LRUCache updates an entry's size only when its value changes, hence the new promise.
        const size = ENTRY_OVERHEAD_BYTES + serialize(value).byteLength;
        this.entries.set(key, Promise.resolve(value), { size });
      },
      () => this.entries.delete(key),
    );
    return promise;
  }
}
