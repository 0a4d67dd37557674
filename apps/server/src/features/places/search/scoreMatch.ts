import { compact, memoize, range, uniq } from 'es-toolkit';
import { findBundledCityAround } from '../../../catalog/bundled/completeCity';
import { listCountryNames } from '../../../catalog/countries';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { getCategoryWords } from '../../../catalog/search-keys/categoryWords';
import {
  getSearchNames,
  normalizeSearchNames,
  type SearchName,
} from '../../../catalog/search-keys/searchNames';
import { hasCjkCharacter } from '../../../catalog/search-keys/splitSearchWords';
import { trimStopWords } from '../../../catalog/search-keys/stopWords';
import { MATCH_SCORES, scoreNames, scorePhrase } from './scoreNames';

/** "Berlin Cathedral" as a name is a better match than a "Cathedral" in Berlin. */
const CONTEXT_MATCH_FACTOR = 0.85;
/** As in "pantheon temple rome italy". */
const MAX_TRAILING_CONTEXT_COUNT = 3;
/** A CJK character counts as a word. */
const MAX_CONTEXT_WORD_COUNT = 8;

const getCountrySearchNames = memoize((countryCode: string | null) =>
  countryCode ? normalizeSearchNames(uniq(listCountryNames(countryCode))) : [],
);

/** Returns what a query can add to the name of the place: where it is, and what kind of place it is. */
function getContextNames(record: PlaceRecord): SearchName[] {
  const { district, city, state, countryCode, category } = record;
  // The map's city can be a part of the one that visitors know, as Westminster is of London.
  const localities = compact([district, city, findBundledCityAround(record, countryCode), state]);
  const localityNames = normalizeSearchNames(uniq(localities.flatMap((names) => Object.values(names))));
  return [...localityNames, ...getCountrySearchNames(countryCode), ...getCategoryWords(category)];
}

/** Returns how many of the words can be context and leave one for the name, highest first. */
function listContextWordCounts(words: string[]): number[] {
  return range(Math.min(words.length - 1, MAX_CONTEXT_WORD_COUNT), 0, -1);
}

/** The last word can be unfinished. A CJK match must start a name, since every character starts a word. */
function countTrailingContextWords(words: string[], contextNames: SearchName[], allowsTypo: boolean): number {
  const isContext = (phrase: string): boolean => {
    const minScore = hasCjkCharacter(phrase) ? MATCH_SCORES.leadingWords : MATCH_SCORES.innerPrefix;
    return scorePhrase(contextNames, phrase, allowsTypo) >= minScore;
  };
  return listContextWordCounts(words).find((count) => isContext(words.slice(-count).join(''))) ?? 0;
}

function countLeadingContextWords(words: string[], contextNames: SearchName[], allowsTypo: boolean): number {
  const isContext = (phrase: string): boolean =>
    phrase.length > 1 && scorePhrase(contextNames, phrase, allowsTypo) >= MATCH_SCORES.leadingWords;
  return listContextWordCounts(words).find((count) => isContext(words.slice(0, count).join(''))) ?? 0;
}

/** Returns what remains of "sight city", "sight city country" or "city sight" without the context. */
function listNamePhrases(words: string[], contextNames: SearchName[], allowsTypo: boolean): string[][] {
  const phrases: string[][] = [];
  while (phrases.length < MAX_TRAILING_CONTEXT_COUNT) {
    const remainingWords = phrases.at(-1) ?? words;
    const trailingCount = countTrailingContextWords(remainingWords, contextNames, allowsTypo);
    if (trailingCount === 0) break;
    phrases.push(remainingWords.slice(0, -trailingCount));
  }

  const leadingCount = countLeadingContextWords(words, contextNames, allowsTypo);
  if (leadingCount > 0) phrases.push(words.slice(leadingCount));
  return phrases.map(trimStopWords).filter((phrase) => phrase.length > 0);
}

/** Returns how well the words of a query describe the place, from 0 for no match to 1 for its whole name. */
export function scoreMatch(record: PlaceRecord, words: string[], allowsTypo: boolean): number {
  const names = getSearchNames(record);
  const nameScore = scoreNames(names, words, allowsTypo);
  if (words.length === 1 || nameScore === MATCH_SCORES.wholeName) return nameScore;

  const namePhrases = listNamePhrases(words, getContextNames(record), allowsTypo);
  const contextScores = namePhrases.map(
    (phrase) => CONTEXT_MATCH_FACTOR * scoreNames(names, phrase, allowsTypo),
  );
  return Math.max(nameScore, ...contextScores);
}

export function matchesWholeNameWithTypo(record: PlaceRecord, words: string[]): boolean {
  return scoreMatch(record, words, true) >= CONTEXT_MATCH_FACTOR * MATCH_SCORES.wholeName;
}
