import {
  type Coordinates,
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  toDegrees,
  toRadians,
  wrapLongitude,
} from '@tour-guide/geo';

/** The visible part of the map: its center, and its positive extent in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export const WORLD_REGION: MapRegion = { lat: 30, lng: 10, latDelta: 100, lngDelta: 100 };

const MAX_LNG_DELTA = 180;
const MIN_ENCLOSING_RADIUS_METERS = 50;
const ENCLOSING_MARGIN_FACTOR = 1.3;

export function createRegion({ lat, lng }: Coordinates, radiusMeters: number): MapRegion {
  const latDelta = toDegrees((2 * radiusMeters) / EARTH_RADIUS_METERS);
  return { lat, lng, latDelta, lngDelta: Math.min(MAX_LNG_DELTA, latDelta / Math.cos(toRadians(lat))) };
}

/** Returns a region that shows all of `points`, which must not be empty, with a margin. */
export function createEnclosingRegion(points: readonly Coordinates[]): MapRegion {
  // Offsets from one point stay continuous across the antimeridian.
  const lngOffsets = points.map((point) => wrapLongitude(point.lng - points[0].lng));
  const center = {
    lat: getMidrange(points.map((point) => point.lat)),
    lng: wrapLongitude(points[0].lng + getMidrange(lngOffsets)),
  };
  const radiusMeters = Math.max(...points.map((point) => getDistanceMeters(center, point)));
  return createRegion(center, Math.max(MIN_ENCLOSING_RADIUS_METERS, radiusMeters * ENCLOSING_MARGIN_FACTOR));
}

export function scaleRegion(region: MapRegion, scale: number): MapRegion {
  return { ...region, latDelta: region.latDelta * scale, lngDelta: region.lngDelta * scale };
}

export function isInRegion({ lat, lng }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(wrapLongitude(lng - region.lng)) <= region.lngDelta / 2
  );
}

/** Returns how far to the right of and below the map's center a position is drawn. */
export function projectToPoints(
  { lat, lng }: Coordinates,
  region: MapRegion,
  mapWidthPoints: number,
): { x: number; y: number } {
  const pointsPerDegree = mapWidthPoints / region.lngDelta;
  return {
    x: wrapLongitude(lng - region.lng) * pointsPerDegree,
    y: ((region.lat - lat) * pointsPerDegree) / Math.cos(toRadians(region.lat)),
  };
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}
