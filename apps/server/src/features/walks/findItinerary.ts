import { difference, uniq } from 'es-toolkit';
import { ApiError } from '../../http/ApiError';
import type { RoutedLeg } from '../../routing/routeLegs';
import { createProblem } from './createProblem';
import { LegTable } from './LegTable';
import type { PathNetwork } from './networks/PathNetwork';
import { EMPTY_ROUTE, forceNodes, getStopNodes, type Route } from './orienteering/route';
import { type MeasuredRoute, searchRoute } from './searchRoute';
import type { Candidate } from './selectCandidates';
import type { WalkOptions } from './walkOptions';

/** Bounds the routing of stops that the user chose, which the duration does not limit. */
const MAX_WALK_METERS = 30_000;

export interface Itinerary {
  stops: Candidate[];
  legs: RoutedLeg[];
  /** The candidates to which the search found no path. */
  unreachableCandidates: Candidate[];
}

/** Chooses and orders the stops. Only those that the user chose can take the walk well beyond its duration. */
export async function findItinerary(
  network: PathNetwork,
  candidates: Candidate[],
  options: WalkOptions,
): Promise<Itinerary> {
  const start = await network.findStart(candidates.map(({ arrivalPoint }) => arrivalPoint));
  const legTable = new LegTable(network, start, candidates);
  const getWalkedNodes = (route: Route): Route => (options.isRoundTrip ? route : route.slice(0, -1));
  const nodesById = new Map(candidates.map(({ place }, index) => [place.id, index + 1]));
  const findNodes = (ids: string[]): number[] => uniq(ids).flatMap((id) => nodesById.get(id) ?? []);
  const findMissingNodes = (route: Route): number[] =>
    difference(findNodes(options.includedPlaceIds), [...route, ...legTable.unreachableNodes]);

  async function measureRoute(route: Route): Promise<MeasuredRoute> {
    const isConnected = await legTable.routeNodes(getWalkedNodes(route));
    if (isConnected) return { route, problem: createProblem(candidates, legTable, options) };
    return measureRoute(route.filter((node) => !legTable.unreachableNodes.has(node)));
  }

  async function addIncludedStops(baseRoute: Route): Promise<Route> {
    const problem = createProblem(candidates, legTable, options);
    const route = forceNodes(problem, baseRoute, findMissingNodes(baseRoute));
    if (legTable.getDistanceMeters(getWalkedNodes(route)) > MAX_WALK_METERS) {
      throw new ApiError(
        'invalid_request',
        `stopIds and includedPlaceIds must fit a walk of ${MAX_WALK_METERS} m`,
      );
    }
    return (await measureRoute(route)).route;
  }

  async function chooseStops(): Promise<Route> {
    const route = await searchRoute(measureRoute);
    // Included sights that do not fit leave no time for others.
    return findMissingNodes(route).length === 0 ? route : addIncludedStops(EMPTY_ROUTE);
  }

  const route = await (options.stopIds
    ? addIncludedStops([0, ...findNodes(options.stopIds), 0])
    : chooseStops());
  return {
    stops: getStopNodes(route).map((node) => candidates[node - 1]),
    legs: legTable.getLegs(getWalkedNodes(route)),
    unreachableCandidates: [...legTable.unreachableNodes].map((node) => candidates[node - 1]),
  };
}
