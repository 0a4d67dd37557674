import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@tour-guide/geo';

/** Over a shorter distance, position noise decides the bearing. */
const MIN_BASELINE_METERS = 25;
/** A longer gap between positions can hide a corner. */
const MAX_BASELINE_METERS = 80;
const MIN_TARGET_DISTANCE_METERS = 8;
const MAX_AHEAD_DEGREES = 20;
const MIN_BEHIND_DEGREES = 135;

export interface Pose extends Coordinates {
  /** The direction of travel, clockwise from north. A compass says nothing about it in a pocket. */
  headingDegrees: number | null;
}

/** `nearby` stands for an unknown side. */
export type Side = 'ahead' | 'left' | 'right' | 'behind' | 'nearby';

/** `earlierPositions` is ordered oldest first. */
export function getHeadingDegrees(
  earlierPositions: readonly Coordinates[],
  position: Coordinates,
): number | null {
  const origin = earlierPositions.findLast(
    (other) => getDistanceMeters(other, position) >= MIN_BASELINE_METERS,
  );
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
