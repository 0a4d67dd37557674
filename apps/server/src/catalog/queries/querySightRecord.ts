import type { Queryable } from '../../database/runWithPooledClient';
import type { CatalogPlace, Locality } from '../catalogTypes';
import type { PlaceColumns } from '../storedPlaces';

const SELECT_SIGHT = `
  SELECT summary, details, object_ids[2:] AS "mergedIds",
    (SELECT locality FROM localities
     WHERE (region_id, locality_index) = (places.region_id, places.locality_index))
  FROM places
  WHERE object_ids @> ARRAY[$1]
  ORDER BY is_duplicate, region_id, place_index
  LIMIT 1`;

/** Finds a place by its id, or by the id of an object that was merged into it. */
export async function querySightRecord(client: Queryable, id: string): Promise<CatalogPlace | null> {
  const { rows } = await client.query<PlaceColumns & { mergedIds: string[]; locality: Locality }>(
    SELECT_SIGHT,
    [id],
  );
  const row = rows.at(0);
  return row ? { ...row.summary, ...row.locality, ...row.details, mergedIds: row.mergedIds } : null;
}
