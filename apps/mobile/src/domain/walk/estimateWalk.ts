import type { NarrationLength } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { WalkPace, WalkPlan } from './walk';

/** Street distance divided by straight-line distance. With 1.3, most walks on real streets overrun. */
const DETOUR_FACTOR = 1.5;
const METERS_PER_SECOND: Record<WalkPace, number> = { normal: 1.25, relaxed: 0.9 };
const LISTENING_SECONDS: Record<NarrationLength, number> = { short: 60, standard: 120 };
const VIEWING_SECONDS = 60;

interface Estimate {
  distanceMeters: number;
  durationSeconds: number;
}

interface WalkEstimate {
  /** The walking to each stop, from the previous stop or the start. */
  legs: Estimate[];
  /** Null for a one-way walk. */
  returnLeg: Estimate | null;
  /** All legs, and the time at each stop. */
  total: Estimate;
}

export function estimateWalk(plan: WalkPlan): WalkEstimate {
  const { start, pace, stops } = plan;
  const points = [start, ...stops.map(({ sight }) => sight)];
  const legs = stops.map(({ sight }, index) => estimateLeg(points[index], sight, pace));
  const returnLeg = plan.isRoundTrip ? estimateLeg(points[stops.length], start, pace) : null;

  const allLegs = returnLeg ? [...legs, returnLeg] : legs;
  const total = {
    distanceMeters: sumBy(allLegs, (leg) => leg.distanceMeters),
    durationSeconds: sumBy(allLegs, (leg) => leg.durationSeconds) + stops.length * estimateStopSeconds(plan),
  };
  return { legs, returnLeg, total };
}

export function estimateLeg(from: Coordinates, to: Coordinates, pace: WalkPace): Estimate {
  const distanceMeters = DETOUR_FACTOR * getDistanceMeters(from, to);
  return { distanceMeters, durationSeconds: distanceMeters / METERS_PER_SECOND[pace] };
}

export function estimateStopSeconds(plan: Pick<WalkPlan, 'narrationLength' | 'speechRate'>): number {
  return LISTENING_SECONDS[plan.narrationLength] / plan.speechRate + VIEWING_SECONDS;
}

/** Returns the straight-line distance covered in `durationSeconds` of walking. */
export function estimateRangeMeters(durationSeconds: number, pace: WalkPace): number {
  return (durationSeconds * METERS_PER_SECOND[pace]) / DETOUR_FACTOR;
}
