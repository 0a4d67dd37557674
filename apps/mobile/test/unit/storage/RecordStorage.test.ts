import { delay } from 'es-toolkit';
import { z } from 'zod';
import { createFakeStorageService } from '../../../dev/fakes/createFakeStorageService';
import { RecordStorage } from '../../../src/state/storage/RecordStorage';
import { WriteQueue } from '../../../src/state/storage/WriteQueue';

jest.useFakeTimers();

const NOTE_FORMAT = { name: 'note', version: 1, schema: z.string() };

function createStorage(items: Record<string, string> = {}) {
  const storageService = createFakeStorageService();
  for (const [key, value] of Object.entries(items)) storageService.items.set(key, value);
  const writeQueue = new WriteQueue();
  return { storageService, writeQueue, recordStorage: new RecordStorage(storageService, writeQueue) };
}

/** Leaves a write of "old" to `note:v1:a` in progress for one second. */
async function createStorageWithSlowWrite() {
  const storage = createStorage();
  jest.spyOn(storage.storageService, 'setItem').mockImplementationOnce(async (key, value) => {
    await delay(1_000);
    storage.storageService.items.set(key, value);
  });
  storage.recordStorage.writeRecord(NOTE_FORMAT, 'a', 'old');
  await jest.advanceTimersByTimeAsync(0);
  return storage;
}

/** Leaves a failed write of "old" to `note:v1:a`, in storage that has space again. */
async function createStorageWithFailedWrite() {
  const storage = createStorage();
  storage.storageService.setFull(true);
  storage.recordStorage.writeRecord(NOTE_FORMAT, 'a', 'old');
  await storage.writeQueue.waitForWrites();
  storage.storageService.setFull(false);
  return storage;
}

describe('reading', () => {
  test.each([
    ['truncated JSON', 'note:v1:b', '"unfini'],
    ['a value outside the schema', 'note:v1:b', '42'],
    ['a newer version', 'note:v10:b', '"newer"'],
  ])('skips %s and leaves it in storage', async (_name, key, value) => {
    const { recordStorage, storageService } = createStorage({ 'note:v1:a': '"intact"', [key]: value });

    expect(await recordStorage.readRecords(NOTE_FORMAT)).toEqual(['intact']);
    expect(storageService.items.get(key)).toBe(value);
  });

  test('returns the other records when one row fails the batch read', async () => {
    const { recordStorage, storageService } = createStorage({ 'note:v1:a': '"a"', 'note:v1:b': '"b"' });
    jest.spyOn(storageService, 'multiGet').mockRejectedValue(new Error('Row too big'));
    jest.spyOn(storageService, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

    expect(await recordStorage.readRecords(NOTE_FORMAT)).toEqual(['b']);
  });

  test('reports a read that storage rejects', async () => {
    const { recordStorage, storageService } = createStorage();
    jest.spyOn(storageService, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

    await recordStorage.readRecords(NOTE_FORMAT);

    expect(recordStorage.store.getState().unreadableKeys).toEqual(['note:v1:']);
  });

  test('stops reporting a rejected read once all records are deleted', async () => {
    const { recordStorage, storageService } = createStorage();
    jest.spyOn(storageService, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await recordStorage.readRecords(NOTE_FORMAT);

    await recordStorage.removeKeys(() => true);

    expect(recordStorage.store.getState().unreadableKeys).toEqual([]);
  });
});

describe('writing', () => {
  test('a slow write does not overwrite a later one', async () => {
    const { recordStorage, storageService } = await createStorageWithSlowWrite();

    recordStorage.writeRecord(NOTE_FORMAT, 'a', 'new');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(storageService.items.get('note:v1:a')).toBe('"new"');
  });

  test('deleting all records also removes what slow and queued writes hold', async () => {
    const { recordStorage, storageService, writeQueue } = await createStorageWithSlowWrite();
    recordStorage.writeRecord(NOTE_FORMAT, 'b', 'queued');

    writeQueue.runTask(() => recordStorage.removeKeys(() => true));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(storageService.items.size).toBe(0);
  });

  test('refuses a value that could exceed 2 MB, and keeps the stored one', async () => {
    const { recordStorage, storageService, writeQueue } = createStorage({ 'note:v1:a': '"old"' });

    recordStorage.writeRecord(NOTE_FORMAT, 'a', '寺'.repeat(700_000));
    await writeQueue.waitForWrites();

    expect(storageService.items.get('note:v1:a')).toBe('"old"');
    expect(writeQueue.store.getState().failedKeys).toEqual(['note:v1:a']);
  });
});

describe('after a failed write', () => {
  test('a retry stores the record and clears the failure', async () => {
    const { storageService, writeQueue } = await createStorageWithFailedWrite();

    await writeQueue.retryFailedWrites();

    expect(storageService.items.get('note:v1:a')).toBe('"old"');
    expect(writeQueue.store.getState().failedKeys).toEqual([]);
  });

  test('a successful write of another key stores the record', async () => {
    const { recordStorage, storageService, writeQueue } = await createStorageWithFailedWrite();

    recordStorage.writeRecord(NOTE_FORMAT, 'b', 'other');
    await writeQueue.waitForWrites();

    expect(storageService.items.get('note:v1:a')).toBe('"old"');
  });

  test('a retry does not restore a record that was deleted since', async () => {
    const { recordStorage, storageService, writeQueue } = await createStorageWithFailedWrite();

    recordStorage.deleteRecord(NOTE_FORMAT, 'a');
    await writeQueue.retryFailedWrites();

    expect(storageService.items.size).toBe(0);
  });

  test('a discarded write is not retried', async () => {
    const { storageService, writeQueue } = await createStorageWithFailedWrite();

    writeQueue.discardWrites(() => true);
    await writeQueue.retryFailedWrites();

    expect(storageService.items.size).toBe(0);
    expect(writeQueue.store.getState().failedKeys).toEqual([]);
  });
});
