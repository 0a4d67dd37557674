import type { SearchRequest } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, normalizeName } from '@tour-guide/geo';
import type { BundledRecord } from './records';
import { getSearchIndex, type IndexEntry } from './searchIndex';

const MAX_RESULT_COUNT = 20;

// Both are added to the prominence, which is at most 1, so an exact name outranks every partial match.
const EXACT_NAME_SCORE = 2;
const LOCATION_BIAS_SCORE = 0.5;
const LOCATION_BIAS_RADIUS_METERS = 50_000;

const CJK_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
const LEADING_POSSESSIVE_PARTICLE = /^[の的의]/;
const LEADING_ARTICLE = /^(?:the|el|la|le|il|der|die|das|het|de) /;

interface Term {
  text: string;
  isCjk: boolean;
}

function parseTerms(normalizedQuery: string): Term[] {
  const words = new Set(normalizedQuery.replace(LEADING_ARTICLE, '').split(' '));
  return [...words].map((text) => ({ text, isCjk: CJK_CHARACTER.test(text) }));
}

function hasMatchingKey(keys: string[], { text, isCjk }: Term): boolean {
  return keys.some((key) => (isCjk ? key.includes(text) : key.startsWith(text)));
}

/** Chinese, Japanese and Korean put the city before the sight without a space: 罗马万神殿, 京都の清水寺. */
function removeLocalityPrefix(term: Term, { localityKeys }: IndexEntry): Term | null {
  const prefix = term.isCjk && localityKeys.find((key) => term.text.startsWith(key));
  if (!prefix) return null;
  const text = term.text.slice(prefix.length).replace(LEADING_POSSESSIVE_PARTICLE, '');
  return text === '' ? null : { ...term, text };
}

function matchesName(entry: IndexEntry, term: Term): boolean {
  if (hasMatchingKey(entry.nameKeys, term)) return true;
  const sightTerm = removeLocalityPrefix(term, entry);
  return sightTerm !== null && hasMatchingKey(entry.nameKeys, sightTerm);
}

function matchesTerms(entry: IndexEntry, terms: Term[]): boolean {
  return (
    terms.every((term) => matchesName(entry, term) || hasMatchingKey(entry.localityKeys, term)) &&
    terms.some((term) => matchesName(entry, term))
  );
}

function getScore({ record, fullKeys }: IndexEntry, queryKey: string, locationBias?: Coordinates): number {
  const isExactName = fullKeys.includes(queryKey);
  const isNearby = locationBias && getDistanceMeters(locationBias, record) <= LOCATION_BIAS_RADIUS_METERS;
  return record.prominence + (isExactName ? EXACT_NAME_SCORE : 0) + (isNearby ? LOCATION_BIAS_SCORE : 0);
}

/** Returns the cities and sights that match `query` in any language, best first. */
export function searchBundledRecords({
  query,
  locationBias,
}: Pick<SearchRequest, 'query' | 'locationBias'>): BundledRecord[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return [];
  const terms = parseTerms(normalizedQuery);
  const queryKey = normalizedQuery.replaceAll(' ', '');

  return getSearchIndex()
    .filter((entry) => matchesTerms(entry, terms))
    .map((entry) => ({ record: entry.record, score: getScore(entry, queryKey, locationBias) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ record }) => record);
}
