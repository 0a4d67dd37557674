import {
  type Coordinates,
  getDistanceMeters,
  METERS_PER_DEGREE,
  toRadians,
  wrapLongitude,
} from '@tour-guide/geo';
import { clamp } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Circle, findCoveringCells, splitCell } from '../../src/wikimedia/fallback/gridCells';

function createDecimalArbitrary(limit: number) {
  return fc.integer({ min: -limit * 10_000, max: limit * 10_000 }).map((value) => value / 10_000);
}

const circleArbitrary = fc.record({
  lat: fc.oneof(createDecimalArbitrary(90), fc.constantFrom(-90, -89.95, 0, 89.95, 90)),
  lng: fc.oneof(createDecimalArbitrary(180), fc.constantFrom(-180, -179.999, 0, 179.999, 180)),
  radius: fc.integer({ min: 1, max: 10_000 }),
});

/** Moves from the center by fractions of the radius. */
function offsetCenter({ lat, lng, radius }: Circle, north: number, east: number): Coordinates {
  const degrees = radius / METERS_PER_DEGREE;
  return {
    lat: clamp(lat + north * degrees, -90, 90),
    lng: wrapLongitude(lng + east * Math.min(180, degrees / Math.cos(toRadians(lat)))),
  };
}

test.each([0, 1, 2])('covers every point of a circle with cells that were split %i times', (splitCount) => {
  const fractionArbitrary = createDecimalArbitrary(1);

  fc.assert(
    fc.property(circleArbitrary, fractionArbitrary, fractionArbitrary, (circle, north, east) => {
      const point = offsetCenter(circle, north, east);
      fc.pre(getDistanceMeters(circle, point) <= circle.radius);
      let cells = findCoveringCells(circle);
      for (let index = 0; index < splitCount; index++)
        cells = cells.flatMap((cell) => splitCell(cell, circle));

      expect(cells.some((cell) => getDistanceMeters(cell, point) <= cell.radius)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("covers a circle with at most 12 cells, each within geosearch's limits", () => {
  fc.assert(
    fc.property(circleArbitrary, (circle) => {
      const cells = findCoveringCells(circle);

      expect(cells.length).toBeLessThanOrEqual(12);
      expect(cells.filter(({ lng, radius }) => radius > 10_000 || Math.abs(lng) > 180)).toEqual([]);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
