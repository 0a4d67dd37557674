import type { Place } from '@tour-guide/contracts';
import { findNearestPathPoint, toPosition } from '@tour-guide/geo';
import { difference, orderBy } from 'es-toolkit';
import type { Itinerary } from './findItinerary';
import type { Candidate } from './selectCandidates';

const MAX_SUGGESTION_COUNT = 12;
/** A sight this far from the path is worth half as much as one beside it. */
const HALF_VALUE_DISTANCE_METERS = 150;

export function suggestSights(
  candidates: Candidate[],
  { stops, legs, unreachableCandidates }: Itinerary,
): Place[] {
  const path = legs.flatMap((leg) => leg.points).map(toPosition);
  const otherCandidates = difference(candidates, [...stops, ...unreachableCandidates]);
  const suggestions = otherCandidates.map(({ place, score, arrivalPoint }) => {
    const { distanceMeters } = findNearestPathPoint(path, arrivalPoint);
    return { place, value: score / (1 + (distanceMeters / HALF_VALUE_DISTANCE_METERS) ** 2) };
  });
  return orderBy(suggestions, ['value'], ['desc'])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ place }) => place);
}
