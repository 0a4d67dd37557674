import type { NearbyRequest, SearchRequest } from '@tour-guide/contracts';
import type { CatalogPlace, PlaceRecord } from './catalogTypes';

/** Each call rejects when the provider is unavailable. */
export interface PlaceProvider {
  findNearby: (request: NearbyRequest) => Promise<PlaceRecord[]>;
  searchPlaces: (request: SearchRequest) => Promise<PlaceRecord[]>;
}

/** Resolves `osm:` and `bundled:` ids. `isPartial` is true when the database did not answer. */
export type FindSightRecord = (id: string) => Promise<{ record: CatalogPlace | null; isPartial: boolean }>;
