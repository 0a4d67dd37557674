import type { NearbyRequest, SearchRequest } from '@tour-guide/contracts';
import type { PlaceRecord } from './catalogTypes';

/** Each call rejects when the provider is unavailable. */
export interface PlaceProvider {
  findNearby: (request: NearbyRequest) => Promise<PlaceRecord[]>;
  searchPlaces: (request: SearchRequest) => Promise<PlaceRecord[]>;
}
