import type { UseQueryOptions } from '@tanstack/react-query';
import { searchBundledPlaces } from '@tour-guide/bundled-sights';
import type { PlacesResponse, SearchRequest } from '@tour-guide/contracts';
import { roundCoordinates } from '@tour-guide/geo';
import type { PlacesService } from '../../services/PlacesService';
import { ServiceError } from '../../services/ServiceError';

/** About 10 km, which is enough to choose between places of the same name. */
const LOCATION_BIAS_DECIMAL_COUNT = 1;

export function getSearchQueryOptions(
  placesService: PlacesService,
  { locationBias, ...otherParameters }: SearchRequest,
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
        const bundledPlaces = error instanceof ServiceError ? searchBundledPlaces(request) : [];
        if (bundledPlaces.length === 0) throw error;
        return { places: bundledPlaces, isPartial: true };
      }
    },
  };
}
