import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CENTER, createStreet, getPosition } from '../catalog/catalogFixtures';
import { findGridPath, startFakeValhalla } from '../support/routing/startFakeValhalla';
import { createOutline, createSight, getStopNames, isAt, useWalkPlanner } from './useWalkPlanner';

const { importPlaces, planWalk } = await useWalkPlanner();

const RIGHT_CORNER = [
  [0, 0],
  [200, 0],
  [200, 200],
];

/** Returns the turns of a first leg through `points`, each of which is [metersNorth, metersEast, wayName]. */
async function findTurns(points, { sights = [], streets = [], language = 'en' } = {}) {
  const [north, east] = points.at(-1);
  const stops = [createSight('Gate', north, east), createSight('Mill', north, east + 50)];
  await importPlaces([...stops, ...sights], { streets });
  const path = points.map(([metersNorth, metersEast, name]) => ({
    ...getPosition(metersNorth, metersEast),
    name,
  }));
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (isAt(from, CENTER) ? path : [from, to]),
  });

  const { legs } = await planWalk({ language, stopIds: stops.map(({ id }) => id) }, valhalla);
  return legs[0].turns;
}

test.each([
  [200, 'right'],
  [-200, 'left'],
])('going north, a way to %d m east is a %s turn at the corner', async (metersEast, turnDirection) => {
  const turns = await findTurns([
    [0, 0, 'Seeweg'],
    [200, 0, 'Marktgasse'],
    [200, metersEast],
  ]);

  expect(turns).toEqual([
    { lat: 50.501799, lng: 10, turnDirection, streetName: 'Marktgasse', sightName: null },
  ]);
});

test('crossing to the other sidewalk is no turn', async () => {
  expect(
    await findTurns([
      [0, 0],
      [200, 0],
      [200, 15],
      [400, 15],
    ]),
  ).toEqual([]);
});

test('a left turn that first leads right to a crossing is one left turn', async () => {
  const turns = await findTurns([
    [0, 0, 'Seeweg'],
    [200, 0, 'Marktgasse'],
    [205, 25, 'Marktgasse'],
    [210, -200],
  ]);

  expect(turns).toMatchObject([{ turnDirection: 'left', streetName: 'Marktgasse' }]);
});

test('a right turn that first leads past the corner to a crossing is one right turn', async () => {
  const turns = await findTurns([
    [0, 0, 'Seeweg'],
    [225, 0, 'Seeweg'],
    [200, 8, 'Marktgasse'],
    [200, 200],
  ]);

  expect(turns).toMatchObject([{ turnDirection: 'right', streetName: 'Marktgasse' }]);
});

test('a street that changes its name and runs straight on has no turn', async () => {
  expect(
    await findTurns([
      [0, 0, 'Seeweg'],
      [200, 0, 'Marktgasse'],
      [400, 0],
    ]),
  ).toEqual([]);
});

test('a fork of 35° into another street is a turn', async () => {
  expect(
    await findTurns([
      [0, 0, 'Seeweg'],
      [200, 0, 'Marktgasse'],
      [400, 140],
    ]),
  ).toHaveLength(1);
});

test('names the street into which the last meters of another one bend', async () => {
  const turns = await findTurns([
    [0, 0, 'Seeweg'],
    [200, 0, 'Seeweg'],
    [200, 25, 'Marktgasse'],
    [200, 200],
  ]);

  expect(turns).toMatchObject([{ streetName: 'Marktgasse' }]);
});

test('names an unnamed sidewalk after the street beside it', async () => {
  const turns = await findTurns(RIGHT_CORNER, { streets: [createStreet('Hauptstraße', 210)] });

  expect(turns).toMatchObject([{ streetName: 'Hauptstraße' }]);
});

test('does not name a way after a street that it crosses', async () => {
  const turns = await findTurns(
    [
      [0, 0],
      [0, 200],
      [200, 200],
    ],
    { streets: [createStreet('Hauptstraße', 40)] },
  );

  expect(turns).toMatchObject([{ streetName: null }]);
});

test("prefers the catalog's street on the path to the name at which the maneuver began", async () => {
  const points = RIGHT_CORNER.map((offsets) => [...offsets, 'Seeweg']);

  const turns = await findTurns(points, { streets: [createStreet('Hauptstraße', 200)] });

  expect(turns).toMatchObject([{ streetName: 'Hauptstraße' }]);
});

test("translates the street's name", async () => {
  const streets = [createStreet('세종대로', 200, { names: { local: '세종대로', en: 'Sejong-daero' } })];

  const turns = await findTurns(
    [
      [0, 0],
      [200, 0, '세종대로'],
      [200, 200],
    ],
    { streets },
  );

  expect(turns).toMatchObject([{ streetName: 'Sejong-daero' }]);
});

test('names a turn after the most prominent sight on the corner', async () => {
  const sights = [createSight('Bust', 205), createSight('Guardhouse', 220, 0, { prominence: 0.5 })];

  expect(await findTurns(RIGHT_CORNER, { sights })).toMatchObject([{ sightName: 'Guardhouse' }]);
});

test('names a turn onto an unnamed way after a landmark 70 m away', async () => {
  const sights = [createSight('Obelisk', 270, 0, { prominence: 0.9 })];

  expect(await findTurns(RIGHT_CORNER, { sights })).toMatchObject([{ sightName: 'Obelisk' }]);
});

test.each([
  ['a building 50 m away', 270, 40],
  ['the grounds whose boundary is 20 m away', 480, 600],
])('names a turn onto an unnamed way after %s', async (_description, metersNorth, widthMeters) => {
  const sights = [
    createSight('Palace', metersNorth, 0, { outline: createOutline(metersNorth, widthMeters) }),
  ];

  expect(await findTurns(RIGHT_CORNER, { sights })).toMatchObject([{ sightName: 'Palace' }]);
});

test.each([
  ['a plaque', { category: 'plaque' }],
  ['the park around it', { category: 'park', outline: createOutline(200, 600) }],
])('does not name a turn after %s', async (_description, overrides) => {
  const sights = [createSight('Other', 200, 0, overrides)];

  expect(await findTurns(RIGHT_CORNER, { sights })).toMatchObject([{ sightName: null }]);
});

test('leaving a stop the way one came is a turn back at that sight', async () => {
  const stops = [createSight('Gate', 300), createSight('Mill', 100)];
  await importPlaces(stops);

  const { legs } = await planWalk({ stopIds: stops.map(({ id }) => id) }, await startFakeValhalla());

  expect(legs[1].turns).toMatchObject([{ turnDirection: 'back', sightName: 'Gate' }]);
});

/** A staircase pattern of 20 stretches of 30 m. With the second leg, the walk is 650 m long. */
const ZIGZAG = range(21).map((index) => [30 * Math.ceil(index / 2), 30 * Math.floor(index / 2)]);

test('says at most 7 turns a kilometer on a winding footpath', async () => {
  expect(await findTurns(ZIGZAG.map((offsets) => [...offsets, 'Parkweg']))).toHaveLength(4);
});

test('leaves out the minor corners that nothing names', async () => {
  expect(await findTurns(ZIGZAG)).toMatchObject([{ sightName: 'Gate' }]);
});

test('says every change of street, however many there are', async () => {
  expect(await findTurns(ZIGZAG.map((offsets, index) => [...offsets, `Lane ${index}`]))).toHaveLength(19);
});

test('takes a detour that saves changes of street before it gives up a stop', async () => {
  const well = createSight('Well', 300, 300);
  await importPlaces([well, createSight('Gate', 600, 300)]);
  const lanes = ZIGZAG.map((offsets, index) => ({ ...getPosition(...offsets), name: `Lane ${index}` }));
  const valhalla = await startFakeValhalla({
    findPath: (from, to, _radiusMeters, turnPenaltySeconds) =>
      isAt(to, well) && turnPenaltySeconds < 60
        ? lanes
        : findGridPath(from, to).map((point) => ({ ...point, name: 'Ring' })),
  });

  const plan = await planWalk({ durationMinutes: 20 }, valhalla);

  expect(getStopNames(plan)).toEqual(['Well', 'Gate']);
  expect(plan.legs[0].turns).toHaveLength(1);
});

test('plans again without a stop that takes too many changes of street', async () => {
  const well = createSight('Well', 300, 300, { prominence: 0.9 });
  await importPlaces([well, createSight('Gate', 600, 300), createSight('Mill', 1_050, 300)]);
  const lanes = ZIGZAG.map((offsets, index) => ({ ...getPosition(...offsets), name: `Lane ${index}` }));
  const valhalla = await startFakeValhalla({ findPath: (from, to) => (isAt(to, well) ? lanes : [from, to]) });

  const plan = await planWalk({ durationMinutes: 40, stopDurationSeconds: 600 }, valhalla);

  expect(getStopNames(plan)).toEqual(['Gate', 'Mill']);
});
