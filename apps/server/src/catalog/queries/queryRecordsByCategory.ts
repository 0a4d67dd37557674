import type { Category } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';
import type { PlaceRecord } from '../catalogTypes';
import { buildCircleParameters, SELECT_PLACES_IN_CIRCLE } from './circleQuery';
import { queryPlaceRecords } from './queryPlaceRecords';

const MAX_PLACE_COUNT = 20;

/** Returns the most prominent places of the categories in the circle, in no order. */
export function queryRecordsByCategory(
  client: Queryable,
  categories: Category[],
  center: Coordinates,
  radiusMeters: number,
): Promise<PlaceRecord[]> {
  return queryPlaceRecords(client, {
    name: 'places_by_category',
    text: `${SELECT_PLACES_IN_CIRCLE} ORDER BY prominence DESC, haversine LIMIT ${MAX_PLACE_COUNT}`,
    values: buildCircleParameters(center, radiusMeters, categories),
  });
}
