import { MAX_NEARBY_LIMIT, MAX_RADIUS_METERS, type Place, type PlacesResponse } from '@tour-guide/contracts';
import { filterByRadius } from '@tour-guide/geo';
import { clamp, compact, difference, unionBy } from 'es-toolkit';
import { isSettlement } from '../../catalog/isSettlement';
import { localizePlace } from '../../catalog/localizePlace';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { queryPlaceAreas } from '../../catalog/queries/queryPlaceAreas';
import { ApiError } from '../../http/ApiError';
import { TYPICAL_DETOUR_FACTOR } from './networks/PathNetwork';
import { createSight, type Sight } from './Sight';
import type { WalkDependencies } from './WalkDependencies';
import { getRangeMeters, getRequiredIds, type WalkOptions } from './walkOptions';

const MIN_RADIUS_METERS = 400;
const RADIUS_FACTORS = [1, 0.5, 0.25];

/** A full response leaves out the less prominent sights, so a query for a smaller circle follows it. */
async function loadPlacesInRange(
  { findNearbyPlaces }: WalkDependencies,
  options: WalkOptions,
): Promise<PlacesResponse> {
  const { start, language } = options;
  const radius = clamp(getRangeMeters(options) / TYPICAL_DETOUR_FACTOR, MIN_RADIUS_METERS, MAX_RADIUS_METERS);
  const result: PlacesResponse = { places: [], isPartial: false };
  for (const radiusFactor of RADIUS_FACTORS) {
    const request = { ...start, radius: radius * radiusFactor, limit: MAX_NEARBY_LIMIT, language };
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

async function loadAreas(
  { pool, logger, findSightRecord }: WalkDependencies,
  places: Place[],
): Promise<Sight[]> {
  const ids = places.map(({ id }) => id);
  const areasById = await new ProviderCalls(logger).callCatalog(() => queryPlaceAreas(pool, ids));
  // The bundled sights alone would give a poor walk, and the user would not know why.
  if (!areasById) throw new ApiError('unavailable', 'The catalog does not answer');

  return Promise.all(
    places.map(async (place) =>
      createSight(place, areasById.get(place.id) ?? (await findSightRecord(place.id)).record),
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
