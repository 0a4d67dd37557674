import { getBundledRecords } from '@tour-guide/bundled-sights';
import { isSettlement } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { type Candidate, listCountryAliases, type SearchName } from '@tour-guide/search';
import { compact, groupBy, intersectionBy, memoize, union } from 'es-toolkit';
import { iso31661Alpha2ToAlpha3, iso31662 } from 'iso-3166';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { listCountryNames } from '../../../catalog/countries';
import { normalizeNames, normalizePlaceNames } from '../../../catalog/search-keys/normalizeNames';

/** The map's city can be a part of the one that visitors know, as Westminster is of London. */
const BUNDLED_CITY_RADIUS_METERS = 15_000;

const BUNDLED_CITIES = getBundledRecords()
  .filter(isSettlement)
  .map((city) => ({
    city,
    names: normalizeNames([
      ...Object.values(city.names),
      ...city.aliases,
      ...city.regionNames,
      city.country.local,
    ]),
  }));

const STATES_BY_PARENT = new Map(Object.entries(groupBy(iso31662, ({ parent }) => parent)));

/** Returns the names and the code of each state or province, as "Maryland" and "MD". */
const listStates = memoize((countryCode: string): SearchName[][] =>
  (STATES_BY_PARENT.get(countryCode) ?? []).map(({ name, code }) =>
    normalizeNames([name, code.split('-')[1]]),
  ),
);

const getCountryNames = memoize((countryCode: string): SearchName[] =>
  normalizeNames(
    compact([
      ...listCountryNames(countryCode),
      ...listCountryAliases(countryCode),
      iso31661Alpha2ToAlpha3[countryCode],
    ]),
  ),
);

function listRegionNames(place: PlaceRecord, countryCode: string): SearchName[] {
  const stateNames = normalizeNames(Object.values(place.state ?? {}));
  const bundledCity = BUNDLED_CITIES.find(
    ({ city }) =>
      city.countryCode === countryCode && getDistanceMeters(city, place) <= BUNDLED_CITY_RADIUS_METERS,
  );
  const isBundled =
    bundledCity &&
    intersectionBy(bundledCity.names, normalizePlaceNames(place), ({ text }) => text).length > 0;
  // A small extract lacks the boundary of its state, so a town from one can be in any.
  const canBeInAnyState = isSettlement(place) && !place.city && !place.state && !isBundled;
  const states = listStates(countryCode).filter(
    ([name]) => canBeInAnyState || stateNames.some(({ text }) => text === name.text),
  );
  return [...stateNames, ...states.flat(), ...(bundledCity?.names ?? []), ...getCountryNames(countryCode)];
}

/** Returns the place with all the names that a query can use for it. */
export function normalizePlace(place: PlaceRecord): Candidate<PlaceRecord> {
  const { district, city, countryCode, creators = [] } = place;
  return {
    place,
    names: normalizePlaceNames(place),
    localityNames: union(
      normalizeNames(compact([district, city]).flatMap((names) => Object.values(names))),
      countryCode ? listRegionNames(place, countryCode) : [],
    ),
    creatorNames: normalizeNames(creators),
  };
}
