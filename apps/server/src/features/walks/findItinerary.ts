import { difference, isEqual, uniq } from 'es-toolkit';
import type { RoutedLeg } from '../../routing/routeLegs';
import { createProblem } from './createProblem';
import { LegTable } from './LegTable';
import type { PathNetwork } from './networks/PathNetwork';
import { removeExcessStops } from './orienteering/removeExcessStops';
import {
  EMPTY_ROUTE,
  forceNodes,
  getRouteCost,
  getStopNodes,
  isFeasible,
  type Problem,
  type Route,
  selectBetterRoute,
} from './orienteering/route';
import { fitRoute, solveOrienteering } from './orienteering/solveOrienteering';
import type { Candidate } from './selectCandidates';
import type { WalkOptions } from './walkOptions';

/** The first rounds solve from the beginning. The others adjust the last route, which needs few new legs. */
const SOLVING_ROUND_COUNT = 2;
const MAX_ROUND_COUNT = 8;
/** A route that uses this share of the duration needs no further round. */
const SUFFICIENT_DURATION_SHARE = 0.92;

export interface Itinerary {
  stops: Candidate[];
  legs: RoutedLeg[];
}

/** Resolves to the route without its unreachable stops, once the costs of its legs are exact. */
type MeasureRoute = (route: Route) => Promise<Route>;

/** Solves on estimates, routes the result, and solves again with the real legs in the costs. */
async function searchRoute(getProblem: () => Problem, measureRoute: MeasureRoute): Promise<Route> {
  let problem = getProblem();
  let route = EMPTY_ROUTE;
  let bestRoute = EMPTY_ROUTE;
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    let nextRoute = fitRoute(problem, route);
    if (roundIndex < SOLVING_ROUND_COUNT) {
      nextRoute = selectBetterRoute(problem, nextRoute, solveOrienteering(problem));
    }
    if (isEqual(nextRoute, route)) break;

    route = await measureRoute(nextRoute);
    problem = getProblem();
    if (!isFeasible(problem, route)) continue;

    bestRoute = selectBetterRoute(problem, bestRoute, route);
    if (getRouteCost(problem, bestRoute) >= SUFFICIENT_DURATION_SHARE * problem.costLimit) break;
  }

  while (!isFeasible(problem, route)) {
    route = await measureRoute(removeExcessStops(problem, route));
    problem = getProblem();
  }
  return selectBetterRoute(problem, bestRoute, route);
}

/** Chooses and orders the stops. Only those that the user chose can take the walk beyond its duration. */
export async function findItinerary(
  network: PathNetwork,
  candidates: Candidate[],
  options: WalkOptions,
): Promise<Itinerary> {
  const legTable = new LegTable(network, candidates);
  const getProblem = (): Problem => createProblem(candidates, legTable, options);
  const getWalkedNodes = (route: Route): Route => (options.isRoundTrip ? route : route.slice(0, -1));
  const nodesById = new Map(candidates.map(({ place }, index) => [place.id, index + 1]));
  const findNodes = (ids: string[]): number[] => uniq(ids).flatMap((id) => nodesById.get(id) ?? []);

  async function measureRoute(route: Route): Promise<Route> {
    if (await legTable.routeNodes(getWalkedNodes(route))) return route;
    return measureRoute(route.filter((node) => !legTable.unreachableNodes.has(node)));
  }

  const baseRoute = options.stopIds
    ? [0, ...findNodes(options.stopIds), 0]
    : await searchRoute(getProblem, measureRoute);
  const addedNodes = difference(findNodes(options.includedPlaceIds), baseRoute);
  const route = await measureRoute(forceNodes(getProblem(), baseRoute, addedNodes));
  return {
    stops: getStopNodes(route).map((node) => candidates[node - 1]),
    legs: legTable.getLegs(getWalkedNodes(route)),
  };
}
