import { LANGUAGES } from '@tour-guide/contracts';
import DataLoader from 'dataloader';
import { zip } from 'es-toolkit';
import { z } from 'zod';
import { callActionApi } from './callActionApi';
import { type CachedLoader, createCachedLoader } from './createCachedLoader';
import type { Entity } from './Entity';
import { entitySchema } from './entitySchema';
import type { WikimediaClient } from './WikimediaClient';
import { hasErrorCode } from './WikimediaError';

export const ENTITY_BATCH_SIZE = 50;
/** The API cannot filter claims by property, and a famous sight has about 150 kB of claims and sitelinks. */
const MAX_BATCH_BYTES = 16_000_000;
const ENTITY_CACHE_BYTES = 16_000_000;
const LABEL_CACHE_BYTES = 8_000_000;
/** `mul` is the label that all languages share unless they have their own. */
export const LABEL_LANGUAGES = [...LANGUAGES, 'zh-hans', 'zh-cn', 'mul'];

/** An id maps to null when no such entity exists. */
export type EntitiesById = Map<string, Entity | null>;

const responseSchema = z.object({ entities: z.record(z.string(), entitySchema) });

export class WikidataApi {
  private readonly loadEntity = createCachedLoader<Entity | null>(ENTITY_CACHE_BYTES);
  private readonly loadLabels = createCachedLoader<Entity | null>(LABEL_CACHE_BYTES);
  private readonly client: WikimediaClient;
  private readonly endpoint: string;

  constructor(client: WikimediaClient, endpoint: string) {
    this.client = client;
    this.endpoint = endpoint;
  }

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
    const batcher = new DataLoader((batchIds: readonly string[]) => this.requestEntities(batchIds, props), {
      maxBatchSize: ENTITY_BATCH_SIZE,
    });
    // Ids in order of distance would reveal the client's point.
    const sortedIds = ids.toSorted();
    const entities = await Promise.all(sortedIds.map((id) => loadValue(id, () => batcher.load(id))));
    return new Map(zip(sortedIds, entities));
  }

  private async requestEntities(ids: readonly string[], props: string): Promise<(Entity | null)[]> {
    try {
      const { entities } = await callActionApi(this.client, {
        endpoint: this.endpoint,
        parameters: {
          action: 'wbgetentities',
          ids: ids.join('|'),
          props,
          languages: LABEL_LANGUAGES.join('|'),
        },
        schema: responseSchema,
        maxBytes: MAX_BATCH_BYTES,
      });
      return ids.map((id) => entities[id] ?? null);
    } catch (error) {
      // A deleted item is marked as missing, but an id that is out of range, such as Q0, is an error.
      if (ids.length === 1 && hasErrorCode(error, 'NO_SUCH_ENTITY')) return [null];
      throw error;
    }
  }
}
