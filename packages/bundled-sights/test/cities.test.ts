import { categorySchema, coordinatesSchema, LANGUAGES, placeIdSchema } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { getBundledRecords, listBundledCities, localizeNames } from '../src';
import cities from '../src/cities.json';

const textSchema = z.string().regex(/^\S+( \S+)*$/);
const namesSchema = z.strictObject({
  local: textSchema,
  ...Object.fromEntries(LANGUAGES.map((language) => [language, textSchema.optional()])),
});
const entrySchema = z.strictObject({
  slug: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  names: namesSchema,
  aliases: z.array(textSchema).optional(),
  ...coordinatesSchema.shape,
  wikipediaTitle: textSchema,
});
const sightSchema = entrySchema.extend({
  category: categorySchema.exclude(['settlement']),
  prominence: z.number().gt(0).lt(1),
});
const citySchema = entrySchema.extend({
  regionNames: z.array(textSchema).optional(),
  country: namesSchema,
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  sights: z.array(sightSchema).min(10),
});

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('cities.json matches its schema', () => {
  expect(z.array(citySchema).min(40).safeParse(cities).error).toBeUndefined();
});

test('every id is a valid place id', () => {
  expect(getBundledRecords().filter(({ id }) => !placeIdSchema.safeParse(id).success)).toEqual([]);
});

test.each(['id', 'wikipediaTitle'])('no two records share their %s', (field) => {
  expect(findDuplicates(getBundledRecords().map((record) => record[field]))).toEqual([]);
});

test('every record has a name in Latin script', () => {
  const names = getBundledRecords().map((record) => localizeNames(record.names, 'en').name);

  expect(names.filter((name) => !/^\p{Script=Latin}/u.test(name))).toEqual([]);
});

test.each([
  ['zh', /^\p{Script=Han}/u],
  ['ja', /^[\p{Script=Han}\p{Script=Katakana}]/u],
  ['ko', /^\p{Script=Hangul}/u],
])('every city and country has a name in the script of %s', (language, scriptPattern) => {
  const names = listBundledCities(language).flatMap((city) => [city.name, city.address]);

  expect(names.filter((name) => !scriptPattern.test(name))).toEqual([]);
});

describe.each(cities)('$slug', (city) => {
  const distancesMeters = city.sights.map((sight) => getDistanceMeters(city, sight));

  test('has most sights within 1,500 m of its center', () => {
    const nearbyCount = distancesMeters.filter((distance) => distance <= 1_500).length;

    expect(nearbyCount / city.sights.length).toBeGreaterThan(0.5);
  });

  test('has no sight more than 15 km from its center', () => {
    expect(Math.max(...distancesMeters)).toBeLessThan(15_000);
  });
});
