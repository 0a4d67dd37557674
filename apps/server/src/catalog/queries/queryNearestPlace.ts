import type { Coordinates } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';
import type { PlaceRecord } from '../catalogTypes';
import { buildCircleParameters, SELECT_PLACES_IN_CIRCLE } from './circleQuery';
import { queryPlaceRecords } from './queryPlaceRecords';

export async function queryNearestPlace(
  client: Queryable,
  point: Coordinates,
  radiusMeters: number,
): Promise<PlaceRecord | null> {
  const records = await queryPlaceRecords(client, {
    name: 'nearest_place',
    text: `${SELECT_PLACES_IN_CIRCLE} ORDER BY haversine LIMIT 1`,
    values: buildCircleParameters(point, radiusMeters),
  });
  return records.at(0) ?? null;
}
