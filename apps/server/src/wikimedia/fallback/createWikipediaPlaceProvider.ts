import type { PlaceProvider } from '../../catalog/PlaceProvider';
import type { Wikimedia } from '../Wikimedia';
import { findNearbyCandidates } from './findNearbyCandidates';
import { searchCandidates } from './searchCandidates';

/** A call continues when its route stops waiting, and fills the cache for the next one. */
export function createWikipediaPlaceProvider(wikimedia: Wikimedia): PlaceProvider {
  return {
    findNearby: (request) => findNearbyCandidates(wikimedia, request),
    searchPlaces: (request) => searchCandidates(wikimedia, request),
  };
}
