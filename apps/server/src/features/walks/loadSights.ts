import {
  isSettlement,
  MAX_NEARBY_LIMIT,
  MAX_RADIUS_METERS,
  type NearbyRequest,
  type Place,
  type PlacesResponse,
} from '@tour-guide/contracts';
import { filterByRadius } from '@tour-guide/geo';
import { clamp, compact, difference, unionBy } from 'es-toolkit';
import { localizePlace } from '../../catalog/localizePlace';
import { queryPlaceAreas } from '../../catalog/queries/queryPlaceAreas';
import { TYPICAL_DETOUR_FACTOR } from './networks/PathNetwork';
import { queryCatalog } from './queryCatalog';
import { createSight, type Sight } from './Sight';
import type { WalkDependencies } from './WalkDependencies';
import { getRangeMeters, getRequiredIds, type WalkOptions } from './walkOptions';

const MIN_RADIUS_METERS = 400;
const RADIUS_FACTORS = [1, 0.5, 0.25];

export function createNearbyRequests(options: WalkOptions): NearbyRequest[] {
  const { start, language, interests } = options;
  const radius = clamp(getRangeMeters(options) / TYPICAL_DETOUR_FACTOR, MIN_RADIUS_METERS, MAX_RADIUS_METERS);
  const request = { ...start, radius, limit: MAX_NEARBY_LIMIT, language };
  const categories = interests.length > 0 ? interests : undefined;
  const requests = RADIUS_FACTORS.map((factor) => ({ ...request, radius: factor * radius, categories }));
  // Sights outside the interests are no stops, but they name turns and tell a town from a village.
  return categories ? [request, ...requests] : requests;
}

/** A full response leaves out the less prominent sights, so a narrower query follows it. */
async function loadPlacesInRange(
  { findNearbyPlaces }: WalkDependencies,
  options: WalkOptions,
): Promise<PlacesResponse> {
  const result: PlacesResponse = { places: [], isPartial: false };
  for (const request of createNearbyRequests(options)) {
    const { places, isPartial } = await findNearbyPlaces(request);
    result.places = unionBy(result.places, places, ({ id }) => id);
    result.isPartial ||= isPartial;
    if (places.length < MAX_NEARBY_LIMIT) break;
  }
  return result;
}

async function loadPlacesById(
  { findSightRecord }: WalkDependencies,
  ids: string[],
  { start, language }: WalkOptions,
): Promise<Place[]> {
  const records = compact((await Promise.all(ids.map(findSightRecord))).map(({ record }) => record));
  return filterByRadius(records, start, MAX_RADIUS_METERS).map((record) => localizePlace(record, language));
}

async function loadAreas(dependencies: WalkDependencies, places: Place[]): Promise<Sight[]> {
  const ids = places.map(({ id }) => id);
  const areasById = await queryCatalog(dependencies, (client) => queryPlaceAreas(client, ids));
  return Promise.all(
    places.map(async (place) =>
      createSight(place, areasById.get(place.id) ?? (await dependencies.findSightRecord(place.id)).record),
    ),
  );
}

/** Returns the sights within walking range, and those that the user chose. */
export async function loadSights(
  dependencies: WalkDependencies,
  options: WalkOptions,
): Promise<{ sights: Sight[]; isPartial: boolean }> {
  const { places, isPartial } = await loadPlacesInRange(dependencies, options);
  const loadedIds = places.map(({ id }) => id);
  const missingIds = difference(getRequiredIds(options), loadedIds);
  const allPlaces = [...places, ...(await loadPlacesById(dependencies, missingIds, options))];
  // A settlement's point marks nothing to arrive at.
  const sightPlaces = allPlaces.filter((place) => !isSettlement(place));
  return { sights: await loadAreas(dependencies, sightPlaces), isPartial };
}
