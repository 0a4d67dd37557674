import type { Outline } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { minBy } from 'es-toolkit/array/minBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { LocationFix } from '../location';
import type { Sight } from '../sight';

const MAX_ACCURACY_METERS = 50;
const ARRIVAL_RADIUS_METERS = 30;
/** Fixes are 10 m apart, so a path that passes a stop at 20 m has one within this radius. */
const NEIGHBOR_ARRIVAL_RADIUS_METERS = 22;
const MIN_RING_LENGTH = 4;

interface ArrivalTarget {
  sight: Sight;
  outline: Outline | null;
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
    .filter((target) => isNearBoundingCircle(fix, target))
    .map((target) => ({ ...target, distanceMeters: getTargetDistanceMeters(fix, target) }))
    .filter(({ distanceMeters }) => distanceMeters <= ARRIVAL_RADIUS_METERS);
  const candidate = minBy(
    targetsInRange.filter(({ isReached }) => !isReached),
    ({ distanceMeters }) => distanceMeters,
  );
  if (!candidate) return null;

  const isNearest = targetsInRange.every(({ distanceMeters }) => distanceMeters >= candidate.distanceMeters);
  return isNearest || candidate.distanceMeters <= NEIGHBOR_ARRIVAL_RADIUS_METERS ? candidate.sight : null;
}

/** Rules out distant targets at a small part of the cost of measuring to an outline. */
function isNearBoundingCircle(position: Coordinates, { sight, outline }: ArrivalTarget): boolean {
  const vertexDistances = (outline ?? []).map(([lng, lat]) => getDistanceMeters(sight, { lat, lng }));
  return getDistanceMeters(position, sight) <= Math.max(0, ...vertexDistances) + ARRIVAL_RADIUS_METERS;
}

/** Returns the distance to the sight's point or outline, whichever is nearer, and 0 inside the outline. */
function getTargetDistanceMeters(position: Coordinates, { sight, outline }: ArrivalTarget): number {
  const pointDistanceMeters = getDistanceMeters(position, sight);
  if (!outline || !isClosedRing(outline)) return pointDistanceMeters;

  const signedDistanceMeters = pointToPolygonDistance(
    [position.lng, position.lat],
    { type: 'Polygon', coordinates: [outline] },
    { units: 'meters' },
  );
  return Math.min(pointDistanceMeters, Math.max(0, signedDistanceMeters));
}

/** Turf throws on any other ring. */
function isClosedRing(outline: Outline): boolean {
  return outline.length >= MIN_RING_LENGTH && isEqual(outline.at(0), outline.at(-1));
}
