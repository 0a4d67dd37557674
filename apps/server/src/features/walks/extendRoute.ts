import { maxBy, minBy } from 'es-toolkit';
import { insertNodes } from './orienteering/insertNodes';
import {
  forceNodes,
  getRouteCost,
  getRouteScore,
  getStopNodes,
  getUnvisitedNodes,
  isFeasible,
  type Problem,
  type Route,
} from './orienteering/route';

/** An extension this short usually fits, even where its estimate is far too low. */
const EXTENSION_SECONDS = 600;

/** Replaces the least valuable stop by a farther one that takes the route to `minCost`, if there is one. */
function exchangeStop(problem: Problem, route: Route, minCost: number): Route {
  const worstNode = minBy(getStopNodes(route), (node) => problem.scores[node]);
  const baseRoute = route.filter((node) => node !== worstNode);
  const routes = getUnvisitedNodes(problem, route)
    .map((node) => forceNodes(problem, baseRoute, [node]))
    .filter((candidate) => isFeasible(problem, candidate) && getRouteCost(problem, candidate) >= minCost);
  return maxBy(routes, (candidate) => getRouteScore(problem, candidate)) ?? route;
}

/** Returns a slightly longer route, or `route` when there is none. */
export function extendRoute(problem: Problem, route: Route, minCost: number): Route {
  const cost = getRouteCost(problem, route);
  for (const costLimit of [Math.min(cost + EXTENSION_SECONDS, problem.costLimit), problem.costLimit]) {
    const extendedRoute = insertNodes({ ...problem, costLimit }, route);
    if (extendedRoute.length > route.length) return extendedRoute;
  }
  return cost < minCost ? exchangeStop(problem, route, minCost) : route;
}
