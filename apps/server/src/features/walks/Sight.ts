import type { Category, Outline, Place } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, getOutlineDistanceMeters } from '@tour-guide/geo';
import type { PlaceAreas } from '../../catalog/queries/queryPlaceAreas';

export const MIN_STOP_SPACING_METERS = 20;
const MAX_BUILDING_RADIUS_METERS = 150;
const OPEN_AIR_CATEGORIES = new Set<Category>(['square', 'park', 'nature']);

export interface Sight {
  place: Place;
  /** Empty for a sight that is mapped as a point or a line. */
  outline: Outline;
  /** The distance from the sight's point to the farthest position of `outline`. */
  radiusMeters: number;
  cityName: string | null;
  hasElevation: boolean;
}

export function createSight(place: Place, areas: PlaceAreas | null): Sight {
  const outline = areas?.outline ?? [];
  const radiusMeters = Math.max(0, ...outline.map(([lng, lat]) => getDistanceMeters(place, { lat, lng })));
  const hasElevation = areas?.facts.some(({ name }) => name === 'elevation') ?? false;
  return { place, outline, radiusMeters, cityName: areas?.city?.local ?? null, hasElevation };
}

export function isLandscapeFeature({ place }: Sight): boolean {
  return place.category === 'nature' || place.category === 'viewpoint';
}

/** The catalog has no category for summits, but the map records the elevation of nearly every one. */
export function isSummit(sight: Sight): boolean {
  return isLandscapeFeature(sight) && sight.hasElevation;
}

/** True for an area that is larger than a building, such as a park or a palace's grounds. */
export function isSite({ radiusMeters }: Sight): boolean {
  return radiusMeters > MAX_BUILDING_RADIUS_METERS;
}

export function isBuilding(sight: Sight): boolean {
  return sight.outline.length > 0 && !isSite(sight) && !OPEN_AIR_CATEGORIES.has(sight.place.category);
}

/** Returns the distance to the sight's point or outline, whichever is nearer, and 0 inside the outline. */
function getSightDistanceMeters({ place, outline }: Sight, point: Coordinates): number {
  return Math.min(getDistanceMeters(place, point), getOutlineDistanceMeters(outline, point));
}

export function isNearSight(sight: Sight, point: Coordinates, maxDistanceMeters: number): boolean {
  // The first test rules out most sights at a small part of the cost of the second.
  return (
    getDistanceMeters(sight.place, point) <= sight.radiusMeters + maxDistanceMeters &&
    getSightDistanceMeters(sight, point) <= maxDistanceMeters
  );
}
