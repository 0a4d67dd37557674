import { getTwinEvidence, type PlaceIdentity } from './getTwinEvidence';

/**
 * Pairs the places of two sources that are the same real place. Each place is in at most one pair: the one with
 * the strongest evidence, then the highest prominence.
 */
export function pairTwins<First extends PlaceIdentity, Second extends PlaceIdentity>(
  firstPlaces: First[],
  secondPlaces: Second[],
): { first: First; second: Second }[] {
  const pairs: { first: First; second: Second; evidence: number; prominence: number }[] = [];
  for (const first of firstPlaces) {
    for (const second of secondPlaces) {
      const evidence = getTwinEvidence(first, second);
      if (evidence > 0)
        pairs.push({ first, second, evidence, prominence: first.prominence + second.prominence });
    }
  }
  pairs.sort(
    (pair, otherPair) => otherPair.evidence - pair.evidence || otherPair.prominence - pair.prominence,
  );

  const pairedIds = new Set<string>();
  return pairs.filter(({ first, second }) => {
    if (pairedIds.has(first.id) || pairedIds.has(second.id)) return false;
    pairedIds.add(first.id).add(second.id);
    return true;
  });
}
