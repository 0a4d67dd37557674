import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchRuntime } from '../../support/launchRuntime';
// Phones hold records like these, so the file never changes. A failure here calls for a migration.
import records from './version1Records.json';

jest.useFakeTimers();

function startWithVersion1Records() {
  const services = createFakeServices();
  const { items } = services.storageService;
  for (const [key, record] of Object.entries(records)) items.set(key, JSON.stringify(record));
  return launchRuntime(services);
}

test('a version 1 tour opens whole', async () => {
  const { tourStore } = await startWithVersion1Records();

  expect(tourStore.getTours()).toMatchObject([records['tour:v1:tour-1']]);
});

test('a version 1 tour counts as opened, so History lists it', async () => {
  const { tourStore } = await startWithVersion1Records();

  expect(tourStore.getTours()).toMatchObject([{ wasOpened: true }]);
});

test('version 1 settings open whole', async () => {
  const { settingsStore } = await startWithVersion1Records();

  expect(settingsStore.getSettings()).toMatchObject(records['settings:v1:current']);
});

test('version 1 progress opens whole', async () => {
  const { progressStore } = await startWithVersion1Records();

  expect(progressStore.getProgress('tour-1')).toMatchObject(records['progress:v1:tour-1']);
});

test('a version 1 walk opens whole', async () => {
  const { walkStore } = await startWithVersion1Records();

  expect(walkStore.getWalks()).toMatchObject([records['walk:v1:walk-1']]);
});

test('version 1 saved sights open whole', async () => {
  const { nearbyCache } = await startWithVersion1Records();
  const [savedQuery] = records['places:v1'].clientState.queries;

  expect(nearbyCache.store.getState().cachedAreas).toMatchObject([savedQuery.state.data]);
});
