import { clamp } from 'es-toolkit/math/clamp';
import simplify from 'simplify-js';
import { type Coordinates, getDistanceMeters } from './coordinates';
import { type Position, Projection, toCoordinates, toPosition } from './projection';

export interface NearestPathPoint {
  point: Coordinates;
  /** From the target to `point`. */
  distanceMeters: number;
  /** `point` lies between `path[segmentIndex]` and the next position. */
  segmentIndex: number;
}

/** Of equally near points, returns the earliest. `path` must hold at least one position. */
export function findNearestPathPoint(path: readonly Position[], target: Coordinates): NearestPathPoint {
  const projection = new Projection(toPosition(target));
  const offsets = path.map((position) => projection.toMeters(position));

  let nearest = { offset: offsets[0], segmentIndex: 0 };
  for (let segmentIndex = 0; segmentIndex < offsets.length - 1; segmentIndex++) {
    const offset = findOffsetNearestOrigin(offsets[segmentIndex], offsets[segmentIndex + 1]);
    if (getSquaredLength(offset) < getSquaredLength(nearest.offset)) nearest = { offset, segmentIndex };
  }
  return {
    point: toCoordinates(projection.toDegrees(nearest.offset)),
    distanceMeters: Math.sqrt(getSquaredLength(nearest.offset)),
    segmentIndex: nearest.segmentIndex,
  };
}

export function getPathLengthMeters(path: readonly Position[]): number {
  const points = path.map(toCoordinates);
  return points.slice(1).reduce((sum, point, index) => sum + getDistanceMeters(points[index], point), 0);
}

/** Returns the length of `path` from its start to a result of `findNearestPathPoint`. */
export function getDistanceAlongPathMeters(
  path: readonly Position[],
  { point, segmentIndex }: NearestPathPoint,
): number {
  return getPathLengthMeters([...path.slice(0, segmentIndex + 1), toPosition(point)]);
}

/** Returns a path with the same ends that deviates from `path` by at most `toleranceMeters`. */
export function simplifyPath(path: Position[], toleranceMeters: number): Position[] {
  if (path.length <= 2) return path;

  const projection = new Projection(path[0]);
  const points = path.map((position) => {
    const [x, y] = projection.toMeters(position);
    return { x, y };
  });
  const keptPoints = new Set(simplify(points, toleranceMeters, true));
  return path.filter((_position, index) => keptPoints.has(points[index]));
}

function findOffsetNearestOrigin([startX, startY]: Position, [endX, endY]: Position): Position {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = getSquaredLength([deltaX, deltaY]);
  const fraction =
    squaredLength === 0 ? 0 : clamp(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
  return [startX + fraction * deltaX, startY + fraction * deltaY];
}

function getSquaredLength([x, y]: Position): number {
  return x ** 2 + y ** 2;
}
