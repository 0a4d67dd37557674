import { MAX_NEARBY_LIMIT } from '@tour-guide/contracts';
import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../database/runWithPooledClient';
import { BUNDLED_PLACES, findBundledPlace, findBundledPlacesInCircle } from '../bundled/bundledPlaces';
import type { PlaceRecord } from '../catalogTypes';
import { isSettlement } from '../isSettlement';
import { queryNearbyRecords } from '../queries/queryNearbyRecords';
import { queryRecordsByKey } from '../queries/queryRecordsByKey';
import { buildPhraseRanges } from '../search-keys/keyRanges';
import { normalizePlaceNames } from '../search-keys/normalizeNames';
import { getMatchStrength, getMaxDuplicateDistanceMeters, MATCH_STRENGTHS } from './getMatchStrength';
import { pairDuplicates } from './pairDuplicates';

/** A bundled place, and the place of the catalog that is the same real one. */
interface BundledPair {
  bundledPlace: PlaceRecord;
  catalogPlace: PlaceRecord;
}

const SELECT_CATALOG_CHECKSUM = `
  SELECT md5(coalesce(string_agg(checksum, '' ORDER BY revision), '')) AS checksum FROM regions`;

// A pairing reads a hundred places. The key holds the catalog's checksum, so an import takes effect at once.
const pairsByKey = new LRUCache<string, BundledPair[]>({ max: BUNDLED_PLACES.length });

function findBundledNeighbors(place: PlaceRecord): PlaceRecord[] {
  return findBundledPlacesInCircle(place, getMaxDuplicateDistanceMeters(place));
}

function queryCatalogNeighbors(client: Queryable, place: PlaceRecord): Promise<PlaceRecord[]> {
  if (isSettlement(place)) {
    const ranges = normalizePlaceNames(place).flatMap(({ words }) => buildPhraseRanges(words));
    return queryRecordsByKey(client, ranges, place);
  }
  const { lat, lng } = place;
  return queryNearbyRecords(client, {
    lat,
    lng,
    radius: getMaxDuplicateDistanceMeters(place),
    limit: MAX_NEARBY_LIMIT,
  });
}

/** Returns one pair or none. All the neighbors compete, so the result does not depend on what a request found. */
async function queryPair(client: Queryable, bundledPlace: PlaceRecord): Promise<BundledPair[]> {
  const catalogNeighbors = await queryCatalogNeighbors(client, bundledPlace);
  return pairDuplicates(catalogNeighbors, findBundledNeighbors(bundledPlace))
    .filter(({ second }) => second === bundledPlace)
    .map(({ first }) => ({ bundledPlace, catalogPlace: first }));
}

function listPossibleBundledDuplicates(place: PlaceRecord): PlaceRecord[] {
  const bundledPlace = findBundledPlace(place.id);
  if (bundledPlace) return [bundledPlace];
  return findBundledNeighbors(place).filter(
    (neighbor) => getMatchStrength(place, neighbor) !== MATCH_STRENGTHS.none,
  );
}

/** Returns the pair that each of `places` belongs to, by the ids of both its members. */
export async function queryBundledPairs(
  client: Queryable,
  places: PlaceRecord[],
): Promise<Map<string, BundledPair>> {
  const pairsById = new Map<string, BundledPair>();
  const bundledPlaces = uniq(places.flatMap(listPossibleBundledDuplicates));
  if (bundledPlaces.length === 0) return pairsById;

  const { rows } = await client.query<{ checksum: string }>({
    name: 'catalog_checksum',
    text: SELECT_CATALOG_CHECKSUM,
  });
  for (const bundledPlace of bundledPlaces) {
    const key = `${rows[0].checksum} ${bundledPlace.id}`;
    const pairs = pairsByKey.get(key) ?? (await queryPair(client, bundledPlace));
    pairsByKey.set(key, pairs);
    for (const pair of pairs) pairsById.set(bundledPlace.id, pair).set(pair.catalogPlace.id, pair);
  }
  return pairsById;
}

/** The bundled place supplies the id, which phones store, and the translations that the map lacks. */
export function combinePair({ bundledPlace, catalogPlace }: BundledPair): PlaceRecord {
  return {
    ...catalogPlace,
    id: bundledPlace.id,
    category: bundledPlace.category,
    article: bundledPlace.article,
    names: { ...bundledPlace.names, ...catalogPlace.names },
    aliases: [...catalogPlace.aliases, ...Object.values(bundledPlace.names)],
    prominence: Math.max(bundledPlace.prominence, catalogPlace.prominence),
  };
}

/** Gives each bundled or catalog place its one id, name and position. Both members of a pair become equal. */
export async function resolvePlaces(client: Queryable, places: PlaceRecord[]): Promise<PlaceRecord[]> {
  const pairsById = await queryBundledPairs(client, places);
  return places.map((place) => {
    const pair = pairsById.get(place.id);
    return pair ? combinePair(pair) : place;
  });
}

/** Replaces each place from Wikipedia that the catalog has too, perhaps under a name that the query did not match. */
export async function resolveFallbackPlaces(
  client: Queryable,
  places: PlaceRecord[],
): Promise<PlaceRecord[]> {
  const replacedPlaces: PlaceRecord[] = [];
  for (const place of places) {
    const pair = pairDuplicates(await queryCatalogNeighbors(client, place), [place]).at(0);
    replacedPlaces.push(pair && pair.strength > MATCH_STRENGTHS.partialName ? pair.first : place);
  }
  return resolvePlaces(client, replacedPlaces);
}
