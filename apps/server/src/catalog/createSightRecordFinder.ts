import type { Queryable } from '../database/runWithPooledClient';
import { findBundledPlace } from './bundled/bundledPlaces';
import type { CatalogPlace } from './catalogTypes';
import { resolveBundledPlaces } from './merging/resolvePlaces';
import type { CatalogDependencies } from './PlaceDependencies';
import { ProviderCalls } from './ProviderCalls';
import { querySightRecord } from './queries/querySightRecord';

/** Resolves `osm:` and `bundled:` ids. `isPartial` is true when the database did not answer. */
export type FindSightRecord = (id: string) => Promise<{ record: CatalogPlace | null; isPartial: boolean }>;

async function queryResolvedRecord(client: Queryable, id: string): Promise<CatalogPlace | null> {
  const record = findBundledPlace(id) ?? (await querySightRecord(client, id));
  if (!record) return null;
  const { place, catalogId } = (await resolveBundledPlaces(client, [record])).get(record.id) ?? {};
  if (!catalogId) return { ...record, ...place };

  const mapData = await querySightRecord(client, catalogId);
  return mapData && { ...mapData, ...place, mergedIds: [mapData.id, ...mapData.mergedIds] };
}

export function createSightRecordFinder({ pool, logger }: CatalogDependencies): FindSightRecord {
  return async (id) => {
    const bundledPlace = findBundledPlace(id) ?? null;
    if (!bundledPlace && !id.startsWith('osm:')) return { record: null, isPartial: false };

    const calls = new ProviderCalls(logger);
    const record = await calls.queryCatalog(pool, (client) => queryResolvedRecord(client, id));
    return { record: record ?? bundledPlace, isPartial: calls.isPartial };
  };
}
