import { uniq } from 'es-toolkit';
import type { ClientBase } from 'pg';
import type { Extract } from '../catalogTypes';
import { getSearchCell } from '../grids';
import { TIERS } from '../search-keys/searchKeys';
import { copyRegion } from './copyRegion';

export interface StoredRegion {
  regionId: number;
  checksum: string;
  searchCells: number[];
  relationCount: number;
}

const SELECT_REGION = `
  SELECT region_id AS "regionId", checksum, search_cells AS "searchCells", relation_count AS "relationCount"
  FROM regions WHERE name = $1`;

const INSERT_REGION = `
  INSERT INTO regions (region_id, name, revision, checksum, search_cells, street_count, relation_count)
  SELECT $1, $2, coalesce(max(revision), 0) + 1, $3, $4, $5, $6 FROM regions`;

const CREATE_DELETED_PLACES = `
  CREATE TEMPORARY TABLE deleted_places (region_id integer, object_ids text[] COLLATE "C")
  ON COMMIT DROP`;

const DELETE_PLACES = `
  WITH deleted AS (DELETE FROM places WHERE region_id = $1 RETURNING region_id, object_ids)
  INSERT INTO deleted_places SELECT * FROM deleted`;

const COUNT_REMOVED_PLACES = `
  SELECT
    count(DISTINCT object_ids[1])::integer AS "previousCount",
    count(DISTINCT object_ids[1]) FILTER (
      WHERE NOT EXISTS (SELECT FROM places WHERE places.object_ids && deleted_places.object_ids)
    )::integer AS "removedCount"
  FROM deleted_places WHERE region_id = $1`;

export async function findRegion(client: ClientBase, name: string): Promise<StoredRegion | undefined> {
  return (await client.query<StoredRegion>(SELECT_REGION, [name])).rows.at(0);
}

/** Creates the temporary table deleted_places, which the functions below and `markDuplicates` need. */
export async function startRecordingDeletions(client: ClientBase): Promise<void> {
  await client.query(CREATE_DELETED_PLACES);
}

/** Leaves the narrations and the Wikidata items, which belong to no region. */
export async function deleteRegion(
  client: ClientBase,
  { regionId, searchCells }: StoredRegion,
): Promise<void> {
  await client.query(DELETE_PLACES, [regionId]);
  await client.query(
    'DELETE FROM search_keys WHERE tier = ANY($1) AND search_cell = ANY($2) AND region_id = $3',
    [TIERS, searchCells, regionId],
  );
  for (const table of ['street_groups', 'boundary_parts', 'localities', 'regions']) {
    await client.query(`DELETE FROM ${table} WHERE region_id = $1`, [regionId]);
  }
}

export async function findUnusedRegionId(client: ClientBase): Promise<number> {
  const { rows } = await client.query<{ id: number }>(
    'SELECT coalesce(max(region_id), 0) + 1 AS id FROM regions',
  );
  return rows[0].id;
}

export async function insertRegion(
  client: ClientBase,
  regionId: number,
  name: string,
  extract: Required<Extract>,
): Promise<void> {
  const { places, streets, relationCount } = extract;
  const checksum = await copyRegion(client, regionId, extract);
  const searchCells = uniq(places.map(getSearchCell));
  await client.query(INSERT_REGION, [regionId, name, checksum, searchCells, streets.length, relationCount]);
}

/** Counts the places that were deleted from the region, and those among them that are now in no region. */
export async function countRemovedPlaces(
  client: ClientBase,
  regionId: number,
): Promise<{ previousCount: number; removedCount: number }> {
  const { rows } = await client.query<{ previousCount: number; removedCount: number }>(COUNT_REMOVED_PLACES, [
    regionId,
  ]);
  return rows[0];
}
