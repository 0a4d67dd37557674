import type { WalkPlanResponse } from '@tour-guide/contracts';
import { difference, maxBy, orderBy, sumBy } from 'es-toolkit';
import { RoutingError } from '../../routing/RoutingError';
import { MIN_DURATION_SHARE } from './searchRoute';
import type { Candidate } from './selectCandidates';
import { getMaxTurnCount, MIN_NAMED_SHARE } from './turns/selectCorners';
import { getRequiredIds, type WalkOptions } from './walkOptions';

const MAX_RETRY_COUNT = 7;

/** Counts the turns beyond the limit on the share without a name, or else beyond that on their density. */
function countExcessTurns(legs: WalkPlanResponse['legs']): number {
  const turns = legs.flatMap((leg) => leg.turns);
  const namedCount = turns.filter(({ streetName, sightName }) => streetName ?? sightName).length;
  const maxCount = getMaxTurnCount(sumBy(legs, (leg) => leg.distanceMeters));
  const unnamedExcessCount = turns.length - namedCount / MIN_NAMED_SHARE;
  return unnamedExcessCount > 0 ? unnamedExcessCount : turns.length - maxCount;
}

/** Returns the `count` stops whose two legs have the most excess turns for their score. Never the most prominent. */
function findCostliestStops(
  candidates: Candidate[],
  { stops, legs }: WalkPlanResponse,
  count: number,
): Candidate[] {
  const mainStop = maxBy(stops, ({ place }) => place.prominence);
  const entries = candidates.flatMap((candidate) => {
    const index = stops.findIndex(({ place }) => place.id === candidate.place.id);
    if (index === -1 || stops[index] === mainStop) return [];
    return { candidate, cost: countExcessTurns(legs.slice(index, index + 2)) / candidate.score };
  });
  return orderBy(entries, ['cost'], ['desc'])
    .slice(0, count)
    .map(({ candidate }) => candidate);
}

/**
 * The lanes of an old town can have more changes of street than a listener can take, and the paths of a garden too
 * few names. Such a walk is planned again by `createSimplePlan`, first with all candidates and then with fewer each
 * time, unless the user chose stops. `firstPlan` stays when no retry is simple and long enough.
 */
export async function planWithFewTurns(
  firstPlan: WalkPlanResponse,
  createSimplePlan: (candidates: Candidate[]) => Promise<WalkPlanResponse>,
  allCandidates: Candidate[],
  options: WalkOptions,
): Promise<WalkPlanResponse> {
  if (countExcessTurns(firstPlan.legs) <= 0 || getRequiredIds(options).length > 0) return firstPlan;

  const minSeconds = MIN_DURATION_SHARE * options.durationMinutes * 60;
  let candidates = allCandidates;
  try {
    for (let retryCount = 1; retryCount <= MAX_RETRY_COUNT; retryCount++) {
      const plan = await createSimplePlan(candidates);
      if (countExcessTurns(plan.legs) <= 0 && plan.durationSeconds >= minSeconds) return plan;
      if (plan.failure) break;

      const removalCount = Math.min(retryCount, Math.ceil(plan.stops.length / 2));
      candidates = difference(candidates, findCostliestStops(candidates, plan, removalCount));
    }
  } catch (error) {
    if (!(error instanceof RoutingError)) throw error;
  }
  return firstPlan;
}
