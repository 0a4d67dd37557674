import type { Coordinates } from '@tour-guide/geo';
import { uniq } from 'es-toolkit';
import type { Pool } from 'pg';
import type { PlaceRecord } from '../PlaceSource';
import type { KeyRange } from '../search/keyRanges';
import { TIERS } from '../search/searchKeys';
import { getSearchCellsAround } from './grids';
import { queryPlaceRecords } from './queryPlaceRecords';

// Both indexes start with the tier, so a scan meets the most prominent places first and stops at its limit.
const IS_KEY_IN_RANGE = `
  tier IN (${TIERS.join(', ')}) AND key BETWEEN key_range.first_key AND key_range.last_key`;

const SELECT_PLACES_BY_KEY = `
  SELECT DISTINCT region_id, place_index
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

/** Returns, for each range, the most prominent places worldwide and those around `centers`, in no order. */
export function queryRecordsByKey(
  pool: Pool,
  ranges: KeyRange[],
  centers: Coordinates[],
): Promise<PlaceRecord[]> {
  return queryPlaceRecords(pool, {
    name: 'places_by_key',
    text: SELECT_PLACES_BY_KEY,
    values: [
      ranges.map(({ firstKey }) => firstKey),
      ranges.map(({ lastKey }) => lastKey),
      ranges.map(({ globalLimit }) => globalLimit),
      ranges.map(({ localLimit }) => localLimit),
      uniq(centers.flatMap(getSearchCellsAround)),
    ],
  });
}
