import { MIN_STOP_COUNT, type PlannedStop, type WalkPlanResponse } from '@tour-guide/contracts';
import { toPosition } from '@tour-guide/geo';
import { difference, sumBy } from 'es-toolkit';
import { getVisitorInformation } from '../../catalog/visitor-information/getVisitorInformation';
import { ApiError } from '../../http/ApiError';
import type { RoutedLeg } from '../../routing/routeLegs';
import { RoutingError } from '../../routing/RoutingError';
import { findItinerary } from './findItinerary';
import { loadSights } from './loadSights';
import { createEstimatedNetwork } from './networks/createEstimatedNetwork';
import { createStreetNetwork } from './networks/createStreetNetwork';
import type { PathNetwork } from './networks/PathNetwork';
import { queryCatalog } from './queryCatalog';
import { type Candidate, matchesInterests, selectCandidates } from './selectCandidates';
import type { Sight } from './Sight';
import { suggestSights } from './suggestSights';
import { findTurns } from './turns/findTurns';
import type { WalkDependencies } from './WalkDependencies';
import { getRequiredIds, getWalkingSeconds, type WalkOptions } from './walkOptions';

/** For all the routing requests of one plan together. */
const ROUTING_TIMEOUT_MS = 5_000;

async function describeStop(
  { findSightRecord }: WalkDependencies,
  { place }: Candidate,
  { points }: RoutedLeg,
): Promise<PlannedStop> {
  const { record } = await findSightRecord(place.id);
  const isClosedIndefinitely = record !== null && getVisitorInformation(record).isClosedIndefinitely === true;
  const { lat, lng } = points[points.length - 1];
  return { place, arrivalPoint: { lat, lng }, isClosedIndefinitely };
}

function getFailure(
  sights: Sight[],
  candidates: Candidate[],
  options: WalkOptions,
): WalkPlanResponse['failure'] {
  if (candidates.length >= MIN_STOP_COUNT) return options.stopIds ? 'too-few-sights' : 'too-little-time';
  const otherSights = sights.filter((sight) => !matchesInterests(sight, options));
  return candidates.length + otherSights.length >= MIN_STOP_COUNT ? 'too-few-matches' : 'too-few-sights';
}

async function planOnNetwork(
  dependencies: WalkDependencies,
  network: PathNetwork,
  sights: Sight[],
  options: WalkOptions,
): Promise<WalkPlanResponse> {
  const { isRouted } = network;
  const candidates = await selectCandidates(network, sights, options);
  const itinerary = await findItinerary(network, candidates, options);
  const stops = await Promise.all(
    itinerary.stops.map((stop, index) => describeStop(dependencies, stop, itinerary.legs[index])),
  );
  const stopIds = stops.map(({ place }) => place.id);
  const omittedPlaceIds = difference(getRequiredIds(options), stopIds);
  if (stops.length < MIN_STOP_COUNT) {
    const failure = getFailure(sights, candidates, options);
    return { stops: [], legs: [], durationSeconds: 0, isRouted, failure, suggestions: [], omittedPlaceIds };
  }

  const turnLists = isRouted
    ? await queryCatalog(dependencies, (client) => findTurns(client, itinerary, sights, options.language))
    : [];
  const legs = itinerary.legs.map(({ distanceMeters, points }, index) => ({
    distanceMeters: Math.round(distanceMeters),
    durationSeconds: Math.round(getWalkingSeconds(distanceMeters, options)),
    path: points.map(toPosition),
    turns: turnLists.at(index) ?? [],
  }));
  const durationSeconds =
    sumBy(legs, (leg) => leg.durationSeconds) + stops.length * options.stopDurationSeconds;
  const suggestions = suggestSights(candidates, itinerary);
  return { stops, legs, durationSeconds, isRouted, failure: null, suggestions, omittedPlaceIds };
}

/** Resolves to null without a router, and where it fails or has no tiles. */
async function planOnStreets(
  dependencies: WalkDependencies,
  sights: Sight[],
  options: WalkOptions,
): Promise<WalkPlanResponse | null> {
  const { routingUrl, logger } = dependencies;
  if (!routingUrl) return null;

  const { start, shouldAvoidStairs } = options;
  const signal = AbortSignal.timeout(ROUTING_TIMEOUT_MS);
  try {
    const network = await createStreetNetwork({ routingUrl, shouldAvoidStairs, signal }, start);
    return network && (await planOnNetwork(dependencies, network, sights, options));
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
  const plan =
    (await planOnStreets(dependencies, sights, options)) ??
    (await planOnNetwork(dependencies, createEstimatedNetwork(options.start), sights, options));
  if (plan.failure && isPartial) {
    throw new ApiError(
      'unavailable',
      'A place provider does not answer, and the others found too few sights',
    );
  }
  return plan;
}
