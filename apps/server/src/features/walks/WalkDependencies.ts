import type { NearbyRequest, PlacesResponse } from '@tour-guide/contracts';
import type { FindSightRecord } from '../../catalog/createSightRecordFinder';
import type { CatalogDependencies } from '../../catalog/PlaceDependencies';

export interface WalkDependencies extends CatalogDependencies {
  /** The handler of /places/nearby, so that a stop has the id and the name of its marker on the map. */
  findNearbyPlaces: (request: NearbyRequest) => Promise<PlacesResponse>;
  findSightRecord: FindSightRecord;
  /** Null when ROUTING_URL is unset. */
  routingUrl: string | null;
}
