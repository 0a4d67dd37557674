import type { SearchRequest } from '@tour-guide/contracts';
import { normalizeName } from '@tour-guide/geo';
import { compact, uniq, zip } from 'es-toolkit';
import type { PlaceRecord } from '../../catalog/catalogTypes';
import { findCountryCode } from '../../catalog/countries';
import { getUnlistedClassIds } from '../classifyEntity';
import { findLocalEdition } from '../editions';
import { type Entity, getItemIds } from '../Entity';
import { findReadableLabel } from '../labels';
import type { Wikimedia } from '../Wikimedia';
import type { Page } from '../WikipediaApi';
import { buildPlaceRecord } from './buildPlaceRecord';
import { loadPageEntities } from './loadPageEntities';

const MAX_EDITION_COUNT = 2;
const MAX_PAGES_PER_EDITION = 10;

function selectEditions({ language, locationBias }: SearchRequest): string[] {
  const editions = compact([language, locationBias && findLocalEdition(locationBias), 'en']);
  return uniq(editions).slice(0, MAX_EDITION_COUNT);
}

/**
 * Drops pages that only mention the query. The first result is exempt, because it can be the match for
 * another name of the place or for a corrected spelling.
 */
function selectMatchingPages(pages: Page[], query: string): Page[] {
  const words = normalizeName(query).split(' ');
  return pages
    .filter(({ title }, index) => index === 0 || words.some((word) => normalizeName(title).includes(word)))
    .slice(0, MAX_PAGES_PER_EDITION);
}

function getAreaIds(entity: Entity): string[] {
  return getItemIds(entity, 'administrativeArea').slice(0, 1);
}

/** Returns the sights and settlements that match the query, best first, each with its area and country. */
export async function searchRecords(
  { wikipedia, wikidata }: Wikimedia,
  request: SearchRequest,
): Promise<PlaceRecord[]> {
  const { query, language } = request;
  const results = await Promise.all(
    selectEditions(request).map((edition) => wikipedia.searchPages(edition, query)),
  );
  const interleavedPages = compact(zip(...results.map((pages) => selectMatchingPages(pages, query))).flat());
  const pageEntities = await loadPageEntities(wikidata, interleavedPages);
  const labels = await wikidata.findLabels(
    pageEntities.flatMap(({ entity }) => [...getUnlistedClassIds(entity), ...getAreaIds(entity)]),
  );

  return pageEntities.flatMap(({ page, entity }) => {
    const record = buildPlaceRecord(page, entity, labels);
    if (!record) return [];
    const [areaName] = getAreaIds(entity).map((id) => findReadableLabel(labels.get(id), language));
    const city = areaName ? { local: areaName } : null;
    // A title such as "York, Pennsylvania" holds the region that a query can name.
    return [{ ...record, aliases: [page.title], city, countryCode: findCountryCode(record) }];
  });
}
