import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { insertNodes } from './insertNodes';
import { perturbRoute } from './perturbRoute';
import { removeExcessStops } from './removeExcessStops';
import { EMPTY_ROUTE, getRouteScore, type Problem, type Route, selectBetterRoute } from './route';
import { shortenRoute } from './shortenRoute';

const RANDOM_SEED = 1;
const RESTART_COUNT = 6;
const ITERATIONS_PER_RESTART = 120;
/** The search continues from a route with at least this share of the best score, to leave local optima. */
const ACCEPTED_SCORE_RATIO = 0.97;

/**
 * Selects and orders nodes for a high total score within the limits, by iterated local search with restarts.
 * The same problem always gives the same result, which is not always the optimum.
 */
export function solveOrienteering(problem: Problem): Route {
  const random = xoroshiro128plus(RANDOM_SEED);
  let bestRoute = fitRoute(problem, EMPTY_ROUTE);
  for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex++) {
    bestRoute = selectBetterRoute(problem, bestRoute, searchRoute(problem, random));
  }
  return bestRoute;
}

/** Reorders, removes and adds a few stops, so that the route is within the limits and no further node fits. */
export function fitRoute(problem: Problem, route: Route): Route {
  return insertNodes(problem, removeExcessStops(problem, shortenRoute(problem, route)));
}

function searchRoute(problem: Problem, random: RandomGenerator): Route {
  let currentRoute = EMPTY_ROUTE;
  let bestRoute = EMPTY_ROUTE;
  for (let iteration = 0; iteration < ITERATIONS_PER_RESTART; iteration++) {
    const route = fitRoute(problem, perturbRoute(problem, currentRoute, random));
    bestRoute = selectBetterRoute(problem, bestRoute, route);
    const acceptedScore = ACCEPTED_SCORE_RATIO * getRouteScore(problem, bestRoute);
    if (getRouteScore(problem, route) >= acceptedScore) currentRoute = route;
  }
  return bestRoute;
}
