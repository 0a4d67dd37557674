import type { PlaceRecord } from '../../catalog/catalogTypes';
import { getUnlistedClassIds } from '../classifyEntity';
import type { Entity } from '../Entity';
import type { WikidataApi } from '../WikidataApi';
import { buildPlaceRecord } from './buildPlaceRecord';

/** Returns the place that nearby lists for the entity, or null when it lists none. */
export async function loadEntityRecord(wikidata: WikidataApi, entity: Entity): Promise<PlaceRecord | null> {
  const [language, title] = Object.entries(entity.articleTitles).at(0) ?? [];
  if (!language || !title) return null;
  const page = { language, title, wikidataId: entity.id, coordinates: null, byteLength: 0 };
  return buildPlaceRecord(page, entity, await wikidata.findLabels(getUnlistedClassIds(entity)));
}
