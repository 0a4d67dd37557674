import { type Coordinates, type Position, simplifyPath, toCoordinates } from '@tour-guide/geo';
import type { CatalogStreet } from '../../../catalog/catalogTypes';
import { getPaths } from '../geometry/measurements';
import { normalizePosition } from '../geometry/normalizePosition';
import type { LocalityIndex } from '../localities/LocalityIndex';
import { formatPlaceId, type MapObject } from '../map-objects/mapObjectTypes';
import { readNames } from '../tags/names';
import { hasStreetAddresses } from './formatStreetAddress';

const TOLERANCE_METERS = 3;

export function buildStreet(way: MapObject, localities: LocalityIndex): CatalogStreet | null {
  const [path] = getPaths(way.shape).sort((first, second) => second.length - first.length);
  if (path.length < 2) return null;

  const locality = localities.findLocality(getMidpoint(path));
  if (!hasStreetAddresses(locality.countryCode)) return null;

  return {
    id: formatPlaceId(way),
    names: readNames(way.tags, locality.countryCode),
    line: simplifyPath(path, TOLERANCE_METERS).map(normalizePosition),
    ...locality,
  };
}

/** Returns the middle of the middle segment, because a node can lie on a border. */
function getMidpoint(path: Position[]): Coordinates {
  const endIndex = Math.floor(path.length / 2);
  const [start, end] = [path[endIndex - 1], path[endIndex]];
  return toCoordinates([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2]);
}
