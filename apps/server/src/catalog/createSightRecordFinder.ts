import { MAX_NEARBY_LIMIT } from '@tour-guide/contracts';
import type { Pool } from 'pg';
import { findBundledPlace } from './bundled/bundledPlaces';
import { isSettlement } from './isSettlement';
import { getMaxDuplicateDistanceMeters } from './merging/getMatchStrength';
import { pairDuplicates } from './merging/pairDuplicates';
import type { CatalogDependencies } from './PlaceDependencies';
import type { CatalogPlace, PlaceRecord } from './catalogTypes';
import type { FindSightRecord } from './PlaceProvider';
import { ProviderCalls } from './ProviderCalls';
import { queryNearbyRecords } from './queries/queryNearbyRecords';
import { queryRecordsByKey } from './queries/queryRecordsByKey';
import { querySightRecord } from './queries/querySightRecord';
import { buildPhraseRanges } from './search-keys/keyRanges';
import { getSearchNames } from './search-keys/searchNames';

function queryPossibleDuplicates(pool: Pool, place: PlaceRecord): Promise<PlaceRecord[]> {
  if (isSettlement(place)) {
    const ranges = getSearchNames(place).flatMap(({ words }) => buildPhraseRanges(words));
    return queryRecordsByKey(pool, { ranges, centers: [place], correctionGroups: [] });
  }
  const { lat, lng } = place;
  return queryNearbyRecords(pool, {
    lat,
    lng,
    radius: getMaxDuplicateDistanceMeters(place),
    limit: MAX_NEARBY_LIMIT,
  });
}

async function queryCatalogDuplicate(pool: Pool, bundledPlace: PlaceRecord): Promise<CatalogPlace | null> {
  const pair = pairDuplicates(await queryPossibleDuplicates(pool, bundledPlace), [bundledPlace]).at(0);
  return pair ? querySightRecord(pool, pair.first.id) : null;
}

function buildBundledSightRecord(bundledPlace: PlaceRecord, duplicate: CatalogPlace | null): CatalogPlace {
  if (!duplicate) return { ...bundledPlace, mergedIds: [], subject: null, facts: [], outline: null };
  const { id, names, category, article } = bundledPlace;
  return { ...duplicate, id, names, category, article };
}

export function createSightRecordFinder({ pool, logger }: CatalogDependencies): FindSightRecord {
  return async (id) => {
    const calls = new ProviderCalls(logger);
    if (id.startsWith('osm:')) {
      const record = await calls.callCatalog(() => querySightRecord(pool, id));
      return { record, isPartial: calls.isPartial };
    }

    const bundledPlace = findBundledPlace(id);
    if (!bundledPlace) return { record: null, isPartial: false };
    const duplicate = await calls.callCatalog(() => queryCatalogDuplicate(pool, bundledPlace));
    return { record: buildBundledSightRecord(bundledPlace, duplicate), isPartial: calls.isPartial };
  };
}
