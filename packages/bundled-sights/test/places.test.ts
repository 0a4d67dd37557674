import { describe, expect, test } from 'vitest';
import { findBundledPlacesNearby, getBundledRecords, listBundledCities } from '../src';

const AT_COLOSSEUM = { lat: 41.8902, lng: 12.4922, radius: 1_500, limit: 40, language: 'en' };

function findNearbyNames(overrides) {
  return findBundledPlacesNearby({ ...AT_COLOSSEUM, ...overrides }).map((place) => place.name);
}

describe('findBundledPlacesNearby', () => {
  test('returns the sights within the radius, nearest first', () => {
    expect(findNearbyNames({ radius: 1_000 })).toEqual([
      'Colosseum',
      'Roman Forum',
      'Victor Emmanuel II Monument',
      'Basilica of Saint Mary Major',
    ]);
  });

  test('keeps the most prominent sights when there are more than the limit', () => {
    expect(findNearbyNames({ limit: 2 })).toEqual(['Colosseum', 'Trevi Fountain']);
  });

  test('does not return the city as a sight', () => {
    expect(findNearbyNames({ radius: 10_000 })).not.toContain('Rome');
  });

  test('returns nothing far from every city', () => {
    expect(findNearbyNames({ lat: 0, lng: 0 })).toEqual([]);
  });

  test('describes a sight in the requested language', () => {
    expect(findBundledPlacesNearby({ ...AT_COLOSSEUM, language: 'de' })[0]).toEqual({
      id: 'bundled:rome-colosseum',
      name: 'Kolosseum',
      localName: 'Colosseo',
      lat: 41.8902,
      lng: 12.4922,
      category: 'ruins',
      address: 'Rom',
      hasSource: true,
      prominence: 0.98,
    });
  });
});

test.each([
  ['bundled:rome-pantheon', 'Pantheon, Rome'],
  ['bundled:paris-pantheon', 'Panthéon'],
])('the record %s has its own article', (id, expectedTitle) => {
  expect(getBundledRecords().find((record) => record.id === id).wikipediaTitle).toBe(expectedTitle);
});

test('listBundledCities sorts by the alphabet of the language', () => {
  const names = listBundledCities('es').map((city) => city.name);

  expect(names.slice(0, 3)).toEqual(['Ámsterdam', 'Atenas', 'Bangkok']);
});
