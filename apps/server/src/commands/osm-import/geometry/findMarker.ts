import {
  containsPosition,
  type Coordinates,
  findNearestPathPoint,
  type NearestPathPoint,
  type Polygon,
  type Position,
  Projection,
  toCoordinates,
  toPosition,
} from '@tour-guide/geo';
import polylabel from 'polylabel';
import { findLargestPolygon, getBoundingBox, getExtentMeters, getPaths } from './measurements';
import { normalizePosition } from './normalizePosition';
import type { Shape } from './shapeTypes';

/** The precision of the search for an interior point, as a fraction of the polygon's extent. */
const PRECISION_RATIO = 0.005;
/** A center closer than this fraction of the extent to an edge may fall outside the simplified outline. */
const MIN_CLEARANCE_RATIO = 0.05;

/** Returns a point near the center that is inside the largest polygon, or else on one of the lines. */
export function findMarker(shape: Shape): Coordinates {
  const polygon = findLargestPolygon(shape);
  const interiorPosition = polygon && findInteriorPosition(polygon);
  const [lng, lat] = normalizePosition(
    interiorPosition ?? toPosition(findNearestPoint(getPaths(shape), getCenter(shape)).point),
  );
  return { lat, lng };
}

function getCenter(shape: Shape): Position {
  const { west, south, east, north } = getBoundingBox(shape);
  return [(west + east) / 2, (south + north) / 2];
}

/** Returns null for a polygon that is too narrow to have one at this precision. */
function findInteriorPosition(polygon: Polygon): Position | null {
  const shape = { polygons: [polygon], lines: [] };
  const center = getCenter(shape);
  const extentMeters = getExtentMeters(shape);
  const hasClearance = findNearestPoint(polygon, center).distanceMeters >= extentMeters * MIN_CLEARANCE_RATIO;
  if (hasClearance && containsPosition(polygon, center)) return center;

  const projection = new Projection(center);
  const projectedPolygon = polygon.map((ring) => ring.map((position) => projection.toMeters(position)));
  const [x, y] = polylabel(projectedPolygon, extentMeters * PRECISION_RATIO);
  const position = projection.toDegrees([x, y]);
  return containsPosition(polygon, position) ? position : null;
}

function findNearestPoint(paths: Position[][], target: Position): NearestPathPoint {
  return paths
    .map((path) => findNearestPathPoint(path, toCoordinates(target)))
    .reduce((nearest, other) => (other.distanceMeters < nearest.distanceMeters ? other : nearest));
}
