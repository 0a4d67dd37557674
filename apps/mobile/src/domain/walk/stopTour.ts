import type { Sight } from '../sight';
import { findTour, getRequestKey, type Tour, type TourRequest } from '../tour';
import type { WalkPlan } from './walk';

export function createStopRequest({ language, narrationLength }: WalkPlan, sight: Sight): TourRequest {
  return { sight, language, length: narrationLength };
}

/** Returns the newest ready tour for the stop at `sight`, whether or not this walk downloaded it. */
export function findStopTour(tours: readonly Tour[], plan: WalkPlan, sight: Sight): Tour | undefined {
  return findTour(tours, createStopRequest(plan, sight), 'ready');
}

export function getStopRequestKeys(plans: readonly WalkPlan[]): Set<string> {
  return new Set(
    plans.flatMap((plan) => plan.stops.map(({ sight }) => getRequestKey(createStopRequest(plan, sight)))),
  );
}
