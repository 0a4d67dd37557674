import type { Category } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { isSettlement } from '../isSettlement';
import type { PlaceCandidate } from '../PlaceSource';
import { getSearchNames } from '../search/searchNames';

export const MAX_SIGHT_TWIN_DISTANCE_METERS = 2_000;
const MAX_SETTLEMENT_TWIN_DISTANCE_METERS = 20_000;
/** A name alone identifies a building or a monument only this far: a town can have two of St. Mary's. */
const MAX_COMPACT_NAMESAKE_DISTANCE_METERS = 300;

/** Sources can put the markers of one such place far apart. */
const EXTENSIVE_CATEGORIES = new Set<Category>(['settlement', 'park', 'nature', 'castle', 'bridge']);

type Identity = Omit<PlaceCandidate, 'address'>;

export function getMaxTwinDistanceMeters(place: Identity): number {
  return isSettlement(place) ? MAX_SETTLEMENT_TWIN_DISTANCE_METERS : MAX_SIGHT_TWIN_DISTANCE_METERS;
}

function hasSameArticle({ article: first }: Identity, { article: second }: Identity): boolean {
  return first !== null && first.language === second?.language && first.title === second.title;
}

/** A district or a plaque is often named after the sight next to it. */
function canMatchByName(first: Identity, second: Identity, distanceMeters: number): boolean {
  if (isSettlement(first) !== isSettlement(second)) return false;
  if ((first.category === 'plaque') !== (second.category === 'plaque')) return false;
  const areBothExtensive =
    EXTENSIVE_CATEGORIES.has(first.category) && EXTENSIVE_CATEGORIES.has(second.category);
  return areBothExtensive || distanceMeters <= MAX_COMPACT_NAMESAKE_DISTANCE_METERS;
}

function hasSharedName(first: Identity, second: Identity): boolean {
  const secondNames = getSearchNames(second);
  return getSearchNames(first).some(({ text }) => secondNames.some((name) => name.text === text));
}

/** Returns the strength of the evidence that two sources describe one place, or 0 when there is none. */
function getEvidenceScore(first: Identity, second: Identity): number {
  const areBothLinked = first.wikidataId !== null && second.wikidataId !== null;
  if (areBothLinked) return first.wikidataId === second.wikidataId ? 4 : 0;

  const distanceMeters = getDistanceMeters(first, second);
  if (distanceMeters > getMaxTwinDistanceMeters(first)) return 0;

  const articleScore = hasSameArticle(first, second) ? 2 : 0;
  const nameScore = canMatchByName(first, second, distanceMeters) && hasSharedName(first, second) ? 1 : 0;
  return articleScore + nameScore;
}

/**
 * Pairs the places of two sources that are the same real place. Each place is in at most one pair: the one with
 * the strongest evidence, then the highest prominence.
 */
export function pairTwins<First extends Identity, Second extends Identity>(
  firstPlaces: First[],
  secondPlaces: Second[],
): { first: First; second: Second }[] {
  const pairs: { first: First; second: Second; score: number }[] = [];
  for (const first of firstPlaces) {
    for (const second of secondPlaces) {
      const evidenceScore = getEvidenceScore(first, second);
      if (evidenceScore > 0)
        pairs.push({ first, second, score: evidenceScore + first.prominence * second.prominence });
    }
  }

  const pairedIds = new Set<string>();
  return pairs
    .sort((pair, otherPair) => otherPair.score - pair.score)
    .filter(({ first, second }) => {
      if (pairedIds.has(first.id) || pairedIds.has(second.id)) return false;
      pairedIds.add(first.id).add(second.id);
      return true;
    });
}
