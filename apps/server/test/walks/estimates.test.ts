import { toPosition } from '@tour-guide/geo';
import { expect, test } from 'vitest';
import { CENTER } from '../catalog/catalogFixtures';
import { createTestDatabaseUrl } from '../support/createTestDatabase';
import { startFakeValhalla } from '../support/routing/startFakeValhalla';
import { createSight, getStopNames, useWalkPlanner } from './useWalkPlanner';

const { importPlaces, postPlan, planWalk } = await useWalkPlanner();

const NEAR = createSight('Near', 100);
const FAR = createSight('Far', 500);

test('without a router, a leg is a straight line and counts 1.5 times its length', async () => {
  await importPlaces([NEAR, FAR]);

  expect(await planWalk()).toMatchObject({
    isRouted: false,
    durationSeconds: 960,
    legs: [
      { distanceMeters: 150, durationSeconds: 120, path: [CENTER, NEAR].map(toPosition), turns: [] },
      { distanceMeters: 600, durationSeconds: 480, path: [NEAR, FAR].map(toPosition), turns: [] },
    ],
  });
});

test.each(['nature', 'viewpoint'])('an estimated plan has no %s stop', async (category) => {
  await importPlaces([NEAR, FAR, createSight('Summit', 300, 0, { category, prominence: 1 })]);

  expect(getStopNames(await planWalk())).toEqual(['Near', 'Far']);
});

test.each([
  ['has no tiles at the start', { findEdges: () => [] }],
  ['refuses the request', { failure: { statusCode: 400, body: { error_code: 106 } } }],
  ['is behind a failing proxy', { failure: { statusCode: 502, body: 'Bad Gateway' } }],
  ['answers with other JSON', { failure: { statusCode: 200, body: {} } }],
])('estimates the plan when the router %s', async (_description, network) => {
  await importPlaces([NEAR, FAR]);

  expect(await planWalk({}, await startFakeValhalla(network))).toMatchObject({
    isRouted: false,
    durationSeconds: 960,
  });
});

test('logs that the router is unreachable', async () => {
  await importPlaces([NEAR, FAR]);
  const valhalla = await startFakeValhalla();
  valhalla.close();

  const { logLines } = await postPlan({}, valhalla);

  expect(logLines).toEqual([expect.stringMatching(/^A routing request failed.+ECONNREFUSED/)]);
});

test('answers 503 without its catalog, in place of a walk of the few bundled sights', async () => {
  const environment = { CATALOG_DATABASE_URL: createTestDatabaseUrl() };

  const { response } = await postPlan({ start: { lat: 41.89, lng: 12.492 } }, { environment });

  expect(response.statusCode).toBe(503);
});
