import type { Coordinates } from '@tour-guide/geo';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { findKind, isNearbyPhrase } from '../vocabulary/kinds';
import type { Kind } from '../vocabulary/kindTable';
import { standardizeWords } from '../vocabulary/standardizeWords';
import { detachLastConsonant } from './hangul';
import { splitWords } from './splitWords';

/** Bounds the cost of matching. A CJK character counts as a word. */
const MAX_WORD_COUNT = 32;

/** The reading of a query as a kind of place: "viewpoint", "museums near me" or "churches in Rome". */
interface KindQuery {
  kind: Kind;
  /** The other words, which may say where. Empty when the query asks for those nearby. */
  localityWords: string[];
}

export interface SearchQuery {
  /** As typed. Empty when the text has no letter or digit. */
  words: string[];
  /** `words`, and then its other spellings. */
  variants: string[][];
  kindQuery: KindQuery | null;
  /** True when the query is only a kind of place, and `locationBias` says where to look for it. */
  isNearbyKind: boolean;
  locationBias?: Coordinates;
}

/** Finds the longest kind that starts or ends the words. */
function parseKindQuery(words: string[]): KindQuery | null {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const leadingKind = findKind(words.slice(0, wordCount).join(''));
    const kind = leadingKind ?? findKind(words.slice(-wordCount).join(''));
    if (!kind) continue;
    const otherWords = leadingKind ? words.slice(wordCount) : words.slice(0, -wordCount);
    return { kind, localityWords: isNearbyPhrase(otherWords.join('')) ? [] : otherWords };
  }
  return null;
}

export function normalizeQuery(text: string, locationBias?: Coordinates): SearchQuery {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  const standardWords = standardizeWords(words);
  const variants = uniqBy([words, standardWords, detachLastConsonant(words)], (variant) => variant.join(' '));
  const kindQuery = parseKindQuery(words) ?? parseKindQuery(standardWords);
  const isNearbyKind = locationBias !== undefined && kindQuery?.localityWords.length === 0;
  return { words, variants, kindQuery, isNearbyKind, locationBias };
}
