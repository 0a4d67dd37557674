import {
  type DetailsRequest,
  type Language,
  LANGUAGES,
  type NearbyRequest,
  type Place,
  type PlaceDetails,
  type SearchRequest,
} from '@tour-guide/contracts';
import { filterByRadius, normalizeName, sortByDistance } from '@tour-guide/geo';
import { PLACES_TIMEOUT_MS, type PlacesService } from '../../src/services/PlacesService';
import { createFakeEndpoint, type FakeEndpoint, type FakeEndpointOptions } from './createFakeEndpoint';
import { createPlaceDetails, SAMPLE_PHOTO } from './sampleDetails';
import { getSamplePlaces } from './samplePlaces';

export interface FakePlacesService extends PlacesService, Pick<FakeEndpoint, 'setBehavior'> {
  requests: {
    nearby: NearbyRequest[];
    search: SearchRequest[];
    details: DetailsRequest[];
    photo: string[];
    thumbnail: string[];
  };
  getPlaces: (language: Language) => Place[];
  /** Replaces the sample places, in every language. */
  setPlaces: (places: Place[]) => void;
  /** Overrides fields of one sight's details. */
  setDetails: (sightId: string, details: Partial<PlaceDetails>) => void;
  /** Sets `isPartial` in later nearby and search responses. */
  setPartial: (isPartial: boolean) => void;
}

export function createFakePlacesService(options: FakeEndpointOptions = {}): FakePlacesService {
  const { setBehavior, waitForResponse } = createFakeEndpoint(options);
  const requests: FakePlacesService['requests'] = {
    nearby: [],
    search: [],
    details: [],
    photo: [],
    thumbnail: [],
  };
  const detailsOverrides = new Map<string, Partial<PlaceDetails>>();
  let getPlaces: (language: Language) => Place[] = getSamplePlaces;
  let isPartial = false;

  return {
    requests,
    setBehavior,
    getPlaces: (language) => getPlaces(language),
    setPlaces(places) {
      getPlaces = () => places;
    },
    setDetails(sightId, details) {
      detailsOverrides.set(sightId, details);
    },
    setPartial(nextIsPartial) {
      isPartial = nextIsPartial;
    },
    async nearby(request, signal) {
      requests.nearby.push(request);
      await waitForResponse(signal, PLACES_TIMEOUT_MS);
      const sights = getPlaces(request.language).filter(
        ({ category }) => request.categories?.includes(category) ?? category !== 'settlement',
      );
      const places = sortByDistance(filterByRadius(sights, request, request.radius), request);
      return { places: places.slice(0, request.limit), isPartial };
    },
    async search(request, signal) {
      requests.search.push(request);
      await waitForResponse(signal, PLACES_TIMEOUT_MS);
      const matchingIds = LANGUAGES.flatMap((language) => getPlaces(language))
        .filter(({ name }) => ` ${normalizeName(name)}`.includes(` ${normalizeName(request.query)}`))
        .map(({ id }) => id);
      return { places: getPlaces(request.language).filter(({ id }) => matchingIds.includes(id)), isPartial };
    },
    async getDetails(request, signal) {
      requests.details.push(request);
      await waitForResponse(signal, PLACES_TIMEOUT_MS);
      const place = getPlaces(request.language).find(({ id }) => id === request.id);
      return { place, ...createPlaceDetails(place, request.language), ...detailsOverrides.get(request.id) };
    },
    async getThumbnail(sightId, signal) {
      requests.thumbnail.push(sightId);
      await waitForResponse(signal, PLACES_TIMEOUT_MS);
      return SAMPLE_PHOTO;
    },
    async getPhoto(sightId, signal) {
      requests.photo.push(sightId);
      await waitForResponse(signal, PLACES_TIMEOUT_MS);
      return SAMPLE_PHOTO;
    },
  };
}
