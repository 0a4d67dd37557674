import { orderBy } from 'es-toolkit';
import { EVIDENCE, getTwinEvidence, type PlaceIdentity } from './getTwinEvidence';

interface TwinPair<First, Second> {
  first: First;
  second: Second;
  evidence: number;
}

/**
 * Pairs the places of two sources that are the same real place. Each place is in at most one pair: the one with
 * the strongest evidence, then the highest prominence.
 */
export function pairTwins<First extends PlaceIdentity, Second extends PlaceIdentity>(
  firstPlaces: First[],
  secondPlaces: Second[],
): TwinPair<First, Second>[] {
  const pairs = firstPlaces
    .flatMap((first) =>
      secondPlaces.map((second) => ({ first, second, evidence: getTwinEvidence(first, second) })),
    )
    .filter(({ evidence }) => evidence !== EVIDENCE.none);
  const rankedPairs = orderBy(
    pairs,
    ['evidence', ({ first, second }) => first.prominence + second.prominence],
    ['desc', 'desc'],
  );

  const pairedIds = new Set<string>();
  return rankedPairs.filter(({ first, second }) => {
    if (pairedIds.has(first.id) || pairedIds.has(second.id)) return false;
    pairedIds.add(first.id).add(second.id);
    return true;
  });
}
