import { containsPosition, type Polygon, type Position, unwrapLongitude } from '@tour-guide/geo';
import { minBy } from 'es-toolkit';
import { isClosed, joinPaths } from './joinPaths';
import { getRingAreaSquareMeters } from './measurements';
import { MIN_RING_LENGTH, type Shape } from './shapeTypes';

/** Paths of node ids. A path of one id is a point. */
export interface Topology {
  outerPaths: number[][];
  innerPaths: number[][];
  /** False when a closed path is a loop, such as a city wall, and its interior is not part of the object. */
  isArea: boolean;
}

interface PositionSource {
  /** Returns a new array on each call, or null for a missing node. */
  findPosition(nodeId: number): Position | null;
}

/** A path with missing nodes becomes a line for each run of nodes present. Returns null when none is present. */
export function buildShape(topology: Topology, source: PositionSource): Shape | null {
  const shape: Shape = { polygons: [], lines: [] };
  let referenceLng: number | undefined;

  for (const path of joinPaths(topology.outerPaths)) {
    for (const line of findLines(path, source, referenceLng)) {
      referenceLng ??= line[0][0];
      if (topology.isArea && isCompleteRing(path, line)) shape.polygons.push([line]);
      else shape.lines.push(line);
    }
  }

  for (const path of joinPaths(topology.innerPaths)) {
    const hole = findLines(path, source, referenceLng).at(0) ?? [];
    if (isCompleteRing(path, hole)) findEnclosingPolygon(shape.polygons, hole)?.push(hole);
  }
  return shape.polygons.length + shape.lines.length > 0 ? shape : null;
}

function findLines(path: number[], source: PositionSource, referenceLng?: number): Position[][] {
  const lines: Position[][] = [[]];
  for (const nodeId of path) {
    const position = source.findPosition(nodeId);
    if (position) {
      referenceLng ??= position[0];
      position[0] = unwrapLongitude(position[0], referenceLng);
      lines[lines.length - 1].push(position);
    } else {
      lines.push([]);
    }
  }
  return lines.filter((line) => line.length > 0);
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
