import { maxBy } from 'es-toolkit';
import { insertNodes } from './orienteering/insertNodes';
import {
  forceNodes,
  getRouteCost,
  getRouteScore,
  getUnvisitedNodes,
  type Problem,
  type Route,
} from './orienteering/route';
import { fitRoute } from './orienteering/solveOrienteering';

/** An extension this short usually fits, even where its estimate is far too low. */
const EXTENSION_SECONDS = 600;

/** Adds `node`, and removes as many other stops as that takes. */
function forceStop(problem: Problem, route: Route, node: number): Route {
  const scores = problem.scores.with(node, Infinity);
  return fitRoute({ ...problem, scores }, forceNodes(problem, route, [node]));
}

/** Replaces the least valuable stops by a farther one that takes the route to `minCost`, if there is one. */
function exchangeStops(problem: Problem, route: Route, minCost: number): Route {
  const routes = getUnvisitedNodes(problem, route)
    .map((node) => forceStop(problem, route, node))
    .filter((candidate) => getRouteCost(problem, candidate) >= minCost);
  return maxBy(routes, (candidate) => getRouteScore(problem, candidate)) ?? route;
}

/** Returns a slightly longer route, or `route` when there is none. */
export function extendRoute(problem: Problem, route: Route, minCost: number): Route {
  const cost = getRouteCost(problem, route);
  for (const costLimit of [Math.min(cost + EXTENSION_SECONDS, problem.costLimit), problem.costLimit]) {
    const extendedRoute = insertNodes({ ...problem, costLimit }, route);
    if (extendedRoute.length > route.length) return extendedRoute;
  }
  return cost < minCost ? exchangeStops(problem, route, minCost) : route;
}
