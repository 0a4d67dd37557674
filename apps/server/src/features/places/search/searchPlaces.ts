import type { PlacesResponse, SearchRequest } from '@tour-guide/contracts';
import { partition } from 'es-toolkit';
import { findBundledPlacesByKey } from '../../../catalog/bundled/findBundledPlacesByKey';
import { formatFullAddress } from '../../../catalog/formatAddress';
import { localizePlace } from '../../../catalog/localizePlace';
import { mergeCandidates } from '../../../catalog/merging/mergeCandidates';
import type { PlaceDependencies } from '../../../catalog/PlaceDependencies';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { ProviderCalls } from '../../../catalog/ProviderCalls';
import { queryRecordsByKey } from '../../../catalog/queries/queryRecordsByKey';
import { getSearchNames } from '../../../catalog/search-keys/searchNames';
import { splitSearchWords } from '../../../catalog/search-keys/splitSearchWords';
import { type Queryable, runWithPooledClient } from '../../../database/runWithPooledClient';
import { buildPlacesResponse } from '../buildPlacesResponse';
import { findMatchingRecords, type RecordMatches } from './findMatchingRecords';
import type { SearchQuery } from './rankRecords';
import { scoreNames } from './scoreNames';

/** The cost of matching grows with the square of the word count. A CJK character counts as a word. */
const MAX_QUERY_WORD_COUNT = 32;
const MAX_SEARCH_RESULT_COUNT = 10;
/** Merging at most halves the records, since a place has at most one duplicate among them. */
const MAX_RECORD_COUNT = 2 * MAX_SEARCH_RESULT_COUNT;

function searchCatalogAndBundled(client: Queryable, query: SearchQuery): Promise<RecordMatches> {
  return findMatchingRecords(
    async (lookup) => [...(await queryRecordsByKey(client, lookup)), ...findBundledPlacesByKey(lookup)],
    query,
  );
}

function searchBundled(query: SearchQuery): Promise<RecordMatches> {
  return findMatchingRecords((lookup) => Promise.resolve(findBundledPlacesByKey(lookup)), query);
}

/** Wikipedia also matches an article's text, and such a result is less likely than a typo. */
function orderWithFallback(
  typoMatches: PlaceRecord[],
  fallbackResults: PlaceRecord[],
  words: string[],
): PlaceRecord[] {
  const [nameMatches, textMatches] = partition(
    fallbackResults,
    (candidate) => scoreNames(getSearchNames(candidate), words, false) > 0,
  );
  return [...nameMatches, ...typoMatches, ...textMatches];
}

export async function searchPlaces(
  { pool, logger, fallbackProvider }: PlaceDependencies,
  request: SearchRequest,
): Promise<PlacesResponse> {
  const { language, locationBias, isSubmitted } = request;
  const query = { words: splitSearchWords(request.query).slice(0, MAX_QUERY_WORD_COUNT), locationBias };
  if (query.words.length === 0) return { places: [], isPartial: false };

  const calls = new ProviderCalls(logger);
  const { records, isLiteral } =
    (await calls.callCatalog(() =>
      runWithPooledClient(pool, (client) => searchCatalogAndBundled(client, query)),
    )) ?? (await searchBundled(query));
  const fallbackResults =
    fallbackProvider && isSubmitted && !isLiteral
      ? await calls.callFallback(() => fallbackProvider.searchPlaces(request))
      : null;

  const matches = records.slice(0, MAX_RECORD_COUNT);
  const places = mergeCandidates(orderWithFallback(matches, fallbackResults ?? [], query.words))
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map((record) => localizePlace(record, language, formatFullAddress));
  return buildPlacesResponse(places, calls.isPartial);
}
