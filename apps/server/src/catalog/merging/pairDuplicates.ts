import { orderBy } from 'es-toolkit';
import { MATCH_STRENGTHS, getMatchStrength, type PlaceIdentity } from './getMatchStrength';

interface DuplicatePair<First, Second> {
  first: First;
  second: Second;
  strength: number;
}

/**
 * Pairs the places of two providers that are the same real place. Each place is in at most one pair: the one with
 * the strongest match, then the highest prominence.
 */
export function pairDuplicates<First extends PlaceIdentity, Second extends PlaceIdentity>(
  firstPlaces: First[],
  secondPlaces: Second[],
): DuplicatePair<First, Second>[] {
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
