import { MAX_NEARBY_LIMIT } from '@tour-guide/contracts';
import type { Pool } from 'pg';
import { findBundledPlace } from './bundled/bundledPlaces';
import { isSettlement } from './isSettlement';
import { getMaxTwinDistanceMeters } from './merging/getTwinEvidence';
import { pairTwins } from './merging/pairTwins';
import type { CatalogDependencies } from './PlaceDependencies';
import type { FindSightRecord, PlaceRecord, SightRecord } from './PlaceSource';
import { queryNearbyRecords } from './queries/queryNearbyRecords';
import { queryRecordsByKey } from './queries/queryRecordsByKey';
import { querySightRecord } from './queries/querySightRecord';
import { buildPhraseRanges } from './search-keys/keyRanges';
import { getSearchNames } from './search-keys/searchNames';
import { SourceCalls } from './SourceCalls';

function queryPossibleTwins(pool: Pool, place: PlaceRecord): Promise<PlaceRecord[]> {
  if (isSettlement(place)) {
    const ranges = getSearchNames(place).flatMap(({ words }) => buildPhraseRanges(words));
    return queryRecordsByKey(pool, { ranges, centers: [place], correctionGroups: [] });
  }
  const { lat, lng } = place;
  return queryNearbyRecords(pool, {
    lat,
    lng,
    radius: getMaxTwinDistanceMeters(place),
    limit: MAX_NEARBY_LIMIT,
  });
}

async function queryCatalogTwin(pool: Pool, bundledPlace: PlaceRecord): Promise<SightRecord | null> {
  const pair = pairTwins(await queryPossibleTwins(pool, bundledPlace), [bundledPlace]).at(0);
  return pair ? querySightRecord(pool, pair.first.id) : null;
}

function buildBundledSightRecord(bundledPlace: PlaceRecord, twin: SightRecord | null): SightRecord {
  const { lat, lng, names, category, article } = bundledPlace;
  const mapData = twin ?? { lat, lng, wikidataId: null, subject: null, facts: [], outline: null };
  return { ...mapData, names, category, article };
}

export function createSightRecordFinder({ pool, logger }: CatalogDependencies): FindSightRecord {
  return async (id) => {
    const calls = new SourceCalls(logger);
    if (id.startsWith('osm:')) {
      const record = await calls.callCatalog(() => querySightRecord(pool, id));
      return { record, isPartial: calls.isPartial };
    }

    const bundledPlace = findBundledPlace(id);
    if (!bundledPlace) return { record: null, isPartial: false };
    const twin = await calls.callCatalog(() => queryCatalogTwin(pool, bundledPlace));
    return { record: buildBundledSightRecord(bundledPlace, twin), isPartial: calls.isPartial };
  };
}
