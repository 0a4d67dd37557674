import type { WalkPlanResponse } from '@tour-guide/contracts';
import { ApiError } from '../../http/ApiError';
import type { StairsPolicy } from '../../routing/callValhalla';
import { RoutingError } from '../../routing/RoutingError';
import { loadSights } from './loadSights';
import { createEstimatedNetwork } from './networks/createEstimatedNetwork';
import { createStreetNetwork } from './networks/createStreetNetwork';
import { type PlanInput, planOnNetwork } from './planOnNetwork';
import type { WalkDependencies } from './WalkDependencies';
import type { WalkOptions } from './walkOptions';

/** For all the routing requests of one plan together. */
const ROUTING_TIMEOUT_MS = 5_000;

/** Resolves to null without a router, and where it fails or has no tiles. */
async function planOnStreets(input: PlanInput): Promise<WalkPlanResponse | null> {
  const { routingUrl, logger } = input.dependencies;
  if (!routingUrl) return null;

  const { start, shouldAvoidStairs } = input.options;
  const signal = AbortSignal.timeout(ROUTING_TIMEOUT_MS);
  const planWithPolicy = async (stairsPolicy: StairsPolicy): Promise<WalkPlanResponse | null> => {
    const network = await createStreetNetwork({ routingUrl, stairsPolicy, signal, requestCount: 0 }, start);
    return network && planOnNetwork(input, network);
  };

  try {
    if (!shouldAvoidStairs) return await planWithPolicy('allow');
    const stepFreePlan = await planWithPolicy('exclude');
    // shouldAvoidStairs is a preference, so a walk with few stairs is better than none.
    return stepFreePlan?.failure === null ? stepFreePlan : await planWithPolicy('avoid');
  } catch (error) {
    if (!(error instanceof RoutingError)) throw error;
    logger.logError('routing_failed', error);
    return null;
  }
}

export async function planWalk(
  dependencies: WalkDependencies,
  options: WalkOptions,
): Promise<WalkPlanResponse> {
  const { sights, isPartial } = await loadSights(dependencies, options);
  const input = { dependencies, sights, options };
  const plan =
    (await planOnStreets(input)) ?? (await planOnNetwork(input, createEstimatedNetwork(options.start)));
  if (plan.failure && isPartial) {
    throw new ApiError(
      'unavailable',
      'A place provider does not answer, and the others found too few sights',
    );
  }
  return plan;
}
