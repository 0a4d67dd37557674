import { MIN_STOP_COUNT } from '@tour-guide/contracts';
import { isEqual } from 'es-toolkit';
import { removeExcessStops } from './orienteering/removeExcessStops';
import {
  EMPTY_ROUTE,
  getRouteCost,
  getStopCount,
  isFeasible,
  type Problem,
  type Route,
  selectBetterRoute,
} from './orienteering/route';
import { fitRoute, solveOrienteering } from './orienteering/solveOrienteering';

const MAX_ROUND_COUNT = 12;
/** The rounds in between adjust the last route, which needs fewer new legs than solving from the beginning. */
const SOLVING_ROUND_INTERVAL = 3;
/** A walk that fills this share of the duration ends the search. */
const SUFFICIENT_DURATION_SHARE = 0.9;
/** A walk that fills less is chosen only when there is no other. */
const MIN_DURATION_SHARE = 0.82;

/** A route without unreachable stops, and the problem that has the exact costs of its legs. */
export interface MeasuredRoute {
  route: Route;
  problem: Problem;
}

function isWalk({ route, problem }: MeasuredRoute, minDurationShare: number): boolean {
  return (
    getStopCount(route) >= MIN_STOP_COUNT &&
    isFeasible(problem, route) &&
    getRouteCost(problem, route) >= minDurationShare * problem.costLimit
  );
}

function proposeRoute({ route, problem }: MeasuredRoute, roundIndex: number): Route {
  // The second pass reorders the stops that remain after the first.
  const fittedRoute = fitRoute(problem, fitRoute(problem, route));
  const shouldSolve = roundIndex % SOLVING_ROUND_INTERVAL === 0 || isEqual(fittedRoute, route);
  return shouldSolve ? selectBetterRoute(problem, fittedRoute, solveOrienteering(problem)) : fittedRoute;
}

function findBestWalk(attempts: MeasuredRoute[], minDurationShare: number): Route | null {
  const walks = attempts.filter((attempt) => isWalk(attempt, minDurationShare));
  if (walks.length === 0) return null;
  return walks.reduce((best, { problem, route }) => selectBetterRoute(problem, best, route), EMPTY_ROUTE);
}

/** Solves on estimates, routes the result, and tries again with the real legs in the costs. */
export async function searchRoute(measureRoute: (route: Route) => Promise<MeasuredRoute>): Promise<Route> {
  const attempts: MeasuredRoute[] = [];
  let attempt = await measureRoute(EMPTY_ROUTE);
  while (attempts.length < MAX_ROUND_COUNT && !isWalk(attempt, SUFFICIENT_DURATION_SHARE)) {
    const route = proposeRoute(attempt, attempts.length);
    if (isEqual(route, attempt.route)) break;
    attempt = await measureRoute(route);
    attempts.push(attempt);
  }
  while (!isFeasible(attempt.problem, attempt.route)) {
    attempt = await measureRoute(removeExcessStops(attempt.problem, attempt.route));
    attempts.push(attempt);
  }
  return findBestWalk(attempts, MIN_DURATION_SHARE) ?? findBestWalk(attempts, 0) ?? EMPTY_ROUTE;
}
