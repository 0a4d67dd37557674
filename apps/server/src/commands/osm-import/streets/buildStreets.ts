import { type Coordinates, type Position, simplifyPath, toCoordinates } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import type { CatalogStreet } from '../../../catalog/catalogTypes';
import { encodeLine } from '../../../catalog/storedStreets';
import { getPaths } from '../geometry/measurements';
import { normalizePosition } from '../geometry/normalizePosition';
import type { LocalityIndex } from '../localities/LocalityIndex';
import type { MapObject } from '../map-objects/mapObjectTypes';
import { readNames } from '../tags/names';
import type { Tags } from '../tags/tags';
import { hasStreetAddresses } from './formatStreetAddress';

const TOLERANCE_METERS = 3;

export function buildStreets(ways: Iterable<MapObject>, localities: LocalityIndex): CatalogStreet[] {
  // The ways of a street share their tags, and so their names.
  const getNamesReader = memoize((countryCode: string | null) =>
    memoize((tags: Tags) => readNames(tags, countryCode)),
  );

  const streets: CatalogStreet[] = [];
  for (const way of ways) {
    const [path] = getPaths(way.shape).sort((first, second) => second.length - first.length);
    if (path.length < 2) continue;

    const { district, city, isOutsideCity, countryCode } = localities.findLocality(getMidpoint(path));
    if (!hasStreetAddresses(countryCode)) continue;

    const names = getNamesReader(countryCode)(way.tags);
    const line = encodeLine(simplifyPath(path, TOLERANCE_METERS).map(normalizePosition));
    streets.push({ wayId: way.id, names, line, district, city, isOutsideCity, countryCode });
  }
  return streets;
}

/** Returns the middle of the middle segment, because a node can lie on a border. */
function getMidpoint(path: Position[]): Coordinates {
  const endIndex = Math.floor(path.length / 2);
  const [start, end] = [path[endIndex - 1], path[endIndex]];
  return toCoordinates([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2]);
}
