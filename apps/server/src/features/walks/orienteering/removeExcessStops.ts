import { getRouteCost, isFeasible, type Problem, type Route } from './route';

/** Removes the least valuable stops until the route is within `costLimit` and `maxStopCount`. */
export function removeExcessStops(problem: Problem, initialRoute: Route): Route {
  let route = initialRoute;
  while (!isFeasible(problem, route)) route = route.toSpliced(findWorstStopIndex(problem, route), 1);
  return route;
}

/** Ranks by score per saved cost, or by score alone when only the stop count is over its limit. */
function findWorstStopIndex(problem: Problem, route: Route): number {
  const isOverCostLimit = getRouteCost(problem, route) > problem.costLimit;
  let worstIndex = 1;
  let lowestRatio = Infinity;
  for (let index = 1; index < route.length - 1; index++) {
    const saving = isOverCostLimit ? getRemovalSaving(problem, route, index) : 1;
    const ratio = problem.scores[route[index]] / Math.max(saving, Number.EPSILON);
    if (ratio < lowestRatio) {
      lowestRatio = ratio;
      worstIndex = index;
    }
  }
  return worstIndex;
}

/** Returns how much less the route costs without the stop at `index`. */
function getRemovalSaving({ costs }: Problem, route: Route, index: number): number {
  const previous = route[index - 1];
  const node = route[index];
  const next = route[index + 1];
  return costs[previous][node] + costs[node][next] - costs[previous][next];
}
