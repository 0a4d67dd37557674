import { uniq } from 'es-toolkit';
import type { Queryable } from '../../database/runWithPooledClient';
import { getSearchCellsAround } from '../grids';
import type { PlaceRecord } from '../catalogTypes';
import { type KeyLookup, LAST_CODE_POINT } from '../search-keys/keyRanges';
import { TIERS } from '../search-keys/searchKeys';
import { queryPlaceRecords } from './queryPlaceRecords';

const MAX_KEYS_PER_CORRECTION = 4;
const ALL_TIERS = `ARRAY[${TIERS.join(', ')}]`;

// Both indexes start with the tier, so a scan meets the most prominent places first and stops at its limit.
const IS_KEY_IN_RANGE = `tier = ANY(${ALL_TIERS}) AND key BETWEEN key_range.first_key AND key_range.last_key`;

const SELECT_PLACES_IN_RANGES = `
  SELECT region_id, place_index
  FROM unnest($1::text[], $2::text[], $3::integer[], $4::integer[])
    AS key_range (first_key, last_key, global_limit, local_limit),
  LATERAL (
    (SELECT region_id, place_index FROM search_keys WHERE ${IS_KEY_IN_RANGE}
     ORDER BY tier, key LIMIT key_range.global_limit)
    UNION ALL
    (SELECT region_id, place_index FROM unnest($5::integer[]) AS cell, LATERAL (
       SELECT * FROM search_keys WHERE search_cell = cell AND ${IS_KEY_IN_RANGE}
       ORDER BY tier, key LIMIT key_range.local_limit
     ) cell_keys)
  ) range_keys`;

/** A query has hundreds of corrections, so each is looked up only in the tiers that have a key with its stem. */
const SELECT_CORRECTED_PLACES = `
  SELECT region_id, place_index
  FROM unnest($6::text[], $7::text[]) AS correction_group (stem, prefixes),
  LATERAL (
    SELECT array_agg(stem_tier) AS stem_tiers FROM unnest(${ALL_TIERS}) AS stem_tier, LATERAL (
      SELECT FROM search_keys WHERE tier = stem_tier AND key BETWEEN stem AND stem || $8 ORDER BY key LIMIT 1
    ) first_key
  ) tiers,
  LATERAL (
    SELECT region_id, place_index FROM unnest(string_to_array(prefixes, ' ')) AS prefix, LATERAL (
      SELECT * FROM search_keys WHERE tier = ANY(stem_tiers) AND key BETWEEN prefix AND prefix || $8
      ORDER BY tier, key LIMIT ${MAX_KEYS_PER_CORRECTION}
    ) prefix_keys
  ) group_keys
  WHERE stem_tiers IS NOT NULL`;

/** DISTINCT ON sorts. DISTINCT would allocate a hash table for the estimated rows, which grow with the catalog. */
function buildDistinctSelection(selection: string): string {
  return `SELECT DISTINCT ON (region_id, place_index) region_id, place_index FROM (${selection}) found_keys`;
}

/** Returns the most prominent places of each range and correction, in no order. */
export function queryRecordsByKey(
  client: Queryable,
  { ranges, centers, correctionGroups }: KeyLookup,
): Promise<PlaceRecord[]> {
  const rangeValues = [
    ranges.map(({ firstKey }) => firstKey),
    ranges.map(({ lastKey }) => lastKey),
    ranges.map(({ globalLimit }) => globalLimit),
    ranges.map(({ localLimit }) => localLimit),
    uniq(centers.flatMap(getSearchCellsAround)),
  ];
  // Most lookups have no corrections, and the smaller plan starts faster.
  if (correctionGroups.length === 0) {
    const text = buildDistinctSelection(SELECT_PLACES_IN_RANGES);
    return queryPlaceRecords(client, { name: 'places_by_key', text, values: rangeValues });
  }
  return queryPlaceRecords(client, {
    name: 'places_by_corrected_key',
    text: buildDistinctSelection(`${SELECT_PLACES_IN_RANGES} UNION ALL ${SELECT_CORRECTED_PLACES}`),
    values: [
      ...rangeValues,
      correctionGroups.map(({ stem }) => stem),
      // No key has a space.
      correctionGroups.map(({ prefixes }) => prefixes.join(' ')),
      LAST_CODE_POINT,
    ],
  });
}
