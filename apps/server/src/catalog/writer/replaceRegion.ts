import { uniq } from 'es-toolkit';
import type { ClientBase } from 'pg';
import type { Extract } from '../catalogTypes';
import { getSearchCell } from '../grids';
import { TIERS } from '../search-keys/searchKeys';
import { copyRegion } from './copyRegion';

interface StoredRegion {
  regionId: number;
  checksum: string | null;
  searchCells: number[];
}

/** Returns the stored region, or an empty one with an unused id. */
async function findRegion(client: ClientBase, name: string): Promise<StoredRegion> {
  const { rows } = await client.query<StoredRegion & { name: string }>(
    'SELECT region_id AS "regionId", name, checksum, search_cells AS "searchCells" FROM regions ORDER BY 1',
  );
  const unusedId = (rows.at(-1)?.regionId ?? 0) + 1;
  return rows.find((row) => row.name === name) ?? { regionId: unusedId, checksum: null, searchCells: [] };
}

async function deleteRegionRows(client: ClientBase, { regionId, searchCells }: StoredRegion): Promise<void> {
  await client.query(
    `WITH deleted AS (DELETE FROM places WHERE region_id = $1 RETURNING region_id, object_ids)
     INSERT INTO replaced_places SELECT * FROM deleted`,
    [regionId],
  );
  await client.query(
    'DELETE FROM search_keys WHERE tier = ANY($1) AND search_cell = ANY($2) AND region_id = $3',
    [TIERS, searchCells, regionId],
  );
  await client.query('DELETE FROM street_groups WHERE region_id = $1', [regionId]);
  await client.query('DELETE FROM boundary_parts WHERE region_id = $1', [regionId]);
  await client.query('DELETE FROM localities WHERE region_id = $1', [regionId]);
  await client.query('DELETE FROM regions WHERE region_id = $1', [regionId]);
}

/**
 * Replaces the region's rows, and records its previous places in the temporary table replaced_places. When the
 * new rows equal the stored ones, the stored ones stay.
 */
export async function replaceRegion(
  client: ClientBase,
  name: string,
  extract: Extract,
): Promise<{ regionId: number; isUnchanged: boolean }> {
  const storedRegion = await findRegion(client, name);
  const { regionId } = storedRegion;

  await client.query('SAVEPOINT before_region');
  await deleteRegionRows(client, storedRegion);
  const checksum = await copyRegion(client, regionId, extract);
  await client.query(
    `INSERT INTO regions (region_id, name, revision, checksum, search_cells)
     SELECT $1, $2, coalesce(max(revision), 0) + 1, $3, $4 FROM regions`,
    [regionId, name, checksum, uniq(extract.places.map(getSearchCell))],
  );

  const isUnchanged = checksum === storedRegion.checksum;
  if (isUnchanged) await client.query('ROLLBACK TO SAVEPOINT before_region');
  await client.query('RELEASE SAVEPOINT before_region');
  return { regionId, isUnchanged };
}
