import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { isSparse } from '../../catalog/selectNearbySights';
import type { Sight } from './Sight';

const SURROUNDINGS_RADIUS_METERS = 1_000;
const VILLAGE_RADIUS_METERS = 600;

function filterAround(sights: Sight[], center: Coordinates, radiusMeters: number): Sight[] {
  return sights.filter(({ place }) => getDistanceMeters(center, place) <= radiusMeters);
}

/** Returns the sights close to a start that has few others around it, and none in a town. */
export function findVillageSights(sights: Sight[], start: Coordinates): Sight[] {
  const surroundings = filterAround(sights, start, SURROUNDINGS_RADIUS_METERS).map(({ place }) => place);
  return isSparse(surroundings) ? filterAround(sights, start, VILLAGE_RADIUS_METERS) : [];
}
