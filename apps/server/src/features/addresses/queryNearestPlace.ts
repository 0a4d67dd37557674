import type { Coordinates } from '@tour-guide/geo';
import type { Pool } from 'pg';
import { buildCircleParameters, SELECT_PLACES_IN_CIRCLE } from '../places/catalog/circleQuery';
import { selectPlaceRecords } from '../places/catalog/selectPlaceRecords';
import type { PlaceRecord } from '../places/PlaceSource';

const SELECT_NEAREST_PLACE = selectPlaceRecords(`${SELECT_PLACES_IN_CIRCLE} ORDER BY haversine LIMIT 1`);

export async function queryNearestPlace(
  pool: Pool,
  point: Coordinates,
  radiusMeters: number,
): Promise<PlaceRecord | null> {
  const { rows } = await pool.query<PlaceRecord>({
    name: 'nearest_place',
    text: SELECT_NEAREST_PLACE,
    values: buildCircleParameters(point, radiusMeters),
  });
  return rows.at(0) ?? null;
}
