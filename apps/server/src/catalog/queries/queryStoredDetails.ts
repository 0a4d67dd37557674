import type { Pool } from 'pg';
import type { PlaceColumns } from '../storedPlaces';

type StoredDetails = PlaceColumns['details'];

const SELECT_DETAILS = `
  SELECT id, details FROM unnest($1::text[]) AS id, LATERAL (
    SELECT details FROM places WHERE object_ids @> ARRAY[id] ORDER BY is_duplicate LIMIT 1
  ) place`;

/** Returns the details of many places by id. An id that the catalog lacks is left out. */
export async function queryStoredDetails(pool: Pool, ids: string[]): Promise<Map<string, StoredDetails>> {
  const { rows } = await pool.query<{ id: string; details: StoredDetails }>(SELECT_DETAILS, [ids]);
  return new Map(rows.map(({ id, details }) => [id, details]));
}
