import type { Coordinates } from '@tour-guide/geo';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { findKind, isFillerPhrase, isNearbyPhrase } from '../vocabulary/kinds';
import type { Kind } from '../vocabulary/kindTable';
import { standardizeWords } from '../vocabulary/standardizeWords';
import { isArticle } from '../vocabulary/stopWords';
import { detachLastConsonant } from './hangul';
import { splitWords } from './splitWords';

/** Bounds the cost of matching. A CJK character counts as a word. */
const MAX_WORD_COUNT = 32;
/** As in "bij mij in de buurt". */
const MAX_PHRASE_WORD_COUNT = 5;

/** The reading of a query as a kind of place: "viewpoint", "the best museums" or "churches in Rome". */
interface KindQuery {
  kind: Kind;
  /** The other words, which may say where. Empty when the query asks for those nearby. */
  localityWords: string[];
}

export interface SearchQuery {
  /** As typed, without "near me". Empty when the text has no letter or digit. */
  words: string[];
  /** `words`, and then its other spellings. */
  variants: string[][];
  kindQuery: KindQuery | null;
  /** True when the query is only a kind of place, and `locationBias` says where to look for it. */
  isNearbyKind: boolean;
  locationBias?: Coordinates;
}

/** Removes the phrases that start or end the words, longest first. At least one word remains. */
function trimPhrases(words: string[], isPhrase: (text: string) => boolean): string[] {
  for (let wordCount = Math.min(words.length - 1, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    if (isPhrase(words.slice(0, wordCount).join(''))) return trimPhrases(words.slice(wordCount), isPhrase);
    if (isPhrase(words.slice(-wordCount).join(''))) return trimPhrases(words.slice(0, -wordCount), isPhrase);
  }
  return words;
}

/** Leaves "museums" of "the best museums". */
function trimFillers(words: string[]): string[] {
  return trimPhrases(isArticle(words[0]) ? words.slice(1) : words, isFillerPhrase);
}

/** Finds the longest kind that starts or ends the words. */
function parseKindQuery(queryWords: string[]): KindQuery | null {
  // A kind can itself start like a filler, as 観光スポット does.
  const words = findKind(queryWords.join('')) ? queryWords : trimFillers(queryWords);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const leadingKind = findKind(words.slice(0, wordCount).join(''));
    if (leadingKind) return { kind: leadingKind, localityWords: trimFillers(words.slice(wordCount)) };
    const trailingKind = findKind(words.slice(-wordCount).join(''));
    if (trailingKind) return { kind: trailingKind, localityWords: trimFillers(words.slice(0, -wordCount)) };
  }
  return null;
}

export function normalizeQuery(text: string, locationBias?: Coordinates): SearchQuery {
  const words = trimPhrases(splitWords(text).slice(0, MAX_WORD_COUNT), isNearbyPhrase);
  const standardWords = standardizeWords(words);
  const variants = uniqBy([words, standardWords, detachLastConsonant(words)], (variant) => variant.join(' '));
  const kindQuery = parseKindQuery(words) ?? parseKindQuery(standardWords);
  const isNearbyKind = locationBias !== undefined && kindQuery?.localityWords.length === 0;
  return { words, variants, kindQuery, isNearbyKind, locationBias };
}
