import type { TFunction } from 'i18next';
import { sortByProminence } from '../domain/sight';
import { isArea, type WalkPlan } from '../domain/walk/walk';

/** An area's first stops are those nearest its center, which overlapping areas do not share. */
const CENTRAL_SIGHT_COUNT = 5;

export function formatWalkName(t: TFunction, plan: WalkPlan): string {
  const sights = plan.stops.map(({ sight }) => sight);
  if (isArea(plan))
    return t('area.name', { name: sortByProminence(sights.slice(0, CENTRAL_SIGHT_COUNT))[0].name });
  return t('walk.name', { firstName: sights[0].name, lastName: sights[sights.length - 1].name });
}
