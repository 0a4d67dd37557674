import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findNearestPathPoint,
  getDistanceAlongPathMeters,
  getDistanceMeters,
  getOutlineDistanceMeters,
  getPathLengthMeters,
  simplifyPath,
  toCoordinates,
} from '../src';

/** 111 m east, then 111 m north. */
const CORNER = [
  [0, 0],
  [0.001, 0],
  [0.001, 0.001],
];
const SQUARE = [...CORNER, [0, 0.001], [0, 0]];
const ANTIMERIDIAN_SQUARE = [
  [179.999, 0],
  [-179.999, 0],
  [-179.999, 0.002],
  [179.999, 0.002],
  [179.999, 0],
];

const positionArbitrary = fc
  .tuple(fc.nat(1_000), fc.nat(1_000))
  .map(([x, y]) => [13 + x / 1e5, 52 + y / 1e5]);
const pathArbitrary = fc.array(positionArbitrary, { minLength: 1, maxLength: 30 });

test('finds the nearest point between two positions', () => {
  expect(findNearestPathPoint(CORNER, { lat: 0.0005, lng: 0.0012 })).toEqual({
    point: { lat: expect.closeTo(0.0005, 8), lng: expect.closeTo(0.001, 8) },
    distanceMeters: expect.closeTo(22.24),
    segmentIndex: 1,
  });
});

test('finds a point that is no farther than any position of the path', () => {
  fc.assert(
    fc.property(pathArbitrary, positionArbitrary.map(toCoordinates), (path, target) => {
      const distances = path.map((position) => getDistanceMeters(target, toCoordinates(position)));

      expect(findNearestPathPoint(path, target).distanceMeters).toBeLessThan(Math.min(...distances) + 0.1);
    }),
    { seed: 1 },
  );
});

test('measures the length of a path', () => {
  expect(getPathLengthMeters(CORNER)).toBeCloseTo(222.39);
});

test('measures along a path to its nearest point', () => {
  const nearest = findNearestPathPoint(CORNER, { lat: 0.0005, lng: 0.0012 });

  expect(getDistanceAlongPathMeters(CORNER, nearest)).toBeCloseTo(166.79);
});

test('keeps a simplified path within the tolerance of every position', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const simplifiedPath = simplifyPath(path, 200);

      for (const position of path) {
        expect(findNearestPathPoint(simplifiedPath, toCoordinates(position)).distanceMeters).toBeLessThan(
          200.1,
        );
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ['inside it', SQUARE, { lat: 0.0005, lng: 0.0005 }, 0],
  ['outside it', SQUARE, { lat: 0.0005, lng: -0.001 }, 111],
  ['inside an open one', SQUARE.slice(0, -1), { lat: 0.0005, lng: 0.0001 }, 0],
  ['inside one across the antimeridian', ANTIMERIDIAN_SQUARE, { lat: 0.001, lng: -180 }, 0],
  ['outside one across the antimeridian', ANTIMERIDIAN_SQUARE, { lat: 0.001, lng: 179.998 }, 111],
  ['outside an empty one', [], { lat: 0, lng: 0 }, Infinity],
])('measures the distance to an outline from %s', (_title, outline, point, expectedMeters) => {
  expect(Math.round(getOutlineDistanceMeters(outline, point))).toBe(expectedMeters);
});
