import DataLoader from 'dataloader';
import { zip } from 'es-toolkit';
import { type CachedLoader, createCachedLoader } from './createCachedLoader';
import type { Entity } from './Entity';
import { entitySchema } from './entitySchema';
import { requestEntities } from './requestEntities';
import type { WikimediaClient } from './WikimediaClient';

export const ENTITY_BATCH_SIZE = 50;
/** The API cannot filter claims by property, and a famous sight has about 150 kB of claims and sitelinks. */
const MAX_BATCH_BYTES = 16_000_000;
const ENTITY_CACHE_BYTES = 16_000_000;
const LABEL_CACHE_BYTES = 8_000_000;

/** An id maps to null when no such entity exists. */
export type EntitiesById = Map<string, Entity | null>;

export class WikidataApi {
  private readonly loadEntity = createCachedLoader<Entity | null>(ENTITY_CACHE_BYTES);
  private readonly loadLabels = createCachedLoader<Entity | null>(LABEL_CACHE_BYTES);

  constructor(
    private readonly client: WikimediaClient,
    private readonly endpoint: string,
  ) {}

  async findEntity(id: string): Promise<Entity | null> {
    const entities = await this.findEntities([id]);
    return entities.get(id) ?? null;
  }

  findEntities(ids: string[]): Promise<EntitiesById> {
    return this.loadInBatches(this.loadEntity, ids, 'labels|descriptions|claims|sitelinks');
  }

  /** Returns entities that have only labels, which is a small fraction of the size of whole ones. */
  findLabels(ids: string[]): Promise<EntitiesById> {
    return this.loadInBatches(this.loadLabels, ids, 'labels');
  }

  private async loadInBatches(
    loadValue: CachedLoader<Entity | null>,
    ids: string[],
    props: string,
  ): Promise<EntitiesById> {
    const request = { endpoint: this.endpoint, props, itemSchema: entitySchema, maxBytes: MAX_BATCH_BYTES };
    const batcher = new DataLoader(
      (batchIds: readonly string[]) => requestEntities(this.client, batchIds, request),
      {
        maxBatchSize: ENTITY_BATCH_SIZE,
      },
    );
    // Ids in order of distance would reveal the client's point.
    const sortedIds = ids.toSorted();
    const entities = await Promise.all(sortedIds.map((id) => loadValue(id, () => batcher.load(id))));
    return new Map(zip(sortedIds, entities));
  }
}
