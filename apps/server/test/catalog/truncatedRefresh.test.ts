import { expect, test } from 'vitest';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { createPlace } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { pool } = await useCatalog();
const PLACES = [createPlace('Well')];

function importRelations(relationCount: number, options = {}) {
  const extract = { places: PLACES, streets: [], relationCount };
  return writeCatalog(pool, [{ region: 'main', extract }], options);
}

test.each([
  ['before its relations', 0],
  ['before half of its relations', 7_300],
  ['before its last block of relations', 16_000],
])('refuses a refresh from a file that ends %s', async (_title, relationCount) => {
  await importRelations(16_918);

  await expect(importRelations(relationCount)).rejects.toThrow('a file is probably truncated');
});

test('accepts a refresh in which mappers have deleted some relations', async () => {
  await importRelations(16_918);

  expect(await importRelations(16_500)).toMatchObject([{ region: 'main', placeCount: 1 }]);
});

test('accepts a refresh without relations when forced', async () => {
  await importRelations(16_918);

  expect(await importRelations(0, { isForced: true })).toMatchObject([{ region: 'main', placeCount: 1 }]);
});
