import { attempt } from 'es-toolkit/util/attempt';
import type { z } from 'zod';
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
}

function formatKey({ name, version }: RecordFormat<unknown>, id: string): string {
  return `${name}:v${version}:${id}`;
}

function parseRecord<T>(format: RecordFormat<T>, value: string | null): T | null {
  if (value === null) return null;
  const [, record] = attempt(() => format.schema.parse(JSON.parse(value)));
  return record;
}

/** Versioned, validated records. Writes return at once; `WriteQueue` reports and retries their failures. */
export class RecordStorage {
  /** `hasFailedReads` means that storage rejected a read, so some intact records may be absent until the next launch. */
  readonly store = createStore(() => ({ hasFailedReads: false }));

  constructor(
    private readonly storageService: StorageService,
    private readonly writeQueue: WriteQueue,
  ) {}

  /** Never rejects. A record that is unreadable, invalid or of another version is skipped and left in storage. */
  async readRecords<T>(format: RecordFormat<T>): Promise<T[]> {
    const allKeys = (await this.attemptRead(this.storageService.getAllKeys())) ?? [];
    const keyPrefix = formatKey(format, '');
    const values = await this.readValues(allKeys.filter((key) => key.startsWith(keyPrefix)));
    return values.map((value) => parseRecord(format, value)).filter((record) => record !== null);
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

  deleteRecord(format: RecordFormat<unknown>, id: string): void {
    const key = formatKey(format, id);
    this.writeQueue.enqueueWrite(key, () => this.storageService.removeItem(key));
  }

  /** Discards pending writes and removes every key, whatever its format. Rejects when storage does. */
  deleteAllRecords(): Promise<void> {
    return this.writeQueue.replaceAllWrites(async () => {
      const keys = await this.storageService.getAllKeys();
      if (keys.length > 0) await this.storageService.multiRemove(keys);
      this.store.setState({ hasFailedReads: false });
    });
  }

  private async readValues(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    try {
      const entries = await this.storageService.multiGet(keys);
      return entries.map(([, value]) => value);
    } catch {
      // One unreadable row rejects the whole multiGet.
      return Promise.all(keys.map((key) => this.attemptRead(this.storageService.getItem(key))));
    }
  }

  private async attemptRead<T>(read: Promise<T>): Promise<T | null> {
    try {
      return await read;
    } catch {
      this.store.setState({ hasFailedReads: true });
      return null;
    }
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
