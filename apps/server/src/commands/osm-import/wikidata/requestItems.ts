import { pick, zip } from 'es-toolkit';
import { z } from 'zod';
import { acceptEmptyArray } from '../../../wikimedia/callActionApi';
import { type Entity, PROPERTY_IDS } from '../../../wikimedia/Entity';
import { entitySchema } from '../../../wikimedia/entitySchema';
import { requestEntities } from '../../../wikimedia/requestEntities';
import type { WikimediaClient } from '../../../wikimedia/WikimediaClient';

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

/** Maps an id to null when no such item exists. Throws a WikimediaError. */
export async function requestItems(
  client: WikimediaClient,
  endpoint: string,
  ids: string[],
): Promise<Map<string, WikidataItem | null>> {
  const items = await requestEntities(client, ids, {
    endpoint,
    props: 'labels|aliases|descriptions|sitelinks|claims',
    itemSchema: z.transform(parseItem),
    maxBytes: MAX_RESPONSE_BYTES,
  });
  return new Map(zip(ids, items));
}
