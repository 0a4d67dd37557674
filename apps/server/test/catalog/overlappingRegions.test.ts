import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { createPlace, createPlaceRow } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { pool, importPlaces, findNearby, findNearbyNames, searchNames } = await useCatalog();

async function findNearbyIds() {
  return (await findNearby()).map(({ id }) => id);
}

function createPromenade([id, ...mergedIds]: string[]) {
  return createPlace('Promenade', { id, mergedIds });
}

test('a place that two regions hold appears once', async () => {
  const place = createPlace('Grenzstein');
  await importPlaces([place], { region: 'north' });
  await importPlaces([place], { region: 'south' });

  expect(await findNearbyNames()).toEqual(['Grenzstein']);
  expect(await searchNames('grenzstein')).toEqual(['Grenzstein']);
});

test('a place that two files of one region hold appears once', async () => {
  const entry = { region: 'main', extract: { places: [createPlace('Grenzstein')], streets: [] } };

  expect(await writeCatalog(pool, [entry, entry])).toMatchObject([{ placeCount: 1 }]);
  expect(await findNearbyNames()).toEqual(['Grenzstein']);
});

test('the newest copy of a place is shown', async () => {
  const place = createPlace('Old Name');
  await importPlaces([place], { region: 'north' });
  await importPlaces([place], { region: 'south' });

  await importPlaces([{ ...place, names: { local: 'New Name' } }], { region: 'north' });

  expect(await findNearbyNames()).toEqual(['New Name']);
});

test("a copy with its district wins over a newer one whose extract lacks the district's boundary", async () => {
  const place = createPlace('Grenzstein', { district: { local: 'Insel' } });
  await importPlaces([place], { region: 'north' });

  await importPlaces([{ ...place, district: null }], { region: 'south' });

  expect(await findNearby()).toMatchObject([{ address: 'Insel, Lindau' }]);
});

test('a place that vanishes from one region stays while another holds it', async () => {
  const place = createPlace('Grenzstein');
  await importPlaces([place], { region: 'north' });
  await importPlaces([place], { region: 'south' });

  expect(await importPlaces([], { region: 'south' })).toMatchObject({ removedCount: 0 });
  expect(await findNearbyNames()).toEqual(['Grenzstein']);
});

test.each([
  ['whole', 'part'],
  ['part', 'whole'],
] as const)('a whole sight wins over its part when the order is %s, %s', async (...regions) => {
  const places = { whole: createPromenade(['osm:w1', 'osm:n2']), part: createPromenade(['osm:n2']) };

  for (const region of regions) await importPlaces([places[region]], { region });

  expect(await findNearbyIds()).toEqual(['osm:w1']);
});

test('two parts of a sight are one when a third region links them', async () => {
  await importPlaces([createPromenade(['osm:w1', 'osm:w2', 'osm:w3', 'osm:w4'])], { region: 'north' });
  await importPlaces([createPromenade(['osm:w5', 'osm:w6', 'osm:w7'])], { region: 'south' });

  await importPlaces([createPromenade(['osm:w4', 'osm:w5'])], { region: 'middle' });

  expect(await findNearbyIds()).toEqual(['osm:w1']);
});

test('a place whose id changes in a merge does not count as removed', async () => {
  await importPlaces([createPromenade(['osm:n2'])]);

  expect(await importPlaces([createPromenade(['osm:w1', 'osm:n2'])])).toMatchObject({ removedCount: 0 });
});

test('after any sequence of refreshes the catalog is the union of its regions', async () => {
  const allPlaces = createPlaceRow('Well', 6, 10);
  const refreshes = fc.sample(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.subarray(allPlaces)), {
    seed: 1,
    numRuns: 30,
  });
  const placesByRegion = new Map<string, typeof allPlaces>();

  for (const [region, places] of refreshes) {
    await importPlaces(places, { region, isForced: true });
    const heldPlaces = [...placesByRegion.set(region, places).values()].flat();
    const expectedIds = allPlaces.filter((place) => heldPlaces.includes(place)).map(({ id }) => id);

    expect(await findNearbyIds()).toEqual(expectedIds);
  }
});
