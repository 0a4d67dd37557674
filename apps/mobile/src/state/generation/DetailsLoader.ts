import type { QueryClient } from '@tanstack/react-query';
import type { Language, NarrationLength, Place, PlaceDetails } from '@tour-guide/contracts';
import { DEFAULT_NEARBY_LIMIT, DEFAULT_RADIUS_METERS } from '../../domain/area';
import type { TourRequest } from '../../domain/tour';
import { getHoursLifetimeMs } from '../../domain/visitorInformation';
import type { EncodedImage, PlacesService } from '../../services/PlacesService';

const DETAILS_CACHE_TIME_MS = 10 * 60_000;
/** Shorter because a photo takes up to 1 MB, but longer than a generation, after which the tour needs it. */
const PHOTO_CACHE_TIME_MS = 60_000;
/** As for the map. A smaller circle would often be sparse, which makes the backend wait for Wikipedia. */
const SURROUNDINGS = { radius: DEFAULT_RADIUS_METERS, limit: DEFAULT_NEARBY_LIMIT };

interface SightQuery<T> {
  queryKey: string[];
  queryFn: () => Promise<T>;
  staleTime: number | ((query: { state: { data: T | undefined; dataUpdatedAt: number } }) => number);
  gcTime: number;
}

/**
 * Shares details and photos between the sight sheet, which passes the queries to `useQuery`, and generation.
 * The queries ignore TanStack's abort signal, or closing the sheet would cancel a request that a tour awaits.
 */
export class DetailsLoader {
  constructor(
    private readonly placesService: PlacesService,
    private readonly queryClient: QueryClient,
  ) {}

  getDetailsQuery(
    sightId: string,
    language: Language,
    narrationLength: NarrationLength,
  ): SightQuery<PlaceDetails> {
    return {
      queryKey: ['sight', sightId, 'details', language, narrationLength],
      queryFn: () => this.placesService.getDetails({ id: sightId, language, narrationLength }),
      staleTime: ({ state: { data, dataUpdatedAt } }) =>
        !data || data.isPartial
          ? 0
          : Math.min(DETAILS_CACHE_TIME_MS, getHoursLifetimeMs(data, dataUpdatedAt)),
      gcTime: DETAILS_CACHE_TIME_MS,
    };
  }

  getPhotoQuery(sightId: string): SightQuery<EncodedImage> {
    return {
      queryKey: ['sight', sightId, 'photo'],
      queryFn: () => this.placesService.getPhoto(sightId),
      staleTime: Infinity,
      gcTime: PHOTO_CACHE_TIME_MS,
    };
  }

  fetchDetails({ sight, language, length }: TourRequest): Promise<PlaceDetails> {
    return this.queryClient.query(this.getDetailsQuery(sight.id, language, length));
  }

  /** Requests the details again when their sources missed the backend's deadline, after which it caches them. */
  async fetchDetailsWithRetry(request: TourRequest): Promise<PlaceDetails> {
    const details = await this.fetchDetails(request);
    return details.isPartial && details.sources.length === 0 ? this.fetchDetails(request) : details;
  }

  async fetchPlacesAround({ id, lat, lng }: Place, language: Language): Promise<Place[]> {
    const { places } = await this.queryClient.query({
      queryKey: ['sight', id, 'surroundings', language],
      queryFn: () => this.placesService.nearby({ lat, lng, ...SURROUNDINGS, language }),
      staleTime: DETAILS_CACHE_TIME_MS,
    });
    return places;
  }

  /** Resolves to null when the request fails, because a tour can be generated without details. */
  loadDetails(request: TourRequest): Promise<PlaceDetails | null> {
    return this.fetchDetails(request).catch(() => null);
  }

  /** Resolves to null when the request fails, because a tour is usable without its photo. */
  loadPhoto(sightId: string): Promise<EncodedImage | null> {
    return this.queryClient.query(this.getPhotoQuery(sightId)).catch(() => null);
  }
}
