import type { WalkPlanResponse } from '@tour-guide/contracts';
import { maxBy, sumBy } from 'es-toolkit';
import { RoutingError } from '../../routing/RoutingError';
import { MIN_DURATION_SHARE } from './searchRoute';
import type { Candidate } from './selectCandidates';
import { getMaxTurnCount } from './turns/selectCorners';
import { getRequiredIds, type WalkOptions } from './walkOptions';

const MAX_RETRY_COUNT = 3;

function countExcessTurns(legs: WalkPlanResponse['legs']): number {
  return sumBy(legs, (leg) => leg.turns.length) - getMaxTurnCount(sumBy(legs, (leg) => leg.distanceMeters));
}

/** Removes the stop whose two legs have the most excess turns for its score. */
function removeCostliestStop(candidates: Candidate[], { stops, legs }: WalkPlanResponse): Candidate[] {
  const costliestStop = maxBy(candidates, ({ place, score }) => {
    const index = stops.findIndex((stop) => stop.place.id === place.id);
    return index === -1 ? -Infinity : countExcessTurns(legs.slice(index, index + 2)) / score;
  });
  return candidates.filter((candidate) => candidate !== costliestStop);
}

/**
 * The lanes of an old town can have more changes of street than a listener can take. Such a walk is planned again
 * with other stops, unless the user chose some. The first plan stays when no retry is simple and long enough.
 */
export async function planWithFewTurns(
  createPlan: (candidates: Candidate[]) => Promise<WalkPlanResponse>,
  allCandidates: Candidate[],
  options: WalkOptions,
): Promise<WalkPlanResponse> {
  const firstPlan = await createPlan(allCandidates);
  if (countExcessTurns(firstPlan.legs) <= 0 || getRequiredIds(options).length > 0) return firstPlan;

  const minSeconds = MIN_DURATION_SHARE * options.durationMinutes * 60;
  let [plan, candidates] = [firstPlan, allCandidates];
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    candidates = removeCostliestStop(candidates, plan);
    try {
      plan = await createPlan(candidates);
    } catch (error) {
      if (error instanceof RoutingError) return firstPlan;
      throw error;
    }
    if (countExcessTurns(plan.legs) <= 0 && plan.durationSeconds >= minSeconds) return plan;
  }
  return firstPlan;
}
