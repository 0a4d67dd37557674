import { range, uniq } from 'es-toolkit';
import { buildSearchKey } from './searchKeys';
import { hasCjkCharacter } from './splitSearchWords';
import { trimStopWords } from './stopWords';
import { canHaveTypo, listCorrections } from './typos';

/** An inclusive range of search keys, with the number of keys to read worldwide and in each local cell. */
export interface KeyRange {
  firstKey: string;
  lastKey: string;
  globalLimit: number;
  localLimit: number;
}

type Limits = Pick<KeyRange, 'globalLimit' | 'localLimit'>;

const EXACT_LIMITS: Limits = { globalLimit: 15, localLimit: 10 };
const PHRASE_LIMITS: Limits = { globalLimit: 30, localLimit: 20 };
const PART_LIMITS: Limits = { globalLimit: 15, localLimit: 25 };
const CORRECTION_LIMITS: Limits = { globalLimit: 5, localLimit: 0 };

const MAX_PART_COUNT = 12;
const MIN_PART_LENGTH = 3;
/** A typo after this many characters leaves a prefix that is selective enough without it. */
const CORRECTED_LENGTH = 8;

const LAST_CODE_POINT = '\u{10FFFF}';

function buildPrefixRange(prefix: string, limits: Limits): KeyRange {
  return { firstKey: prefix, lastKey: prefix + LAST_CODE_POINT, ...limits };
}

/** The exact key has a range of its own, so that prominent places with longer names do not displace it. */
export function buildPhraseRanges(words: string[]): KeyRange[] {
  const key = buildSearchKey(words);
  return [{ firstKey: key, lastKey: key, ...EXACT_LIMITS }, buildPrefixRange(key, PHRASE_LIMITS)];
}

/** Returns ranges for the leading words, the trailing words and each single word of a query. */
export function buildPartRanges(words: string[]): KeyRange[] {
  const singleWords = words.filter((word) => !hasCjkCharacter(word)).map((word) => [word]);
  const phrases = range(1, words.length).flatMap((count) => [words.slice(0, -count), words.slice(count)]);
  const keys = [...singleWords, ...phrases]
    .map((part) => buildSearchKey(trimStopWords(part)))
    .filter((key) => key.length >= MIN_PART_LENGTH || hasCjkCharacter(key));
  return uniq(keys)
    .slice(0, MAX_PART_COUNT)
    .map((key) => buildPrefixRange(key, PART_LIMITS));
}

/** Returns ranges for the names that start within one edit of the words. */
export function buildTypoRanges(words: string[]): KeyRange[] {
  const key = buildSearchKey(trimStopWords(words));
  if (!canHaveTypo(key)) return [];
  return [
    buildPrefixRange(key.slice(0, CORRECTED_LENGTH), PHRASE_LIMITS),
    ...listCorrections(key, CORRECTED_LENGTH).map((text) =>
      buildPrefixRange(buildSearchKey([text]), CORRECTION_LIMITS),
    ),
  ];
}
