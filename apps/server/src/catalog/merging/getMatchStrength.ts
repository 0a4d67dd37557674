import { type Category, isSettlement } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { isGenericWord } from '@tour-guide/search';
import { compact, difference, intersection, isSubset, sortBy, uniq } from 'es-toolkit';
import type { ArticleReference, PlaceRecord } from '../catalogTypes';
import { isExtensive } from '../isExtensive';
import { normalizeNames } from '../search-keys/normalizeNames';

export const MATCH_STRENGTHS = {
  wikidataId: 5,
  article: 4,
  name: 3,
  nameWithKind: 2,
  partialName: 1,
  none: 0,
};

const MAX_DISTANCE_METERS = {
  settlement: 20_000,
  sight: 2_000,
  /** A town can have two churches of St. Mary. */
  sameName: 300,
  /** For a weak match: the markers must be on one building. */
  sameBuilding: 50,
};

/** One provider can use these for what another calls a museum or a church. */
const GENERIC_CATEGORIES: Category[] = ['landmark', 'building', 'other'];
/** These are often named after the sight next to them. */
const SHARED_NAME_CATEGORIES: Category[] = ['settlement', 'plaque'];

export function getMaxDuplicateDistanceMeters(place: PlaceRecord): number {
  return isSettlement(place) ? MAX_DISTANCE_METERS.settlement : MAX_DISTANCE_METERS.sight;
}

function hasArticle(place: PlaceRecord, article: ArticleReference | null): boolean {
  if (!article) return false;
  const { language, title } = article;
  const isOwnArticle = place.article?.language === language && place.article.title === title;
  return isOwnArticle || place.articleTitles?.[language] === title;
}

/** Returns the words of each name as written, without its other spellings. */
function listWords(names: string[]): string[][] {
  return compact(names.map((name) => normalizeNames([name]).at(0)?.words));
}

function countSharedNames(firstNames: string[], secondNames: string[]): number {
  const listTexts = (names: string[]): string[] => uniq(listWords(names).map((words) => words.join('')));
  return intersection(listTexts(firstNames), listTexts(secondNames)).length;
}

/** A city's aliases do not identify it, since they include its famous districts. */
function listIdentifyingNames(place: PlaceRecord): string[] {
  const aliases = isSettlement(place) ? [] : place.aliases;
  return compact([...Object.values(place.names), ...aliases, place.article?.title]);
}

function hasSameName(first: PlaceRecord, second: PlaceRecord, distanceMeters: number): boolean {
  const categories = [first.category, second.category];
  const areBothExtensive = isExtensive(first) && isExtensive(second);
  if (distanceMeters > MAX_DISTANCE_METERS.sameName && !areBothExtensive) return false;

  if (
    first.category === second.category ||
    categories.some((category) => GENERIC_CATEGORIES.includes(category))
  ) {
    return countSharedNames(listIdentifyingNames(first), listIdentifyingNames(second)) > 0;
  }
  // A palace can be a museum, but one misplaced translation must not turn a statue into the church behind it.
  const minSharedCount = distanceMeters <= MAX_DISTANCE_METERS.sameBuilding ? 1 : 2;
  return countSharedNames(Object.values(first.names), Object.values(second.names)) >= minSharedCount;
}

/** Returns the words that one local name adds to the other, or null when neither holds all of the other's. */
function findAddedWords(first: PlaceRecord, second: PlaceRecord): string[] | null {
  const wordLists = listWords([first.names.local, second.names.local]);
  const [shorterWords, longerWords] = sortBy(wordLists, ['length']);
  if (wordLists.length < 2 || !isSubset(longerWords, shorterWords)) return null;
  return difference(longerWords, shorterWords);
}

/** "Museum Speelklok" is "Speelklok", while "Speelklok Annex" can be a part of it. */
function getLongerNameStrength(first: PlaceRecord, second: PlaceRecord, distanceMeters: number): number {
  const areComparable = first.category === second.category && distanceMeters <= MAX_DISTANCE_METERS.sameName;
  const addedWords = areComparable ? findAddedWords(first, second) : null;
  if (!addedWords) return MATCH_STRENGTHS.none;
  if (addedWords.every(isGenericWord)) return MATCH_STRENGTHS.nameWithKind;
  return distanceMeters <= MAX_DISTANCE_METERS.sameBuilding
    ? MATCH_STRENGTHS.partialName
    : MATCH_STRENGTHS.none;
}

/** Returns how strongly the places of two providers match, or 0 when they are different places. */
export function getMatchStrength(first: PlaceRecord, second: PlaceRecord): number {
  if (first.wikidataId && second.wikidataId) {
    return first.wikidataId === second.wikidataId ? MATCH_STRENGTHS.wikidataId : MATCH_STRENGTHS.none;
  }

  const distanceMeters = getDistanceMeters(first, second);
  if (distanceMeters > getMaxDuplicateDistanceMeters(first)) return MATCH_STRENGTHS.none;
  if (hasArticle(first, second.article) || hasArticle(second, first.article)) return MATCH_STRENGTHS.article;

  if (
    SHARED_NAME_CATEGORIES.some(
      (category) => (first.category === category) !== (second.category === category),
    )
  ) {
    return MATCH_STRENGTHS.none;
  }
  if (hasSameName(first, second, distanceMeters)) return MATCH_STRENGTHS.name;
  return getLongerNameStrength(first, second, distanceMeters);
}
