import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { orderBy, range } from 'es-toolkit';
import { listCountryNames } from '../../addresses/countryNames';
import { getCity } from '../../addresses/formatAddress';
import type { PlaceRecord } from '../PlaceSource';
import { trimStopWords } from './keyRanges';
import { MATCH_SCORES, scoreNames, scorePhrase } from './scoreNames';
import { getSearchNames, normalizeSearchNames, type SearchName } from './searchNames';

/** Enough to put a town before its famous namesake, and too little to put a statue before a city. */
const MAX_PROXIMITY_SCORE = 0.4;
const HALF_PROXIMITY_DISTANCE_METERS = 50_000;

/** "Berlin Cathedral" as a name is a better match than a "Cathedral" in Berlin. */
const LOCALITY_MATCH_FACTOR = 0.85;
/** As in "pantheon rome italy". */
const MAX_TRAILING_LOCALITY_COUNT = 2;
/** A CJK character counts as a word. */
const MAX_LOCALITY_WORD_COUNT = 10;

export interface SearchQuery {
  words: string[];
  locationBias?: Coordinates;
}

function getLocalityNames(record: PlaceRecord): SearchName[] {
  return normalizeSearchNames([
    ...Object.values(record.district ?? {}),
    ...Object.values(getCity(record) ?? {}),
    ...(record.countryCode ? listCountryNames(record.countryCode) : []),
  ]);
}

/** Returns how many of the words can name a locality and leave one for the sight, highest first. */
function listLocalityWordCounts(words: string[]): number[] {
  return range(Math.min(words.length - 1, MAX_LOCALITY_WORD_COUNT), 0, -1);
}

/** Returns what remains of "sight city", "sight city country" or "city sight" without the localities. */
function listSightPhrases(words: string[], localityNames: SearchName[], allowsTypo: boolean): string[][] {
  const scoreLocality = (part: string[]): number => scorePhrase(localityNames, part.join(''), allowsTypo);
  const phrases: string[][] = [];

  let remainingWords = words;
  while (phrases.length < MAX_TRAILING_LOCALITY_COUNT) {
    const trailingCount = listLocalityWordCounts(remainingWords).find(
      (count) => scoreLocality(remainingWords.slice(-count)) > 0,
    );
    if (!trailingCount) break;
    remainingWords = remainingWords.slice(0, -trailingCount);
    phrases.push(remainingWords);
  }

  const leadingCount = listLocalityWordCounts(words).find(
    (count) => scoreLocality(words.slice(0, count)) >= MATCH_SCORES.leadingWords,
  );
  if (leadingCount) phrases.push(words.slice(leadingCount));
  return phrases.map(trimStopWords).filter((phrase) => phrase.length > 0);
}

function scoreMatch(record: PlaceRecord, words: string[], allowsTypo: boolean): number {
  const names = getSearchNames(record);
  const nameScore = scoreNames(names, words, allowsTypo);
  if (words.length === 1) return nameScore;

  const sightPhrases = listSightPhrases(words, getLocalityNames(record), allowsTypo);
  const sightScores = sightPhrases.map(
    (phrase) => LOCALITY_MATCH_FACTOR * scoreNames(names, phrase, allowsTypo),
  );
  return Math.max(nameScore, ...sightScores);
}

function scoreProximity(record: PlaceRecord, locationBias?: Coordinates): number {
  if (!locationBias) return 0;
  return MAX_PROXIMITY_SCORE / (1 + getDistanceMeters(locationBias, record) / HALF_PROXIMITY_DISTANCE_METERS);
}

/** Returns the records that match, by the sum of their match, prominence and proximity scores. */
export function rankRecords(
  records: PlaceRecord[],
  { words, locationBias }: SearchQuery,
  allowsTypo: boolean,
): PlaceRecord[] {
  const matches = records.flatMap((record) => {
    const matchScore = scoreMatch(record, words, allowsTypo);
    if (matchScore === 0) return [];
    return { record, score: matchScore + record.prominence + scoreProximity(record, locationBias) };
  });
  return orderBy(matches, ['score', ({ record }) => record.id], ['desc', 'asc']).map(({ record }) => record);
}
