import fc from 'fast-check';
import { createSampleSight } from '../../../dev/fixtures/sights';
import { createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { createEnclosingRegion, createRegion, WORLD_REGION } from '../../../src/domain/mapRegion';
import { canSeparateByZooming, SightClusterIndex } from '../../../src/domain/SightClusterIndex';
import { nearbyPointsArbitrary } from '../../support/nearbyPointsArbitrary';

const MAP_WIDTH_POINTS = 360;
const SIGHTS = [
  createSightAt('Plaque', [0, 0], { prominence: 0.1 }),
  createSightAt('Cathedral', [50, 0], { prominence: 0.9 }),
  createSightAt('Bridge', [0, 1_000], { prominence: 0.5 }),
];

const sightsArbitrary = nearbyPointsArbitrary.map((points) =>
  points.map((point, index) => createSampleSight({ ...point, id: `osm:n${index}`, name: `Sight ${index}` })),
);

function getClusterNames(sights, region) {
  const clusters = new SightClusterIndex(sights).getClusters(region, MAP_WIDTH_POINTS);
  return clusters.map((cluster) => cluster.map(({ name }) => name));
}

test('clusters neighboring sights, the most prominent first', () => {
  expect(getClusterNames(SIGHTS, createRegion(createCoordinatesAt([0, 0]), 1_500))).toEqual([
    ['Bridge'],
    ['Cathedral', 'Plaque'],
  ]);
});

test('makes one cluster of a town on the world map', () => {
  expect(getClusterNames(SIGHTS, WORLD_REGION)).toEqual([['Cathedral', 'Bridge', 'Plaque']]);
});

test('leaves out sights far outside the region', () => {
  expect(getClusterNames(SIGHTS, createRegion(createCoordinatesAt([0, 0]), 100))).toEqual([
    ['Cathedral'],
    ['Plaque'],
  ]);
});

test('keeps sights with one coordinate in one cluster at any zoom', () => {
  const sights = [createSightAt('Gate', [0, 0]), createSightAt('Museum', [0, 0])];

  expect(getClusterNames(sights, createRegion(sights[0], 1))).toEqual([['Gate', 'Museum']]);
});

test('puts each sight of the region into exactly one cluster', () => {
  fc.assert(
    fc.property(sightsArbitrary, (sights) => {
      const names = getClusterNames(sights, createEnclosingRegion(sights)).flat();

      expect(names.sort()).toEqual(sights.map(({ name }) => name).sort());
    }),
    { seed: 1 },
  );
});

test('does not depend on the order of the sights', () => {
  fc.assert(
    fc.property(sightsArbitrary, (sights) => {
      const region = createEnclosingRegion(sights);

      expect(getClusterNames([...sights].reverse(), region)).toEqual(getClusterNames(sights, region));
    }),
    { seed: 1 },
  );
});

test('splits sights in their enclosing region whenever canSeparateByZooming is true', () => {
  const metersArbitrary = fc.integer({ min: -40, max: 40 });
  const offsetsArbitrary = fc.array(fc.tuple(metersArbitrary, metersArbitrary), {
    minLength: 2,
    maxLength: 4,
  });

  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const sights = offsets.map((offset, index) => createSightAt(`Sight ${index}`, offset));
      fc.pre(canSeparateByZooming(sights));

      expect(getClusterNames(sights, createEnclosingRegion(sights)).length).toBeGreaterThan(1);
    }),
    { seed: 1 },
  );
});
