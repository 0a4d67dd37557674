import type { Queryable } from '../../database/runWithPooledClient';
import type { PlaceIndex } from '../search-keys/PlaceIndex';
import { queryKnownEdits } from './queryKnownEdits';
import { queryNearbyRecords } from './queryNearbyRecords';
import { queryRecordsByKey } from './queryRecordsByKey';

const CATEGORY_LIMIT = 30;

export function createCatalogIndex(client: Queryable): PlaceIndex {
  return {
    findByKey: (ranges, center) => queryRecordsByKey(client, ranges, center),
    findByCategory: (categories, { lat, lng }, radius) =>
      queryNearbyRecords(client, { lat, lng, radius, categories, limit: CATEGORY_LIMIT }),
    findKnownEdits: (groups, maxTier) => queryKnownEdits(client, groups, maxTier),
  };
}
