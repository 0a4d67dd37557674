import { applySurveyedPosition } from '@tour-guide/bundled-sights';
import { isSettlement, MAX_NEARBY_LIMIT } from '@tour-guide/contracts';
import { compact, difference, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../database/runWithPooledClient';
import { BUNDLED_PLACES, findBundledPlace, findBundledPlacesInCircle } from '../bundled/bundledPlaces';
import type { PlaceRecord } from '../catalogTypes';
import { queryCatalogState } from '../queries/queryCatalogState';
import { queryNearbyRecords } from '../queries/queryNearbyRecords';
import { queryRecordsByKey } from '../queries/queryRecordsByKey';
import { buildPhraseRanges } from '../search-keys/keyRanges';
import { normalizePlaceNames } from '../search-keys/normalizeNames';
import { getMatchStrength, getMaxDuplicateDistanceMeters, MATCH_STRENGTHS } from './getMatchStrength';
import { pairDuplicates } from './pairDuplicates';

/** A bundled place with what the database adds to it. */
interface ResolvedBundledPlace {
  place: PlaceRecord;
  /** The id of the same real place in the catalog. */
  catalogId: string | null;
}

// A pairing reads a hundred places. The key holds the catalog's checksum, so an import takes effect at once.
const pairingsByKey = new LRUCache<string, { duplicate?: PlaceRecord }>({ max: BUNDLED_PLACES.length });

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

/** All the neighbors compete, so the result does not depend on what a request found. */
async function findCatalogDuplicate(
  client: Queryable,
  bundledPlace: PlaceRecord,
  checksum: string,
): Promise<PlaceRecord | undefined> {
  const key = `${checksum} ${bundledPlace.id}`;
  const cachedPairing = pairingsByKey.get(key);
  if (cachedPairing) return cachedPairing.duplicate;

  const pairs = pairDuplicates(
    await queryCatalogNeighbors(client, bundledPlace),
    findBundledNeighbors(bundledPlace),
  );
  const duplicate = pairs.find(({ second }) => second === bundledPlace)?.first;
  pairingsByKey.set(key, { duplicate });
  return duplicate;
}

/** Returns the bundled places among `places`, and the others that could be duplicates of one. */
function listRelatedBundledPlaces(places: PlaceRecord[]): PlaceRecord[] {
  const bundledPlaces: PlaceRecord[] = compact(places.map(({ id }) => findBundledPlace(id)));
  const possibleDuplicates = difference(places, bundledPlaces).flatMap((place) =>
    findBundledNeighbors(place).filter(
      (neighbor) =>
        !bundledPlaces.includes(neighbor) && getMatchStrength(place, neighbor) !== MATCH_STRENGTHS.none,
    ),
  );
  return uniq([...bundledPlaces, ...possibleDuplicates]);
}

/** The bundled place supplies the id, which phones store, and the translations that the map lacks. */
function combineDuplicates(bundledPlace: PlaceRecord, catalogPlace: PlaceRecord): PlaceRecord {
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

/** Resolves the bundled places that relate to `places`, each under its own id and that of its catalog duplicate. */
export async function resolveBundledPlaces(
  client: Queryable,
  places: PlaceRecord[],
): Promise<Map<string, ResolvedBundledPlace>> {
  const resultsById = new Map<string, ResolvedBundledPlace>();
  const bundledPlaces = listRelatedBundledPlaces(places);
  if (bundledPlaces.length === 0) return resultsById;

  const bundledIds = bundledPlaces.map(({ id }) => id);
  const { checksum, positionsById } = await queryCatalogState(client, bundledIds);
  for (const bundledPlace of bundledPlaces) {
    const duplicate = await findCatalogDuplicate(client, bundledPlace, checksum);
    if (duplicate) {
      const result = { place: combineDuplicates(bundledPlace, duplicate), catalogId: duplicate.id };
      resultsById.set(bundledPlace.id, result).set(duplicate.id, result);
    } else {
      const place = applySurveyedPosition(bundledPlace, positionsById?.[bundledPlace.id]);
      resultsById.set(bundledPlace.id, { place, catalogId: null });
    }
  }
  return resultsById;
}

/** Gives each bundled or catalog place its one id, name and position, so that duplicates become equal. */
export async function resolvePlaces(client: Queryable, places: PlaceRecord[]): Promise<PlaceRecord[]> {
  const resultsById = await resolveBundledPlaces(client, places);
  return places.map((place) => resultsById.get(place.id)?.place ?? place);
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
