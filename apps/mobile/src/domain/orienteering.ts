import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { insertNodes } from './orienteering-steps/insertNodes';
import { createInstance, type Instance, type OrienteeringProblem } from './orienteering-steps/instance';
import { perturbRoute } from './orienteering-steps/perturbRoute';
import { removeExcessStops } from './orienteering-steps/removeExcessStops';
import { EMPTY_ROUTE, getRouteScore, type Route, selectBetterRoute } from './orienteering-steps/route';
import { shortenRoute } from './orienteering-steps/shortenRoute';

const RANDOM_SEED = 1;
const RESTART_COUNT = 6;
const ITERATIONS_PER_RESTART = 120;
/** The search continues from a route with at least this share of the best score, to leave local optima. */
const ACCEPTED_SCORE_RATIO = 0.97;

/**
 * Selects and orders nodes for a high total score within `costLimit`, by iterated local search with
 * restarts. Returns node indexes that start with 0; a round trip does not repeat 0 at the end.
 * The same problem always gives the same result, which is not always the optimum.
 */
export function solveOrienteering(problem: OrienteeringProblem): number[] {
  const instance = createInstance(problem);
  const random = xoroshiro128plus(RANDOM_SEED);

  let bestRoute = improveRoute(instance, EMPTY_ROUTE);
  for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex++) {
    bestRoute = selectBetterRoute(instance, bestRoute, searchRoute(instance, random));
  }
  return bestRoute.slice(0, -1);
}

function searchRoute(instance: Instance, random: RandomGenerator): Route {
  let currentRoute = EMPTY_ROUTE;
  let bestRoute = EMPTY_ROUTE;
  for (let iteration = 0; iteration < ITERATIONS_PER_RESTART; iteration++) {
    const route = improveRoute(instance, perturbRoute(instance, currentRoute, random));
    bestRoute = selectBetterRoute(instance, bestRoute, route);
    const acceptedScore = ACCEPTED_SCORE_RATIO * getRouteScore(instance, bestRoute);
    if (getRouteScore(instance, route) >= acceptedScore) currentRoute = route;
  }
  return bestRoute;
}

/** Returns a route within the limits, also when `route` exceeds them. */
function improveRoute(instance: Instance, route: Route): Route {
  const feasibleRoute = removeExcessStops(instance, shortenRoute(instance, route));
  return insertNodes(instance, feasibleRoute);
}
