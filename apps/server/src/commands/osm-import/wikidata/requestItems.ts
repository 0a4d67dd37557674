import { chunk, mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { acceptEmptyArray, callActionApi } from '../../../wikimedia/callActionApi';
import { type Entity, PROPERTY_IDS } from '../../../wikimedia/Entity';
import { entitySchema } from '../../../wikimedia/entitySchema';
import { LABEL_LANGUAGES } from '../../../wikimedia/WikidataApi';
import type { WikimediaClient } from '../../../wikimedia/WikimediaClient';
import { hasErrorCode } from '../../../wikimedia/WikimediaError';

const MAX_RESPONSE_BYTES = 64_000_000;
/** These tell whether an item is the sight itself, and not its subject, its kind or its town. */
const KEPT_PROPERTY_IDS = Object.values(
  pick(PROPERTY_IDS, ['instanceOf', 'subclassOf', 'coordinates', 'population']),
);

export interface WikidataItem extends Entity {
  /** By Wikidata language code. */
  aliases: Record<string, string[]>;
  sitelinkCount: number;
  /** Of the sitelinks, those to a Wikipedia. */
  articleCount: number;
}

const termSchema = z.object({ value: z.string() }).transform(({ value }) => value);

const termsSchema = z.object({
  aliases: acceptEmptyArray(z.record(z.string(), z.array(termSchema))).default({}),
  sitelinks: acceptEmptyArray(z.record(z.string(), z.unknown())).default({}),
});

function parseItem(json: unknown): WikidataItem | null {
  const entity = entitySchema.parse(json);
  if (!entity) return null;

  const { aliases, sitelinks } = termsSchema.parse(json);
  const claims = pick(entity.claims, KEPT_PROPERTY_IDS);
  return {
    ...entity,
    articleTitles: {},
    claims,
    aliases,
    sitelinkCount: Object.keys(sitelinks).length,
    articleCount: Object.keys(entity.articleTitles).length,
  };
}

const responseSchema = z
  .object({ entities: z.record(z.string(), z.unknown()) })
  .transform(({ entities }) => mapValues(entities, parseItem));

/** Maps an id to null when no such item exists. Throws a WikimediaError. */
export async function requestItems(
  client: WikimediaClient,
  endpoint: string,
  ids: string[],
): Promise<Map<string, WikidataItem | null>> {
  try {
    const items = await callActionApi(client, {
      endpoint,
      parameters: {
        action: 'wbgetentities',
        ids: ids.join('|'),
        props: 'labels|aliases|descriptions|sitelinks|claims',
        languages: LABEL_LANGUAGES.join('|'),
      },
      schema: responseSchema,
      maxBytes: MAX_RESPONSE_BYTES,
    });
    return new Map(ids.map((id) => [id, items[id] ?? null]));
  } catch (error) {
    // One mistyped id that is out of range fails its whole batch.
    if (!hasErrorCode(error, 'NO_SUCH_ENTITY')) throw error;
    if (ids.length === 1) return new Map([[ids[0], null]]);

    const [firstIds, secondIds] = chunk(ids, Math.ceil(ids.length / 2));
    return new Map([
      ...(await requestItems(client, endpoint, firstIds)),
      ...(await requestItems(client, endpoint, secondIds)),
    ]);
  }
}
