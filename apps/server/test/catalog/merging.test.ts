import { expect, test } from 'vitest';
import type { PlaceRecord } from '../../src/catalog/catalogTypes';
import { createFallbackPlace, createPlace, createSettlement, getPosition } from './catalogFixtures';
import { createClientWithFallback } from './createCatalogClient';
import { useCatalog } from './useCatalog';

const { pool, importPlaces, findNearby, searchPlaces } = await useCatalog();

const COLOSSEUM = { lat: 41.8902, lng: 12.4922 };
const AROUND_COLOSSEUM = { ...COLOSSEUM, radius: 100 };

async function findNearbyIds(fallbackPlaces: PlaceRecord[], body = {}) {
  const client = await createClientWithFallback(pool, fallbackPlaces);
  return (await client.findNearby(body)).map(({ id }) => id).sort();
}

function createColosseum(overrides = {}) {
  return createPlace('Colosseo', {
    ...COLOSSEUM,
    category: 'ruins',
    street: 'Piazza del Colosseo',
    ...overrides,
  });
}

test('serves the bundled sights when nothing is imported', async () => {
  expect(await findNearby(AROUND_COLOSSEUM)).toMatchObject([
    { id: 'bundled:rome-colosseum', address: 'Rome' },
  ]);
});

test('a catalog sight that is also bundled has the bundled id and translations, and its own address', async () => {
  await importPlaces([createColosseum({ city: { local: 'Roma' }, countryCode: 'IT' })]);

  expect(await findNearby(AROUND_COLOSSEUM)).toMatchObject([
    { id: 'bundled:rome-colosseum', name: 'Colosseum', address: 'Piazza del Colosseo, Rome' },
  ]);
});

test('keeps the bundled id when only the catalog marker is inside the radius', async () => {
  const position = getPosition(80, 0, COLOSSEUM);
  await importPlaces([createColosseum(position)]);

  expect(await findNearby({ ...position, radius: 10 })).toMatchObject([{ id: 'bundled:rome-colosseum' }]);
});

test('keeps the bundled id when only the catalog has the typed name', async () => {
  await importPlaces([createColosseum({ aliases: ['Arena Vespasiana'] })]);

  expect(await searchPlaces('arena vespasiana')).toMatchObject([{ id: 'bundled:rome-colosseum' }]);
});

test('a part of a bundled sight keeps its own id when it is found alone', async () => {
  await importPlaces([
    createColosseum(),
    createColosseum({ id: 'osm:n1', names: { local: 'Ipogeo del Colosseo' } }),
  ]);

  expect(await searchPlaces('ipogeo')).toMatchObject([{ id: 'osm:n1' }]);
});

test('a lesser place with the name of a bundled sight keeps its own id when it is found alone', async () => {
  await importPlaces([
    createColosseum({ prominence: 0.9 }),
    createColosseum({ id: 'osm:n1', aliases: ['Ipogeo'] }),
  ]);

  expect(await searchPlaces('ipogeo')).toMatchObject([{ id: 'osm:n1' }]);
});

test.each([
  ['only the bundled sight has', '콜로세움'],
  ['only the catalog has', 'arena of vespasian'],
  ['both have', 'colosseo'],
])('a name that %s finds the same id, name and position', async (_description, query) => {
  await importPlaces([
    createColosseum({ names: { local: 'Colosseo', en: 'Arena of Vespasian' }, lat: 41.8909 }),
  ]);

  expect(await searchPlaces(query)).toMatchObject([
    { id: 'bundled:rome-colosseum', name: 'Arena of Vespasian', lat: 41.8909 },
  ]);
});

test('nearby omits a bundled sight whose surveyed position lies outside the radius', async () => {
  await importPlaces([createColosseum(getPosition(150, 0, COLOSSEUM))]);

  expect(await findNearby(AROUND_COLOSSEUM)).toEqual([]);
});

test('a bundled sight follows its catalog duplicate after an import', async () => {
  await importPlaces([createColosseum({ id: 'osm:n1', lat: 41.8909 })]);
  await searchPlaces('colosseo');

  await importPlaces([createColosseum({ id: 'osm:n1', lat: 41.8911 })]);

  expect(await searchPlaces('colosseo')).toMatchObject([{ lat: 41.8911 }]);
});

test('a catalog city that is also bundled is found once, under the bundled id', async () => {
  await importPlaces([createSettlement('Roma', { lat: 41.89, lng: 12.51, countryCode: 'IT' })]);

  const settlements = (await searchPlaces('roma')).filter(({ category }) => category === 'settlement');

  expect(settlements).toMatchObject([{ id: 'bundled:rome' }]);
});

test('a sight that all three providers have appears once', async () => {
  await importPlaces([createColosseum()]);
  const fallbackPlace = createFallbackPlace('Colosseo', { ...COLOSSEUM, category: 'ruins' });

  expect(await findNearbyIds([fallbackPlace], AROUND_COLOSSEUM)).toEqual(['bundled:rome-colosseum']);
});

test('a fallback sight takes the bundled id when only its own marker is inside the radius', async () => {
  const position = getPosition(80, 0, COLOSSEUM);
  const fallbackPlace = createFallbackPlace('Colosseo', { ...position, category: 'ruins' });

  expect(await findNearbyIds([fallbackPlace], { ...position, radius: 10 })).toEqual([
    'bundled:rome-colosseum',
  ]);
});

test('a fallback sight takes the bundled id by its English article, whatever its name and category', async () => {
  const fallbackPlace = createFallbackPlace('Arena', { ...COLOSSEUM, articleTitles: { en: 'Colosseum' } });

  expect(await findNearbyIds([fallbackPlace], AROUND_COLOSSEUM)).toEqual(['bundled:rome-colosseum']);
});

const ARTICLE = { language: 'de', title: 'Marktbrunnen (Lindau)' };
const SAME_NAME = { local: 'Alter Brunnen' };

test.each([
  ['a Wikidata id', { wikidataId: 'Q1' }, {}],
  ['an article', { article: ARTICLE }, { article: ARTICLE }],
  ['a name, spelled differently', {}, { names: { local: 'ALTER-BRUNNEN' }, ...getPosition(200) }],
  ['a part of a name, 40 m apart', {}, { names: { local: 'Alter Brunnen Lindau' }, ...getPosition(40) }],
  ['a name but for its kind', {}, { names: { local: 'Denkmal Alter Brunnen' }, ...getPosition(200) }],
  [
    'the name of a large park',
    { category: 'park' },
    { names: SAME_NAME, category: 'park', ...getPosition(900) },
  ],
] as const)(
  'merges sights of two providers that share %s',
  async (_description, catalogFields, fallbackFields) => {
    await importPlaces([createPlace('Alter Brunnen', { id: 'osm:n1', ...catalogFields })]);
    const fallbackPlace = createFallbackPlace('Marktbrunnen', { wikidataId: 'Q1', ...fallbackFields });

    expect(await findNearbyIds([fallbackPlace])).toEqual(['osm:n1']);
  },
);

test.each([
  ['different names on one spot', {}, { names: { local: 'Neuer Brunnen' } }],
  ['one name and different Wikidata ids', { wikidataId: 'Q2' }, {}],
  ['one name, 400 m apart', {}, getPosition(400)],
  ['a part of a name, 60 m apart', {}, { names: { local: 'Alter Brunnen Süd' }, ...getPosition(60) }],
  ['one name, when one is a plaque', { category: 'plaque' }, {}],
  ['one name and different categories', { category: 'square' }, getPosition(60)],
] as const)('keeps apart neighbors with %s', async (_description, catalogFields, fallbackFields) => {
  await importPlaces([createPlace('Alter Brunnen', { id: 'osm:n1', ...catalogFields })]);
  const fallbackPlace = createFallbackPlace('Alter Brunnen', { wikidataId: 'Q1', ...fallbackFields });

  expect(await findNearbyIds([fallbackPlace])).toEqual(['osm:n1', 'wikidata:Q1']);
});

test('of two catalog places of the same name only the more prominent takes the bundled id', async () => {
  await importPlaces([
    createColosseum({ id: 'osm:n1', prominence: 0.1 }),
    createColosseum({ prominence: 0.9 }),
  ]);

  expect(await findNearbyIds([], AROUND_COLOSSEUM)).toEqual(['bundled:rome-colosseum', 'osm:n1']);
});
