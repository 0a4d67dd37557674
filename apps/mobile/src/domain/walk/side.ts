import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@tour-guide/geo';

/** A longer gap between positions can hide a corner. */
const MAX_BASELINE_METERS = 100;
const MIN_TARGET_DISTANCE_METERS = 8;
const MAX_AHEAD_DEGREES = 25;
const MIN_BEHIND_DEGREES = 135;

export interface Pose extends Coordinates {
  /** The direction of travel, clockwise from north. A compass says nothing about it in a pocket. */
  headingDegrees: number | null;
}

/** `nearby` stands for an unknown side. */
export type Side = 'ahead' | 'left' | 'right' | 'behind' | 'nearby';

/** Measures from the last of `earlierPositions` that is at least `baselineMeters` away. */
export function getHeadingDegrees(
  earlierPositions: readonly Coordinates[],
  position: Coordinates,
  baselineMeters: number,
): number | null {
  const origin = earlierPositions.findLast((other) => getDistanceMeters(other, position) >= baselineMeters);
  if (!origin || getDistanceMeters(origin, position) > MAX_BASELINE_METERS) return null;
  return getBearingDegrees(origin, position);
}

export function getSide(pose: Pose | null, target: Coordinates): Side {
  if (!pose || pose.headingDegrees === null) return 'nearby';
  if (getDistanceMeters(pose, target) < MIN_TARGET_DISTANCE_METERS) return 'nearby';
  const angleDegrees = ((getBearingDegrees(pose, target) - pose.headingDegrees + 540) % 360) - 180;
  if (Math.abs(angleDegrees) <= MAX_AHEAD_DEGREES) return 'ahead';
  if (Math.abs(angleDegrees) >= MIN_BEHIND_DEGREES) return 'behind';
  return angleDegrees > 0 ? 'right' : 'left';
}
