import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@tour-guide/geo';

/** A longer gap between positions can hide a corner. */
const MAX_BASELINE_METERS = 100;
const MIN_TARGET_DISTANCE_METERS = 8;
const MAX_AHEAD_DEGREES = 25;
const MIN_BEHIND_DEGREES = 135;

/** The longest evens out position noise, and the shortest shows a corner that was just turned. */
const ESTIMATE_BASELINES_METERS = [45, 25, 12];
/** Position noise can put a nearer target on either side. */
const MIN_ESTIMATE_DISTANCE_METERS = 25;
/** They overlap, because either word is right for a target on their border. */
const ESTIMATE_SECTORS = [
  { side: 'left', centerDegrees: -90, halfWidthDegrees: 55 },
  { side: 'right', centerDegrees: 90, halfWidthDegrees: 55 },
  { side: 'ahead', centerDegrees: 0, halfWidthDegrees: 45 },
  { side: 'behind', centerDegrees: 180, halfWidthDegrees: 45 },
] as const;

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
  const angleDegrees = getAngleDegrees(pose.headingDegrees, getBearingDegrees(pose, target));
  if (Math.abs(angleDegrees) <= MAX_AHEAD_DEGREES) return 'ahead';
  if (Math.abs(angleDegrees) >= MIN_BEHIND_DEGREES) return 'behind';
  return angleDegrees > 0 ? 'right' : 'left';
}

/** For noisy fixes, oldest first. A wrong side is worse than none, so the headings over all baselines must agree. */
export function estimateSide(fixes: readonly Coordinates[], target: Coordinates): Side {
  const position = fixes.at(-1);
  if (!position || getDistanceMeters(position, target) < MIN_ESTIMATE_DISTANCE_METERS) return 'nearby';
  const bearingDegrees = getBearingDegrees(position, target);
  const headingsDegrees = ESTIMATE_BASELINES_METERS.map((meters) =>
    getHeadingDegrees(fixes, position, meters),
  );
  const sector = ESTIMATE_SECTORS.find(({ centerDegrees, halfWidthDegrees }) =>
    headingsDegrees.every(
      (headingDegrees) =>
        headingDegrees !== null &&
        Math.abs(getAngleDegrees(headingDegrees + centerDegrees, bearingDegrees)) <= halfWidthDegrees,
    ),
  );
  return sector?.side ?? 'nearby';
}

/** Returns the clockwise rotation, between -180 and 180. */
function getAngleDegrees(fromDegrees: number, toDegrees: number): number {
  return ((toDegrees - fromDegrees + 540) % 360) - 180;
}
