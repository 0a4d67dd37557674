import { MIN_STOP_COUNT } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { isSparse } from '../../catalog/selectNearbySights';
import type { Sight } from './Sight';
import type { WalkOptions } from './walkOptions';

const SURROUNDINGS_RADIUS_METERS = 1_000;
const VILLAGE_RADIUS_METERS = 600;
const MAX_EXCURSION_METERS = 2_500;

function filterAround(sights: Sight[], center: Coordinates, radiusMeters: number): Sight[] {
  return sights.filter(({ place }) => getDistanceMeters(center, place) <= radiusMeters);
}

/** Returns the sights close to a start that has few others around it, and none in a town. */
export function findVillageSights(sights: Sight[], start: Coordinates): Sight[] {
  const surroundings = filterAround(sights, start, SURROUNDINGS_RADIUS_METERS).map(({ place }) => place);
  return isSparse(surroundings) ? filterAround(sights, start, VILLAGE_RADIUS_METERS) : [];
}

function areInDifferentTowns(first: Sight, second: Sight): boolean {
  return first.cityName !== null && second.cityName !== null && first.cityName !== second.cityName;
}

/** Heights are unknown: a ridge can lie before a distant sight, and a climb on the way back from the next town. */
export function isTooFarFromVillage(sight: Sight, villageSights: Sight[], options: WalkOptions): boolean {
  if (villageSights.length < MIN_STOP_COUNT) return false;
  if (getDistanceMeters(options.start, sight.place) > MAX_EXCURSION_METERS) return true;
  return options.isRoundTrip && villageSights.every((other) => areInDifferentTowns(sight, other));
}
