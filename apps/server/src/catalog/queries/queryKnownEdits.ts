import { range } from 'es-toolkit';
import type { Queryable } from '../../database/runWithPooledClient';
import { LAST_CODE_POINT } from '../search-keys/keyRanges';

/** Few edits start any key, so only those are looked up in each tier. */
const SELECT_KNOWN_EDITS = `
  SELECT edit FROM unnest($1::text[]) AS edit,
  LATERAL (SELECT key AS first_key FROM search_keys WHERE key BETWEEN edit AND edit || $3 ORDER BY key LIMIT 1) known,
  LATERAL (
    SELECT tier FROM search_keys WHERE tier = ANY($2) AND key BETWEEN first_key AND edit || $3
    ORDER BY tier, key LIMIT 1
  ) lowest
  ORDER BY tier, edit`;

export async function queryKnownEdits(
  client: Queryable,
  edits: string[],
  maxTier: number,
): Promise<string[]> {
  const { rows } = await client.query<{ edit: string }>({
    name: 'known_edits',
    text: SELECT_KNOWN_EDITS,
    values: [edits, range(maxTier + 1), LAST_CODE_POINT],
  });
  return rows.map(({ edit }) => edit);
}
