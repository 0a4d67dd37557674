import { compact, uniqBy } from 'es-toolkit';
import type { Entity } from '../Entity';
import type { WikidataApi } from '../WikidataApi';
import type { Page } from '../WikipediaApi';

interface PageEntity {
  page: Page;
  entity: Entity;
}

/** Returns each entity once, with its first page, in the order of `pages`. */
export async function loadPageEntities(wikidata: WikidataApi, pages: Page[]): Promise<PageEntity[]> {
  const entities = await wikidata.findEntities(compact(pages.map(({ wikidataId }) => wikidataId)));
  const pageEntities = pages.flatMap((page) => {
    const entity = page.wikidataId === null ? null : entities.get(page.wikidataId);
    return entity ? [{ page, entity }] : [];
  });
  return uniqBy(pageEntities, ({ entity }) => entity.id);
}
