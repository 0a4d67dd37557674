import { type Coordinates, EARTH_RADIUS_METERS, toRadians, wrapLongitude } from './coordinates';

/** [lng, lat], or [x, y] in meters after projection. */
export type Position = [number, number];

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * toRadians(1);

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: Position): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** An equirectangular projection, which is accurate within a few kilometers of its origin. */
export class Projection {
  private readonly metersPerLongitudeDegree: number;

  constructor(private readonly origin: Position) {
    this.metersPerLongitudeDegree = getMetersPerLongitudeDegree(origin[1]);
  }

  toMeters(position: Position): Position {
    return [
      wrapLongitude(position[0] - this.origin[0]) * this.metersPerLongitudeDegree,
      (position[1] - this.origin[1]) * METERS_PER_DEGREE,
    ];
  }

  /** The longitude continues from the origin's, so it can pass 180 or -180. */
  toDegrees([x, y]: Position): Position {
    return [this.origin[0] + x / this.metersPerLongitudeDegree, this.origin[1] + y / METERS_PER_DEGREE];
  }
}
