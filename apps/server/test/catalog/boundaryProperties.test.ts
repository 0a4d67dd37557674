import { containsPosition } from '@tour-guide/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { subdivideBoundary } from '../../src/catalog/writer/subdivideBoundary';
import { containsPoint } from '../../src/commands/osm-import/geometry/measurements';
import { RingIndex } from '../../src/commands/osm-import/geometry/RingIndex';

const BOX = { west: -1, south: -1, east: 2, north: 2 };

const degreesArbitrary = fc.noBias(fc.nat(1_000_000)).map((microdegrees) => microdegrees / 1e6);
const positionArbitrary = fc.tuple(degreesArbitrary, degreesArbitrary);
/** The rings intersect themselves and each other. */
const ringsArbitrary = fc.array(
  fc
    .array(positionArbitrary, { minLength: 3, maxLength: 150, size: 'max' })
    .map((ring) => [...ring, ring[0]]),
  { minLength: 1, maxLength: 3 },
);

test('a RingIndex contains the same points as its rings', () => {
  fc.assert(
    fc.property(ringsArbitrary, positionArbitrary, (rings, [lng, lat]) => {
      expect(new RingIndex(rings).containsPoint({ lat, lng })).toBe(containsPosition(rings, [lng, lat]));
    }),
    { seed: 1 },
  );
});

test("a boundary's parts contain the same points as the boundary", () => {
  fc.assert(
    fc.property(ringsArbitrary, positionArbitrary, (rings, [lng, lat]) => {
      const part = subdivideBoundary({ box: BOX, rings }).find(({ box }) => containsPoint(box, { lat, lng }));

      expect(containsPosition(part.rings, [lng, lat])).toBe(containsPosition(rings, [lng, lat]));
    }),
    { seed: 1 },
  );
});
