import { LANGUAGES } from '@tour-guide/contracts';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { callActionApi } from './callActionApi';
import type { WikimediaClient } from './WikimediaClient';
import { hasErrorCode } from './WikimediaError';

/** `mul` is the label that all languages share unless they have their own. */
const LABEL_LANGUAGES = [...LANGUAGES, 'zh-hans', 'zh-cn', 'mul'];

interface EntityRequest<Item> {
  endpoint: string;
  props: string;
  itemSchema: z.ZodType<Item | null>;
  maxBytes: number;
}

/** Returns the entities in the order of `ids`, with null for one that does not exist. Throws a WikimediaError. */
export async function requestEntities<Item>(
  client: WikimediaClient,
  ids: readonly string[],
  request: EntityRequest<Item>,
): Promise<(Item | null)[]> {
  const { endpoint, props, itemSchema, maxBytes } = request;
  try {
    const { entities } = await callActionApi(client, {
      endpoint,
      parameters: {
        action: 'wbgetentities',
        ids: ids.join('|'),
        props,
        languages: LABEL_LANGUAGES.join('|'),
      },
      schema: z.object({ entities: z.record(z.string(), itemSchema) }),
      maxBytes,
    });
    return ids.map((id) => entities[id] ?? null);
  } catch (error) {
    // A deleted item is marked as missing, but an id that is out of range, such as Q0, fails its whole batch.
    if (!hasErrorCode(error, 'NO_SUCH_ENTITY')) throw error;
    if (ids.length === 1) return [null];

    const [firstIds, secondIds] = chunk(ids, Math.ceil(ids.length / 2));
    return [
      ...(await requestEntities(client, firstIds, request)),
      ...(await requestEntities(client, secondIds, request)),
    ];
  }
}
