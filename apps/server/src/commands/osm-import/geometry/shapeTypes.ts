import type { Polygon, Position } from '@tour-guide/geo';

/**
 * The geometry of a map object. A line of one position is a point. Longitudes are continuous, so they pass
 * 180 or -180 when the shape crosses the antimeridian.
 */
export interface Shape {
  polygons: Polygon[];
  lines: Position[][];
}

/** A triangle, with its first position repeated. */
export const MIN_RING_LENGTH = 4;
