import simplify from 'simplify-js';
import { Projection } from './projection';
import type { Position } from './shapeTypes';

/** Returns a path with the same ends that deviates from `path` by at most `toleranceMeters`. */
export function simplifyPath(path: Position[], toleranceMeters: number): Position[] {
  if (path.length <= 2) return path;

  const projection = new Projection(path[0]);
  const points = path.map((position) => {
    const [x, y] = projection.toMeters(position);
    return { x, y };
  });
  return simplify(points, toleranceMeters, true).map(({ x, y }) => projection.toDegrees([x, y]));
}
