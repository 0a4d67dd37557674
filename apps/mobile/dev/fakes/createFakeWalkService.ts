import {
  type Language,
  MIN_STOP_COUNT,
  type Place,
  type WalkPlanRequest,
  type WalkPlanResponse,
} from '@tour-guide/contracts';
import { filterByRadius, sortByDistance } from '@tour-guide/geo';
import { difference } from 'es-toolkit/array/difference';
import { sumBy } from 'es-toolkit/math/sumBy';
import { PLANNING_TIMEOUT_MS, type WalkService } from '../../src/services/WalkService';
import { createGridLeg } from '../fixtures/legs';
import { createFakeEndpoint, type FakeEndpoint, type FakeEndpointOptions } from './createFakeEndpoint';

const RADIUS_METERS = 2_000;
const STOP_COUNT = 6;
const SUGGESTION_COUNT = 3;

export interface FakeWalkService extends WalkService, Pick<FakeEndpoint, 'setBehavior'> {
  requests: WalkPlanRequest[];
  /** Overrides fields of later responses. */
  setResponse: (fields: Partial<WalkPlanResponse>) => void;
}

/** Leads to the nearest sights on a grid of streets, whatever the duration. */
export function createFakeWalkService(
  getPlaces: (language: Language) => Place[],
  options: FakeEndpointOptions,
): FakeWalkService {
  const { setBehavior, waitForResponse } = createFakeEndpoint(options);
  const requests: WalkPlanRequest[] = [];
  let overrides: Partial<WalkPlanResponse> = {};

  return {
    requests,
    setBehavior,
    setResponse(fields) {
      overrides = fields;
    },
    async planWalk(request) {
      requests.push(request);
      await waitForResponse(undefined, PLANNING_TIMEOUT_MS);
      return { ...createResponse(getPlaces(request.language), request), ...overrides };
    },
  };
}

function createResponse(places: Place[], request: WalkPlanRequest): WalkPlanResponse {
  const { start, stopIds, includedPlaceIds = [], stopDurationSeconds = 0 } = request;
  const sights = sortByDistance(filterByRadius(places, start, RADIUS_METERS), start).filter(
    ({ category }) => category !== 'settlement',
  );
  const selectedSights = stopIds
    ? sights.filter(({ id }) => [...stopIds, ...includedPlaceIds].includes(id))
    : sights.slice(0, STOP_COUNT);
  const stops = selectedSights.length < MIN_STOP_COUNT ? [] : selectedSights;
  const points = request.isRoundTrip && stops.length > 0 ? [start, ...stops, start] : [start, ...stops];
  const legs = points.slice(1).map((point, index) => createGridLeg(points[index], point));
  return {
    stops: stops.map((place) => ({
      place,
      arrivalPoint: { lat: place.lat, lng: place.lng },
      isClosedIndefinitely: false,
    })),
    legs,
    durationSeconds: sumBy(legs, (leg) => leg.durationSeconds) + stops.length * stopDurationSeconds,
    isRouted: true,
    failure: stops.length === 0 ? 'too-few-sights' : null,
    suggestions: difference(sights, stops).slice(0, SUGGESTION_COUNT),
    omittedPlaceIds: [],
  };
}
