import { type BundledRecord, getBundledRecords, localizeBundledRecord } from '@tour-guide/bundled-sights';
import type { Place, SearchRequest } from '@tour-guide/contracts';
import {
  type Candidate,
  listCountryAliases,
  listSpellings,
  MAX_RESULT_COUNT,
  normalizeQuery,
  rankCandidates,
  type SearchName,
} from '@tour-guide/search';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

/** The server separates the parts of a Chinese, Japanese or Korean address by spaces only. */
const ADDRESS_SEPARATOR = /,? /;

const listCachedSpellings = memoize(listSpellings);

function normalizeNames(names: (string | null)[]): SearchName[] {
  return uniq(compact(names)).flatMap((name) => listCachedSpellings(name));
}

function createBundledCandidate(record: BundledRecord): Candidate<BundledRecord> {
  const { names, aliases, city, regionNames, country, countryCode } = record;
  return {
    place: record,
    names: normalizeNames([...Object.values(names), ...aliases]),
    localityNames: normalizeNames([
      ...Object.values(city),
      ...regionNames,
      ...Object.values(country),
      ...listCountryAliases(countryCode),
    ]),
    creatorNames: [],
  };
}

function createSavedCandidate(sight: Place): Candidate<Place> {
  return {
    place: sight,
    names: normalizeNames([sight.name, sight.localName]),
    localityNames: normalizeNames(sight.address?.split(ADDRESS_SEPARATOR) ?? []),
    creatorNames: [],
  };
}

/** Built by the first search, so that it adds nothing to the app's start-up time. */
const getBundledCandidates = once(() => getBundledRecords().map(createBundledCandidate));

/** Searches the saved and the bundled sights. A saved copy is preferred, since its position is surveyed. */
export function searchLocalPlaces(
  { query, language, locationBias }: SearchRequest,
  savedSights: Place[],
): Place[] {
  const candidates = [...savedSights.map(createSavedCandidate), ...getBundledCandidates()];
  const matches = rankCandidates<Place | BundledRecord>(candidates, normalizeQuery(query, locationBias));
  return uniqBy(matches, ({ place }) => place.id)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => savedSights.find(({ id }) => id === place.id) ?? place)
    .map((place) => ('names' in place ? localizeBundledRecord(place, language) : place));
}
