import type { Category } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { uniqWith } from 'es-toolkit';
import { isNearSight, isSite, MIN_STOP_SPACING_METERS, type Sight } from './Sight';

const OPEN_AIR_CATEGORIES = new Set<Category>(['square', 'park', 'nature']);
/** A portal or a relief is often mapped just outside its building. */
const FACADE_MARGIN_METERS = 3;

function isBuilding(sight: Sight): boolean {
  return sight.outline.length > 0 && !isSite(sight) && !OPEN_AIR_CATEGORIES.has(sight.place.category);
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
      first.buildings.some((building) => second.buildings.includes(building)),
  ).map(({ sight }) => sight);
}
