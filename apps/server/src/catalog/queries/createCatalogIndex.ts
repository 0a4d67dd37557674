import type { Queryable } from '../../database/runWithPooledClient';
import type { PlaceIndex } from '../search-keys/PlaceIndex';
import { queryKnownEdits } from './queryKnownEdits';
import { queryRecordsByCategory } from './queryRecordsByCategory';
import { queryRecordsByKey } from './queryRecordsByKey';

export function createCatalogIndex(client: Queryable): PlaceIndex {
  return {
    findByKey: (ranges, center) => queryRecordsByKey(client, ranges, center),
    findByCategory: (categories, center, radiusMeters) =>
      queryRecordsByCategory(client, categories, center, radiusMeters),
    findKnownEdits: (groups, maxTier) => queryKnownEdits(client, groups, maxTier),
  };
}
