import { minBy } from 'es-toolkit';
import { isClosed, joinPaths } from './joinPaths';
import { containsPosition, getRingAreaSquareMeters } from './measurements';
import { unwrapLongitude } from './projection';
import { MIN_RING_LENGTH, type Polygon, type Position, type Shape } from './shapeTypes';

/** Paths of node ids. A path of one id is a point. */
export interface Topology {
  outerPaths: number[][];
  innerPaths: number[][];
  /** False when a closed path is a loop, such as a city wall, and its interior is not part of the object. */
  isArea: boolean;
}

/** Returns a new array on each call, or null for a missing node. */
type FindPosition = (nodeId: number) => Position | null;

/** A ring with missing nodes becomes a line through the nodes present. Returns null when none is present. */
export function buildShape(topology: Topology, findNodePosition: FindPosition): Shape | null {
  const shape: Shape = { polygons: [], lines: [] };
  let referenceLng: number | undefined;

  for (const path of joinPaths(topology.outerPaths)) {
    const positions = findPositions(path, findNodePosition, referenceLng);
    referenceLng ??= positions.at(0)?.[0];
    if (topology.isArea && isCompleteRing(path, positions)) shape.polygons.push([positions]);
    else if (positions.length > 0) shape.lines.push(positions);
  }

  for (const path of joinPaths(topology.innerPaths)) {
    const hole = findPositions(path, findNodePosition, referenceLng);
    if (isCompleteRing(path, hole)) findEnclosingPolygon(shape.polygons, hole)?.push(hole);
  }
  return shape.polygons.length + shape.lines.length > 0 ? shape : null;
}

function findPositions(path: number[], findNodePosition: FindPosition, referenceLng?: number): Position[] {
  const positions = path.map(findNodePosition).filter((position) => position !== null);
  for (const position of positions)
    position[0] = unwrapLongitude(position[0], referenceLng ?? positions[0][0]);
  return positions;
}

function findEnclosingPolygon(polygons: Polygon[], hole: Position[]): Polygon | undefined {
  // A lake can have thousands of islands in one long ring, which is not worth testing for each.
  if (polygons.length === 1) return polygons[0];
  const enclosingPolygons = polygons.filter(([outerRing]) => containsPosition([outerRing], hole[0]));
  return minBy(enclosingPolygons, ([outerRing]) => getRingAreaSquareMeters(outerRing));
}

function isCompleteRing(path: number[], positions: Position[]): boolean {
  return isClosed(path) && path.length >= MIN_RING_LENGTH && positions.length === path.length;
}
