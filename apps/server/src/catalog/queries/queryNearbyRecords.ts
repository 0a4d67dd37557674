import type { NearbyRequest } from '@tour-guide/contracts';
import type { Queryable } from '../../database/runWithPooledClient';
import type { PlaceRecord } from '../catalogTypes';
import { MAX_MINOR_PLAQUE_COUNT, NEAREST_CANDIDATE_SHARE } from '../selectNearbySights';
import { buildCircleParameters, SELECT_PLACES_IN_CIRCLE } from './circleQuery';
import { queryPlaceRecords } from './queryPlaceRecords';

/** `circleQuery` has the columns of SELECT_PLACES_IN_CIRCLE, and `limit` is a parameter such as `$9`. */
export function buildNearbySelection(circleQuery: string, limit: string): string {
  return `
    WITH circle AS MATERIALIZED (${circleQuery})
    (SELECT region_id, place_index FROM circle WHERE NOT is_settlement AND NOT is_minor_plaque
     ORDER BY prominence DESC, haversine LIMIT ${limit})
    UNION
    (SELECT region_id, place_index FROM circle WHERE NOT is_settlement AND NOT is_minor_plaque
     ORDER BY haversine LIMIT ceil(${limit} * ${NEAREST_CANDIDATE_SHARE}))
    UNION
    (SELECT region_id, place_index FROM circle WHERE is_minor_plaque
     ORDER BY haversine LIMIT CASE
       WHEN EXISTS (SELECT FROM circle WHERE NOT is_settlement OFFSET ${limit}) THEN ${MAX_MINOR_PLAQUE_COUNT}
       ELSE ${limit}
     END)
    UNION
    (SELECT region_id, place_index FROM circle WHERE is_settlement ORDER BY haversine LIMIT 1)`;
}

const SELECT_NEARBY_PLACES = buildNearbySelection(SELECT_PLACES_IN_CIRCLE, '$9');

/** Returns every place that `selectNearbySights` could select from the circle, in no order. */
export function queryNearbyRecords(
  client: Queryable,
  request: Omit<NearbyRequest, 'language'>,
): Promise<PlaceRecord[]> {
  return queryPlaceRecords(client, {
    name: 'nearby_places',
    text: SELECT_NEARBY_PLACES,
    values: [...buildCircleParameters(request, request.radius, request.categories), request.limit],
  });
}
