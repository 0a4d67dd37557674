import type { Category } from '@tour-guide/contracts';
import { sortByDistance } from '@tour-guide/geo';
import { compact, pick, union } from 'es-toolkit';
import type { PlaceRecord } from '../../catalog/catalogTypes';
import { getMatchStrength, MATCH_STRENGTHS } from '../../catalog/merging/getMatchStrength';
import { getUnlistedClassIds } from '../classifyEntity';
import { type Entity, hasClaim } from '../Entity';
import { findCategory } from '../fallback/findCategory';
import { findPagesInCircle, type LocatedPage } from '../fallback/findPagesInCircle';
import { formatName } from '../labels';
import type { EntitiesById } from '../WikidataApi';
import type { Wikimedia } from '../Wikimedia';

const SEARCH_RADIUS_METERS = 300;
/** The items of this many pages are read for their names in other languages. */
const NEAREST_PAGE_COUNT = 20;

/** The map and Wikidata can call one sight by any category of a group. */
const CATEGORY_GROUPS: Category[][] = [
  ['building', 'landmark', 'museum', 'worship', 'castle', 'ruins', 'theater', 'market'],
  ['artwork', 'monument'],
  ['park', 'nature'],
];
/** With these, the map does not say what kind of thing a sight is. */
const UNSPECIFIC_CATEGORIES: Category[] = ['landmark', 'other'];

function hasSameName(sight: PlaceRecord, { lat, lng, title }: LocatedPage, entity?: Entity | null): boolean {
  const otherNames = entity ? [...Object.values(entity.labels), ...Object.values(entity.articleTitles)] : [];
  const names = { local: formatName(title) };
  const aliases = compact(otherNames).map(formatName);
  // Few mappers check the other translations, so a palace's wing can have the name of the palace in one.
  const checkedSight = { ...sight, names: pick(sight.names, ['local', 'en']) };
  return getMatchStrength(checkedSight, { ...sight, lat, lng, names, aliases }) >= MATCH_STRENGTHS.name;
}

/** A statue can have the name of the church behind it, and a station that of its square. */
function isSameKind(sight: PlaceRecord, entity: Entity, classes: EntitiesById): boolean {
  if (!hasClaim(entity, 'instanceOf')) return true;
  const category = findCategory(entity, classes);
  if (category === sight.category) return true;
  if (category === null || category === 'settlement') return false;
  return (
    UNSPECIFIC_CATEGORIES.includes(sight.category) ||
    CATEGORY_GROUPS.some((group) => group.includes(category) && group.includes(sight.category))
  );
}

/**
 * Finds the page of a sight that has no link: the only one nearby with its whole name and of its kind.
 * Returns null for several, because a wrong article is worse than none.
 */
export async function findUnlinkedPage(
  { wikipedia, wikidata }: Wikimedia,
  sight: PlaceRecord,
): Promise<LocatedPage | null> {
  const circle = { lat: sight.lat, lng: sight.lng, radius: SEARCH_RADIUS_METERS };
  const nearbyPages = sortByDistance(await findPagesInCircle(wikipedia, circle), sight);
  const pages = union(
    nearbyPages.slice(0, NEAREST_PAGE_COUNT),
    nearbyPages.filter((page) => hasSameName(sight, page)),
  );

  const entities = await wikidata.findEntities(compact(pages.map(({ wikidataId }) => wikidataId)));
  const sameNamePages = pages
    .map((page) => ({ page, entity: entities.get(page.wikidataId ?? '') }))
    .filter(({ page, entity }) => hasSameName(sight, page, entity));
  const classes = await wikidata.findLabels(
    sameNamePages.flatMap(({ entity }) => (entity ? getUnlistedClassIds(entity) : [])),
  );
  const matches = sameNamePages.filter(({ entity }) => !entity || isSameKind(sight, entity, classes));
  return matches.length === 1 ? matches[0].page : null;
}
