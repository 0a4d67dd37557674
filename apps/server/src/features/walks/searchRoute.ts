import { MIN_STOP_COUNT } from '@tour-guide/contracts';
import { isEqual } from 'es-toolkit';
import { extendRoute } from './extendRoute';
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

const MAX_ROUND_COUNT = 8;
const MAX_EXTENSION_COUNT = 8;
/** The rounds in between adjust the last route, which needs fewer new legs than solving from the beginning. */
const SOLVING_ROUND_INTERVAL = 3;

/** The least and the most of the duration that a walk fills. */
type ShareRange = [min: number, max: number];

export const MIN_DURATION_SHARE = 0.82;
const SUFFICIENT_RANGE: ShareRange = [0.9, 1];
/** In the order of preference: a slight overrun is better than a much shorter walk. */
const ACCEPTED_RANGES: ShareRange[] = [
  [MIN_DURATION_SHARE, 1],
  [1, 1.03],
  [0, 1],
];

/** A route without unreachable stops, and the problem that has the exact costs of its legs. */
export interface MeasuredRoute {
  route: Route;
  problem: Problem;
}

function isWalkInRange({ route, problem }: MeasuredRoute, [minShare, maxShare]: ShareRange): boolean {
  const share = getRouteCost(problem, route) / problem.costLimit;
  return getStopCount(route) >= MIN_STOP_COUNT && share >= minShare && share <= maxShare;
}

function proposeRoute({ route, problem }: MeasuredRoute, roundIndex: number): Route {
  // The second pass reorders the stops that remain after the first.
  const fittedRoute = fitRoute(problem, fitRoute(problem, route));
  const shouldSolve = roundIndex % SOLVING_ROUND_INTERVAL === 0 || isEqual(fittedRoute, route);
  return shouldSolve ? selectBetterRoute(problem, fittedRoute, solveOrienteering(problem)) : fittedRoute;
}

function selectBestRoute(attempts: MeasuredRoute[]): Route {
  const walkLists = ACCEPTED_RANGES.map((range) =>
    attempts.filter((attempt) => isWalkInRange(attempt, range)),
  );
  const walks = walkLists.find(({ length }) => length > 0) ?? [];
  return walks.reduce((best, { problem, route }) => selectBetterRoute(problem, best, route), EMPTY_ROUTE);
}

/**
 * Solves on estimates, routes the result, and tries again with the real legs in the costs. Where every try
 * overruns, as on a hillside, it cuts the last one down and extends it in small steps.
 */
export async function searchRoute(measureRoute: (route: Route) => Promise<MeasuredRoute>): Promise<Route> {
  let attempt = await measureRoute(EMPTY_ROUTE);
  const attempts: MeasuredRoute[] = [];

  async function tryRoute(route: Route): Promise<void> {
    attempt = await measureRoute(route);
    attempts.push(attempt);
  }

  async function removeOverrun(): Promise<void> {
    while (!isFeasible(attempt.problem, attempt.route)) {
      await tryRoute(removeExcessStops(attempt.problem, attempt.route));
    }
  }

  for (
    let roundIndex = 0;
    roundIndex < MAX_ROUND_COUNT && !isWalkInRange(attempt, SUFFICIENT_RANGE);
    roundIndex++
  ) {
    const route = proposeRoute(attempt, roundIndex);
    if (isEqual(route, attempt.route)) break;
    await tryRoute(route);
  }
  await removeOverrun();

  for (let count = 0; count < MAX_EXTENSION_COUNT && !isWalkInRange(attempt, SUFFICIENT_RANGE); count++) {
    const route = extendRoute(attempt.problem, attempt.route, MIN_DURATION_SHARE * attempt.problem.costLimit);
    if (isEqual(route, attempt.route)) break;
    await tryRoute(route);
    await removeOverrun();
  }
  return selectBestRoute(attempts);
}
