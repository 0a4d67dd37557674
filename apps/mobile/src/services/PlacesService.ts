import type {
  DetailsRequest,
  NearbyRequest,
  PlaceDetails,
  PlacesResponse,
  SearchRequest,
} from '@tour-guide/contracts';

export const PLACES_TIMEOUT_MS = 8_000;

export interface EncodedImage {
  mediaType: string;
  base64: string;
}

/** Each call rejects with a `timeout` ServiceError after PLACES_TIMEOUT_MS. */
export interface PlacesService {
  nearby: (request: NearbyRequest, signal?: AbortSignal) => Promise<PlacesResponse>;
  search: (request: SearchRequest, signal?: AbortSignal) => Promise<PlacesResponse>;
  getDetails: (request: DetailsRequest, signal?: AbortSignal) => Promise<PlaceDetails>;
  getPhoto: (sightId: string, signal?: AbortSignal) => Promise<EncodedImage>;
  getThumbnail: (sightId: string, signal?: AbortSignal) => Promise<EncodedImage>;
}
