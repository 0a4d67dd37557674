import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import type { Sight } from '../sight';

/** Makes a sight with no prominence worth a stop when time remains. */
const BASE_SCORE = 0.01;
const CATEGORY_DECAY = 0.8;
const MIN_CATEGORY_WEIGHT = 0.5;

export interface ScoredSight {
  sight: Sight;
  score: number;
}

/**
 * Returns the sights with their value as a stop, highest first. Prominence is squared, so that one
 * landmark outweighs several minor sights. For variety, each further sight of a category weighs less.
 */
export function scoreSights(sights: readonly Sight[]): ScoredSight[] {
  const sightsByCategory = groupBy(orderBy(sights, ['prominence'], ['desc']), ({ category }) => category);
  const scoredSights = Object.values(sightsByCategory).flatMap((categorySights) =>
    categorySights.map((sight, rank) => {
      const weight = Math.max(CATEGORY_DECAY ** rank, MIN_CATEGORY_WEIGHT);
      return { sight, score: weight * (BASE_SCORE + sight.prominence ** 2) };
    }),
  );
  return orderBy(scoredSights, ['score'], ['desc']);
}
