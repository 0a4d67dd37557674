import type { CatalogPlace } from '../../catalog/catalogTypes';
import type { ProviderCalls } from '../../catalog/ProviderCalls';
import { ApiError } from '../../http/ApiError';
import { findItemTopics, findRecordTopics, type Topics } from '../../wikimedia/details/topics';
import type { Wikimedia } from '../../wikimedia/Wikimedia';
import type { DetailsDependencies } from './DetailsDependencies';

const WIKIDATA_ID_PREFIX = 'wikidata:';

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `No sight has id ${id}`);
}

/** A `wikidata:` id has map data only when a narration was stored for its item. */
async function findItemRecord(
  { findSightRecord, narrationReader }: DetailsDependencies,
  wikidataId: string,
): Promise<CatalogPlace | null> {
  const sightId = await narrationReader.findSightId(wikidataId);
  return sightId === null ? null : (await findSightRecord(sightId)).record;
}

/** Returns null for a sight that only Wikimedia can know. A catalog that does not answer sets `calls.isPartial`. */
export async function findMapData(
  dependencies: DetailsDependencies,
  calls: ProviderCalls,
  id: string,
): Promise<CatalogPlace | null> {
  if (id.startsWith(WIKIDATA_ID_PREFIX)) {
    const record = await calls.callCatalog(() =>
      findItemRecord(dependencies, id.slice(WIKIDATA_ID_PREFIX.length)),
    );
    if (record || dependencies.wikimedia) return record;
  } else {
    const { record, isPartial } = await dependencies.findSightRecord(id);
    calls.isPartial ||= isPartial;
    if (record) return record;
  }
  throw calls.isPartial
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
