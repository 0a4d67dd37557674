import { findKind, findSyllableRange, hasCjkCharacter, trimStopWords } from '@tour-guide/search';
import { chunk, range, uniq } from 'es-toolkit';
import { buildSearchKey } from './searchKeys';

/** The number of keys to read worldwide, and in each local cell. */
interface Limits {
  globalLimit: number;
  localLimit: number;
}

/** An inclusive range of search keys. */
export interface KeyRange extends Limits {
  firstKey: string;
  lastKey: string;
}

const EXACT_LIMITS: Limits = { globalLimit: 15, localLimit: 10 };
const PHRASE_LIMITS: Limits = { globalLimit: 24, localLimit: 20 };
const PART_LIMITS: Limits = { globalLimit: 8, localLimit: 15 };
/** More parts share the limits of this many, so that a long query reads no more places than a short one. */
const FULL_PART_COUNT = 4;

const MAX_PART_COUNT = 10;
const MIN_PART_LENGTH = 3;
const MIN_CJK_PART_LENGTH = 2;

export const LAST_CODE_POINT = '\u{10FFFF}';

function buildPrefixRange(prefix: string, limits: Limits): KeyRange {
  const stem = prefix.slice(0, -1);
  const lastCharacter = prefix.slice(-1);
  const [first, last] = findSyllableRange(lastCharacter) ?? [lastCharacter, lastCharacter];
  return { firstKey: stem + first, lastKey: stem + last + LAST_CODE_POINT, ...limits };
}

function buildExactRange(words: string[]): KeyRange {
  const key = buildSearchKey(words);
  return { firstKey: key, lastKey: key, ...EXACT_LIMITS };
}

/** The exact key has a range of its own, so that prominent places with longer names do not displace it. */
export function buildPhraseRanges(words: string[]): KeyRange[] {
  return [buildExactRange(words), buildPrefixRange(buildSearchKey(words), PHRASE_LIMITS)];
}

export function buildPartRanges(parts: string[]): KeyRange[] {
  const share = Math.min(1, FULL_PART_COUNT / parts.length);
  const limits = {
    globalLimit: Math.ceil(share * PART_LIMITS.globalLimit),
    localLimit: Math.ceil(share * PART_LIMITS.localLimit),
  };
  return parts.map((part) => buildPrefixRange(part, limits));
}

/** Returns the keys of the single words, the halves, and the leading and trailing words of a query. */
export function listParts(words: string[]): string[] {
  const queryKey = buildSearchKey(words);
  const singleWords = words.filter((word) => !hasCjkCharacter(word)).map((word) => [word]);
  const halves = chunk(words, Math.ceil(words.length / 2));
  const phrases = range(1, words.length).flatMap((count) => [words.slice(0, -count), words.slice(count)]);
  return (
    uniq([...singleWords, ...halves, ...phrases].map((part) => buildSearchKey(trimStopWords(part))))
      .filter((key) => key !== queryKey)
      .filter((key) => key.length >= (hasCjkCharacter(key) ? MIN_CJK_PART_LENGTH : MIN_PART_LENGTH))
      // After a name, "church" would only add unrelated churches.
      .filter((key) => queryKey.startsWith(key) || !findKind(key))
      .slice(0, MAX_PART_COUNT)
  );
}
