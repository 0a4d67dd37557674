import type { Pool } from 'pg';
import type { PlaceRecord } from '../catalogTypes';
import { queryPlaceRecords } from '../queries/queryPlaceRecords';

/** Where regions overlap, the visible copy of a place can belong to the other region. */
const SELECT_LINKED_SIGHTS = `
  SELECT DISTINCT copy.region_id, copy.place_index
  FROM (
    SELECT object_ids FROM places
    WHERE region_id = $1 AND category <> 'settlement'
      AND coalesce(summary->>'wikidataId', summary->>'article', details->>'subject') IS NOT NULL
    ORDER BY prominence DESC, place_index
    LIMIT $2
  ) place JOIN places copy ON copy.object_ids && place.object_ids`;

/** Returns the region's most prominent sights that link to Wikimedia, in no order, or null for an unknown region. */
export async function queryLinkedSights(
  pool: Pool,
  region: string,
  limit: number,
): Promise<PlaceRecord[] | null> {
  const { rows } = await pool.query<{ id: number }>('SELECT region_id AS id FROM regions WHERE name = $1', [
    region,
  ]);
  if (rows.length === 0) return null;
  return queryPlaceRecords(pool, {
    name: 'linked_sights',
    text: SELECT_LINKED_SIGHTS,
    values: [rows[0].id, limit],
  });
}
