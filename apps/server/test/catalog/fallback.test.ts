import { expect, test } from 'vitest';
import { createFallbackPlace, createPlace, createPlaceRow } from './catalogFixtures';
import { createCatalogClient } from './createCatalogClient';
import { useCatalog } from './useCatalog';

const { pool, importPlaces } = await useCatalog();

const { findNearbyNames, searchNames } = await createCatalogClient(pool, {
  findNearby: async () => [createFallbackPlace('Dorfkirche')],
  searchPlaces: async () => [createFallbackPlace('Dorfkirche'), createFallbackPlace('Kronturm')],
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

test('a submitted search that matches does not ask the fallback', async () => {
  await importPlaces([createPlace('Kranturm')]);

  expect(await searchNames('kranturm', { isSubmitted: true })).toEqual(['Kranturm']);
});

test('a guess at a typo ranks after the fallback results with the typed name, and before the others', async () => {
  await importPlaces([createPlace('Kranturm')]);

  expect(await searchNames('kronturm', { isSubmitted: true })).toEqual([
    'Kronturm',
    'Kranturm',
    'Dorfkirche',
  ]);
});
