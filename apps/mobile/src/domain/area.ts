import {
  coordinatesSchema,
  type Language,
  MAX_RADIUS_METERS,
  type NearbyRequest,
} from '@tour-guide/contracts';
import {
  type Coordinates,
  EARTH_RADIUS_METERS,
  filterByRadius,
  getDistanceMeters,
  roundCoordinates,
  sortByDistance,
  toRadians,
} from '@tour-guide/geo';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import type { MapRegion } from './mapRegion';
import type { Sight } from './sight';

export const DEFAULT_RADIUS_METERS = 1_500;
const WIDE_RADII_METERS = [MAX_RADIUS_METERS, 5_000, 3_000];
export const DEFAULT_NEARBY_LIMIT = 40;
/** About 100 m: the most precise position that leaves the phone. */
const CENTER_DECIMAL_COUNT = 3;

/** The circle in which the map looks for sights. */
export const areaSchema = z.object({
  center: coordinatesSchema,
  radiusMeters: z.number().min(1).max(MAX_RADIUS_METERS),
});
export type Area = z.infer<typeof areaSchema>;

export function createArea({ lat, lng }: Coordinates, radiusMeters = DEFAULT_RADIUS_METERS): Area {
  return { center: { lat, lng }, radiusMeters };
}

export function roundCenter(center: Coordinates): Coordinates {
  return roundCoordinates(center, CENTER_DECIMAL_COUNT);
}

export function roundArea({ center, radiusMeters }: Area): Area {
  return createArea(roundCenter(center), radiusMeters);
}

export function isInArea(point: Coordinates, { center, radiusMeters }: Area): boolean {
  return getDistanceMeters(center, point) <= radiusMeters;
}

export function createNearbyRequest(
  area: Area,
  language: Language,
  limit = DEFAULT_NEARBY_LIMIT,
): NearbyRequest {
  return { ...roundCenter(area.center), radius: area.radiusMeters, limit, language };
}

/** Returns the default radius, unless the map is zoomed out far enough to show a wider circle. */
export function getSearchRadiusMeters(region: MapRegion): number {
  const visibleDegrees = Math.min(region.latDelta, region.lngDelta * Math.cos(toRadians(region.lat)));
  const visibleRadiusMeters = toRadians(visibleDegrees / 2) * EARTH_RADIUS_METERS;
  return (
    WIDE_RADII_METERS.find((radiusMeters) => radiusMeters <= visibleRadiusMeters) ?? DEFAULT_RADIUS_METERS
  );
}

/** Returns the sights inside `area`, nearest first. Of several copies of a sight, the first is kept. */
export function selectSightsInArea(sights: readonly Sight[], { center, radiusMeters }: Area): Sight[] {
  const uniqueSights = uniqBy(sights, (sight) => sight.id);
  return sortByDistance(filterByRadius(uniqueSights, center, radiusMeters), center);
}
