import type { PlaceSource } from '../../catalog/PlaceSource';
import type { Wikimedia } from '../Wikimedia';
import { findNearbyCandidates } from './findNearbyCandidates';
import { searchCandidates } from './searchCandidates';

/** A call continues when its route stops waiting, and fills the cache for the next one. */
export function createWikipediaPlaceSource(wikimedia: Wikimedia): PlaceSource {
  return {
    findNearby: (request) => findNearbyCandidates(wikimedia, request),
    searchPlaces: (request) => searchCandidates(wikimedia, request),
  };
}
