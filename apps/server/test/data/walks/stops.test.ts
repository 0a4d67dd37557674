import { getDistanceMeters, getPathLengthMeters } from '@tour-guide/geo';
import { sumBy } from 'es-toolkit';
import { expect, inject, test } from 'vitest';
import { postJson } from '../../support/postJson';
import { traceWays } from '../../support/routing/measurePlan';
import { planRealWalk, WALK_STARTS } from '../../support/routing/realWalks';

const TRIESENBERG = { lat: 47.118, lng: 9.543 };
const BALZERS = { lat: 47.066, lng: 9.501 };
const MUSEUM_ISLAND = { lat: 52.52, lng: 13.4 };
const REICHSTAG = { lat: 52.518, lng: 13.376 };

function getStopNames({ stops }) {
  return stops.map(({ place }) => place.name);
}

async function measureStairsMeters({ legs }) {
  const ways = (await Promise.all(legs.map((leg) => traceWays(inject('routingUrl'), leg)))).flat();
  return sumBy(ways, ({ use, path }) => (use === 'steps' ? getPathLengthMeters(path) : 0));
}

test("Monaco's relaxed hour has stairs", async () => {
  const plan = await planRealWalk(WALK_STARTS.Monaco, { pace: 'relaxed' });

  expect(await measureStairsMeters(plan)).toBeGreaterThan(50);
});

test("avoiding stairs removes them from Monaco's relaxed hour", async () => {
  const plan = await planRealWalk(WALK_STARTS.Monaco, { pace: 'relaxed', shouldAvoidStairs: true });

  expect(plan).toMatchObject({ isRouted: true, failure: null });
  expect(await measureStairsMeters(plan)).toBe(0);
});

test('the White House is seen from Pennsylvania Avenue, outside its fence', async () => {
  const { stops } = await planRealWalk(WALK_STARTS['Washington, Lafayette Square']);

  const { arrivalPoint } = stops.find((stop) => stop.place.name === 'White House');
  expect(getDistanceMeters({ lat: 38.8987, lng: -77.0365 }, arrivalPoint)).toBeLessThan(20);
});

test('the Reichstag and its dome are one stop', async () => {
  const names = getStopNames(await planRealWalk(REICHSTAG, { durationMinutes: 30 }));

  expect(names.filter((name) => name.startsWith('Reichstag'))).toHaveLength(1);
});

test("Monaco's Casino and its Opera are one stop", async () => {
  const names = getStopNames(await planRealWalk({ lat: 43.739, lng: 7.427 }, { durationMinutes: 30 }));

  expect(names.filter((name) => /Op[eé]ra/.test(name))).toEqual(['Monte-Carlo Casino and Opera House']);
});

test("avoiding stairs still gives a walk from Utrecht's station, which no step-free path leaves", async () => {
  const plan = await planRealWalk({ lat: 52.089, lng: 5.109 }, { shouldAvoidStairs: true });

  expect(plan).toMatchObject({ isRouted: true, failure: null });
});

test('the Pergamon Museum is marked as closed', async () => {
  const { stops } = await planRealWalk(MUSEUM_ISLAND);

  expect(getStopNames({ stops: stops.filter((stop) => stop.isClosedIndefinitely) })).toContain(
    'Pergamon Museum',
  );
});

test('two hours in Berlin hold more than 12 stops', async () => {
  expect((await planRealWalk(MUSEUM_ISLAND, { durationMinutes: 120 })).stops.length).toBeGreaterThan(12);
});

test('each stop is the place that nearby lists', async () => {
  for (const { place } of (await planRealWalk(REICHSTAG)).stops) {
    const request = { lat: place.lat, lng: place.lng, radius: 50, limit: 40, language: 'en' };

    expect((await postJson(`${inject('apiUrl')}/places/nearby`, request)).places).toContainEqual(place);
  }
});

test('adding a suggested sight keeps the other stops in their order', async () => {
  const { stops, suggestions } = await planRealWalk(MUSEUM_ISLAND);
  const stopIds = stops.map(({ place }) => place.id);

  const editedPlan = await planRealWalk(MUSEUM_ISLAND, { stopIds, includedPlaceIds: [suggestions[0].id] });

  const editedIds = editedPlan.stops.map(({ place }) => place.id);
  expect(editedIds.toSpliced(editedIds.indexOf(suggestions[0].id), 1)).toEqual(stopIds);
});

test('two hours one way from Triesenberg start with the village', async () => {
  const { stops } = await planRealWalk(TRIESENBERG, { durationMinutes: 120, isRoundTrip: false });

  expect(stops.slice(0, 3).map(({ place }) => getDistanceMeters(TRIESENBERG, place) < 300)).toEqual([
    true,
    true,
    true,
  ]);
});

test('a round trip from Triesenberg does not go down into the valley', async () => {
  const { stops } = await planRealWalk(TRIESENBERG, { durationMinutes: 120 });

  expect(new Set(stops.map(({ place }) => place.address.includes('Triesenberg')))).toEqual(new Set([true]));
});

test.each([BALZERS, TRIESENBERG])('two hours of nature from %j lead up no summit', async (start) => {
  const plan = await planRealWalk(start, {
    durationMinutes: 120,
    isRoundTrip: false,
    interests: ['nature', 'worship'],
  });

  expect(plan.failure).toBeNull();
  expect(getStopNames(plan).join()).not.toMatch(/spitz|horn/i);
});

test('an hour in Vaduz is filled, although its center takes only 47 minutes', async () => {
  const { durationSeconds } = await planRealWalk({ lat: 47.139, lng: 9.521 });

  expect(durationSeconds).toBeGreaterThanOrEqual(2_880);
});

test('a step-free hour from the Rock of Monaco is filled, although its detours are long', async () => {
  const options = { pace: 'relaxed', shouldAvoidStairs: true };

  const { durationSeconds } = await planRealWalk({ lat: 43.731, lng: 7.422 }, options);

  expect(durationSeconds).toBeGreaterThanOrEqual(2_880);
});
