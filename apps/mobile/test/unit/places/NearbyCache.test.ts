import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSightAt } from '../../../dev/fixtures/walks';
import { createRuntime } from '../../../src/app/createRuntime';

const DAY_MS = 24 * 60 * 60 * 1_000;
const STORAGE_KEY = 'places:v1';
const REQUEST = { lat: 41.9, lng: 12.48, radius: 1_500, limit: 40, language: 'en' } as const;
const GATE = createSightAt('Gate', [0, 200]);
const TOWER = createSightAt('Tower', [0, 400]);

/** Passing the services of an earlier call restarts the app on the same storage. */
async function startCache(services = createFakeServices()) {
  services.placesService.setPlaces([GATE]);
  const { initialization, nearbyCache, queryClient } = createRuntime(services);
  await initialization;

  return {
    ...services,
    services,
    nearbyCache,
    async fetchArea(overrides = {}) {
      void queryClient.prefetchQuery(nearbyCache.getQueryOptions({ ...REQUEST, ...overrides }));
      await jest.advanceTimersByTimeAsync(10);
    },
    getCachedNames: () =>
      nearbyCache.store.getState().cachedAreas.map(({ sights }) => sights.map(({ name }) => name)),
  };
}

beforeEach(() => void jest.useFakeTimers());

test.each([
  { ageMs: DAY_MS - 1_000, expectedRequestCount: 1 },
  { ageMs: DAY_MS, expectedRequestCount: 2 },
])(
  'has made $expectedRequestCount requests when an area is read again after $ageMs ms',
  async ({ ageMs, expectedRequestCount }) => {
    const { fetchArea, placesService } = await startCache();
    await fetchArea();

    await jest.advanceTimersByTimeAsync(ageMs);
    await fetchArea();

    expect(placesService.requests.nearby).toHaveLength(expectedRequestCount);
  },
);

test('caches each language separately', async () => {
  const { fetchArea, placesService } = await startCache();

  await fetchArea();
  await fetchArea({ language: 'de' });

  expect(placesService.requests.nearby).toMatchObject([{ language: 'en' }, { language: 'de' }]);
});

test('restores an area a year later', async () => {
  const { fetchArea, services } = await startCache();
  await fetchArea();
  await jest.advanceTimersByTimeAsync(365 * DAY_MS);

  expect((await startCache(services)).getCachedNames()).toEqual([['Gate']]);
});

test('still stores an area whose refresh failed', async () => {
  const { fetchArea, placesService, services } = await startCache();
  await fetchArea();
  await jest.advanceTimersByTimeAsync(DAY_MS);
  placesService.setBehavior({ failure: 'failed' });
  await fetchArea();

  placesService.setBehavior({});
  await fetchArea({ lat: 0 });

  expect((await startCache(services)).getCachedNames()).toEqual([[], ['Gate']]);
});

test.each([
  { isPartial: false, expectedNames: ['Tower'] },
  { isPartial: true, expectedNames: ['Tower', 'Gate'] },
])('holds $expectedNames after a refresh with isPartial $isPartial', async ({ isPartial, expectedNames }) => {
  const { fetchArea, getCachedNames, placesService } = await startCache();
  await fetchArea();
  await jest.advanceTimersByTimeAsync(DAY_MS);
  placesService.setPlaces([TOWER]);
  placesService.setPartial(isPartial);

  await fetchArea();

  expect(getCachedNames()).toEqual([expectedNames]);
});

test('keeps the 60 most recent areas', async () => {
  const { fetchArea, services } = await startCache();

  for (const lat of range(62)) await fetchArea({ lat });

  const { cachedAreas } = (await startCache(services)).nearbyCache.store.getState();
  expect(cachedAreas.map(({ request }) => request.lat)).toEqual(range(61, 1, -1));
});

test('deletes no area to make room for the results of categories', async () => {
  const { fetchArea, nearbyCache } = await startCache();
  await fetchArea();

  for (const lat of range(62)) await fetchArea({ lat, categories: ['park'] });

  expect(nearbyCache.store.getState().cachedAreas.map(({ request }) => request)).toContainEqual(REQUEST);
});

test.each(['{"clientState":', 'null', '{"clientState":{"queries":7}}'])(
  'starts empty when storage holds %s',
  async (value) => {
    const services = createFakeServices();
    services.storageService.items.set(STORAGE_KEY, value);

    expect((await startCache(services)).getCachedNames()).toEqual([]);
  },
);

test('restores the other areas when one is invalid', async () => {
  const { fetchArea, placesService, services, storageService } = await startCache();
  await fetchArea();
  placesService.setPlaces([TOWER]);
  await fetchArea({ lat: 41.901 });

  storageService.items.set(STORAGE_KEY, storageService.items.get(STORAGE_KEY).replace('"Tower"', 'null'));

  expect((await startCache(services)).getCachedNames()).toEqual([['Gate']]);
});

test('stores nothing from a response that arrives after clearAreas', async () => {
  const { fetchArea, getCachedNames, nearbyCache, placesService, storageService } = await startCache();
  await fetchArea();
  placesService.setBehavior({ delayMs: 1_000 });
  await fetchArea({ lat: 41.901 });

  storageService.items.clear();
  nearbyCache.clearAreas();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getCachedNames()).toEqual([]);
  expect(storageService.items.size).toBe(0);
});
