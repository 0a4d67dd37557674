import { beforeEach } from 'vitest';
import type { CatalogPlace, CatalogStreet } from '../../src/catalog/catalogTypes';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { useTestDatabase } from '../support/useTestDatabase';
import { createCatalogClient } from './createCatalogClient';

const TABLES = ['regions', 'localities', 'places', 'search_keys', 'street_groups', 'boundary_parts'];

interface ImportOptions {
  region?: string;
  streets?: CatalogStreet[];
  isForced?: boolean;
}

/** Gives a test file a catalog that is empty at the start of each test. */
export async function useCatalog() {
  const { url, pool } = await useTestDatabase();
  beforeEach(async () => {
    await pool.query(TABLES.map((table) => `DELETE FROM ${table}`).join(';'));
  });

  async function importPlaces(
    places: CatalogPlace[],
    { region = 'main', streets = [], isForced }: ImportOptions = {},
  ) {
    const [summary] = await writeCatalog(pool, [{ region, extract: { places, streets } }], { isForced });
    return summary;
  }

  async function dumpRows() {
    const selections = TABLES.map((table) => `SELECT ${table}::text AS text FROM ${table}`);
    return (await pool.query(`${selections.join(' UNION ALL ')} ORDER BY 1`)).rows;
  }

  return { url, pool, importPlaces, dumpRows, ...(await createCatalogClient(pool)) };
}
