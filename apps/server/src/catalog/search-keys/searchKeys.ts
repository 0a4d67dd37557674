import { clamp, range } from 'es-toolkit';
import type { CatalogPlace } from '../catalogTypes';
import { listNames } from './searchNames';
import { splitSearchWords } from './splitSearchWords';
import { isStopWord } from './stopWords';

const MAX_KEY_LENGTH = 24;
const TIER_COUNT = 10;
/** A match inside a name ranks below one at its start. */
const INNER_WORD_TIER_OFFSET = 1;

export const TIERS = range(TIER_COUNT);

type SearchablePlace = Pick<CatalogPlace, 'names' | 'aliases' | 'prominence'>;

/** A key has no spaces, so that "Bode Museum", "Bode-Museum" and "Bodemuseum" find each other. */
export function buildSearchKey(words: string[]): string {
  return words.join('').slice(0, MAX_KEY_LENGTH);
}

function getTier(prominence: number, wordIndex: number): number {
  const tier = TIER_COUNT - 1 - Math.floor(prominence * TIER_COUNT);
  return clamp(wordIndex === 0 ? tier : tier + INNER_WORD_TIER_OFFSET, 0, TIER_COUNT - 1);
}

/** Returns the tier of each key of the place. A key is the rest of a name from one of its words. */
export function buildSearchKeyTiers(place: SearchablePlace): Map<string, number> {
  const tiersByKey = new Map<string, number>();
  for (const words of listNames(place).map(splitSearchWords)) {
    words.forEach((word, wordIndex) => {
      if (wordIndex > 0 && isStopWord(word)) return;
      const key = buildSearchKey(words.slice(wordIndex, wordIndex + MAX_KEY_LENGTH));
      if (wordIndex === 0 || !tiersByKey.has(key)) tiersByKey.set(key, getTier(place.prominence, wordIndex));
    });
  }
  return tiersByKey;
}
