import { CATEGORIES } from '@tour-guide/contracts';
import { expect, test } from 'vitest';
import { createPlaceRow, createSettlement, getPosition } from '../catalog/catalogFixtures';
import { createOutline, createSight, getStopNames, useWalkPlanner } from './useWalkPlanner';

const { importPlaces, planWalk } = await useWalkPlanner();

const NEAR = createSight('Near', 100);
const FAR = createSight('Far', 500);
const NEXT_TOWN = [
  createSight('Castle', -1_200, 0, { prominence: 0.9, city: { local: 'Talstadt' } }),
  createSight('Cathedral', -1_250, 0, { prominence: 0.9, city: { local: 'Talstadt' } }),
];

test('orders the stops for the least walking', async () => {
  await importPlaces([FAR, NEAR, createSight('Middle', 300)]);

  expect(getStopNames(await planWalk())).toEqual(['Near', 'Middle', 'Far']);
});

test.each([
  [{ durationMinutes: 30 }, 8],
  [{ durationMinutes: 30, stopDurationSeconds: 120 }, 11],
  [{ durationMinutes: 120 }, 30],
])('with %j, plans %d stops along a row of sights', async (options, expectedCount) => {
  await importPlaces(createPlaceRow('Statue', 40, 30));

  expect((await planWalk(options)).stops).toHaveLength(expectedCount);
});

test.each([
  [{}, 3],
  [{ isRoundTrip: true }, 2],
  [{ pace: 'relaxed' }, 2],
])('with %j, fits %d of three stops along 1 km into 30 minutes', async (options, expectedCount) => {
  await importPlaces([NEAR, FAR, createSight('Farthest', 1_000)]);

  expect((await planWalk({ durationMinutes: 30, ...options })).stops).toHaveLength(expectedCount);
});

test('prefers two landmarks to more minor sights in the other direction', async () => {
  const minorSights = CATEGORIES.slice(1, 8).map((category, index) =>
    createSight(category, -610 - 25 * index, 0, { category }),
  );
  const landmark = { prominence: 0.8 };
  await importPlaces([
    ...minorSights,
    createSight('Gate', 1_000, 0, landmark),
    createSight('Arch', 1_100, 0, landmark),
  ]);

  expect(getStopNames(await planWalk({ durationMinutes: 30 }))).toEqual(['Gate', 'Arch']);
});

test('prefers another category to a slightly more prominent second church', async () => {
  await importPlaces([
    createSight('Cathedral', 0, 0, { category: 'worship', prominence: 0.9 }),
    createSight('Church', 900, 0, { category: 'worship', prominence: 0.5 }),
    createSight('Market', -900, 0, { category: 'market', prominence: 0.47 }),
  ]);

  expect(getStopNames(await planWalk({ durationMinutes: 30 }))).toEqual(['Cathedral', 'Market']);
});

test('plans two minor stops when a landmark would leave no time for a second stop', async () => {
  await importPlaces([
    createSight('Well', 700),
    createSight('Cross', 800),
    createSight('Castle', -1_150, 0, { prominence: 1 }),
  ]);

  expect(getStopNames(await planWalk({ durationMinutes: 30 }))).toEqual(['Well', 'Cross']);
});

test('keeps to the interests', async () => {
  await importPlaces([NEAR, FAR, createSight('Park', 300, 0, { category: 'park' })]);

  expect(getStopNames(await planWalk({ interests: ['monument'] }))).toEqual(['Near', 'Far']);
});

test('finds the minor sights of an interest among more than a hundred others', async () => {
  const park = { category: 'park', prominence: 0.1 };
  await importPlaces([
    ...createPlaceRow('Statue', 120, 5),
    createSight('Garden', 1_500, 0, park),
    createSight('Grove', 1_600, 0, park),
  ]);

  expect(getStopNames(await planWalk({ interests: ['park'] }))).toEqual(['Garden', 'Grove']);
});

test('never plans a settlement as a stop', async () => {
  await importPlaces([NEAR, FAR, createSettlement('Lindau', getPosition(300))]);

  expect(getStopNames(await planWalk())).toEqual(['Near', 'Far']);
});

test('plans one stop for a building and the sight inside it', async () => {
  const parliament = createSight('Parliament', 300, 0, { prominence: 0.9, outline: createOutline(300, 100) });
  await importPlaces([NEAR, parliament, createSight('Dome', 340)]);

  expect(getStopNames(await planWalk())).toEqual(['Near', 'Parliament']);
});

test.each([
  ['theater', ['Near', 'Casino']],
  ['museum', ['Near', 'Casino', 'Other']],
])(
  'with a %s mapped as a point 40 m from an indoor sight, the stops are %j',
  async (category, expectedNames) => {
    const casino = createSight('Casino', 300, 0, { category: 'building', prominence: 0.7 });
    await importPlaces([NEAR, casino, createSight('Other', 340, 0, { category })]);

    expect(getStopNames(await planWalk())).toEqual(expectedNames);
  },
);

test('plans a stop each for a park and the statue inside it', async () => {
  const park = createSight('Park', 300, 0, { category: 'park', outline: createOutline(300, 100) });
  await importPlaces([park, createSight('Statue', 340)]);

  expect(getStopNames(await planWalk())).toEqual(['Park', 'Statue']);
});

test('plans one stop for two sights side by side', async () => {
  await importPlaces([NEAR, FAR, createSight('Pedestal', 505, 0, { prominence: 0.1 })]);

  expect(getStopNames(await planWalk())).toEqual(['Near', 'Far']);
});

test("starts with the village although the next town's landmarks score higher", async () => {
  await importPlaces([NEAR, createSight('Chapel', -100), ...NEXT_TOWN]);

  expect(getStopNames(await planWalk({ durationMinutes: 38 }))).toEqual(['Near', 'Chapel', 'Castle']);
});

test('starts a round trip with the village, not with the distant farm', async () => {
  const villageSights = [createSight('Chapel', 50, 80), createSight('Museum', -40, 40)];
  await importPlaces([...villageSights, createSight('Farm', 1_300, -500)]);

  const plan = await planWalk({ durationMinutes: 120, isRoundTrip: true });

  expect(getStopNames(plan)).toEqual(['Museum', 'Chapel', 'Farm']);
});

test('keeps a round trip from a village out of the next town', async () => {
  await importPlaces([NEAR, FAR, ...NEXT_TOWN]);

  const plan = await planWalk({ durationMinutes: 120, isRoundTrip: true });

  expect(getStopNames(plan).sort()).toEqual(['Far', 'Near']);
});

test('does not lead from a village to a sight 3 km away', async () => {
  await importPlaces([NEAR, FAR, createSight('Farm', 3_000)]);

  expect(getStopNames(await planWalk({ durationMinutes: 120 }))).toEqual(['Near', 'Far']);
});

test('marks a stop that is closed indefinitely', async () => {
  await importPlaces([NEAR, { ...FAR, visitorTags: { openingHours: 'off' } }]);

  expect((await planWalk()).stops.map((stop) => stop.isClosedIndefinitely)).toEqual([false, true]);
});

test('names a stop in the requested language', async () => {
  await importPlaces([NEAR, { ...FAR, names: { local: 'Far', fr: 'Loin' } }]);

  expect(getStopNames(await planWalk({ language: 'fr' }))).toEqual(['Near', 'Loin']);
});

test('plans on the bundled sights where nothing is imported', async () => {
  const { stops } = await planWalk({ start: { lat: 41.89, lng: 12.492 } });

  expect(stops.map(({ place }) => place.id)).toContain('bundled:rome-colosseum');
});

test.each([
  ['too-few-sights', [NEAR, createSight('Remote', 9_000)], {}],
  ['too-few-matches', [NEAR, FAR], { interests: ['park'] }],
  ['too-little-time', [createSight('North', 2_000), createSight('South', -2_000)], {}],
])('reports %s', async (failure, sights, options) => {
  await importPlaces(sights);

  expect(await planWalk(options)).toMatchObject({ stops: [], legs: [], durationSeconds: 0, failure });
});
