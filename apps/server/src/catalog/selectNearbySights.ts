import { isSettlement, type NearbyRequest } from '@tour-guide/contracts';
import { getDistanceMeters, sortByDistance } from '@tour-guide/geo';
import { difference, orderBy, partition, sortBy, union } from 'es-toolkit';
import type { PlaceRecord } from './catalogTypes';
import { hasSource } from './hasSource';

/** The share of a full result that is selected by distance. */
const NEAREST_SHARE = 0.25;
/** How many of the nearest sights compete for that share, relative to the limit. */
export const NEAREST_CANDIDATE_SHARE = 0.75;
/** The app rounds the center by up to this distance, so the visitor may stand in front of any sight within it. */
const ADJACENT_RADIUS_METERS = 75;
export const MAX_MINOR_PLAQUE_COUNT = 2;
/** An area with fewer sights is sparse. */
export const MIN_DENSE_SIGHT_COUNT = 10;

export function isSparse(places: Pick<PlaceRecord, 'category'>[]): boolean {
  return places.filter((place) => !isSettlement(place)).length < MIN_DENSE_SIGHT_COUNT;
}

/** Prefers sights with a source, or next to the center, to other ones. `sights` must be sorted by distance. */
function selectNearest(sights: PlaceRecord[], request: NearbyRequest): PlaceRecord[] {
  const [preferredSights, otherSights] = partition(
    sights.slice(0, Math.ceil(request.limit * NEAREST_CANDIDATE_SHARE)),
    (sight) => hasSource(sight) || getDistanceMeters(request, sight) <= ADJACENT_RADIUS_METERS,
  );
  return [...preferredSights, ...otherSights].slice(0, Math.ceil(request.limit * NEAREST_SHARE));
}

/** `sights` must be sorted by distance. */
function selectNearestAndMostProminent(sights: PlaceRecord[], request: NearbyRequest): PlaceRecord[] {
  const excessPlaques = sights.filter((sight) => sight.isMinorPlaque).slice(MAX_MINOR_PLAQUE_COUNT);
  const eligibleSights = difference(sights, excessPlaques);
  const prominentSights = orderBy(eligibleSights, ['prominence'], ['desc']);
  return union(selectNearest(eligibleSights, request), prominentSights).slice(0, request.limit);
}

/**
 * Returns all the sights when they are fewer than `limit`, and the nearest settlement too in a sparse area.
 * Otherwise fills a quarter of `limit` with near sights, and the rest by prominence. Sorted by distance.
 */
export function selectNearbySights(candidates: PlaceRecord[], request: NearbyRequest): PlaceRecord[] {
  // Sorting by id first gives places at one coordinate a stable order.
  const [settlements, sights] = partition(sortByDistance(sortBy(candidates, ['id']), request), isSettlement);
  if (sights.length >= request.limit) {
    return sortByDistance(selectNearestAndMostProminent(sights, request), request);
  }
  return isSparse(sights) ? sortByDistance([...sights, ...settlements.slice(0, 1)], request) : sights;
}
