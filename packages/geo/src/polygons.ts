import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { type Coordinates, unwrapLongitude } from './coordinates';
import { findNearestPathPoint } from './paths';
import type { Position } from './projection';

/** Closed rings: the outer ring, then its holes. */
export type Polygon = Position[][];

/** Compares the numbers as they are, so the longitudes of both arguments must be continuous. */
export function containsPosition(polygon: Polygon, position: Position): boolean {
  return booleanPointInPolygon(position, { type: 'Polygon', coordinates: polygon });
}

/** Returns 0 inside the outline, and Infinity for an empty one. An open outline counts as closed. */
export function getOutlineDistanceMeters(outline: readonly Position[], point: Coordinates): number {
  if (outline.length === 0) return Infinity;

  const [referenceLng] = outline[0];
  const ring = [...outline, outline[0]].map(([lng, lat]): Position => [
    unwrapLongitude(lng, referenceLng),
    lat,
  ]);
  const isInside = containsPosition([ring], [unwrapLongitude(point.lng, referenceLng), point.lat]);
  return isInside ? 0 : findNearestPathPoint(ring, point).distanceMeters;
}
