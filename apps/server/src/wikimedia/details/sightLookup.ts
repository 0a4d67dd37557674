import type { CatalogPlace } from '../../catalog/catalogTypes';
import type { FindSightRecord } from '../../catalog/PlaceProvider';
import { ApiError } from '../../http/ApiError';
import type { Wikimedia } from '../Wikimedia';
import { findItemTopics, findRecordTopics, type Topics } from './topics';

const WIKIDATA_ID_PREFIX = 'wikidata:';

export function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `No sight has id ${id}`);
}

/** `record` is null for a `wikidata:` id, which has no map data. */
export async function findMapData(findSightRecord: FindSightRecord, id: string): ReturnType<FindSightRecord> {
  if (id.startsWith(WIKIDATA_ID_PREFIX)) return { record: null, isPartial: false };
  const mapData = await findSightRecord(id);
  if (mapData.record) return mapData;
  throw mapData.isPartial
    ? new ApiError('unavailable', 'The catalog does not answer')
    : createNotFoundError(id);
}

export async function findTopics(
  wikimedia: Wikimedia,
  id: string,
  record: CatalogPlace | null,
): Promise<Topics> {
  if (record) return findRecordTopics(wikimedia, record);
  const topics = await findItemTopics(wikimedia, id.slice(WIKIDATA_ID_PREFIX.length));
  if (!topics) throw createNotFoundError(id);
  return topics;
}
