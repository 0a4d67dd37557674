import { expect, test } from 'vitest';
import { createPlace, createSettlement } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, findSightRecord } = await useCatalog();

const MAP_DATA = {
  wikidataId: 'Q7',
  facts: [{ name: 'built', value: '80' }],
  outline: [
    [12.49, 41.89],
    [12.5, 41.89],
    [12.5, 41.9],
    [12.49, 41.89],
  ] as [number, number][],
};

test('returns the map data of a catalog sight', async () => {
  await importPlaces([createPlace('Well', { id: 'osm:w1', ...MAP_DATA })]);

  expect(await findSightRecord('osm:w1')).toMatchObject({
    record: MAP_DATA,
    isPartial: false,
  });
});

test('resolves an id that was merged away to the whole sight', async () => {
  await importPlaces([createPlace('Part', { id: 'osm:n2' })], { region: 'north' });
  await importPlaces([createPlace('Whole', { id: 'osm:w1', mergedIds: ['osm:n2'] })], { region: 'south' });

  expect((await findSightRecord('osm:n2')).record?.names.local).toBe('Whole');
});

test('returns the English article of a bundled sight', async () => {
  expect((await findSightRecord('bundled:rome-colosseum')).record).toMatchObject({
    article: { language: 'en', title: 'Colosseum' },
    wikidataId: null,
    facts: [],
  });
});

test('a bundled sight gets the map data of its catalog duplicate', async () => {
  await importPlaces([
    createPlace('Colosseo', { lat: 41.8905, lng: 12.4925, category: 'ruins', ...MAP_DATA }),
  ]);

  expect((await findSightRecord('bundled:rome-colosseum')).record).toMatchObject(MAP_DATA);
});

test.each(['bundled:rome-colosseum', 'osm:w1'])(
  '%s resolves to the id and name that nearby shows',
  async (id) => {
    const names = { local: 'Colosseo', en: 'Flavian Amphitheatre' };
    await importPlaces([
      createPlace('', { id: 'osm:w1', lat: 41.8905, lng: 12.4925, category: 'ruins', names }),
    ]);

    expect((await findSightRecord(id)).record).toMatchObject({ id: 'bundled:rome-colosseum', names });
  },
);

test('a bundled sight does not get the map data of a neighbor', async () => {
  await importPlaces([
    createPlace('Meta Sudans', { lat: 41.8902, lng: 12.4922, category: 'ruins', ...MAP_DATA }),
  ]);

  expect((await findSightRecord('bundled:rome-colosseum')).record?.wikidataId).toBeNull();
});

test('a bundled city gets the Wikidata id of its catalog duplicate', async () => {
  await importPlaces([createSettlement('Roma', { lat: 41.93, lng: 12.55, wikidataId: 'Q7' })]);

  expect((await findSightRecord('bundled:rome')).record?.wikidataId).toBe('Q7');
});

test.each(['osm:n404', 'bundled:atlantis'])('returns no record for the unknown id %s', async (id) => {
  expect(await findSightRecord(id)).toEqual({ record: null, isPartial: false });
});
