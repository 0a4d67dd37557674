import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { noop, range, sortBy } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { describe, expect, test } from 'vitest';
import { createStopTour } from '../../dev/fixtures/tours';
import { createFixAt, createSamplePlan, createSightAt, createSquareOutline } from '../../dev/fixtures/walks';
import { createNarrationRequest } from '../../src/state/playback/speechItem';
import { flushPromises } from '../support/flushPromises';
import { launchRuntime } from '../support/launchRuntime';

const TRACE_DIRECTORY = join(process.env.DATA_DIRECTORY, 'traces');
const NEAR_STOPS = { namePrefix: 'Near', minMeters: 0, maxMeters: 20 };
const FAR_STOPS = { namePrefix: 'Far', minMeters: 45, maxMeters: 80 };

function selectRandomItem(items, random) {
  return items[uniformInt(random, 0, items.length - 1)];
}

/** Returns the planar distance from the trace to a square, or to a point when halfSizeMeters is 0. */
function getPathDistanceMeters(trace, [centerEast, centerNorth], halfSizeMeters) {
  const getGapMeters = (delta) => Math.max(0, Math.abs(delta) - halfSizeMeters);
  return Math.min(
    ...trace.map(([, east, north]) =>
      Math.hypot(getGapMeters(east - centerEast), getGapMeters(north - centerNorth)),
    ),
  );
}

/** Returns six stops, points and outlines in turn, whose distance from the path is in the given range. */
function createStops(trace, random, { namePrefix, minMeters, maxMeters }) {
  const stops = [];
  while (stops.length < 6) {
    const [, east, north] = selectRandomItem(trace, random);
    const offset = [east + uniformInt(random, -200, 200), north + uniformInt(random, -200, 200)];
    const halfSizeMeters = stops.length % 2 === 0 ? 0 : uniformInt(random, 10, 120);
    const distanceMeters = getPathDistanceMeters(trace, offset, halfSizeMeters);
    if (distanceMeters < minMeters || distanceMeters > maxMeters) continue;

    const outline = halfSizeMeters === 0 ? null : createSquareOutline(offset, halfSizeMeters);
    const sampleIndex = trace.findIndex(
      (sample) => getPathDistanceMeters([sample], offset, halfSizeMeters) <= maxMeters,
    );
    stops.push({
      sight: createSightAt(`${namePrefix} ${stops.length}`, offset),
      offset,
      outline,
      sampleIndex,
    });
  }
  return stops;
}

/** Keeps the samples that a platform reports with this `distanceInterval`. */
function filterByDistanceInterval(trace, intervalMeters) {
  const samples = [trace[0]];
  for (const sample of trace.slice(1)) {
    const [, east, north] = samples.at(-1);
    if (Math.hypot(sample[1] - east, sample[2] - north) >= intervalMeters) samples.push(sample);
  }
  return samples;
}

/** Monitors every stop at once, in no order. */
function monitorStops({ arrivalMonitor, tourStore }) {
  const heardSightIds = new Set();
  arrivalMonitor.startMonitoring({
    selectTargets: () =>
      tourStore.getTours().map((tour) => ({
        sight: tour.sight,
        outline: tour.outline,
        tour,
        isReached: heardSightIds.has(tour.sight.id),
      })),
    createArrivalRequest: ({ tour }) => createNarrationRequest(tour),
    handleArrival: noop,
    handleNarrationEnd: ({ id }) => heardSightIds.add(id),
    handleDeparture: noop,
  });
  return (fix) => arrivalMonitor.handleFix(fix);
}

async function walkAlongStops({ locationService, walkGuide, walkStore }, stops) {
  await walkGuide.startWalk(walkStore.createWalk(createSamplePlan(stops.map(({ sight }) => sight))).id);
  return locationService.emitFix;
}

/** Returns the spoken narrations. One fix in 20 is followed by an inaccurate jump onto a stop. */
async function replayTrace(samples, stops, random, startGuiding) {
  const runtime = await launchRuntime();
  const { speechService, tourStore } = runtime;
  for (const { sight, outline } of stops) tourStore.addTour(createStopTour(sight, { outline }));
  const emitFix = await startGuiding(runtime, stops);

  for (const [, east, north] of samples) {
    emitFix(createFixAt([east, north], uniformInt(random, 3, 50)));
    if (uniformInt(random, 1, 20) === 1) {
      emitFix(createFixAt(selectRandomItem(stops, random).offset, uniformInt(random, 51, 300)));
    }
    await flushPromises();
    while (speechService.getCurrentText()) {
      speechService.finishUtterance();
      await flushPromises();
    }
  }
  return speechService.utterances.map(({ text }) => text).filter((text) => text.startsWith('About'));
}

describe.each(readdirSync(TRACE_DIRECTORY))('%s', (fileName) => {
  const trace = JSON.parse(readFileSync(join(TRACE_DIRECTORY, fileName), 'utf8'));
  const cases = range(1, 6).flatMap((seed) => [0, 10].map((intervalMeters) => ({ seed, intervalMeters })));
  const expectedNarrations = range(6).map((index) => `About Near ${index}.`);

  test.each(cases)(
    'plays each target within 20 m once and none beyond 45 m (seed $seed, interval $intervalMeters m)',
    async ({ seed, intervalMeters }) => {
      const random = xoroshiro128plus(seed);
      const stops = [...createStops(trace, random, FAR_STOPS), ...createStops(trace, random, NEAR_STOPS)];

      const narrations = await replayTrace(
        filterByDistanceInterval(trace, intervalMeters),
        stops,
        random,
        monitorStops,
      );

      expect(narrations.sort()).toEqual(expectedNarrations);
    },
  );

  test.each(cases)(
    'plays each stop once on a walk in the order of the trace (seed $seed, interval $intervalMeters m)',
    async ({ seed, intervalMeters }) => {
      const random = xoroshiro128plus(seed);
      const stops = sortBy(createStops(trace, random, NEAR_STOPS), ['sampleIndex']);

      const narrations = await replayTrace(
        filterByDistanceInterval(trace, intervalMeters),
        stops,
        random,
        walkAlongStops,
      );

      expect(narrations.sort()).toEqual(expectedNarrations);
    },
  );
});
