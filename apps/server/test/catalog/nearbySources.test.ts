import { expect, test } from 'vitest';
import { createFallbackPlace, createPlace, createPlaceRow, getPosition } from './catalogFixtures';
import { createClientWithFallback } from './createCatalogClient';
import { useCatalog } from './useCatalog';

const { pool, importPlaces, findNearby, findNearbyNames } = await useCatalog();

const ARTICLE = { language: 'de', title: 'Alter Brunnen' };

test.each([
  { links: { article: ARTICLE }, hasSource: true },
  { links: { wikidataId: 'Q1' }, hasSource: true },
  { links: { wikidataId: 'Q1', articleCount: 2 }, hasSource: true },
  { links: { subject: { wikidataId: 'Q2', article: null } }, hasSource: true },
  { links: { wikidataId: 'Q1', articleCount: 0 }, hasSource: false },
  { links: {}, hasSource: false },
])('hasSource is $hasSource for a sight with $links', async ({ links, hasSource }) => {
  await importPlaces([createPlace('Well', links)]);

  expect(await findNearby()).toMatchObject([{ hasSource }]);
});

test('a bundled sight has a source', async () => {
  const places = await findNearby({ lat: 41.8902, lng: 12.4922, radius: 50 });

  expect(places).toMatchObject([{ id: 'bundled:rome-colosseum', hasSource: true }]);
});

test('a sight from Wikipedia has a source', async () => {
  const client = await createClientWithFallback(pool, [createFallbackPlace('Well')]);

  expect(await client.findNearby()).toMatchObject([{ name: 'Well', hasSource: true }]);
});

test('an unlinked sight has a source when Wikipedia lists it too', async () => {
  await importPlaces([createPlace('Well', { id: 'osm:n1' })]);
  const client = await createClientWithFallback(pool, [createFallbackPlace('Well', { article: ARTICLE })]);

  expect(await client.findNearby()).toMatchObject([{ id: 'osm:n1', hasSource: true }]);
});

test.each([
  { bareNameMeters: 100, expectedName: 'Chapel' },
  { bareNameMeters: 70, expectedName: 'Rooftop' },
])(
  'of a bare name at $bareNameMeters m and a sight with a source at 200 m, selects $expectedName',
  async ({ bareNameMeters, expectedName }) => {
    await importPlaces([
      createPlace('Rooftop', getPosition(bareNameMeters)),
      createPlace('Chapel', { ...getPosition(200), article: ARTICLE }),
      ...createPlaceRow('Major', 3, 400, { prominence: 0.8 }),
    ]);

    expect(await findNearbyNames({ limit: 4 })).toEqual([expectedName, 'Major 1', 'Major 2', 'Major 3']);
  },
);
