import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';

/** A city with its surroundings, since the app rounds `locationBias` to about 10 km. */
const NEARBY_RADIUS_METERS = 25_000;

/** Enough to put a town before a famous one of the same name, and too little to put a statue before a city. */
const MAX_PROXIMITY_SCORE = 0.4;
const HALF_PROXIMITY_DISTANCE_METERS = 50_000;

export function isNearby(place: Coordinates, locationBias?: Coordinates): boolean {
  return locationBias !== undefined && getDistanceMeters(locationBias, place) <= NEARBY_RADIUS_METERS;
}

export function scoreProximity(place: Coordinates, locationBias?: Coordinates): number {
  if (!locationBias) return 0;
  return MAX_PROXIMITY_SCORE / (1 + getDistanceMeters(locationBias, place) / HALF_PROXIMITY_DISTANCE_METERS);
}
