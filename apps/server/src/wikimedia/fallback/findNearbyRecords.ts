import type { NearbyRequest } from '@tour-guide/contracts';
import { type Coordinates, sortByDistance } from '@tour-guide/geo';
import { compact, orderBy, union } from 'es-toolkit';
import type { PlaceRecord } from '../../catalog/catalogTypes';
import { getUnlistedClassIds } from '../classifyEntity';
import { ENTITY_BATCH_SIZE } from '../WikidataApi';
import type { Wikimedia } from '../Wikimedia';
import { buildPlaceRecord } from './buildPlaceRecord';
import { findPagesInCircle, type LocatedPage } from './findPagesInCircle';
import { loadPageEntities } from './loadPageEntities';

/** Each batch is a slow request, which the first query in a town waits for. */
const MAX_PAGE_COUNT = 3 * ENTITY_BATCH_SIZE;
const NEAREST_PAGE_COUNT = 50;

/** Until its entity is loaded, the length of an article is the only sign of a page's prominence. */
function selectPages(pages: LocatedPage[], center: Coordinates): LocatedPage[] {
  const nearestPages = sortByDistance(pages, center).slice(0, NEAREST_PAGE_COUNT);
  return union(nearestPages, orderBy(pages, ['byteLength'], ['desc'])).slice(0, MAX_PAGE_COUNT);
}

/** Returns the sights and settlements within the radius. The caller applies `limit`. */
export async function findNearbyRecords(
  { wikipedia, wikidata }: Wikimedia,
  request: NearbyRequest,
): Promise<PlaceRecord[]> {
  const pages = await findPagesInCircle(wikipedia, request);
  const pageEntities = await loadPageEntities(wikidata, selectPages(pages, request));
  const classes = await wikidata.findLabels(
    pageEntities.flatMap(({ entity }) => getUnlistedClassIds(entity)),
  );
  return compact(pageEntities.map(({ page, entity }) => buildPlaceRecord(page, entity, classes)));
}
