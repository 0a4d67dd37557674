import { isLandmark, isSettlement } from '@tour-guide/contracts';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import type { SearchQuery } from '../normalize/normalizeQuery';
import type { Candidate } from '../normalize/searchNames';
import { isStopWord } from '../vocabulary/stopWords';
import { findCorrection } from './findCorrection';
import { getMinCorrectionProminence } from './getMinCorrectionProminence';
import { isOfKind } from './placeKinds';
import { isNearby, scoreProximity } from './proximity';
import { PHRASE_SCORES } from './scorePhrase';
import { scoreSegments } from './scoreSegments';
import { splitIntoSegments } from './splitIntoSegments';

/** The length of a result list. The caller applies it, after it has merged duplicates. */
export const MAX_RESULT_COUNT = 10;

/** Puts every museum before a square that is named after one. */
const NEARBY_KIND_SCORE = 1.5;
/** For "Berlin Park", a place of that name comes before the parks of Berlin. */
const KIND_IN_LOCALITY_SCORE = 0.1;
const TYPO_PENALTY = 0.6;
/** "Rambla de Catalunya" means that street, not La Rambla in Catalonia. A landmark still precedes its plaque. */
const QUALIFIED_NAME_PENALTY = 0.35;

export interface Match<Item> {
  place: Item;
  /** The sum of how well the query matches, the place's prominence, and its proximity to `locationBias`. */
  score: number;
  /** True when the query is one of the place's names, word for word: "Sofia" is not "Santa Sofia". */
  isExact: boolean;
}

type RankedPlace = Candidate['place'];

function areWordsEqual(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((word, index) => word === second[index]);
}

function hasExactName({ names }: Candidate, { variants }: SearchQuery): boolean {
  return variants.some((words) => names.some((name) => areWordsEqual(name.words, words)));
}

/** True when the query adds no locality, kind or other qualifier to the place's names. */
function isMatchedByNamesAlone(candidate: Candidate, { variants }: SearchQuery): boolean {
  return variants.some((words) => {
    const nameWords = splitIntoSegments(candidate, words)
      .filter(({ field }) => field === 'name')
      .flatMap((segment) => segment.words);
    return difference(words, nameWords).every(isStopWord);
  });
}

function createMatch<Item extends RankedPlace>(
  candidate: Candidate<Item>,
  query: SearchQuery,
  matchScore: number,
): Match<Item> {
  const { place } = candidate;
  const score = matchScore + place.prominence + scoreProximity(place, query.locationBias);
  return { place, score, isExact: hasExactName(candidate, query) };
}

function scoreName(candidate: Candidate, { variants }: SearchQuery): number {
  return Math.max(
    ...variants.map((words) => scoreSegments(candidate, words, splitIntoSegments(candidate, words))),
  );
}

function isKindInLocality(candidate: Candidate, { kindQuery }: SearchQuery): boolean {
  if (!kindQuery || !isOfKind(candidate, kindQuery.kind)) return false;
  const segments = splitIntoSegments({ ...candidate, names: [] }, kindQuery.localityWords);
  return segments.some(({ field, score }) => field === 'locality' && score >= PHRASE_SCORES.leadingWords);
}

/** Of the distant places, only a town or landmark that is itself called "Temple" or "The Bridge" remains. */
function listNearbyKindMatches<Item extends RankedPlace>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
): Match<Item>[] {
  return candidates.flatMap((candidate) => {
    const { place } = candidate;
    const nameScore = scoreName(candidate, query);
    const isWholeName = nameScore === PHRASE_SCORES.wholeName;
    if (!isNearby(place, query.locationBias)) {
      const isWellKnown = isLandmark(place) || isSettlement(place);
      return isWholeName && isWellKnown ? createMatch(candidate, query, nameScore) : [];
    }
    const hasKind = isWholeName || (query.kindQuery !== null && isOfKind(candidate, query.kindQuery.kind));
    // A park that is named only "Park" is no better an answer than "Central Park".
    const matchScore = (hasKind ? NEARBY_KIND_SCORE : 0) + Math.min(nameScore, PHRASE_SCORES.innerPrefix);
    return matchScore > 0 ? createMatch(candidate, query, matchScore) : [];
  });
}

function listLiteralMatches<Item extends RankedPlace>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
): Match<Item>[] {
  const isExactNameKnown = candidates.some((candidate) => hasExactName(candidate, query));
  return candidates.flatMap((candidate) => {
    const nameScore = scoreName(candidate, query);
    if (nameScore === 0 && !isKindInLocality(candidate, query)) return [];

    const penalty = isExactNameKnown && !isMatchedByNamesAlone(candidate, query) ? QUALIFIED_NAME_PENALTY : 0;
    return createMatch(candidate, query, (nameScore || KIND_IN_LOCALITY_SCORE) - penalty);
  });
}

/** An exact name rules out a typo. Beside weaker literal matches, only a complete name is guessed. */
function listCorrectedMatches<Item extends RankedPlace>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
  literalMatches: Match<Item>[],
): Match<Item>[] {
  if (literalMatches.some(({ isExact }) => isExact)) return [];
  const literalPlaces = literalMatches.map(({ place }) => place);
  const hasLiteralMatch = literalPlaces.length > 0;
  const minProminence = getMinCorrectionProminence(literalPlaces);
  return candidates
    .filter(({ place }) => place.prominence >= minProminence && !literalPlaces.includes(place))
    .flatMap((candidate) => {
      const correction = findCorrection(candidate, query);
      if (!correction || (hasLiteralMatch && !correction.isCompleteName)) return [];
      return createMatch(candidate, query, correction.matchScore - TYPO_PENALTY);
    });
}

function listMatches<Item extends RankedPlace>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
): Match<Item>[] {
  if (query.isNearbyKind) return listNearbyKindMatches(candidates, query);
  const literalMatches = listLiteralMatches(candidates, query);
  return [...literalMatches, ...listCorrectedMatches(candidates, query, literalMatches)];
}

/** Returns the candidates that match the query, best first. */
export function rankCandidates<Item extends RankedPlace>(
  candidates: Candidate<Item>[],
  query: SearchQuery,
): Match<Item>[] {
  return orderBy(listMatches(candidates, query), ['score', ({ place }) => place.id], ['desc', 'asc']);
}
