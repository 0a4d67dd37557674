import { isLandmark } from '@tour-guide/contracts';
import type { SearchQuery } from '../normalize/normalizeQuery';
import { type Candidate, createSearchName } from '../normalize/searchNames';
import { hasCjkCharacter } from '../normalize/splitWords';
import { isGenericWord } from '../vocabulary/kinds';
import { isNearby } from './proximity';
import { PHRASE_SCORES, scoreMistypedPhrase } from './scorePhrase';
import { scoreSegments } from './scoreSegments';
import { splitIntoSegments } from './splitIntoSegments';

/** Text of this many letters is rarely one edit away from a name by chance, as "kids" is from "Kiss". */
const MIN_LETTER_COUNT = 10;
/** Each reason to expect the place counts as this many letters. */
const LETTER_CREDITS = { nearby: 4, unknownDistance: 2, landmark: 3, wholeName: 3, shortName: 2 };
const LETTERS_PER_CJK_CHARACTER = 2;

interface Correction {
  /** What the query would score without its typo. */
  matchScore: number;
  /** True when the query lacks only generic words of the name, as "eifel" does of "Eiffel Tower". */
  isCompleteName: boolean;
}

/** A short name is a name without its generic words. */
function matchesShortName({ names }: Candidate, phrase: string): boolean {
  const shortNames = names.map(({ words }) => createSearchName(words.filter((word) => !isGenericWord(word))));
  return scoreMistypedPhrase(shortNames, phrase) === PHRASE_SCORES.wholeName;
}

/** A lone digit is no typo: "World War 1" does not mean the second. */
function hasEveryDigit({ names }: Candidate, words: string[]): boolean {
  return words
    .filter((word) => /^\d$/.test(word))
    .every((digit) => names.some(({ text }) => text.includes(digit)));
}

/** Matches the query with one typo. Returns null when that fails, or is likely to be a coincidence. */
export function findCorrection(
  candidate: Candidate,
  { words, locationBias }: SearchQuery,
): Correction | null {
  const segments = splitIntoSegments(candidate, words, { allowsTypo: true });
  const phraseWords = segments
    .filter(({ field }) => field === 'name' || field === 'creator')
    .flatMap((segment) => segment.words);
  if (phraseWords.length === 0 || !hasEveryDigit(candidate, phraseWords)) return null;

  const phrase = phraseWords.join('');
  const isWholeName = scoreMistypedPhrase(candidate.names, phrase) === PHRASE_SCORES.wholeName;
  const isCompleteName = isWholeName || matchesShortName(candidate, phrase);
  const hasLocality = segments.some(({ field }) => field === 'locality');
  // Inside a CJK name, a match can start at any character, and so is more often a coincidence.
  const isCjkNameStart = hasCjkCharacter(phrase) && segments[0].score >= PHRASE_SCORES.leadingWords;
  let letterCount = phrase.length * (isCjkNameStart ? LETTERS_PER_CJK_CHARACTER : 1);
  if (isWholeName) letterCount += LETTER_CREDITS.wholeName;
  else if (isCompleteName) letterCount += LETTER_CREDITS.shortName;
  if (isLandmark(candidate.place)) letterCount += LETTER_CREDITS.landmark;
  if (hasLocality || isNearby(candidate.place, locationBias)) letterCount += LETTER_CREDITS.nearby;
  else if (!locationBias) letterCount += LETTER_CREDITS.unknownDistance;

  if (letterCount < MIN_LETTER_COUNT) return null;
  return { matchScore: scoreSegments(candidate, words, segments), isCompleteName };
}
