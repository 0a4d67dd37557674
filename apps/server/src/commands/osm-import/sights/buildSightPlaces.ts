import type { Category } from '@tour-guide/contracts';
import type { CatalogPlace } from '../../../catalog/catalogTypes';
import { AreaIndex } from '../geometry/AreaIndex';
import { buildOutline } from '../geometry/buildOutline';
import { findMarker } from '../geometry/findMarker';
import { getExtentMeters } from '../geometry/measurements';
import { normalizePosition } from '../geometry/normalizePosition';
import type { LocalityIndex } from '../localities/LocalityIndex';
import { formatPlaceId, type MapObject } from '../map-objects/mapObjectTypes';
import { formatStreetAddress } from '../streets/formatStreetAddress';
import { isWorldHeritage } from '../tags/heritage';
import { readAliases, readLocalName, readNames } from '../tags/names';
import { readFacts } from '../tags/readFacts';
import { readVisitorTags } from '../tags/readVisitorTags';
import { matchesPattern } from '../tags/tags';
import { createSight, type Sight } from './createSight';
import { groupDuplicates } from './groupDuplicates';
import { mergeSights } from './mergeSights';
import { promoteLocalLandmarks } from './promoteLocalLandmarks';

const MAX_EXTENT_METERS = 5_000;
/** A visitor sees these from any point on them. */
const CATEGORIES_OF_ANY_SIZE: Category[] = ['bridge', 'castle', 'nature', 'park', 'ruins'];
const MAX_MINOR_PLAQUE_PROMINENCE = 0.3;

export function buildSightPlaces(objects: Iterable<MapObject>, localities: LocalityIndex): CatalogPlace[] {
  const groups = groupSights(objects).reverse();
  const places: CatalogPlace[] = [];
  // Taking a group off the list frees its shapes and tags, which are larger than its place.
  for (let duplicates = groups.pop(); duplicates; duplicates = groups.pop()) {
    const sight = mergeSights(duplicates);
    if (!exceedsMaxExtent(sight)) places.push(buildPlace(sight, duplicates, localities));
  }
  return promoteLocalLandmarks(places);
}

function groupSights(candidates: Iterable<MapObject>): Sight[][] {
  const objects = [...candidates];
  const zoos = new AreaIndex(objects.filter(({ tags }) => matchesPattern(tags, { tourism: ['zoo'] })));
  const sights = objects
    .map(createSight)
    .filter((sight) => sight !== null)
    .filter((sight) => !isOnlyNumbered(sight) && !isScattered(sight) && !isZooExhibit(sight, zoos));
  return groupDuplicates(sights);
}

/** Boundary stones and milestones are often named with their number. */
function isOnlyNumbered({ tags, rule, links }: Sight): boolean {
  return (
    rule.category === 'monument' && !links.wikidataId && !links.article && !/\p{L}/u.test(readLocalName(tags))
  );
}

/** A heritage listing of many buildings is not one place, even when the extract holds only a few of them. */
function isScattered({ tags, shape, rule }: Sight): boolean {
  if (tags.get('type') !== 'site') return false;
  if (rule.category === 'other' && isWorldHeritage(tags)) return true;
  return shape.polygons.length > 0 && getExtentMeters(shape) > MAX_EXTENT_METERS;
}

/** No marker stands for a border, a road or a protected zone that spans a city. */
function exceedsMaxExtent({ shape, rule }: Sight): boolean {
  return !CATEGORIES_OF_ANY_SIZE.includes(rule.category) && getExtentMeters(shape) > MAX_EXTENT_METERS;
}

/** Many enclosures have no tag but `tourism=attraction`. */
function isZooExhibit({ rule, tags, shape }: Sight, zoos: AreaIndex<MapObject>): boolean {
  if (rule.category !== 'landmark' || matchesPattern(tags, { historic: '*', heritage: '*' })) return false;
  return zoos.findContaining(findMarker(shape)).length > 0;
}

function buildPlace(sight: Sight, duplicates: Sight[], localities: LocalityIndex): CatalogPlace {
  const { tags, shape, rule, links, prominence } = sight;
  const id = formatPlaceId(sight);
  const marker = findMarker(shape);
  const locality = localities.findLocality(marker);
  const names = readNames(tags, locality.countryCode);
  return {
    id,
    mergedIds: duplicates
      .map(formatPlaceId)
      .filter((mergedId) => mergedId !== id)
      .sort(),
    names,
    aliases: readAliases(
      duplicates.map((duplicate) => duplicate.tags),
      names,
    ),
    category: rule.category,
    prominence,
    isMinorPlaque: rule.category === 'plaque' && prominence <= MAX_MINOR_PLAQUE_PROMINENCE,
    street: formatStreetAddress(tags, locality.countryCode),
    facts: readFacts(tags),
    visitorTags: readVisitorTags(tags, () => localities.findStateNames(marker)?.local),
    outline: buildOutline(shape)?.map(normalizePosition) ?? null,
    lat: marker.lat,
    lng: marker.lng,
    wikidataId: links.wikidataId,
    article: links.article,
    subject: links.subject,
    ...locality,
  };
}
