import type { Leg, Turn } from '@tour-guide/contracts';
import {
  type Coordinates,
  findNearestPathPoint,
  getDistanceAlongPathMeters,
  getDistanceMeters,
  getPathLengthMeters,
  type Position,
  Projection,
  toCoordinates,
} from '@tour-guide/geo';
import { getHeadingDegrees, type Pose } from './side';

export const SAMPLE_INTERVAL_METERS = 5;
const HEADING_BASELINE_METERS = 20;
const STREET_WIDTH_METERS = 35;

export interface PathTurn extends Turn {
  offsetMeters: number;
  legIndex: number;
}

/** A walk's legs as one line. An offset is a distance along it from the start. */
export interface RoutePath {
  /** The point at each multiple of SAMPLE_INTERVAL_METERS. */
  samples: Coordinates[];
  /** Leg `i` runs from offset `i` to offset `i + 1`, where stop `i` is. */
  legOffsetsMeters: number[];
  turns: PathTurn[];
}

export function createRoutePath(legs: readonly Leg[]): RoutePath {
  const legOffsetsMeters = [0];
  for (const [index, { path }] of legs.entries())
    legOffsetsMeters.push(legOffsetsMeters[index] + getPathLengthMeters(path));

  // A leg is a shortest path, so it passes a turn's point only once.
  const turns = legs.flatMap(({ path, turns: legTurns }, legIndex) =>
    legTurns.map((turn) => {
      const alongLegMeters = getDistanceAlongPathMeters(path, findNearestPathPoint(path, turn));
      return { ...turn, legIndex, offsetMeters: legOffsetsMeters[legIndex] + alongLegMeters };
    }),
  );
  return { samples: samplePath(legs.flatMap(({ path }) => path)), legOffsetsMeters, turns };
}

function getSampleIndex({ samples }: RoutePath, offsetMeters: number): number {
  return Math.min(Math.floor(offsetMeters / SAMPLE_INTERVAL_METERS), samples.length - 1);
}

export function getSampleAt(path: RoutePath, offsetMeters: number): Coordinates {
  return path.samples[getSampleIndex(path, offsetMeters)];
}

/** Returns the pose of a visitor who has followed the path up to `offsetMeters`. */
export function getPathPose(path: RoutePath, offsetMeters: number): Pose {
  const sample = getSampleAt(path, offsetMeters);
  const earlierSamples = path.samples.slice(0, getSampleIndex(path, offsetMeters));
  return { ...sample, headingDegrees: getHeadingDegrees(earlierSamples, sample, HEADING_BASELINE_METERS) };
}

/** Whether the path passes the point at `offsetMeters` a second time. */
export function hasOtherPass(path: RoutePath, offsetMeters: number): boolean {
  const point = getSampleAt(path, offsetMeters);
  return path.samples.some(
    (sample, index) =>
      Math.abs(index * SAMPLE_INTERVAL_METERS - offsetMeters) > 2 * STREET_WIDTH_METERS &&
      getDistanceMeters(point, sample) <= STREET_WIDTH_METERS,
  );
}

export function findNearestSample(
  path: RoutePath,
  position: Coordinates,
  minOffsetMeters: number,
  maxOffsetMeters: number,
): Coordinates {
  return path.samples
    .slice(getSampleIndex(path, minOffsetMeters), getSampleIndex(path, maxOffsetMeters) + 1)
    .reduce((nearest, sample) =>
      getDistanceMeters(position, sample) < getDistanceMeters(position, nearest) ? sample : nearest,
    );
}

function samplePath(path: readonly Position[]): Coordinates[] {
  const samples = [toCoordinates(path[0])];
  let alongSegmentMeters = SAMPLE_INTERVAL_METERS;
  for (let index = 1; index < path.length; index++) {
    const projection = new Projection(path[index - 1]);
    const [east, north] = projection.toMeters(path[index]);
    const lengthMeters = Math.hypot(east, north);
    for (; alongSegmentMeters <= lengthMeters; alongSegmentMeters += SAMPLE_INTERVAL_METERS) {
      const fraction = alongSegmentMeters / lengthMeters;
      samples.push(toCoordinates(projection.toDegrees([east * fraction, north * fraction])));
    }
    alongSegmentMeters -= lengthMeters;
  }
  return samples;
}
