import { EARTH_RADIUS_METERS, toDegrees, toPosition, toRadians } from '@tour-guide/geo';
import type { CatalogPlace, CatalogStreet, PlaceRecord } from '../../src/catalog/catalogTypes';
import { encodeLine } from '../../src/catalog/storedStreets';

/** In Germany, and far from every bundled city. */
export const CENTER = { lat: 50.5, lng: 10 };

export function getPosition(metersNorth: number, metersEast = 0, origin = CENTER) {
  return {
    lat: origin.lat + toDegrees(metersNorth / EARTH_RADIUS_METERS),
    lng: origin.lng + toDegrees(metersEast / EARTH_RADIUS_METERS) / Math.cos(toRadians(origin.lat)),
  };
}

let nextObjectId = 1_000;

export function createPlace(name: string, overrides: Partial<CatalogPlace> = {}): CatalogPlace {
  return {
    id: `osm:n${nextObjectId++}`,
    mergedIds: [],
    ...CENTER,
    names: { local: name },
    aliases: [],
    category: 'monument',
    prominence: 0.3,
    isMinorPlaque: false,
    street: null,
    district: null,
    city: { local: 'Lindau' },
    countryCode: 'DE',
    wikidataId: null,
    article: null,
    subject: null,
    facts: [],
    outline: null,
    ...overrides,
  };
}

export function createSettlement(name: string, overrides: Partial<CatalogPlace> = {}): CatalogPlace {
  return createPlace(name, { category: 'settlement', prominence: 0.5, city: null, ...overrides });
}

/** Returns places named "prefix 1" to "prefix count", in a row that runs north from CENTER. */
export function createPlaceRow(
  prefix: string,
  count: number,
  spacingMeters: number,
  overrides: Partial<CatalogPlace> = {},
) {
  return Array.from({ length: count }, (_, index) =>
    createPlace(`${prefix} ${index + 1}`, { ...getPosition((index + 1) * spacingMeters), ...overrides }),
  );
}

/** Returns a street of 2 km that runs from west to east, `metersNorth` of CENTER. */
export function createStreet(
  name: string,
  metersNorth: number,
  overrides: Partial<CatalogStreet> = {},
): CatalogStreet {
  return {
    wayId: nextObjectId++,
    names: { local: name },
    line: encodeLine([getPosition(metersNorth, -1_000), getPosition(metersNorth, 1_000)].map(toPosition)),
    district: { local: 'Altstadt' },
    city: { local: 'Lindau' },
    countryCode: 'DE',
    ...overrides,
  };
}

export function createFallbackPlace(name: string, overrides: Partial<PlaceRecord> = {}): PlaceRecord {
  const wikidataId = overrides.wikidataId ?? `Q${nextObjectId++}`;
  return { ...createPlace(name), id: `wikidata:${wikidataId}`, wikidataId, ...overrides };
}
