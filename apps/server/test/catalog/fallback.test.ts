import { expect, test } from 'vitest';
import {
  CENTER,
  createFallbackPlace,
  createPlace,
  createPlaceRow,
  createSettlement,
} from './catalogFixtures';
import { createCatalogClient, createClientWithFallback } from './createCatalogClient';
import { useCatalog } from './useCatalog';

const { pool, importPlaces } = await useCatalog();

const { findNearbyNames, searchNames } = await createCatalogClient(pool, {
  findNearby: async () => [createFallbackPlace('Dorfkirche')],
  searchPlaces: async () => [createFallbackPlace('Dorfkirche'), createFallbackPlace('Kronturm')],
});

const SURVEYED_COLOSSEUM = createFallbackPlace('', {
  names: { local: 'Colosseo', en: 'Flavian Amphitheatre' },
  category: 'ruins',
  lat: 41.8909,
  lng: 12.4929,
});

test('nearby for a rare category does not ask the fallback where the catalog has ten other sights', async () => {
  await importPlaces(createPlaceRow('Well', 10, 10, { category: 'artwork' }));

  expect(await findNearbyNames({ categories: ['monument'] })).toEqual([]);
});

test('nearby asks the fallback where the catalog has nine sights', async () => {
  await importPlaces(createPlaceRow('Well', 9, 10));

  expect(await findNearbyNames()).toContain('Dorfkirche');
});

test.each([40, 4])(
  'nearby with limit %i does not ask the fallback where the catalog has ten sights',
  async (limit) => {
    await importPlaces(createPlaceRow('Well', 10, 10));

    expect(await findNearbyNames({ limit })).not.toContain('Dorfkirche');
  },
);

test('a submitted search that matches nothing asks the fallback', async () => {
  expect(await searchNames('dorfkirche', { isSubmitted: true })).toEqual(['Dorfkirche', 'Kronturm']);
});

test('a keystroke does not ask the fallback', async () => {
  expect(await searchNames('dorfkirche')).toEqual([]);
});

test.each([
  ['city', createSettlement('Kranturm', { prominence: 0.9 })],
  ['landmark', createPlace('Kranturm', { prominence: 0.6 })],
])('a submitted search does not ask the fallback when a %s has exactly that name', async (_kind, place) => {
  await importPlaces([place]);

  expect(await searchNames('kranturm', { isSubmitted: true })).toEqual(['Kranturm']);
});

test('a submitted search asks the fallback when only an obscure sight has that name', async () => {
  await importPlaces([createPlace('Kranturm')]);

  expect(await searchNames('kranturm', { isSubmitted: true })).toContain('Dorfkirche');
});

test.each([
  ['Milan', 'Jardins Pinós-Milany'],
  ['Hamburg', 'Hamburger Bahnhof'],
  ['York', 'New York'],
  ['São Paulo', 'Catedral de São Paulo'],
  ['Sofia', 'Santa Sofia'],
  ['Casablanca', 'Casa Blanca'],
])('a submitted search puts the city %s from the fallback before %s', async (cityName, sightName) => {
  await importPlaces([createPlace(sightName, { prominence: 0.6 })]);
  const city = createFallbackPlace(cityName, { lat: 0, lng: 0, category: 'settlement', prominence: 0.55 });
  const client = await createClientWithFallback(pool, [city]);

  expect((await client.searchNames(cityName, { isSubmitted: true, locationBias: CENTER }))[0]).toBe(cityName);
});

test('a sight that only the fallback finds by the typed name has the id and name of its catalog duplicate', async () => {
  await importPlaces([createPlace('Kranturm', { id: 'osm:n1', wikidataId: 'Q1' })]);
  const client = await createClientWithFallback(pool, [
    createFallbackPlace('Crane Tower', { wikidataId: 'Q1' }),
  ]);

  expect(await client.searchPlaces('crane tower', { isSubmitted: true })).toMatchObject([
    { id: 'osm:n1', name: 'Kranturm' },
  ]);
});

test('nearby gives a bundled sight the position from the fallback', async () => {
  const client = await createClientWithFallback(pool, [SURVEYED_COLOSSEUM]);

  expect(await client.findNearby({ lat: 41.8902, lng: 12.4922, radius: 120 })).toMatchObject([
    { id: 'bundled:rome-colosseum', name: 'Colosseum', lat: 41.8909, lng: 12.4929 },
  ]);
});

test('search gives a bundled sight the position from the fallback', async () => {
  const client = await createClientWithFallback(pool, [SURVEYED_COLOSSEUM]);

  expect(await client.searchPlaces('colosse', { isSubmitted: true })).toMatchObject([
    { id: 'bundled:rome-colosseum', name: 'Colosseum', lat: 41.8909, lng: 12.4929 },
  ]);
});

test('a guess at a typo ranks after the fallback results with the typed name, and before the others', async () => {
  await importPlaces([createPlace('Kranturm')]);

  expect(await searchNames('kronturm', { isSubmitted: true })).toEqual([
    'Kronturm',
    'Kranturm',
    'Dorfkirche',
  ]);
});
