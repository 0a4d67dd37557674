import { withTimeout } from 'es-toolkit';
import type { PlaceSource } from '../../places/PlaceSource';
import { type Wikimedia, WIKIMEDIA_TIMEOUT_MS } from '../wikimedia/Wikimedia';
import { findNearbyCandidates } from './findNearbyCandidates';
import { searchCandidates } from './searchCandidates';

/** A call rejects after `timeoutMs`, but its requests continue and fill the cache for the next call. */
export function createWikipediaPlaceSource(
  wikimedia: Wikimedia,
  timeoutMs = WIKIMEDIA_TIMEOUT_MS,
): PlaceSource {
  return {
    findNearby: (request) => withTimeout(() => findNearbyCandidates(wikimedia, request), timeoutMs),
    searchPlaces: (request) => withTimeout(() => searchCandidates(wikimedia, request), timeoutMs),
  };
}
