import type { CatalogPlace } from '../../features/places/catalogTypes';
import { AreaIndex } from '../geometry/AreaIndex';
import { buildOutline } from '../geometry/buildOutline';
import { findMarker } from '../geometry/findMarker';
import { getExtentMeters } from '../geometry/measurements';
import { normalizePosition } from '../geometry/projection';
import type { LocalityIndex } from '../localities/LocalityIndex';
import { formatPlaceId, type MapObject } from '../map-objects/mapObjectTypes';
import { formatStreetAddress } from '../streets/formatStreetAddress';
import { readAliases, readNames } from '../tags/names';
import { readFacts } from '../tags/readFacts';
import { matchesPattern } from '../tags/tags';
import { createSight, type Sight } from './createSight';
import { groupDuplicates } from './groupDuplicates';
import { mergeSights } from './mergeSights';

const MAX_EXTENT_METERS = 5_000;
const MAX_MINOR_PLAQUE_PROMINENCE = 0.3;

export function buildSightPlaces(objects: MapObject[], localities: LocalityIndex): CatalogPlace[] {
  const zoos = new AreaIndex(objects.filter(({ tags }) => matchesPattern(tags, { tourism: ['zoo'] })));
  const sights = objects
    .map(createSight)
    .filter((sight) => sight !== null)
    .filter((sight) => !isScattered(sight) && !isZooExhibit(sight, zoos));
  return groupDuplicates(sights).map((duplicates) => buildPlace(duplicates, localities));
}

/** No single marker stands for a former border or for a set of buildings across a city. */
function isScattered({ tags, shape }: Sight): boolean {
  const isContiguous =
    tags.get('type') !== 'site' &&
    (shape.polygons.length > 0 || matchesPattern(tags, { tourism: ['attraction'] }));
  return !isContiguous && getExtentMeters(shape) > MAX_EXTENT_METERS;
}

/** Many enclosures have no tag but `tourism=attraction`. */
function isZooExhibit({ rule, tags, shape }: Sight, zoos: AreaIndex<MapObject>): boolean {
  if (rule.category !== 'landmark' || matchesPattern(tags, { historic: '*', heritage: '*' })) return false;
  return zoos.findContaining(findMarker(shape)).length > 0;
}

function buildPlace(duplicates: Sight[], localities: LocalityIndex): CatalogPlace {
  const sight = mergeSights(duplicates);
  const { tags, shape, rule, prominence } = sight;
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
    outline: buildOutline(shape)?.map(normalizePosition) ?? null,
    ...marker,
    ...locality,
    ...sight.links,
  };
}
