import type { UseQueryOptions } from '@tanstack/react-query';
import type { Place, PlacesResponse, SearchRequest } from '@tour-guide/contracts';
import { roundCoordinates } from '@tour-guide/geo';
import type { PlacesService } from '../../services/PlacesService';
import { ServiceError } from '../../services/ServiceError';
import { searchLocalPlaces } from './searchLocalPlaces';

/** About 10 km, which is enough to choose between places of the same name. */
const LOCATION_BIAS_DECIMAL_COUNT = 1;

export function getSearchQueryOptions(
  placesService: PlacesService,
  { locationBias, ...otherParameters }: SearchRequest,
  savedSights: Place[],
): UseQueryOptions<PlacesResponse> {
  const request = {
    ...otherParameters,
    locationBias: locationBias && roundCoordinates(locationBias, LOCATION_BIAS_DECIMAL_COUNT),
  };
  return {
    queryKey: ['search', request],
    staleTime: (query) => (query.state.data?.isPartial ? 0 : Infinity),
    queryFn: async ({ signal }) => {
      try {
        return await placesService.search(request, signal);
      } catch (error) {
        const localPlaces = error instanceof ServiceError ? searchLocalPlaces(request, savedSights) : [];
        if (localPlaces.length === 0) throw error;
        return { places: localPlaces, isPartial: true };
      }
    },
  };
}
