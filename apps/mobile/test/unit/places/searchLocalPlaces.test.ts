import { listBundledCities } from '@tour-guide/bundled-sights';
import { LANGUAGES } from '@tour-guide/contracts';
import { searchLocalPlaces } from '../../../src/state/places/searchLocalPlaces';

const SAVED_SIGHT = {
  id: 'osm:n1',
  name: 'Crane Tower',
  localName: 'Kranturm',
  lat: 50,
  lng: 10,
  category: 'museum',
  address: 'Markt 3, Lindau',
  prominence: 0.2,
};

function searchIds(query, request = {}) {
  return searchLocalPlaces({ query, language: 'en', ...request }, [SAVED_SIGHT]).map(({ id }) => id);
}

test.each(['crane', 'kranturm', 'krantrum', 'crane tower lindau', 'museums near me'])(
  '%s finds a saved sight',
  (query) => {
    expect(searchIds(query, { locationBias: SAVED_SIGHT })[0]).toBe('osm:n1');
  },
);

test.each([
  ['羅馬', 'bundled:rome'],
  ['Pris', 'bundled:paris'],
  ['London, UK', 'bundled:london'],
  ['San Francisco, CA', 'bundled:san-francisco'],
  ['la pedrera', 'bundled:barcelona-casa-mila'],
  ['pantheon paris', 'bundled:paris-pantheon'],
  ['パリのパンテオン', 'bundled:paris-pantheon'],
  ['罗马万神殿', 'bundled:rome-pantheon'],
])('%s finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each(LANGUAGES)('puts every bundled city first for its name in %s', (language) => {
  expect(listBundledCities(language).filter((city) => searchIds(city.name)[0] !== city.id)).toEqual([]);
});

test('returns a sight that is both saved and bundled once, at its saved position', () => {
  const savedCopy = { ...SAVED_SIGHT, id: 'bundled:rome-colosseum', name: 'Colosseum', lat: 41.8909 };

  expect(searchLocalPlaces({ query: 'colosseum', language: 'en' }, [savedCopy])).toMatchObject([
    { lat: 41.8909 },
  ]);
});
