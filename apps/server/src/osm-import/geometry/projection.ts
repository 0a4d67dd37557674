import { EARTH_RADIUS_METERS, toRadians, wrapLongitude } from '@tour-guide/geo';
import type { Position } from './shapeTypes';

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * toRadians(1);

/** OpenStreetMap stores coordinates with 7 decimals. */
const UNITS_PER_DEGREE = 1e7;

interface Projection {
  toMeters: (position: Position) => Position;
  toDegrees: (point: Position) => Position;
}

/** Creates an equirectangular projection, which is accurate near `origin`. */
export function createProjection([originLng, originLat]: Position): Projection {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(originLat);
  return {
    toMeters: ([lng, lat]) => [
      (lng - originLng) * metersPerLongitudeDegree,
      (lat - originLat) * METERS_PER_DEGREE,
    ],
    toDegrees: ([x, y]) => [originLng + x / metersPerLongitudeDegree, originLat + y / METERS_PER_DEGREE],
  };
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** Returns the equivalent of `lng` that is within 180 degrees of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

/** Returns the position as it is stored: rounded, with a longitude from -180 to 180. */
export function normalizePosition([lng, lat]: Position): Position {
  return [roundDegrees(wrapLongitude(lng)), roundDegrees(lat)];
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
