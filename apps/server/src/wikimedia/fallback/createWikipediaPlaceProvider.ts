import type { PlaceProvider } from '../../catalog/PlaceProvider';
import type { Wikimedia } from '../Wikimedia';
import { findNearbyRecords } from './findNearbyRecords';
import { searchRecords } from './searchRecords';

/** A call continues when its route stops waiting, and fills the cache for the next one. */
export function createWikipediaPlaceProvider(wikimedia: Wikimedia): PlaceProvider {
  return {
    findNearby: (request) => findNearbyRecords(wikimedia, request),
    searchPlaces: (request) => searchRecords(wikimedia, request),
  };
}
