import type { Outline } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, getOutlineDistanceMeters } from '@tour-guide/geo';
import { minBy } from 'es-toolkit/array/minBy';
import type { LocationFix } from '../location';
import type { Sight } from '../sight';

const MAX_ACCURACY_METERS = 50;
export const ARRIVAL_RADIUS_METERS = 30;
/** Fixes are 10 m apart, so a path that passes a stop at 20 m has one within this radius. */
const NEIGHBOR_ARRIVAL_RADIUS_METERS = 22;
/** Added to the arrival radius, so that a jittering position does not leave and arrive again. */
const DEPARTURE_MARGIN_METERS = 30;

export interface ArrivalTarget {
  sight: Sight;
  outline: Outline | null;
  /** Where the route passes the sight, which can stand behind a fence. */
  arrivalPoint?: Coordinates;
  /** Replaces ARRIVAL_RADIUS_METERS. */
  rangeMeters?: number;
  isReached: boolean;
}

/** iOS marks an invalid fix with a negative accuracy. */
export function isAccurateFix({ accuracyMeters }: LocationFix): boolean {
  return accuracyMeters !== null && accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS;
}

/**
 * Returns the nearest sight that is not reached yet, if `fix` is an arrival at it. While a reached
 * sight is nearer, the radius is smaller, so that standing at one building does not trigger its neighbor.
 */
export function detectArrival(fix: LocationFix, targets: readonly ArrivalTarget[]): Sight | null {
  if (!isAccurateFix(fix)) return null;

  const targetsInRange = targets
    .filter((target) => isInRange(fix, target))
    .map((target) => ({ ...target, distanceMeters: getTargetDistanceMeters(fix, target) }));
  const candidate = minBy(
    targetsInRange.filter(({ isReached }) => !isReached),
    ({ distanceMeters }) => distanceMeters,
  );
  if (!candidate) return null;

  const isNearest = targetsInRange.every(({ distanceMeters }) => distanceMeters >= candidate.distanceMeters);
  return isNearest || candidate.distanceMeters <= NEIGHBOR_ARRIVAL_RADIUS_METERS ? candidate.sight : null;
}

export function isInRange(position: Coordinates, target: ArrivalTarget, marginMeters = 0): boolean {
  return (
    getTargetDistanceMeters(position, target) <= (target.rangeMeters ?? ARRIVAL_RADIUS_METERS) + marginMeters
  );
}

export function hasLeftTarget(position: Coordinates, target: ArrivalTarget): boolean {
  return !isInRange(position, target, DEPARTURE_MARGIN_METERS);
}

/** Returns the distance to the nearest of the sight's point, arrival point and outline, and 0 inside the outline. */
export function getTargetDistanceMeters(position: Coordinates, target: ArrivalTarget): number {
  return Math.min(
    getDistanceMeters(position, target.sight),
    getDistanceMeters(position, target.arrivalPoint ?? target.sight),
    getOutlineDistanceMeters(target.outline ?? [], position),
  );
}
