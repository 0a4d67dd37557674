import { createFakeStorageService } from '../../../dev/fakes/createFakeStorageService';
import { startTourRuntime } from '../../support/startTourRuntime';
// Phones hold records like these, so the file never changes. A failure here calls for a migration.
import records from './version1Records.json';

jest.useFakeTimers();

function startWithVersion1Records() {
  const storageService = createFakeStorageService();
  for (const [key, record] of Object.entries(records)) storageService.items.set(key, JSON.stringify(record));
  return startTourRuntime({ storageService });
}

test('a version 1 tour opens whole', async () => {
  const { tourStore } = await startWithVersion1Records();

  expect(tourStore.getTours()).toMatchObject([records['tour:v1:tour-1']]);
});

test('version 1 settings open whole', async () => {
  const { settingsStore } = await startWithVersion1Records();

  expect(settingsStore.getSettings()).toMatchObject(records['settings:v1:current']);
});

test('version 1 progress opens whole', async () => {
  const { progressStore } = await startWithVersion1Records();

  expect(progressStore.getProgress('tour-1')).toMatchObject(records['progress:v1:tour-1']);
});
