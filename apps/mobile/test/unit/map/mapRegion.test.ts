import { wrapLongitude } from '@tour-guide/geo';
import fc from 'fast-check';
import { createEnclosingRegion, createRegion } from '../../../src/domain/mapRegion';
import { nearbyPointsArbitrary } from '../../support/nearbyPointsArbitrary';

test.each([
  { lat: 0, expectedLngDelta: 0.027 },
  { lat: -60, expectedLngDelta: 0.054 },
  { lat: 90, expectedLngDelta: 180 },
])(
  'a radius of 1,500 m at latitude $lat spans $expectedLngDelta degrees of longitude',
  ({ lat, expectedLngDelta }) => {
    expect(createRegion({ lat, lng: 10 }, 1_500)).toEqual({
      lat,
      lng: 10,
      latDelta: expect.closeTo(0.027, 4),
      lngDelta: expect.closeTo(expectedLngDelta, 4),
    });
  },
);

test('the enclosing region of one point is 100 m high', () => {
  expect(createEnclosingRegion([{ lat: 41.9, lng: 12.48 }]).latDelta).toBeCloseTo(0.0009, 5);
});

test('the enclosing region of points on both sides of the antimeridian is centered between them', () => {
  const region = createEnclosingRegion([
    { lat: -16.8, lng: 179.99 },
    { lat: -16.8, lng: -179.97 },
  ]);

  expect(region.lng).toBeCloseTo(-179.99, 5);
  expect(region.lngDelta).toBeLessThan(0.1);
});

test('the enclosing region contains every point', () => {
  fc.assert(
    fc.property(nearbyPointsArbitrary, (points) => {
      const region = createEnclosingRegion(points);

      for (const { lat, lng } of points) {
        expect(Math.abs(lat - region.lat)).toBeLessThan(region.latDelta / 2);
        expect(Math.abs(wrapLongitude(lng - region.lng))).toBeLessThan(region.lngDelta / 2);
      }
    }),
    { seed: 1 },
  );
});
