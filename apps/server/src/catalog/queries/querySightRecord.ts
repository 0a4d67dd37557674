import type { Pool } from 'pg';
import type { SightRecord } from '../PlaceProvider';
import type { PlaceSummary, StoredDetails } from '../storedPlaces';

const SELECT_SIGHT = `
  SELECT summary, details FROM places
  WHERE object_ids @> ARRAY[$1]
  ORDER BY is_duplicate, region_id, place_index
  LIMIT 1`;

/** Finds a place by its id, or by the id of an object that was merged into it. */
export async function querySightRecord(pool: Pool, id: string): Promise<SightRecord | null> {
  const { rows } = await pool.query<{ summary: PlaceSummary; details: StoredDetails }>(SELECT_SIGHT, [id]);
  const row = rows.at(0);
  return row ? { ...row.summary, ...row.details } : null;
}
