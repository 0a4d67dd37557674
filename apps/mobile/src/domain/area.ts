import type { Language, NearbyRequest } from '@tour-guide/contracts';
import { type Coordinates, filterByRadius, roundCoordinates, sortByDistance } from '@tour-guide/geo';
import { uniqBy } from 'es-toolkit';
import type { Sight } from './sight';

export const DEFAULT_RADIUS_METERS = 1_500;
const DEFAULT_NEARBY_LIMIT = 40;
/** About 100 m: the most precise position that leaves the phone. */
const CENTER_DECIMAL_COUNT = 3;

/** The circle in which the map looks for sights. */
export interface Area {
  center: Coordinates;
  radiusMeters: number;
}

export function createNearbyRequest(
  area: Area,
  language: Language,
  limit = DEFAULT_NEARBY_LIMIT,
): NearbyRequest {
  return {
    ...roundCoordinates(area.center, CENTER_DECIMAL_COUNT),
    radius: area.radiusMeters,
    limit,
    language,
  };
}

/** Returns the sights inside `area`, nearest first. Of several copies of a sight, the first is kept. */
export function selectSightsInArea(sights: readonly Sight[], { center, radiusMeters }: Area): Sight[] {
  const uniqueSights = uniqBy(sights, (sight) => sight.id);
  return sortByDistance(filterByRadius(uniqueSights, center, radiusMeters), center);
}
