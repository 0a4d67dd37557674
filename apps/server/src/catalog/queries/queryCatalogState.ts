import type { Coordinates } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';

interface CatalogState {
  checksum: string;
  /** Wikimedia's positions of the narrated sights. */
  positionsById: Partial<Record<string, Coordinates | null>> | null;
}

const SELECT_CATALOG_STATE = `
  SELECT (SELECT md5(coalesce(string_agg(checksum, '' ORDER BY revision), '')) FROM regions) AS checksum,
    (SELECT json_object_agg(sight_id, surveyed_position) FROM narrated_sights WHERE sight_id = ANY($1))
      AS "positionsById"`;

export async function queryCatalogState(client: Queryable, sightIds: string[]): Promise<CatalogState> {
  const { rows } = await client.query<CatalogState>({
    name: 'catalog_state',
    text: SELECT_CATALOG_STATE,
    values: [sightIds],
  });
  return rows[0];
}
