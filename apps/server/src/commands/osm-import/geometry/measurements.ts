import {
  type BoundingBox,
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  type Polygon,
  type Position,
  Projection,
  unwrapLongitude,
} from '@tour-guide/geo';
import { maxBy, sumBy } from 'es-toolkit';
import type { Shape } from './shapeTypes';

export function containsPoint({ west, south, east, north }: BoundingBox, point: Coordinates): boolean {
  const lng = unwrapLongitude(point.lng, (west + east) / 2);
  return point.lat >= south && point.lat <= north && lng >= west && lng <= east;
}

/** Returns the outer rings and the lines. */
export function getPaths({ polygons, lines }: Shape): Position[][] {
  return [...polygons.map(([outerRing]) => outerRing), ...lines];
}

export function getBoundingBox(shape: Shape): BoundingBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const path of getPaths(shape)) {
    for (const [lng, lat] of path) {
      box.west = Math.min(box.west, lng);
      box.south = Math.min(box.south, lat);
      box.east = Math.max(box.east, lng);
      box.north = Math.max(box.north, lat);
    }
  }
  return box;
}

export function padBoundingBox(
  { west, south, east, north }: BoundingBox,
  paddingMeters: number,
): BoundingBox {
  const latPadding = paddingMeters / METERS_PER_DEGREE;
  const lngPadding = Math.min(180, paddingMeters / getMetersPerLongitudeDegree(south));
  return {
    west: west - lngPadding,
    south: south - latPadding,
    east: east + lngPadding,
    north: north + latPadding,
  };
}

/** Returns the length of the bounding box's diagonal. */
export function getExtentMeters(shape: Shape): number {
  const { west, south, east, north } = getBoundingBox(shape);
  return Math.hypot(...new Projection([west, south]).toMeters([east, north]));
}

/** Uses the shoelace formula. */
export function getRingAreaSquareMeters(ring: Position[]): number {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const [previous, current] = [ring[index - 1], ring[index]];
    doubleArea += (current[0] - previous[0]) * (current[1] + previous[1] - 2 * ring[0][1]);
  }
  return (Math.abs(doubleArea) / 2) * METERS_PER_DEGREE * getMetersPerLongitudeDegree(ring[0][1]);
}

/** Includes courtyards and other holes. */
export function getAreaSquareMeters({ polygons }: Shape): number {
  return sumBy(polygons, ([outerRing]) => getRingAreaSquareMeters(outerRing));
}

export function findLargestPolygon({ polygons }: Shape): Polygon | undefined {
  return maxBy(polygons, ([outerRing]) => getRingAreaSquareMeters(outerRing));
}
