import type { Queryable } from '../../database/runWithPooledClient';
import { LAST_CODE_POINT } from '../search-keys/keyRanges';
import type { EditGroup } from '../search-keys/listEditGroups';

/** A word has hundreds of edits, so each is looked up only in the tiers that have a key with its stem. */
const SELECT_KNOWN_EDITS = `
  SELECT edit
  FROM unnest($1::text[], $2::text[]) AS edit_group (stem, edits),
  LATERAL (
    SELECT array_agg(stem_tier) AS stem_tiers FROM generate_series(0, $3) AS stem_tier, LATERAL (
      SELECT FROM search_keys WHERE tier = stem_tier AND key BETWEEN stem AND stem || $4 ORDER BY key LIMIT 1
    ) first_key
  ) tiers,
  LATERAL (
    SELECT edit, tier FROM unnest(string_to_array(edits, ' ')) AS edit, LATERAL (
      SELECT tier FROM search_keys WHERE tier = ANY(stem_tiers) AND key BETWEEN edit AND edit || $4
      ORDER BY tier, key LIMIT 1
    ) first_key
  ) known_edits
  WHERE stem_tiers IS NOT NULL
  ORDER BY tier, edit`;

export async function queryKnownEdits(
  client: Queryable,
  groups: EditGroup[],
  maxTier: number,
): Promise<string[]> {
  const { rows } = await client.query<{ edit: string }>({
    name: 'known_edits',
    text: SELECT_KNOWN_EDITS,
    // No key has a space.
    values: [
      groups.map(({ stem }) => stem),
      groups.map(({ edits }) => edits.join(' ')),
      maxTier,
      LAST_CODE_POINT,
    ],
  });
  return rows.map(({ edit }) => edit);
}
