import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createSight, getStopNames, useWalkPlanner } from './useWalkPlanner';

const { importPlaces, postPlan, planWalk } = await useWalkPlanner();

const GATE = createSight('Gate', 100);
const TOWER = createSight('Tower', 300);
const MILL = createSight('Mill', 500);
const ABBEY = createSight('Abbey', 9_000);
const FORT = createSight('Fort', -9_000);

beforeEach(() => importPlaces([GATE, TOWER, MILL, ABBEY, FORT]));

test('leaves out an excluded sight', async () => {
  expect(getStopNames(await planWalk({ excludedPlaceIds: [TOWER.id] }))).toEqual(['Gate', 'Mill']);
});

test('fills the time around an included sight that it would not choose', async () => {
  const plan = await planWalk({ durationMinutes: 17, includedPlaceIds: [MILL.id] });

  expect(getStopNames(plan)).toEqual(['Gate', 'Mill']);
});

test('chooses no other stop when the included sights take more than the duration', async () => {
  expect(getStopNames(await planWalk({ includedPlaceIds: [ABBEY.id, MILL.id] }))).toEqual(['Mill', 'Abbey']);
});

test('adds no stop in place of a removed one', async () => {
  expect(getStopNames(await planWalk({ stopIds: [GATE.id, MILL.id] }))).toEqual(['Gate', 'Mill']);
});

test('keeps the order of the stops of an edited plan', async () => {
  expect(getStopNames(await planWalk({ stopIds: [MILL.id, GATE.id] }))).toEqual(['Mill', 'Gate']);
});

test('inserts an added sight where it adds the least walking', async () => {
  const plan = await planWalk({ stopIds: [GATE.id, MILL.id], includedPlaceIds: [TOWER.id] });

  expect(getStopNames(plan)).toEqual(['Gate', 'Tower', 'Mill']);
});

test('keeps every stop when an added sight takes the walk beyond its duration', async () => {
  const plan = await planWalk({ stopIds: [GATE.id, MILL.id], includedPlaceIds: [ABBEY.id] });

  expect(getStopNames(plan)).toEqual(['Gate', 'Mill', 'Abbey']);
});

test('plans a repeated id once', async () => {
  const plan = await planWalk({ stopIds: [GATE.id, MILL.id, GATE.id], includedPlaceIds: [MILL.id] });

  expect(getStopNames(plan)).toEqual(['Gate', 'Mill']);
});

test('reports an included id that is unknown', async () => {
  expect((await planWalk({ includedPlaceIds: ['osm:n1', GATE.id] })).omittedPlaceIds).toEqual(['osm:n1']);
});

test('suggests the other sights, nearest to the path first', async () => {
  await importPlaces([GATE, TOWER, MILL, ABBEY, createSight('Well', 100, 600)]);

  const { suggestions } = await planWalk({ stopIds: [GATE.id, MILL.id] });

  expect(suggestions.map(({ name }) => name)).toEqual(['Tower', 'Well']);
});

test.each([
  [{ stopIds: [ABBEY.id, FORT.id] }, 'stopIds and includedPlaceIds must fit a walk of 30000 m'],
  [
    { stopIds: range(30).map((index) => `osm:n${index}`), includedPlaceIds: [GATE.id] },
    'includedPlaceIds must hold at most 30 ids together with stopIds',
  ],
])('refuses an edit that is too large (%#)', async (body, expectedMessage) => {
  const { response } = await postPlan(body);

  expect(response.json().error).toEqual({ code: 'invalid_request', message: expectedMessage });
});
