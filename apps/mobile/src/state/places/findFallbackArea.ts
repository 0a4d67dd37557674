import { type Area, createArea } from '../../domain/area';
import type { TourStore } from '../tours/TourStore';
import type { NearbyCache } from './NearbyCache';

/** Where the map opens when no last view is stored. Offline and without location, nothing else leads to saved sights. */
export function findFallbackArea(nearbyCache: NearbyCache, tourStore: TourStore): Area | null {
  const request = nearbyCache.store.getState().cachedAreas.at(0)?.request;
  if (request) return createArea(request, request.radius);
  const sight = tourStore.getTours().at(0)?.sight;
  return sight ? createArea(sight) : null;
}
