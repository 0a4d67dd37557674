import simplify from 'simplify-js';
import { createProjection } from './projection';
import type { Position } from './shapeTypes';

/** Returns a subset of `path`, with both ends, that deviates from it by at most `toleranceMeters`. */
export function simplifyPath(path: Position[], toleranceMeters: number): Position[] {
  const { toMeters } = createProjection(path[0]);
  const points = path.map(toMeters).map(([x, y]) => ({ x, y }));
  const keptPoints = new Set(simplify(points, toleranceMeters, true));
  return path.filter((_, index) => keptPoints.has(points[index]));
}
