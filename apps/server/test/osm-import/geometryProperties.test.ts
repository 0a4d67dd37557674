import { containsPosition, unwrapLongitude } from '@tour-guide/geo';
import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildOutline } from '../../src/commands/osm-import/geometry/buildOutline';
import { findMarker } from '../../src/commands/osm-import/geometry/findMarker';
import { joinPaths } from '../../src/commands/osm-import/geometry/joinPaths';
import { IdIndex } from '../../src/commands/osm-import/map-objects/IdIndex';

const OPTIONS = { seed: 1 };

/** A star-shaped ring, which is often concave and never intersects itself. */
const ringArbitrary = fc
  .record({
    lng: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constant(180)),
    lat: fc.integer({ min: -85, max: 85 }),
    radii: fc.array(fc.integer({ min: 10, max: 1_000 }), { minLength: 4, maxLength: 300, size: 'max' }),
  })
  .map(({ lng, lat, radii }) => {
    const positions = radii.map((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      return [lng + (radius / 1e5) * Math.cos(angle), lat + (radius / 1e5) * Math.sin(angle)];
    });
    return [...positions, positions[0]];
  });

test('puts the marker inside any polygon', () => {
  fc.assert(
    fc.property(ringArbitrary, (ring) => {
      const { lat, lng } = findMarker({ polygons: [[ring]], lines: [] });

      expect(containsPosition([ring], [unwrapLongitude(lng, ring[0][0]), lat])).toBe(true);
    }),
    OPTIONS,
  );
});

test('simplifies any ring to a closed outline of at most 100 positions', () => {
  fc.assert(
    fc.property(ringArbitrary, (ring) => {
      const outline = buildOutline({ polygons: [[ring]], lines: [] });
      fc.pre(outline !== null);

      expect(outline.length).toBeLessThanOrEqual(100);
      expect(outline.at(-1)).toEqual(outline[0]);
    }),
    OPTIONS,
  );
});

test('joins the pieces of a ring in any order and direction', () => {
  const pieces = chunk(range(30), 3).map((nodeIds) => [...nodeIds, (nodeIds[2] + 1) % 30]);
  const reversalsArbitrary = fc.array(fc.boolean(), { minLength: 10 });
  fc.assert(
    fc.property(fc.shuffledSubarray(pieces, { minLength: 10 }), reversalsArbitrary, (paths, reversals) => {
      const [ring, ...otherPaths] = joinPaths(
        paths.map((path, index) => (reversals[index] ? path.toReversed() : path)),
      );

      expect(otherPaths).toEqual([]);
      expect(ring.at(-1)).toBe(ring[0]);
      expect(ring.slice(1).sort((first, second) => first - second)).toEqual(range(30));
    }),
    OPTIONS,
  );
});

test('finds in an IdIndex the same ids as in a Set', () => {
  const idsArbitrary = fc.array(fc.integer({ min: -5, max: 40 }), { maxLength: 40 });
  fc.assert(
    fc.property(idsArbitrary, idsArbitrary, (ids, queries) => {
      const index = new IdIndex([ids]);

      expect(queries.filter((id) => index.findIndex(id) !== -1)).toEqual(
        queries.filter((id) => ids.includes(id)),
      );
    }),
    OPTIONS,
  );
});
