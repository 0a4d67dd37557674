import type { Pool } from 'pg';
import type { Locality } from '../catalogTypes';
import type { SightRecord } from '../PlaceSource';
import type { PlaceSummary, StoredDetails } from './storedPlaces';

const SELECT_SIGHT = `
  SELECT summary, details, locality
  FROM places JOIN localities USING (region_id, locality_index)
  WHERE object_ids @> ARRAY[$1]
  ORDER BY is_duplicate, region_id, place_index
  LIMIT 1`;

interface SightRow {
  summary: PlaceSummary;
  details: StoredDetails;
  locality: Locality;
}

/** Finds a place by its id, or by the id of an object that was merged into it. */
export async function querySightRecord(pool: Pool, id: string): Promise<SightRecord | null> {
  const { rows } = await pool.query<SightRow>(SELECT_SIGHT, [id]);
  const row = rows.at(0);
  return row ? { ...row.summary, ...row.details, ...row.locality } : null;
}
