import type { Category } from '@tour-guide/contracts';
import { type Coordinates, EARTH_RADIUS_METERS, getBoundingBoxes, toRadians } from '@tour-guide/geo';
import { getLatitudeBands } from '../grids';

/**
 * Selects the places in a circle from places_position_index alone. `haversine` grows with the distance, so it
 * filters and sorts without the rest of the formula. OFFSET 0 has PostgreSQL compute it once for each row.
 */
export const SELECT_PLACES_IN_CIRCLE = `
  SELECT place.* FROM unnest($1::float8[], $2::float8[]) AS box (west, east), LATERAL (
    SELECT region_id, place_index, prominence, is_minor_plaque, category = 'settlement' AS is_settlement,
      sin(radians(lat - $4) / 2) ^ 2 + $6 * cos(radians(lat)) * sin(radians(lng - $5) / 2) ^ 2 AS haversine
    FROM places
    WHERE latitude_band = ANY($3) AND lng BETWEEN box.west AND box.east AND NOT is_duplicate
      AND ($8::text[] IS NULL OR category = ANY($8))
    OFFSET 0
  ) place
  WHERE haversine <= $7`;

/** Returns the parameters $1 to $8 of SELECT_PLACES_IN_CIRCLE. */
export function buildCircleParameters(
  center: Coordinates,
  radiusMeters: number,
  categories?: Category[],
): unknown[] {
  const boxes = getBoundingBoxes(center, radiusMeters);
  return [
    boxes.map(({ west }) => west),
    boxes.map(({ east }) => east),
    getLatitudeBands(boxes[0]),
    center.lat,
    center.lng,
    Math.cos(toRadians(center.lat)),
    Math.sin(radiusMeters / EARTH_RADIUS_METERS / 2) ** 2,
    categories ?? null,
  ];
}
