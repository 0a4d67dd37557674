import type { Pool } from 'pg';
import type { SightRecord } from '../PlaceSource';

const SELECT_SIGHT_RECORD = `
  SELECT lat, lng, names, category, country_code AS "countryCode", wikidata_id AS "wikidataId",
    article, subject, facts, outline
  FROM places JOIN localities USING (region_id, locality_index)
  WHERE object_ids @> ARRAY[$1]
  ORDER BY is_duplicate, region_id, place_index
  LIMIT 1`;

/** Finds a place by its id, or by the id of an object that was merged into it. */
export async function querySightRecord(pool: Pool, id: string): Promise<SightRecord | null> {
  const { rows } = await pool.query<SightRecord>(SELECT_SIGHT_RECORD, [id]);
  return rows.at(0) ?? null;
}
