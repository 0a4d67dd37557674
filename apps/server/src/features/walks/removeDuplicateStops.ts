import type { Category } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { uniqWith } from 'es-toolkit';
import { isBuilding, isNearSight, MIN_STOP_SPACING_METERS, type Sight } from './Sight';

const INDOOR_CATEGORIES = new Set<Category>(['building', 'landmark', 'museum', 'theater']);
const THEATER_BUILDING_RADIUS_METERS = 45;
/** A portal or a relief is often mapped just outside its building. */
const FACADE_MARGIN_METERS = 3;

/**
 * The catalog lacks the outline of a building that is no sight itself. One that holds a theater is large, so an
 * indoor sight that is mapped as a point near the theater's point is taken to lie in it.
 */
function sharesTheaterBuilding(first: Sight, second: Sight): boolean {
  return (
    (first.place.category === 'theater' || second.place.category === 'theater') &&
    [first, second].every(
      ({ place, outline }) => outline.length === 0 && INDOOR_CATEGORIES.has(place.category),
    ) &&
    getDistanceMeters(first.place, second.place) <= THEATER_BUILDING_RADIUS_METERS
  );
}

/** Of the sights that stand side by side or share one of the buildings among `allSights`, keeps the first. */
export function removeDuplicateStops(sights: Sight[], allSights: Sight[]): Sight[] {
  const allBuildings = allSights.filter(isBuilding);
  const entries = sights.map((sight) => ({
    sight,
    buildings: allBuildings.filter((building) => isNearSight(building, sight.place, FACADE_MARGIN_METERS)),
  }));
  return uniqWith(
    entries,
    (first, second) =>
      getDistanceMeters(first.sight.place, second.sight.place) < MIN_STOP_SPACING_METERS ||
      sharesTheaterBuilding(first.sight, second.sight) ||
      first.buildings.some((building) => second.buildings.includes(building)),
  ).map(({ sight }) => sight);
}
