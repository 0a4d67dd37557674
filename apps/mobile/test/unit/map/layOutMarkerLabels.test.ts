import { createSightAt } from '../../../dev/fixtures/walks';
import { layOutMarkerLabels } from '../../../src/domain/layOutMarkerLabels';
import { createRegion } from '../../../src/domain/mapRegion';

/** One point is one meter. The sights are in descending order of prominence. */
function layOutLabels(...positions: [east: number, north: number][]) {
  const sights = positions.map((position, index) =>
    createSightAt(`A sight with the long name ${index}`, position, { prominence: 1 - index / 10 }),
  );
  const offsetsById = layOutMarkerLabels(sights, createRegion(createSightAt('Center', [0, 0]), 200), 400);
  return sights.map(({ id }) => offsetsById.get(id));
}

const BELOW = { x: 0, y: 37 };

test('labels the three most prominent markers in view', () => {
  const offsets = layOutLabels([500, 0], [0, 150], [0, 50], [0, -50], [0, -150]);

  expect(offsets).toEqual([undefined, BELOW, BELOW, BELOW, undefined]);
});

test('puts a label above its marker when another marker is below', () => {
  expect(layOutLabels([0, 0], [0, -50])).toEqual([{ x: 0, y: -37 }, BELOW]);
});

test('moves a label inward at the edge of the map', () => {
  expect(layOutLabels([-180, 0])).toEqual([{ x: 71, y: 37 }]);
});

test('moves a label aside when markers are above and below it', () => {
  expect(layOutLabels([0, 0], [-60, 40], [-60, -40]).at(0)).toEqual({ x: 71, y: 37 });
});

test('omits a label that would cover another one on every side', () => {
  expect(layOutLabels([0, 0], [50, 0], [-50, 0])).toEqual([BELOW, { x: 0, y: -37 }, undefined]);
});
