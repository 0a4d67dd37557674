import type { NearbyRequest } from '@tour-guide/contracts';
import { sortByDistance } from '@tour-guide/geo';
import { difference, partition, sortBy } from 'es-toolkit';
import { isSettlement } from './isSettlement';
import type { PlaceRecord } from './catalogTypes';

/** The share of a full result that is selected by distance. */
export const NEAREST_SHARE = 0.25;
export const MAX_MINOR_PLAQUE_COUNT = 2;
/** An area with fewer sights is sparse. */
export const MIN_DENSE_SIGHT_COUNT = 10;

export function isSparse(places: Pick<PlaceRecord, 'category'>[]): boolean {
  return places.filter((place) => !isSettlement(place)).length < MIN_DENSE_SIGHT_COUNT;
}

/** `sights` must be sorted by distance. */
function selectNearestAndMostProminent(sights: PlaceRecord[], limit: number): PlaceRecord[] {
  const excessPlaques = sights.filter((sight) => sight.isMinorPlaque).slice(MAX_MINOR_PLAQUE_COUNT);
  const eligibleSights = difference(sights, excessPlaques);
  const nearestCount = Math.ceil(limit * NEAREST_SHARE);
  const otherSights = eligibleSights
    .slice(nearestCount)
    .sort((first, second) => second.prominence - first.prominence);
  return [...eligibleSights.slice(0, nearestCount), ...otherSights].slice(0, limit);
}

/**
 * Returns all the sights when they are fewer than `limit`, and the nearest settlement too in a sparse area.
 * Otherwise returns the nearest quarter of `limit` and the most prominent others. Sorted by distance.
 */
export function selectNearbySights(candidates: PlaceRecord[], request: NearbyRequest): PlaceRecord[] {
  // Sorting by id first gives places at one coordinate a stable order.
  const [settlements, sights] = partition(sortByDistance(sortBy(candidates, ['id']), request), isSettlement);
  if (sights.length >= request.limit) {
    return sortByDistance(selectNearestAndMostProminent(sights, request.limit), request);
  }
  return isSparse(sights) ? sortByDistance([...sights, ...settlements.slice(0, 1)], request) : sights;
}
