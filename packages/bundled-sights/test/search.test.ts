import { LANGUAGES, placeSchema } from '@tour-guide/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBundledRecords, listBundledCities, localizeNames, searchBundledPlaces } from '../src';

function searchIds(query, locationBias?) {
  return searchBundledPlaces({ query, language: 'en', locationBias }).map((place) => place.id);
}

test.each(['Rome', 'roma', 'ROM', 'ローマ', 'ﾛｰﾏ', '罗马', '羅馬', '로마', 'Rome, Italy'])(
  'puts the city first for %j',
  (query) => {
    expect(searchIds(query)[0]).toBe('bundled:rome');
  },
);

test.each(LANGUAGES)('puts every city first for its name in %s', (language) => {
  expect(listBundledCities(language).filter((city) => searchIds(city.name)[0] !== city.id)).toEqual([]);
});

test.each([
  'sagrada familia',
  'Sagrada  Família ',
  'Sagrada Fami\u0301lia',
  'ｓａｇｒａｄａ',
  'SAGRADA-FAMILIA!',
])('ignores the case, accents, width and punctuation of %j', (query) => {
  expect(searchIds(query)).toEqual(['bundled:barcelona-sagrada-familia']);
});

test.each([
  ['the start of a word', 'brandenb', 'bundled:berlin-brandenburg-gate'],
  ['words in any order', 'gate brandenburg', 'bundled:berlin-brandenburg-gate'],
  ['a name without its apostrophe', 'doges palace', 'bundled:venice-doges-palace'],
  ['a name without its hyphen', 'kiyomizudera', 'bundled:kyoto-kiyomizu-dera'],
  ['a name without its space', '트레비분수', 'bundled:rome-trevi-fountain'],
  ['a name after an article', 'the louvre', 'bundled:paris-louvre-museum'],
  ['an alias', 'la pedrera', 'bundled:barcelona-casa-mila'],
  ['a substring in Chinese', '斗兽场', 'bundled:rome-colosseum'],
  ['a sight and its city', 'brandenburger tor berlin', 'bundled:berlin-brandenburg-gate'],
  ['one place of the same name by its city', 'pantheon paris', 'bundled:paris-pantheon'],
  ['a city joined to a sight', '罗马万神殿', 'bundled:rome-pantheon'],
  ['a city joined to a sight by a particle', 'パリのパンテオン', 'bundled:paris-pantheon'],
])('matches %s', (_description, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test.each(['%', '_', "'; --", '😀', '\0', 'olosseum', 'colosseum berlin'])(
  'finds nothing for %j',
  (query) => {
    expect(searchIds(query)).toEqual([]);
  },
);

test('puts the more prominent place of the same name first', () => {
  expect(searchIds('pantheon')[0]).toBe('bundled:rome-pantheon');
});

test('puts the place of the same name near locationBias first', () => {
  expect(searchIds('pantheon', { lat: 48.9, lng: 2.3 })[0]).toBe('bundled:paris-pantheon');
});

test('puts an exact name before a nearby partial match', () => {
  const munich = { lat: 48.1, lng: 11.6 };

  expect(searchIds('monaco', munich)[0]).toBe('bundled:monaco');
});

test('returns at most 20 results', () => {
  expect(searchIds('m')).toHaveLength(20);
});

test.each([
  ['a sight its city', 'colosseum', 'ローマ'],
  ['a city its country', 'rome', 'イタリア'],
])('gives %s as the address, in the requested language', (_description, query, expectedAddress) => {
  expect(searchBundledPlaces({ query, language: 'ja' })[0].address).toBe(expectedAddress);
});

test('finds any record by its name and city in any language', () => {
  const property = fc.property(
    fc.constantFrom(...getBundledRecords()),
    fc.constantFrom(...LANGUAGES),
    ({ id, names, city }, language) => {
      const query = `${localizeNames(names, language).name} ${localizeNames(city, language).name}`;
      expect(searchIds(query)).toContain(id);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('returns valid places for any query', () => {
  const property = fc.property(
    fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })),
    (query) => {
      expect(
        placeSchema.array().safeParse(searchBundledPlaces({ query, language: 'ko' })).error,
      ).toBeUndefined();
    },
  );

  fc.assert(property, { seed: 1 });
});
