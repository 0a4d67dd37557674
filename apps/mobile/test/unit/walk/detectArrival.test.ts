import fc from 'fast-check';
import { createFixAt, createSightAt, createSquareOutline } from '../../../dev/fixtures/walks';
import { detectArrival } from '../../../src/domain/walk/detectArrival';

function createTarget(name, offset, overrides = {}) {
  return { sight: createSightAt(name, offset), outline: null, isReached: false, ...overrides };
}

test.each([
  [29, 'Statue'],
  [31, undefined],
])('at %d m from a point, detects %s', (distanceMeters, expectedName) => {
  expect(detectArrival(createFixAt([distanceMeters, 0]), [createTarget('Statue', [0, 0])])?.name).toBe(
    expectedName,
  );
});

test.each([
  [50, 'Statue'],
  [51, undefined],
  [-1, undefined],
  [null, undefined],
])('with accuracyMeters %s, detects %s', (accuracyMeters, expectedName) => {
  expect(detectArrival(createFixAt([0, 0], accuracyMeters), [createTarget('Statue', [0, 0])])?.name).toBe(
    expectedName,
  );
});

test('detects an arrival inside an outline or within 30 m of it, and nowhere else', () => {
  const palace = createTarget('Palace', [0, 0], { outline: createSquareOutline([0, 0], 100.5) });
  const offsetArbitrary = fc.noBias(fc.integer({ min: -160, max: 160 }));

  fc.assert(
    fc.property(offsetArbitrary, offsetArbitrary, (east, north) => {
      const distanceMeters = Math.hypot(
        ...[east, north].map((offset) => Math.max(0, Math.abs(offset) - 100.5)),
      );

      expect(detectArrival(createFixAt([east, north]), [palace]) !== null).toBe(distanceMeters <= 30);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['empty', []],
  ['open', createSquareOutline([0, 0], 100).slice(0, 4)],
])('uses the point when the outline is %s', (_description, outline) => {
  expect(detectArrival(createFixAt([0, 20]), [createTarget('Palace', [0, 0], { outline })])?.name).toBe(
    'Palace',
  );
});

test('detects the nearer of two stops in range', () => {
  const targets = [createTarget('Church', [25, 0]), createTarget('Museum', [0, 10])];

  expect(detectArrival(createFixAt([0, 0]), targets)?.name).toBe('Museum');
});

test.each([
  [20, 'Statue'],
  [25, undefined],
])('inside a reached park and %d m from its statue, detects %s', (distanceMeters, expectedName) => {
  const park = createTarget('Park', [0, 0], { outline: createSquareOutline([0, 0], 300), isReached: true });
  const statue = createTarget('Statue', [100, distanceMeters]);

  expect(detectArrival(createFixAt([100, 0]), [park, statue])?.name).toBe(expectedName);
});

test('detects the second of two stops that share a coordinate', () => {
  const targets = [createTarget('Church', [0, 28], { isReached: true }), createTarget('Crypt', [0, 28])];

  expect(detectArrival(createFixAt([0, 0]), targets)?.name).toBe('Crypt');
});
