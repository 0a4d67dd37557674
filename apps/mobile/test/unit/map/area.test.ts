import { getDistanceMeters } from '@tour-guide/geo';
import fc from 'fast-check';
import { createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { createNearbyRequest, getSearchRadiusMeters, selectSightsInArea } from '../../../src/domain/area';
import { createRegion } from '../../../src/domain/mapRegion';

const AREA = { center: createCoordinatesAt([0, 0]), radiusMeters: 1_500 };

describe('createNearbyRequest', () => {
  test('keeps only the rounded coordinates of the center', () => {
    const center = { lat: -33.856784, lng: 151.215297, accuracyMeters: 5 };

    expect(createNearbyRequest({ center, radiusMeters: 1_500 }, 'fr')).toEqual({
      lat: -33.857,
      lng: 151.215,
      radius: 1_500,
      limit: 40,
      language: 'fr',
    });
  });

  test('sends at most 3 decimals, within 80 m of any center', () => {
    const centerArbitrary = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(centerArbitrary, (center) => {
        const request = createNearbyRequest({ center, radiusMeters: 1_500 }, 'en');

        expect(`${request.lat} ${request.lng}`).toMatch(/^-?\d+(\.\d{1,3})? -?\d+(\.\d{1,3})?$/);
        expect(getDistanceMeters(center, request)).toBeLessThan(80);
      }),
      { seed: 1 },
    );
  });
});

describe('getSearchRadiusMeters', () => {
  test.each([
    [100, 1_500],
    [2_900, 1_500],
    [3_100, 3_000],
    [9_000, 5_000],
    [500_000, 10_000],
  ])('with a visible radius of %d m returns %d', (visibleRadiusMeters, expectedRadiusMeters) => {
    expect(getSearchRadiusMeters(createRegion(AREA.center, visibleRadiusMeters))).toBe(expectedRadiusMeters);
  });
});

describe('selectSightsInArea', () => {
  test('returns the sights within the radius, nearest first', () => {
    const sights = [
      createSightAt('Edge', [0, -1_499]),
      createSightAt('Outside', [0, 1_501]),
      createSightAt('Near', [10, 0]),
    ];

    expect(selectSightsInArea(sights, AREA).map(({ name }) => name)).toEqual(['Near', 'Edge']);
  });

  test('keeps the first copy of a sight, although a later one is nearer', () => {
    const sights = [
      createSightAt('New name', [0, 200], { id: 'osm:n1' }),
      createSightAt('Old name', [0, 100], { id: 'osm:n1' }),
    ];

    expect(selectSightsInArea(sights, AREA).map(({ name }) => name)).toEqual(['New name']);
  });
});
