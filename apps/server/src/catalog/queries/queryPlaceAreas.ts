import type { Queryable } from '../../database/runWithPooledClient';
import type { CatalogPlace } from '../catalogTypes';

/** The area that a place covers, the one that it lies in, and its facts, among which is its elevation. */
export type PlaceAreas = Pick<CatalogPlace, 'id' | 'outline' | 'city' | 'facts'>;

const SELECT_AREAS = `
  SELECT id, place.* FROM unnest($1::text[]) AS id, LATERAL (
    SELECT details -> 'outline' AS outline, details -> 'facts' AS facts, locality -> 'city' AS city
    FROM places JOIN localities USING (region_id, locality_index)
    WHERE object_ids @> ARRAY[id]
    ORDER BY is_duplicate
    LIMIT 1
  ) place`;

/** An id that the catalog lacks is left out. */
export async function queryPlaceAreas(client: Queryable, ids: string[]): Promise<Map<string, PlaceAreas>> {
  const { rows } = await client.query<PlaceAreas>(SELECT_AREAS, [ids]);
  return new Map(rows.map((row) => [row.id, row]));
}
