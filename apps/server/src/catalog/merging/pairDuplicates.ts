import { orderBy } from 'es-toolkit';
import type { PlaceRecord } from '../catalogTypes';
import { MATCH_STRENGTHS, getMatchStrength } from './getMatchStrength';

interface DuplicatePair {
  first: PlaceRecord;
  second: PlaceRecord;
  strength: number;
}

/**
 * Pairs the places of two providers that are the same real place. Each place is in at most one pair: the one with
 * the strongest match, then the highest prominence.
 */
export function pairDuplicates(firstPlaces: PlaceRecord[], secondPlaces: PlaceRecord[]): DuplicatePair[] {
  const pairs = firstPlaces
    .flatMap((first) =>
      secondPlaces.map((second) => ({ first, second, strength: getMatchStrength(first, second) })),
    )
    .filter(({ strength }) => strength !== MATCH_STRENGTHS.none);
  const rankedPairs = orderBy(
    pairs,
    ['strength', ({ first, second }) => first.prominence + second.prominence],
    ['desc', 'desc'],
  );

  const pairedIds = new Set<string>();
  return rankedPairs.filter(({ first, second }) => {
    if (pairedIds.has(first.id) || pairedIds.has(second.id)) return false;
    pairedIds.add(first.id).add(second.id);
    return true;
  });
}
