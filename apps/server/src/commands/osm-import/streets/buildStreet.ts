import { simplifyPath } from '@tour-guide/geo';
import type { CatalogStreet } from '../../../catalog/catalogTypes';
import { getPaths } from '../geometry/measurements';
import { normalizePosition } from '../geometry/normalizePosition';
import type { LocalityIndex } from '../localities/LocalityIndex';
import { formatPlaceId, type MapObject } from '../map-objects/mapObjectTypes';
import { readNames } from '../tags/names';
import { hasStreetAddresses } from './formatStreetAddress';

const TOLERANCE_METERS = 3;

export function buildStreet(way: MapObject, localities: LocalityIndex): CatalogStreet | null {
  const [path] = getPaths(way.shape);
  if (path.length < 2) return null;

  const [lng, lat] = normalizePosition(path[Math.floor(path.length / 2)]);
  const { district, city, countryCode } = localities.findLocality({ lat, lng });
  if (!hasStreetAddresses(countryCode)) return null;

  return {
    id: formatPlaceId(way),
    names: readNames(way.tags, countryCode),
    line: simplifyPath(path, TOLERANCE_METERS).map(normalizePosition),
    district,
    city,
    countryCode,
  };
}
