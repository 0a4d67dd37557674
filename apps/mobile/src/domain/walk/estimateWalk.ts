import type { NarrationLength, WalkPace } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, toCoordinates } from '@tour-guide/geo';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { WalkPlan } from './walk';

/** Street distance divided by straight-line distance. With 1.3, most walks on real streets overrun. */
const DETOUR_FACTOR = 1.5;
const METERS_PER_SECOND: Record<WalkPace, number> = { normal: 1.25, relaxed: 0.9 };
const LISTENING_SECONDS: Record<NarrationLength, number> = { short: 60, standard: 120 };
const VIEWING_SECONDS = 60;

export interface Estimate {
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
  const { stops } = plan;
  const allLegs = plan.route?.legs ?? estimateStraightLegs(plan);
  const total = {
    distanceMeters: sumBy(allLegs, (leg) => leg.distanceMeters),
    durationSeconds: sumBy(allLegs, (leg) => leg.durationSeconds) + stops.length * estimateStopSeconds(plan),
  };
  return { legs: allLegs.slice(0, stops.length), returnLeg: allLegs.at(stops.length) ?? null, total };
}

/** Returns the line that a map draws for the walk. */
export function listPathPoints({ start, stops, isRoundTrip, route }: WalkPlan): Coordinates[] {
  if (route) return route.legs.flatMap(({ path }) => path.map(toCoordinates));
  const points = [start, ...stops.map(({ sight }) => sight)];
  return isRoundTrip ? [...points, start] : points;
}

function estimateStraightLegs(plan: WalkPlan): Estimate[] {
  const points = listPathPoints(plan);
  return points.slice(1).map((point, index) => {
    const distanceMeters = DETOUR_FACTOR * getDistanceMeters(points[index], point);
    return { distanceMeters, durationSeconds: distanceMeters / METERS_PER_SECOND[plan.pace] };
  });
}

export function estimateStopSeconds(plan: Pick<WalkPlan, 'narrationLength' | 'speechRate'>): number {
  return LISTENING_SECONDS[plan.narrationLength] / plan.speechRate + VIEWING_SECONDS;
}
