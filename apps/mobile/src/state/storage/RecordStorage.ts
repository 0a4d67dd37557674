import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StorageService } from '../../services/StorageService';
import type { WriteQueue } from './WriteQueue';

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_VALUE_LENGTH = 650_000;

/** A kind of record, stored as JSON under `<name>:v<version>:<id>`. See docs/stored-data.md. */
export interface RecordFormat<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
  /** Whether `schema` has set an invalid part aside. Such a record opens, and is reported like an unreadable one. */
  isIncomplete?: (record: T) => boolean;
}

/** The keys of the unreadable records that the user has been told about. */
const DISMISSED_FORMAT: RecordFormat<string[]> = {
  name: 'unreadable',
  version: 1,
  schema: z.array(z.string()),
};
const DISMISSED_ID = 'dismissed';

function formatKey<T>({ name, version }: RecordFormat<T>, id: string): string {
  return `${name}:v${version}:${id}`;
}

function parseRecord<T>(format: RecordFormat<T>, value: string | null): T | null {
  if (value === null) return null;
  const [, record] = attempt(() => format.schema.parse(JSON.parse(value)));
  return record;
}

/** Versioned, validated records. Writes return at once; `WriteQueue` reports and retries their failures. */
export class RecordStorage {
  /** The records that could not be opened, apart from those whose notice the user has dismissed. */
  readonly store = createStore<{ unreadableKeys: readonly string[] }>(() => ({ unreadableKeys: [] }));

  constructor(
    private readonly storageService: StorageService,
    private readonly writeQueue: WriteQueue,
  ) {}

  /** Never rejects. A record that is unreadable or invalid is reported in `store`, and left in storage. */
  async readRecords<T>(format: RecordFormat<T>): Promise<T[]> {
    const keyPrefix = formatKey(format, '');
    // When the keys cannot be listed, their prefix is reported in their place.
    const allKeys = await this.storageService.getAllKeys().catch(() => [keyPrefix]);
    const entries = await this.readEntries(allKeys.filter((key) => key.startsWith(keyPrefix)));

    const records: T[] = [];
    const unreadableKeys: string[] = [];
    for (const [key, value] of entries) {
      const record = parseRecord(format, value);
      if (record === null || format.isIncomplete?.(record)) unreadableKeys.push(key);
      if (record !== null) records.push(record);
    }
    await this.reportUnreadableKeys(keyPrefix, unreadableKeys);
    return records;
  }

  /** Stops reporting the current `unreadableKeys`, also at later launches, until a launch can read them. */
  dismissUnreadableKeys(): void {
    const { unreadableKeys } = this.store.getState();
    this.mergeRecord(DISMISSED_FORMAT, DISMISSED_ID, (storedKeys) => union(storedKeys ?? [], unreadableKeys));
    this.store.setState({ unreadableKeys: [] });
  }

  hasFailedWrite<T>(format: RecordFormat<T>, id: string): boolean {
    return this.writeQueue.store.getState().failedKeys.includes(formatKey(format, id));
  }

  writeRecord<T>(format: RecordFormat<T>, id: string, record: T): void {
    const key = formatKey(format, id);
    this.writeQueue.enqueueWrite(key, () => this.writeValue(key, record));
  }

  /**
   * For a record with a fixed id, which can exist in storage although reading it failed at launch. The write
   * fails unless the stored value can be read first. A later call supersedes this one, so `merge` must apply
   * all changes since launch.
   */
  mergeRecord<T>(format: RecordFormat<T>, id: string, merge: (storedRecord: T | null) => T): void {
    const key = formatKey(format, id);
    this.writeQueue.enqueueWrite(key, async () => {
      const storedRecord = parseRecord(format, await this.storageService.getItem(key));
      await this.writeValue(key, merge(storedRecord));
    });
  }

  deleteRecord<T>(format: RecordFormat<T>, id: string): void {
    const key = formatKey(format, id);
    this.writeQueue.enqueueWrite(key, () => this.storageService.removeItem(key));
  }

  /** Removes the keys in one batch, readable or not. Call it in a task of `WriteQueue`. Rejects when storage does. */
  async removeKeys(matchesKey: (key: string) => boolean): Promise<void> {
    const keys = (await this.storageService.getAllKeys()).filter(matchesKey);
    if (keys.length > 0) await this.storageService.multiRemove(keys);
    this.store.setState(({ unreadableKeys }) => ({
      unreadableKeys: unreadableKeys.filter((key) => !matchesKey(key)),
    }));
  }

  private async readEntries(keys: readonly string[]): ReturnType<StorageService['multiGet']> {
    if (keys.length === 0) return [];
    try {
      return await this.storageService.multiGet(keys);
    } catch {
      // One unreadable row rejects the whole multiGet.
      return Promise.all(keys.map(async (key) => [key, await this.readValue(key)] as const));
    }
  }

  /** Resolves to null when storage rejects the read. */
  private readValue(key: string): Promise<string | null> {
    return this.storageService.getItem(key).catch(() => null);
  }

  /** `keys` are all unreadable keys that start with `keyPrefix`. */
  private async reportUnreadableKeys(keyPrefix: string, keys: string[]): Promise<void> {
    const dismissedValue = await this.readValue(formatKey(DISMISSED_FORMAT, DISMISSED_ID));
    const dismissedKeys = parseRecord(DISMISSED_FORMAT, dismissedValue) ?? [];
    const newKeys = difference(keys, dismissedKeys);
    this.store.setState(({ unreadableKeys }) => ({ unreadableKeys: union(unreadableKeys, newKeys) }));

    const recoveredKeys = difference(dismissedKeys, keys).filter((key) => key.startsWith(keyPrefix));
    if (recoveredKeys.length === 0) return;
    this.mergeRecord(DISMISSED_FORMAT, DISMISSED_ID, (storedKeys) =>
      difference(storedKeys ?? [], recoveredKeys),
    );
  }

  private async writeValue(key: string, record: unknown): Promise<void> {
    const value = JSON.stringify(record);
    if (value.length > MAX_VALUE_LENGTH) {
      throw new RangeError(
        `${key} must have at most ${MAX_VALUE_LENGTH} characters, received ${value.length}`,
      );
    }
    await this.storageService.setItem(key, value);
  }
}
