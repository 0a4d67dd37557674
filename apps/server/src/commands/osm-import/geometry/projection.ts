import { EARTH_RADIUS_METERS, toRadians, wrapLongitude } from '@tour-guide/geo';
import type { Position } from './shapeTypes';

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * toRadians(1);

/** OpenStreetMap stores coordinates with 7 decimals. */
const UNITS_PER_DEGREE = 1e7;

/** An equirectangular projection, which is accurate near its origin. */
export class Projection {
  private readonly metersPerLongitudeDegree: number;

  constructor(private readonly origin: Position) {
    this.metersPerLongitudeDegree = getMetersPerLongitudeDegree(origin[1]);
  }

  toMeters(position: Position): Position {
    return [
      (position[0] - this.origin[0]) * this.metersPerLongitudeDegree,
      (position[1] - this.origin[1]) * METERS_PER_DEGREE,
    ];
  }

  toDegrees([x, y]: Position): Position {
    return [this.origin[0] + x / this.metersPerLongitudeDegree, this.origin[1] + y / METERS_PER_DEGREE];
  }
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
