import { isElidedWord, isStopWord, listNamedKinds, type SearchName } from '@tour-guide/search';
import { clamp, range, uniq } from 'es-toolkit';
import type { CatalogPlace } from '../catalogTypes';
import { listNames, listSimplifiedSpellings } from './normalizeNames';

const MAX_KEY_LENGTH = 24;
const TIER_COUNT = 10;
const CREATOR_FACT_NAMES = ['architect', 'artist'];

export const TIERS = range(TIER_COUNT);

/** Tier 0 holds the most prominent places. */
export function getTier(prominence: number): number {
  return clamp(TIER_COUNT - 1 - Math.floor(prominence * TIER_COUNT), 0, TIER_COUNT - 1);
}

export function buildSearchKey(words: string[]): string {
  return words.join('').slice(0, MAX_KEY_LENGTH);
}

export function listCreators({ facts }: CatalogPlace): string[] {
  return facts.filter(({ name }) => CREATOR_FACT_NAMES.includes(name)).map(({ value }) => value);
}

/** Returns the rest of the name from each word. An elided word counts, since people type "dorsay" for d'Orsay. */
function listWordKeys({ words }: SearchName): string[] {
  return words.flatMap((word, index) =>
    isStopWord(word) && !isElidedWord(word) ? [] : buildSearchKey(words.slice(index, index + MAX_KEY_LENGTH)),
  );
}

/** Returns the tier of each key of the place. A whole name is one tier ahead of the other keys. */
export function buildSearchKeyTiers(place: CatalogPlace): Map<string, number> {
  const names = uniq(listNames(place)).flatMap(listSimplifiedSpellings);
  const creators = listCreators(place).flatMap(listSimplifiedSpellings);
  const kindKeys = listNamedKinds(names, place.category).map(({ words }) => words[0]);
  const nameTier = getTier(place.prominence);
  const otherTier = Math.min(nameTier + 1, TIER_COUNT - 1);

  const tiersByKey = new Map<string, number>();
  for (const key of [...names.flatMap(listWordKeys), ...creators.flatMap(listWordKeys), ...kindKeys]) {
    tiersByKey.set(key, otherTier);
  }
  for (const { words } of names) tiersByKey.set(buildSearchKey(words), nameTier);
  return tiersByKey;
}
