import { MIN_STOP_COUNT, type PlannedStop, type WalkPlanResponse } from '@tour-guide/contracts';
import { toPosition } from '@tour-guide/geo';
import { difference, sumBy } from 'es-toolkit';
import { getVisitorInformation } from '../../catalog/visitor-information/getVisitorInformation';
import type { RoutedLeg } from '../../routing/routeLegs';
import { findItinerary } from './findItinerary';
import type { PathNetwork } from './networks/PathNetwork';
import { planWithFewTurns } from './planWithFewTurns';
import { queryCatalog } from './queryCatalog';
import { type Candidate, matchesInterests, selectCandidates } from './selectCandidates';
import type { Sight } from './Sight';
import { suggestSights } from './suggestSights';
import { findTurns } from './turns/findTurns';
import type { WalkDependencies } from './WalkDependencies';
import { getRequiredIds, getWalkingSeconds, type WalkOptions } from './walkOptions';

export interface PlanInput {
  dependencies: WalkDependencies;
  sights: Sight[];
  options: WalkOptions;
}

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

async function createPlan(
  { dependencies, sights, options }: PlanInput,
  network: PathNetwork,
  candidates: Candidate[],
): Promise<WalkPlanResponse> {
  const { isRouted } = network;
  const itinerary = await findItinerary(network, candidates, options);
  const stops = await Promise.all(
    itinerary.stops.map((stop, index) => describeStop(dependencies, stop, itinerary.legs[index])),
  );
  const stopIds = stops.map(({ place }) => place.id);
  const omittedPlaceIds = difference(getRequiredIds(options), stopIds);
  if (stops.length < MIN_STOP_COUNT) {
    const failure = getFailure(sights, difference(candidates, itinerary.unreachableCandidates), options);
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

export async function planOnNetwork(input: PlanInput, network: PathNetwork): Promise<WalkPlanResponse> {
  const candidates = await selectCandidates(network, input.sights, input.options);
  const firstPlan = await createPlan(input, network, candidates);
  const simpleNetwork = { ...network, findLegs: network.findSimpleLegs };
  return planWithFewTurns(
    firstPlan,
    (subset) => createPlan(input, simpleNetwork, subset),
    candidates,
    input.options,
  );
}
