import { LANDMARK_PROMINENCE } from '@tour-guide/contracts';
import { appendValue } from '../../../catalog/appendValue';
import type { CatalogPlace, Names } from '../../../catalog/catalogTypes';

const LANDMARKS_PER_CITY = 3;
const MIN_PROMINENCE = 0.45;

/** Makes landmarks of each city's leading sights, which in a small or sparsely mapped city score too low. */
export function promoteLocalLandmarks(sights: CatalogPlace[]): CatalogPlace[] {
  const candidatesByCity = new Map<Names, CatalogPlace[]>();
  for (const sight of sights.toSorted((first, second) => second.prominence - first.prominence)) {
    const isCandidate = sight.prominence >= MIN_PROMINENCE && sight.category !== 'building';
    if (isCandidate && sight.city) appendValue(candidatesByCity, sight.city, sight);
  }

  const landmarks = new Set(
    [...candidatesByCity.values()].flatMap((candidates) => candidates.slice(0, LANDMARKS_PER_CITY)),
  );
  return sights.map((sight) =>
    landmarks.has(sight) ? { ...sight, prominence: Math.max(sight.prominence, LANDMARK_PROMINENCE) } : sight,
  );
}
