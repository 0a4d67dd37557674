import { isLandmark, type PlacesResponse, type SearchRequest } from '@tour-guide/contracts';
import {
  type Match,
  MAX_RESULT_COUNT,
  normalizeQuery,
  rankCandidates,
  type SearchQuery,
} from '@tour-guide/search';
import { orderBy } from 'es-toolkit';
import type { Pool } from 'pg';
import { BUNDLED_INDEX } from '../../../catalog/bundled/bundledIndex';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { formatFullAddress } from '../../../catalog/formatAddress';
import { localizePlace } from '../../../catalog/localizePlace';
import { mergeDuplicates } from '../../../catalog/merging/mergeDuplicates';
import { resolveFallbackPlaces, resolvePlaces } from '../../../catalog/merging/resolvePlaces';
import type { PlaceDependencies } from '../../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../../catalog/ProviderCalls';
import { createCatalogIndex } from '../../../catalog/queries/createCatalogIndex';
import { simplifyHanCharacters } from '../../../catalog/search-keys/normalizeNames';
import { combineIndexes } from '../../../catalog/search-keys/PlaceIndex';
import { buildPlacesResponse } from '../buildPlacesResponse';
import { normalizePlace } from './normalizePlace';
import { rankFallbackPlaces } from './rankFallbackPlaces';
import { retrievePlaces } from './retrievePlaces';

/** A place matches at most twice: in the catalog and among the bundled sights. */
const MAX_MATCH_COUNT = 2 * MAX_RESULT_COUNT;

type PlaceMatch = Match<PlaceRecord>;

function replacePlaces(matches: PlaceMatch[], places: PlaceRecord[] | null): PlaceMatch[] {
  return places ? matches.map((match, index) => ({ ...match, place: places[index] })) : matches;
}

/** Retrieves and ranks. No connection is held in between, and without the catalog the bundled sights remain. */
async function searchCatalog(pool: Pool, calls: ProviderCalls, query: SearchQuery): Promise<PlaceMatch[]> {
  const retrievedPlaces = await calls.queryCatalog(pool, (client) =>
    retrievePlaces(combineIndexes([BUNDLED_INDEX, createCatalogIndex(client)]), query),
  );
  const candidates = (retrievedPlaces ?? (await retrievePlaces(BUNDLED_INDEX, query))).map(normalizePlace);
  const matches = rankCandidates(candidates, query).slice(0, MAX_MATCH_COUNT);
  if (!retrievedPlaces) return matches;

  const places = matches.map(({ place }) => place);
  return replacePlaces(matches, await calls.queryCatalog(pool, (client) => resolvePlaces(client, places)));
}

async function searchFallback(
  { pool, fallbackProvider }: PlaceDependencies,
  calls: ProviderCalls,
  request: SearchRequest,
  query: SearchQuery,
): Promise<PlaceMatch[]> {
  const retrievedPlaces =
    fallbackProvider && (await calls.callFallback(() => fallbackProvider.searchPlaces(request)));
  const matches = rankFallbackPlaces(retrievedPlaces ?? [], query).slice(0, MAX_RESULT_COUNT);
  if (matches.length === 0 || calls.isPartial) return matches;

  const places = matches.map(({ place }) => place);
  return replacePlaces(
    matches,
    await calls.queryCatalog(pool, (client) => resolveFallbackPlaces(client, places)),
  );
}

export async function searchPlaces(
  dependencies: PlaceDependencies,
  request: SearchRequest,
): Promise<PlacesResponse> {
  const query = normalizeQuery(simplifyHanCharacters(request.query), request.locationBias);
  if (query.words.length === 0) return { places: [], isPartial: false };

  const calls = new ProviderCalls(dependencies.logger);
  const matches = await searchCatalog(dependencies.pool, calls, query);
  // Every city has a landmark's prominence.
  const isConclusive = matches.some(({ place, isExact }) => isExact && isLandmark(place));
  if (request.isSubmitted && !isConclusive)
    matches.push(...(await searchFallback(dependencies, calls, request, query)));

  const places = mergeDuplicates(orderBy(matches, ['score'], ['desc']).map(({ place }) => place))
    .slice(0, MAX_RESULT_COUNT)
    .map((place) => localizePlace(place, request.language, formatFullAddress));
  return buildPlacesResponse(places, calls.isPartial);
}
