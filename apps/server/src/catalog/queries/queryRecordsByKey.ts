import type { Coordinates } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';
import type { PlaceRecord } from '../catalogTypes';
import { getSearchCellsAround } from '../grids';
import type { KeyRange } from '../search-keys/keyRanges';
import { TIERS } from '../search-keys/searchKeys';
import { queryPlaceRecords } from './queryPlaceRecords';

// Both indexes start with the tier, so a scan meets the most prominent places first and stops at its limit.
const IS_KEY_IN_RANGE = `
  tier = ANY(ARRAY[${TIERS.join(', ')}]) AND key BETWEEN key_range.first_key AND key_range.last_key`;

/** DISTINCT ON sorts. DISTINCT would allocate a hash table for the estimated rows, which grow with the catalog. */
const SELECT_PLACES_IN_RANGES = `
  SELECT DISTINCT ON (region_id, place_index) region_id, place_index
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

/** Returns the most prominent places of each range, worldwide and around `center`, in no order. */
export function queryRecordsByKey(
  client: Queryable,
  ranges: KeyRange[],
  center?: Coordinates,
): Promise<PlaceRecord[]> {
  return queryPlaceRecords(client, {
    name: 'places_by_key',
    text: SELECT_PLACES_IN_RANGES,
    values: [
      ranges.map(({ firstKey }) => firstKey),
      ranges.map(({ lastKey }) => lastKey),
      ranges.map(({ globalLimit }) => globalLimit),
      ranges.map(({ localLimit }) => localLimit),
      center ? getSearchCellsAround(center) : [],
    ],
  });
}
