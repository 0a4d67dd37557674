import type { Coordinates } from '@tour-guide/geo';
import { clamp } from 'es-toolkit';
import polylabel from 'polylabel';
import {
  containsPosition,
  findLargestPolygon,
  getBoundingBox,
  getExtentMeters,
  getPaths,
} from './measurements';
import { normalizePosition, Projection } from './projection';
import type { Polygon, Position, Shape } from './shapeTypes';

/** The precision of the search for an interior point, as a fraction of the polygon's extent. */
const PRECISION_RATIO = 0.005;
/** A center closer than this fraction of the extent to an edge may fall outside the simplified outline. */
const MIN_CLEARANCE_RATIO = 0.05;

/** Returns a point near the center that is inside the largest polygon, or else on one of the lines. */
export function findMarker(shape: Shape): Coordinates {
  const polygon = findLargestPolygon(shape);
  const interiorPosition = polygon && findInteriorPosition(polygon);
  const [lng, lat] = normalizePosition(
    interiorPosition ?? findNearestPosition(getPaths(shape), getCenter(shape)).position,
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
  const hasClearance =
    findNearestPosition(polygon, center).distanceMeters >= extentMeters * MIN_CLEARANCE_RATIO;
  if (hasClearance && containsPosition(polygon, center)) return center;

  const projection = new Projection(center);
  const projectedPolygon = polygon.map((ring) => ring.map((position) => projection.toMeters(position)));
  const [x, y] = polylabel(projectedPolygon, extentMeters * PRECISION_RATIO);
  const position = projection.toDegrees([x, y]);
  return containsPosition(polygon, position) ? position : null;
}

function findNearestPosition(
  paths: Position[][],
  target: Position,
): { position: Position; distanceMeters: number } {
  const projection = new Projection(target);
  let nearestPoint: Position = [0, 0];
  let minSquaredDistance = Infinity;
  for (const path of paths) {
    const points = path.map((position) => projection.toMeters(position));
    for (let index = 0; index < points.length; index++) {
      const point = findPointNearestOrigin(points[Math.max(0, index - 1)], points[index]);
      const squaredDistance = point[0] ** 2 + point[1] ** 2;
      if (squaredDistance >= minSquaredDistance) continue;
      nearestPoint = point;
      minSquaredDistance = squaredDistance;
    }
  }
  return { position: projection.toDegrees(nearestPoint), distanceMeters: Math.sqrt(minSquaredDistance) };
}

function findPointNearestOrigin([startX, startY]: Position, [endX, endY]: Position): Position {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clamp(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
  return [startX + fraction * deltaX, startY + fraction * deltaY];
}
