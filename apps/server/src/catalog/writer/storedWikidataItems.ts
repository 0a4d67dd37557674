import type { Pool } from 'pg';

const SELECT_OUTDATED_IDS = `
  SELECT wikidata_id AS id
  FROM unnest($1::text[]) AS requested (wikidata_id) LEFT JOIN wikidata_items USING (wikidata_id)
  WHERE fetched_at IS NULL OR fetched_at < now() - make_interval(days => $2)
  ORDER BY fetched_at NULLS FIRST, wikidata_id`;

/** The order keeps concurrent imports from deadlocking. */
const UPSERT_ITEMS = `
  INSERT INTO wikidata_items (wikidata_id, item) SELECT * FROM unnest($1::text[], $2::json[]) ORDER BY 1
  ON CONFLICT (wikidata_id) DO UPDATE SET item = excluded.item, fetched_at = excluded.fetched_at`;

/** Returns the ids that were never fetched, then those fetched more than `maxAgeDays` ago. */
export async function queryOutdatedItemIds(pool: Pool, ids: string[], maxAgeDays: number): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>(SELECT_OUTDATED_IDS, [ids, maxAgeDays]);
  return rows.map(({ id }) => id);
}

/** Omits an id that was never fetched. An item is null when Wikidata has none with its id. */
export async function queryItems<Item>(pool: Pool, ids: string[]): Promise<Map<string, Item | null>> {
  const { rows } = await pool.query<{ id: string; item: Item | null }>(
    'SELECT wikidata_id AS id, item FROM wikidata_items WHERE wikidata_id = ANY($1)',
    [ids],
  );
  return new Map(rows.map(({ id, item }) => [id, item]));
}

export async function saveItems(pool: Pool, itemsById: Map<string, object | null>): Promise<void> {
  await pool.query(UPSERT_ITEMS, [
    [...itemsById.keys()],
    [...itemsById.values()].map((item) => JSON.stringify(item)),
  ]);
}
