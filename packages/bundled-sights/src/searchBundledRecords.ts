import type { SearchRequest } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, normalizeName } from '@tour-guide/geo';
import { type BundledRecord, getBundledRecords } from './records';

const MAX_RESULT_COUNT = 20;
const LOCATION_BIAS_RADIUS_METERS = 50_000;

const CJK_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

interface IndexEntry {
  record: BundledRecord;
  names: string[];
  localityNames: string[];
}

let searchIndex: IndexEntry[] | undefined;

function getSearchIndex(): IndexEntry[] {
  searchIndex ??= getBundledRecords().map((record) => ({
    record,
    names: [...Object.values(record.names), ...record.aliases].map(normalizeName),
    localityNames: [...Object.values(record.city), ...Object.values(record.country)].map(normalizeName),
  }));
  return searchIndex;
}

function hasTerm(names: string[], term: string): boolean {
  return names.some((name) =>
    CJK_CHARACTER.test(term) ? name.includes(term) : ` ${name}`.includes(` ${term}`),
  );
}

function getScore({ record, names }: IndexEntry, query: string, locationBias?: Coordinates): number {
  const isNearby = locationBias && getDistanceMeters(locationBias, record) <= LOCATION_BIAS_RADIUS_METERS;
  return (names.includes(query) ? 2 : 0) + (isNearby ? 0.5 : 0) + record.prominence;
}

/** Returns the cities and sights that match `query` in any language, best first. */
export function searchBundledRecords(
  request: Pick<SearchRequest, 'query' | 'locationBias'>,
): BundledRecord[] {
  const query = normalizeName(request.query);
  if (query === '') return [];
  const terms = query.split(' ');
  return getSearchIndex()
    .filter(
      ({ names, localityNames }) =>
        terms.some((term) => hasTerm(names, term)) &&
        terms.every((term) => hasTerm(names, term) || hasTerm(localityNames, term)),
    )
    .map((entry) => ({ record: entry.record, score: getScore(entry, query, request.locationBias) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ record }) => record);
}
