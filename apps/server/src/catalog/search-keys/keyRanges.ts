import type { Coordinates } from '@tour-guide/geo';
import { range, uniq } from 'es-toolkit';
import { isCategoryWord } from './categoryWords';
import { buildSearchKey } from './searchKeys';
import { hasCjkCharacter } from './splitSearchWords';
import { trimStopWords } from './stopWords';
import { canHaveTypo, listAlphabetLetters, listLeadingEdits } from './typos';

/** An inclusive range of search keys, with the number of keys to read worldwide and in each local cell. */
export interface KeyRange {
  firstKey: string;
  lastKey: string;
  globalLimit: number;
  localLimit: number;
}

/** The corrections of a key at one position. Each is a key prefix that starts with `stem`. */
export interface CorrectionGroup {
  stem: string;
  prefixes: string[];
}

export interface KeyLookup {
  ranges: KeyRange[];
  /** The local cells of `ranges` lie around these points. */
  centers: Coordinates[];
  /** Looked up worldwide only. */
  correctionGroups: CorrectionGroup[];
}

type Limits = Pick<KeyRange, 'globalLimit' | 'localLimit'>;

const EXACT_LIMITS: Limits = { globalLimit: 15, localLimit: 10 };
const PHRASE_LIMITS: Limits = { globalLimit: 24, localLimit: 20 };
const PART_LIMITS: Limits = { globalLimit: 8, localLimit: 15 };

const MAX_PART_COUNT = 8;
const MIN_PART_LENGTH = 3;
const MIN_CJK_PART_LENGTH = 2;
/** A typo after this many characters leaves a prefix that is selective enough without it. */
const CORRECTED_LENGTH = 7;

export const LAST_CODE_POINT = '\u{10FFFF}';

function buildPrefixRanges(prefixes: string[], limits: Limits): KeyRange[] {
  return uniq(prefixes).map((prefix) => ({ firstKey: prefix, lastKey: prefix + LAST_CODE_POINT, ...limits }));
}

/** The exact key has a range of its own, so that prominent places with longer names do not displace it. */
export function buildPhraseRanges(words: string[]): KeyRange[] {
  const key = buildSearchKey(words);
  return [{ firstKey: key, lastKey: key, ...EXACT_LIMITS }, ...buildPrefixRanges([key], PHRASE_LIMITS)];
}

/** Returns ranges for the leading words, the trailing words and each single word of a query. */
export function buildPartRanges(words: string[]): KeyRange[] {
  const queryKey = buildSearchKey(words);
  const singleWords = words.filter((word) => !hasCjkCharacter(word)).map((word) => [word]);
  const phrases = range(1, words.length).flatMap((count) => [words.slice(0, -count), words.slice(count)]);
  const keys = uniq([...singleWords, ...phrases].map((part) => buildSearchKey(trimStopWords(part))))
    .filter(
      (key) =>
        key !== queryKey && key.length >= (hasCjkCharacter(key) ? MIN_CJK_PART_LENGTH : MIN_PART_LENGTH),
    )
    // After a name, "church" would only add unrelated churches.
    .filter((key) => queryKey.startsWith(key) || !isCategoryWord(key));
  return buildPrefixRanges(keys.slice(0, MAX_PART_COUNT), PART_LIMITS);
}

/** CJK has too many characters to try each, but a typo leaves the first or the last one right. */
function listTypoFreeParts(key: string, typoOffset: number): string[] {
  if (hasCjkCharacter(key)) return [key.slice(0, 1), key.slice(-1)];
  return [key.slice(0, CORRECTED_LENGTH), key.slice(0, typoOffset + CORRECTED_LENGTH)];
}

function buildCorrectionGroups(key: string, typoOffset: number): CorrectionGroup[] {
  const letters = listAlphabetLetters(key);
  const characters = Array.from(key.slice(typoOffset)).slice(0, CORRECTED_LENGTH);
  return range(characters.length).map((index) => {
    const stem = key.slice(0, typoOffset) + characters.slice(0, index).join('');
    const endings = listLeadingEdits(key.slice(stem.length), letters);
    return { stem, prefixes: endings.map((ending) => buildSearchKey([stem, ending])) };
  });
}

/** Extends `lookup` to the names that start with the words, but for one edit at `typoOffset` or later. */
export function addCorrections(lookup: KeyLookup, words: string[], typoOffset: number): KeyLookup {
  const key = buildSearchKey(words);
  if (!canHaveTypo(key)) return lookup;
  const typoFreeParts = listTypoFreeParts(key, typoOffset);
  return {
    ranges: [...lookup.ranges, ...buildPrefixRanges(typoFreeParts, PHRASE_LIMITS)],
    centers: lookup.centers,
    correctionGroups: buildCorrectionGroups(key, typoOffset),
  };
}
