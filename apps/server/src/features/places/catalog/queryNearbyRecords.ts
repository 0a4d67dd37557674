import type { NearbyRequest } from '@tour-guide/contracts';
import type { Pool } from 'pg';
import { getNearestCount, MAX_MINOR_PLAQUE_COUNT } from '../nearby/selectNearbySights';
import type { PlaceRecord } from '../PlaceSource';
import { buildCircleParameters, SELECT_PLACES_IN_CIRCLE } from './circleQuery';
import { selectPlaceRecords } from './selectPlaceRecords';

const SELECT_NEARBY_RECORDS = selectPlaceRecords(`
  WITH circle AS MATERIALIZED (${SELECT_PLACES_IN_CIRCLE})
  (SELECT region_id, place_index FROM circle WHERE NOT is_settlement AND NOT is_minor_plaque
   ORDER BY prominence DESC, haversine LIMIT $8)
  UNION
  (SELECT region_id, place_index FROM circle WHERE NOT is_settlement AND NOT is_minor_plaque
   ORDER BY haversine LIMIT $9)
  UNION
  (SELECT region_id, place_index FROM circle WHERE is_minor_plaque
   ORDER BY haversine
   LIMIT CASE WHEN EXISTS (SELECT FROM circle WHERE NOT is_settlement OFFSET $8) THEN $10 ELSE $8 END)
  UNION
  (SELECT region_id, place_index FROM circle WHERE is_settlement ORDER BY haversine LIMIT 1)`);

/** Returns every place that `selectNearbySights` could select from the circle, in no order. */
export async function queryNearbyRecords(
  pool: Pool,
  request: Omit<NearbyRequest, 'language'>,
): Promise<PlaceRecord[]> {
  const { radius, limit } = request;
  const { rows } = await pool.query<PlaceRecord>({
    name: 'nearby_records',
    text: SELECT_NEARBY_RECORDS,
    values: [
      ...buildCircleParameters(request, radius),
      limit,
      getNearestCount(limit),
      MAX_MINOR_PLAQUE_COUNT,
    ],
  });
  return rows;
}
