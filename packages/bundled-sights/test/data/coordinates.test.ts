import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { filterByRadius, normalizeName } from '@tour-guide/geo';
import { describe, expect, test } from 'vitest';
import cities from '../../src/cities.json';

const CONFIRMATION_RADIUS_METERS = 150;
const CITY_RADIUS_METERS = 25_000;

function readDataFile(fileName) {
  return JSON.parse(readFileSync(join(process.env.DATA_DIRECTORY, fileName), 'utf8'));
}

/** The spaces make `includes` match whole words only. */
function createPaddedName(name) {
  return ` ${normalizeName(name)} `;
}

/** Pairs each sight with the listings in its city whose name contains one of the sight's names. */
function matchListings(city, listings) {
  const cityListings = filterByRadius(listings, city, CITY_RADIUS_METERS).map((listing) => ({
    ...listing,
    paddedName: createPaddedName(listing.name),
  }));
  return city.sights.map((sight) => {
    const names = [...Object.values(sight.names), ...(sight.aliases ?? [])].map(createPaddedName);
    return {
      sight,
      listings: cityListings.filter(({ paddedName }) => names.some((name) => paddedName.includes(name))),
    };
  });
}

describe('sights, against Wikivoyage', () => {
  const allListings = readDataFile('wikivoyage-sights.json');
  const matches = cities.flatMap((city) => matchListings(city, allListings));
  const listedCount = matches.filter(({ listings }) => listings.length > 0).length;
  const confirmedCount = matches.filter(
    ({ sight, listings }) => filterByRadius(listings, sight, CONFIRMATION_RADIUS_METERS).length > 0,
  ).length;

  test('at least 230 sights are within 150 m of a listing with their name', () => {
    console.info(`${matches.length} sights, ${listedCount} listed, ${confirmedCount} confirmed`);
    expect(confirmedCount).toBeGreaterThanOrEqual(230);
  });

  test('at least 90% of the sights that have a listing are within 150 m of one', () => {
    expect(confirmedCount / listedCount).toBeGreaterThanOrEqual(0.9);
  });
});

describe('cities, against Natural Earth', () => {
  const referenceCities = readDataFile('cities.json');

  function hasReferenceCity(city) {
    const names = Object.values(city.names);
    return filterByRadius(referenceCities, city, CITY_RADIUS_METERS).some(
      (reference) =>
        reference.countryCode === city.countryCode &&
        Object.values(reference.names).some((name) => names.includes(name)),
    );
  }

  test('every city but Utrecht, which the data lacks, is within 25 km of one with its name and country', () => {
    expect(cities.filter((city) => !hasReferenceCity(city)).map((city) => city.slug)).toEqual(['utrecht']);
  });
});
