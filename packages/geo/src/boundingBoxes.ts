import { type Coordinates, EARTH_RADIUS_METERS, toDegrees, toRadians, wrapLongitude } from './coordinates';

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns boxes that cover the circle: one, or two when it crosses the antimeridian. */
export function getBoundingBoxes(center: Coordinates, radiusMeters: number): BoundingBox[] {
  const angularRadius = radiusMeters / EARTH_RADIUS_METERS;
  const south = Math.max(-90, center.lat - toDegrees(angularRadius));
  const north = Math.min(90, center.lat + toDegrees(angularRadius));

  const containsPole = south === -90 || north === 90;
  if (containsPole) return [{ west: -180, south, east: 180, north }];

  const longitudeRadius = toDegrees(
    Math.asin(Math.min(1, Math.sin(angularRadius) / Math.cos(toRadians(center.lat)))),
  );
  const west = wrapLongitude(center.lng - longitudeRadius);
  const east = wrapLongitude(center.lng + longitudeRadius);
  if (west <= east) return [{ west, south, east, north }];

  return [
    { west, south, east: 180, north },
    { west: -180, south, east, north },
  ];
}
