import { WALK_PACES } from '@tour-guide/contracts';
import { getDistanceMeters, getPathLengthMeters } from '@tour-guide/geo';
import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPlaceRow, getPosition } from '../catalog/catalogFixtures';
import { findGridPath, startFakeValhalla } from '../support/routing/startFakeValhalla';
import { createOutline, createSight, getStopNames, isAt, useWalkPlanner } from './useWalkPlanner';

const { importPlaces, planWalk } = await useWalkPlanner();

const NEAR = createSight('Near', 100);
const PALACE = createSight('Palace', 300);
const FAR = createSight('Far', 500);

/** Starts a router on which `findPalaceEdges` gives the ways around PALACE. */
function startPalaceRouter(findPalaceEdges) {
  return startFakeValhalla({
    findEdges: (point, radiusMeters) => (isAt(point, PALACE) ? findPalaceEdges(radiusMeters) : [point]),
  });
}

test('measures each leg along its path, and ends a round trip with a leg back', async () => {
  const sights = [createSight('Gate', 300, 200), createSight('Mill', 500, 200)];
  await importPlaces(sights);

  const plan = await planWalk(
    { isRoundTrip: true, stopIds: sights.map(({ id }) => id) },
    await startFakeValhalla(),
  );

  expect(plan).toMatchObject({
    isRouted: true,
    durationSeconds: 1_480,
    legs: [
      { distanceMeters: 500, durationSeconds: 400 },
      { distanceMeters: 200, durationSeconds: 160 },
      { distanceMeters: 700, durationSeconds: 560 },
    ],
  });
});

test('leaves out a near sight to which the only path is too long', async () => {
  await importPlaces([NEAR, PALACE, FAR]);
  const bridge = getPosition(300, 3_000);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (isAt(from, PALACE) || isAt(to, PALACE) ? [from, bridge, to] : [from, to]),
  });

  expect(getStopNames(await planWalk({}, valhalla))).toEqual(['Near', 'Far']);
});

test.each([
  ['no path', () => null],
  ['only a ferry', (from, to) => [{ ...from, isFerry: true }, to]],
])('leaves out a sight to which there is %s', async (_description, findPalacePath) => {
  await importPlaces([NEAR, PALACE, FAR]);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (isAt(to, PALACE) ? findPalacePath(from, to) : [from, to]),
  });

  expect(getStopNames(await planWalk({}, valhalla))).toEqual(['Near', 'Far']);
});

test('does not suggest a sight to which it found no path', async () => {
  await importPlaces([NEAR, PALACE, FAR]);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (isAt(to, PALACE) ? null : [from, to]),
  });

  expect((await planWalk({}, valhalla)).suggestions).toEqual([]);
});

test('reports an added sight to which there is no path', async () => {
  await importPlaces([NEAR, PALACE, FAR]);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (isAt(to, PALACE) ? null : [from, to]),
  });

  const plan = await planWalk({ stopIds: [NEAR.id, FAR.id], includedPlaceIds: [PALACE.id] }, valhalla);

  expect(plan.omittedPlaceIds).toEqual([PALACE.id]);
});

test.each([
  ['is 80 m away', getPosition(300, 80)],
  ['is private', { ...PALACE, isPrivate: true }],
  ['is a private driveway with a name', { ...PALACE, isPrivate: true, isDriveway: true, name: 'Auffahrt' }],
  ['is a tunnel', { ...PALACE, isTunnel: true }],
  ['is cut off from the others', { ...PALACE, reachableNodeCount: 5 }],
])('leaves out a sight whose only way %s', async (_description, edge) => {
  await importPlaces([NEAR, PALACE, FAR]);

  expect(getStopNames(await planWalk({}, await startPalaceRouter(() => [edge])))).toEqual(['Near', 'Far']);
});

test('leaves out a summit although a path leads there', async () => {
  await importPlaces([
    NEAR,
    FAR,
    createSight('Summit', 300, 0, { category: 'nature', facts: [{ name: 'elevation', value: '1713 m' }] }),
  ]);

  expect(getStopNames(await planWalk({}, await startFakeValhalla()))).toEqual(['Near', 'Far']);
});

test('arrives on a named street that is closed to cars', async () => {
  await importPlaces([NEAR, PALACE]);
  const valhalla = await startPalaceRouter(() => [{ ...PALACE, isPrivate: true, name: 'Schlossgasse' }]);

  expect(getStopNames(await planWalk({}, valhalla))).toEqual(['Near', 'Palace']);
});

test('views a landmark from the public way in front of its private grounds', async () => {
  await importPlaces([NEAR, { ...PALACE, prominence: 0.9 }]);
  const driveway = { ...PALACE, isPrivate: true };
  const valhalla = await startPalaceRouter((radiusMeters) =>
    radiusMeters < 70 ? [driveway] : [driveway, getPosition(300, 70)],
  );

  const { stops } = await planWalk({}, valhalla);

  expect(getDistanceMeters(stops[1].arrivalPoint, PALACE)).toBeCloseTo(70, 0);
});

test('views a landmark from the street, not from a slightly nearer path at the edge of its grounds', async () => {
  await importPlaces([NEAR, { ...PALACE, prominence: 0.9 }]);
  const path = getPosition(300, -85);
  const street = { ...getPosition(300, 95), name: 'Schlossallee' };
  const valhalla = await startPalaceRouter((radiusMeters) => (radiusMeters < 95 ? [path] : [path, street]));

  const { stops } = await planWalk({}, valhalla);

  expect(getDistanceMeters(stops[1].arrivalPoint, street)).toBeCloseTo(0, 0);
});

test('stops in front of a building in place of walking into its courtyard and back', async () => {
  await importPlaces([NEAR, { ...PALACE, outline: createOutline(300, 60) }, FAR]);
  const gateway = getPosition(300, 40);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (isAt(from, PALACE) || isAt(to, PALACE) ? [from, gateway, to] : [from, to]),
  });

  const { stops } = await planWalk({}, valhalla);

  expect(getDistanceMeters(stops[1].arrivalPoint, gateway)).toBeCloseTo(0, 0);
});

test('asks for step-free ways in every request when the user avoids stairs', async () => {
  await importPlaces([NEAR, FAR]);
  const valhalla = await startFakeValhalla();

  await planWalk({ shouldAvoidStairs: true }, valhalla);

  expect(uniq(valhalla.requests.map(({ body }) => body.costing_options.pedestrian.type))).toEqual([
    'wheelchair',
  ]);
});

test('plans with a penalty on stairs when no step-free path leaves the start', async () => {
  await importPlaces([NEAR, FAR]);
  const valhalla = await startFakeValhalla({ hasStepFreePaths: false });

  const plan = await planWalk({ shouldAvoidStairs: true }, valhalla);

  expect(plan).toMatchObject({ isRouted: true, failure: null });
  expect(valhalla.requests.at(-1).body.costing_options.pedestrian.step_penalty).toBe(1_800);
});

test("routes the largest plan within a stock server's limit of 50 locations", async () => {
  await importPlaces(createPlaceRow('Statue', 150, 30));

  const { isRouted, stops } = await planWalk({ durationMinutes: 240 }, await startFakeValhalla());

  expect([isRouted, stops.length]).toEqual([true, 30]);
});

const offset = fc.noBias(fc.integer({ min: -600, max: 600 }));
const RANDOM_TOWNS = fc.sample(
  fc.record({
    offsets: fc.array(fc.tuple(offset, offset), { minLength: 40, maxLength: 60 }),
    durationMinutes: fc.constantFrom(30, 60, 120),
    isRoundTrip: fc.boolean(),
    pace: fc.constantFrom(...WALK_PACES),
  }),
  { seed: 1, numRuns: 12 },
);

test.each(RANDOM_TOWNS)(
  'fills 80 to 103% of the duration in random town %# with one bridge',
  async ({ offsets, ...options }) => {
    await importPlaces(offsets.map(([north, east], index) => createSight(`Sight ${index}`, north, east)));
    const bridge = getPosition(100, 500);
    const valhalla = await startFakeValhalla({
      findPath: (from, to) =>
        from.lat > bridge.lat === to.lat > bridge.lat ? findGridPath(from, to) : [from, bridge, to],
    });

    const { legs, stops } = await planWalk(options, valhalla);

    const walkingSeconds =
      sumBy(legs, ({ path }) => getPathLengthMeters(path)) / (options.pace === 'normal' ? 1.25 : 0.9);
    const share = (walkingSeconds + 180 * stops.length) / (60 * options.durationMinutes);
    expect(share).toBeGreaterThanOrEqual(0.8);
    expect(share).toBeLessThanOrEqual(1.03);
  },
);
