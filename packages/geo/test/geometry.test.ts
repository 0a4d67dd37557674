import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  filterByRadius,
  getBearingDegrees,
  getBoundingBoxes,
  getDistanceMeters,
  roundCoordinates,
  sortByDistance,
  wrapLongitude,
} from '../src';

const ORIGIN = { lat: 0, lng: 0 };

function createDegreesArbitrary(limit) {
  return fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

const coordinatesArbitrary = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });

test.each([
  ['one degree of latitude', ORIGIN, { lat: 1, lng: 0 }, 111_195],
  ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  ['between antipodes', ORIGIN, { lat: 0, lng: 180 }, 20_015_114],
])('measures %s', (_title, from, to, expectedMeters) => {
  expect(Math.round(getDistanceMeters(from, to))).toBe(expectedMeters);
});

test.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: -1, lng: 0 }, 180],
  [{ lat: 0, lng: -1 }, 270],
])('the bearing from the origin to %j is %d degrees', (to, expectedDegrees) => {
  expect(getBearingDegrees(ORIGIN, to)).toBeCloseTo(expectedDegrees);
});

test.each([
  [190, -170],
  [-190, 170],
  [180, 180],
  [730, 10],
])('wraps longitude %d to %d', (lng, expectedLng) => {
  expect(wrapLongitude(lng)).toBe(expectedLng);
});

test('rounds both coordinates', () => {
  expect(roundCoordinates({ lat: 52.52549, lng: -13.40251 }, 3)).toEqual({ lat: 52.525, lng: -13.403 });
});

test('sorts the nearest point first', () => {
  const points = [
    { lat: 2, lng: 0 },
    { lat: 0, lng: -1 },
  ];

  expect(sortByDistance(points, ORIGIN)).toEqual([
    { lat: 0, lng: -1 },
    { lat: 2, lng: 0 },
  ]);
});

test('drops points outside the radius', () => {
  const points = [
    { lat: 0.01, lng: 0 },
    { lat: 0.02, lng: 0 },
  ];

  expect(filterByRadius(points, ORIGIN, 1_500)).toEqual([{ lat: 0.01, lng: 0 }]);
});

test('bounding boxes contain every point of the circle', () => {
  const offsetArbitrary = createDegreesArbitrary(0.2);
  fc.assert(
    fc.property(coordinatesArbitrary, offsetArbitrary, offsetArbitrary, (center, latOffset, lngOffset) => {
      const lat = Math.max(-90, Math.min(90, center.lat + latOffset));
      const lng = wrapLongitude(center.lng + lngOffset);

      const boxes = getBoundingBoxes(center, getDistanceMeters(center, { lat, lng }) + 0.01);

      expect(
        boxes.some((box) => box.south <= lat && lat <= box.north && box.west <= lng && lng <= box.east),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 5_000 },
  );
});
