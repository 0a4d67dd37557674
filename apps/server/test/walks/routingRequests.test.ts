import { getDistanceMeters } from '@tour-guide/geo';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { routeLegs } from '../../src/routing/routeLegs';
import { CENTER, getPosition } from '../catalog/catalogFixtures';
import { startFakeValhalla } from '../support/routing/startFakeValhalla';
import { createSight, getStopNames, isAt, useWalkPlanner } from './useWalkPlanner';

const { importPlaces, planWalk } = await useWalkPlanner();

const QUAY = getPosition(120);
/** A grid of 6 by 6 landmarks, from 400 m north of the start. */
const TOWN_SIGHTS = range(36).map((index) =>
  createSight(`Sight ${index}`, 400 + 150 * Math.floor(index / 6), 150 * (index % 6), { prominence: 0.8 }),
);

async function planIslandWalk() {
  await importPlaces([createSight('Lighthouse', -100), createSight('Fort', -300), ...TOWN_SIGHTS]);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => (from.lat > QUAY.lat === to.lat > QUAY.lat ? [from, to] : null),
  });
  return { plan: await planWalk({}, valhalla), requests: valhalla.requests };
}

test('begins on the quay when no path leaves the pier that is nearest to the start', async () => {
  await importPlaces(TOWN_SIGHTS);
  const valhalla = await startFakeValhalla({
    findPath: (from, to, originRadiusMeters) => {
      if (!isAt(from, CENTER)) return [from, to];
      return originRadiusMeters >= 120 ? [QUAY, to] : null;
    },
  });

  const [lng, lat] = (await planWalk({}, valhalla)).legs[0].path[0];

  expect(getDistanceMeters({ lat, lng }, QUAY)).toBeCloseTo(0, 0);
});

test('keeps a walk on an island that no path leaves', async () => {
  expect(getStopNames((await planIslandWalk()).plan)).toEqual(['Lighthouse', 'Fort']);
});

test('does not try each sight of the mainland from an island', async () => {
  expect((await planIslandWalk()).requests.length).toBeLessThan(30);
});

test('needs few requests on a hillside, where every leg is twice its straight line', async () => {
  await importPlaces(TOWN_SIGHTS);
  const valhalla = await startFakeValhalla({
    findPath: (from, to) => [
      from,
      { lat: 1.5 * to.lat - 0.5 * from.lat, lng: 1.5 * to.lng - 0.5 * from.lng },
      to,
    ],
  });

  await planWalk({}, valhalla);

  expect(valhalla.requests.length).toBeLessThan(10);
});

test('sends no 81st request for one walk', async () => {
  const { environment } = await startFakeValhalla();

  const legs = routeLegs({ routingUrl: environment.ROUTING_URL, requestCount: 80 }, [CENTER, QUAY]);

  await expect(legs).rejects.toThrow('TOO_MANY_REQUESTS');
});
