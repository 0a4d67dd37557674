import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { getPathPose, type RoutePath, SAMPLE_INTERVAL_METERS } from './routePath';
import type { Pose } from './side';

/** Covers the far sidewalk of a wide street. */
const ON_PATH_DISTANCE_METERS = 35;
/** A match is this uncertain, so a turn or a stop counts as passed only beyond it. */
export const PASSING_TOLERANCE_METERS = 15;
/** How far the match must move before the direction of travel changes. */
const MIN_FORWARD_METERS = 20;
const MIN_BACKWARD_METERS = 40;

// The unit of a cost is one meter between a fix and its matched sample.
/** Limits what one fix counts, so that a stray one cannot move the match far. */
const MAX_FIX_COST = 60;
const FORWARD_STEP_COST = 0.5 * SAMPLE_INTERVAL_METERS;
const BACKWARD_STEP_COST = 1.2 * SAMPLE_INTERVAL_METERS;
const EXPECTED_LEG_COST = 10;

export interface PathMatch extends Pose {
  offsetMeters: number;
  /** Null after joining the path, until the visitor has moved along it. */
  direction: 'forward' | 'backward' | null;
}

export function hasPassed(match: PathMatch, offsetMeters: number): boolean {
  return match.offsetMeters > offsetMeters + PASSING_TOLERANCE_METERS;
}

/**
 * Finds how far along a path the visitor is. The nearest point does not tell where a path doubles back or crosses
 * itself, so this is the Viterbi algorithm: it keeps, for each sample, the cost of the best explanation of all fixes
 * that ends there. A long jump along the path therefore takes many fixes.
 */
export class PathMatcher {
  /** By sample index, relative to the best match. */
  private costs: number[];
  private hasReachedPath = false;
  private direction: PathMatch['direction'] = 'forward';
  /** The farthest offset in `direction`, or where the visitor joined the path. Null while they are not on it. */
  private referenceOffsetMeters: number | null = null;

  constructor(
    private path: RoutePath,
    legIndex: number,
  ) {
    this.costs = path.samples.map(() => Infinity);
    this.expectLeg(legIndex);
  }

  /** Lets the match jump to any point of the leg. */
  expectLeg(legIndex: number): void {
    const [startIndex, endIndex] = this.path.legOffsetsMeters
      .slice(legIndex, legIndex + 2)
      .map((offsetMeters) => Math.floor(offsetMeters / SAMPLE_INTERVAL_METERS));
    for (let index = startIndex; index <= endIndex; index++)
      this.costs[index] = Math.min(this.costs[index], EXPECTED_LEG_COST);
  }

  /** `path` must equal the current one up to the visitor's offset. */
  replacePathAhead(path: RoutePath): void {
    const matchedIndex = Math.min(this.costs.indexOf(Math.min(...this.costs)), path.samples.length - 1);
    this.path = path;
    this.costs = path.samples.map((_sample, index) => (index === matchedIndex ? 0 : Infinity));
  }

  /** Returns null while the visitor is not on the path. */
  matchPosition(position: Coordinates): PathMatch | null {
    const { samples } = this.path;
    const distancesMeters = samples.map((sample) => getDistanceMeters(position, sample));
    // The way to the expected leg can follow a later one, which is no progress.
    const priorCosts = this.hasReachedPath ? addMovementCosts(this.costs) : this.costs;
    const costs = priorCosts.map((cost, index) => cost + Math.min(distancesMeters[index], MAX_FIX_COST));
    const minCost = costs.reduce((first, second) => Math.min(first, second));
    const index = costs.indexOf(minCost);
    const isOnPath = distancesMeters[index] <= ON_PATH_DISTANCE_METERS;

    this.hasReachedPath ||= isOnPath;
    if (this.hasReachedPath) this.costs = costs.map((cost) => cost - minCost);
    if (!isOnPath) {
      this.direction = null;
      this.referenceOffsetMeters = null;
      return null;
    }
    const offsetMeters = index * SAMPLE_INTERVAL_METERS;
    this.updateDirection(offsetMeters);
    return { ...getPathPose(this.path, offsetMeters), offsetMeters, direction: this.direction };
  }

  private updateDirection(offsetMeters: number): void {
    this.referenceOffsetMeters ??= offsetMeters;
    const advanceMeters = offsetMeters - this.referenceOffsetMeters;
    const isForward = advanceMeters >= (this.direction === 'forward' ? 0 : MIN_FORWARD_METERS);
    const isBackward = -advanceMeters >= (this.direction === 'backward' ? 0 : MIN_BACKWARD_METERS);
    if (!isForward && !isBackward) return;
    this.direction = isForward ? 'forward' : 'backward';
    this.referenceOffsetMeters = offsetMeters;
  }
}

/** Returns the least cost of being at each sample after moving there from any other. */
function addMovementCosts(previousCosts: readonly number[]): number[] {
  const costs = [...previousCosts];
  for (let index = 1; index < costs.length; index++)
    costs[index] = Math.min(costs[index], costs[index - 1] + FORWARD_STEP_COST);
  for (let index = costs.length - 2; index >= 0; index--)
    costs[index] = Math.min(costs[index], costs[index + 1] + BACKWARD_STEP_COST);
  return costs;
}
