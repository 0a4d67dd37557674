import { chunk } from 'es-toolkit';
import type { Pool } from 'pg';
import { appendValue } from '../../../catalog/appendValue';
import type { CatalogPlace } from '../../../catalog/catalogTypes';
import { queryItems } from '../../../catalog/writer/storedWikidataItems';
import type { WikimediaConfig } from '../../../config';
import { runWithProgressBar } from '../runWithProgressBar';
import { getFieldsFromItem } from './getFieldsFromItem';
import { MapNameIndex } from './MapNameIndex';
import { refreshItems } from './refreshItems';
import type { WikidataItem } from './requestItems';
import { selectPlacesOfItem } from './selectPlacesOfItem';

/** Limits how many items are in memory at once. */
const READ_BATCH_SIZE = 2_000;

async function fetchItems(pool: Pool, config: WikimediaConfig, ids: string[]): Promise<string> {
  if (!config.isEnabled) return 'none fetched, because WIKIMEDIA_ENABLED is false';
  if (!config.contact) return 'none fetched, because WIKIMEDIA_CONTACT is unset';

  const { fetchedCount, failure } = await runWithProgressBar('Fetching from Wikidata', (onProgress) =>
    refreshItems(pool, config, ids, onProgress),
  );
  if (!failure) return `${fetchedCount} fetched`;
  return `${fetchedCount} fetched. A request failed (${failure.message}), so import again later`;
}

/** Changes the linked `places` in place, from the stored items and those it can fetch. Returns a summary line. */
export async function addWikidata(
  pool: Pool,
  config: WikimediaConfig,
  places: CatalogPlace[],
): Promise<string> {
  const placesByItemId = new Map<string, CatalogPlace[]>();
  for (const place of places) {
    if (place.wikidataId) appendValue(placesByItemId, place.wikidataId, place);
  }
  const ids = [...placesByItemId.keys()];
  const fetchSummary = await fetchItems(pool, config, ids);

  const mapNames = new MapNameIndex(places);
  let missingCount = ids.length;
  for (const batchIds of chunk(ids, READ_BATCH_SIZE)) {
    for (const [id, item] of await queryItems<WikidataItem>(pool, batchIds)) {
      if (!item) continue;
      missingCount -= 1;
      for (const place of selectPlacesOfItem(item, placesByItemId.get(id) ?? [])) {
        Object.assign(place, getFieldsFromItem(place, mapNames.omitLabelsOfOtherSights(item, place)));
      }
    }
  }
  return `Wikidata: ${ids.length} linked items, ${missingCount} missing, ${fetchSummary}`;
}
