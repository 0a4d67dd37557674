import type { Coordinates } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';
import { buildCircleParameters, SELECT_PLACES_IN_CIRCLE } from '../places/catalog/circleQuery';
import { queryPlaceRecords } from '../places/catalog/queryPlaceRecords';
import type { PlaceRecord } from '../places/PlaceSource';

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
