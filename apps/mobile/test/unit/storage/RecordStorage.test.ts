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

    expect(recordStorage.store.getState().hasFailedReads).toBe(true);
  });

  test('stops reporting a rejected read once all records are deleted', async () => {
    const { recordStorage, storageService } = createStorage();
    jest.spyOn(storageService, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await recordStorage.readRecords(NOTE_FORMAT);

    await recordStorage.deleteAllRecords();

    expect(recordStorage.store.getState().hasFailedReads).toBe(false);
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
    const { recordStorage, storageService } = await createStorageWithSlowWrite();
    recordStorage.writeRecord(NOTE_FORMAT, 'b', 'queued');

    await Promise.all([recordStorage.deleteAllRecords(), jest.advanceTimersByTimeAsync(1_000)]);

    expect(storageService.items.size).toBe(0);
  });

  test('refuses a value that could exceed 2 MB, and keeps the stored one', async () => {
    const { recordStorage, storageService, writeQueue } = createStorage({ 'note:v1:a': '"old"' });

    recordStorage.writeRecord(NOTE_FORMAT, 'a', '寺'.repeat(700_000));
    await writeQueue.waitForWrites();

    expect(storageService.items.get('note:v1:a')).toBe('"old"');
    expect(writeQueue.store.getState().hasFailedWrites).toBe(true);
  });
});

describe('after a failed write', () => {
  test('a retry stores the record and clears the failure', async () => {
    const { storageService, writeQueue } = await createStorageWithFailedWrite();

    await writeQueue.retryFailedWrites();

    expect(storageService.items.get('note:v1:a')).toBe('"old"');
    expect(writeQueue.store.getState().hasFailedWrites).toBe(false);
  });

  test('the failure stays reported when another key is written', async () => {
    const { recordStorage, writeQueue } = await createStorageWithFailedWrite();

    recordStorage.writeRecord(NOTE_FORMAT, 'b', 'other');
    await writeQueue.waitForWrites();

    expect(writeQueue.store.getState().hasFailedWrites).toBe(true);
  });

  test('a retry does not restore a record that was deleted since', async () => {
    const { recordStorage, storageService, writeQueue } = await createStorageWithFailedWrite();

    recordStorage.deleteRecord(NOTE_FORMAT, 'a');
    await writeQueue.retryFailedWrites();

    expect(storageService.items.size).toBe(0);
  });

  test('deleting all records clears the failure', async () => {
    const { recordStorage, writeQueue } = await createStorageWithFailedWrite();

    await recordStorage.deleteAllRecords();

    expect(writeQueue.store.getState().hasFailedWrites).toBe(false);
  });
});
