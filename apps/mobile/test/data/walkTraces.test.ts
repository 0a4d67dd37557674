import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { describe, expect, test } from 'vitest';
import { createFixAt, createSamplePlan, createSightAt, createSquareOutline } from '../../dev/fixtures/walks';
import { createStopTour, flushPromises, launchWalkRuntime } from '../support/launchWalkRuntime';

const TRACE_DIRECTORY = join(process.env.DATA_DIRECTORY, 'traces');
const UTTERANCE_SECONDS = 120;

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
    stops.push({ sight: createSightAt(`${namePrefix} ${stops.length}`, offset), offset, outline });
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

/** Returns the spoken narrations. One fix in 20 is followed by an inaccurate jump onto a stop. */
async function replayTrace(samples, stops, random) {
  const { locationService, speechService, tourStore, walkGuide, walkStore } = await launchWalkRuntime();
  for (const { sight, outline } of stops) tourStore.addTour(createStopTour(sight, { outline }));
  await walkGuide.startWalk(walkStore.createWalk(createSamplePlan(stops.map(({ sight }) => sight))).id);

  let utteranceEndSeconds = 0;
  for (const [seconds, east, north] of samples) {
    locationService.emitFix(createFixAt([east, north], uniformInt(random, 3, 50)));
    if (uniformInt(random, 1, 20) === 1) {
      locationService.emitFix(
        createFixAt(selectRandomItem(stops, random).offset, uniformInt(random, 51, 300)),
      );
    }
    if (seconds >= utteranceEndSeconds && speechService.getCurrentText()) {
      speechService.finishUtterance();
      utteranceEndSeconds = seconds + UTTERANCE_SECONDS;
    }
    await flushPromises();
  }
  while (speechService.getCurrentText()) {
    speechService.finishUtterance();
    await flushPromises();
  }
  return speechService.utterances.map(({ text }) => text).filter((text) => text.startsWith('About'));
}

describe.each(readdirSync(TRACE_DIRECTORY))('%s', (fileName) => {
  const trace = JSON.parse(readFileSync(join(TRACE_DIRECTORY, fileName), 'utf8'));
  const cases = range(1, 6).flatMap((seed) => [0, 10].map((intervalMeters) => ({ seed, intervalMeters })));

  test.each(cases)(
    'plays each stop within 20 m once and none beyond 45 m (seed $seed, interval $intervalMeters m)',
    async ({ seed, intervalMeters }) => {
      const random = xoroshiro128plus(seed);
      const stops = [
        ...createStops(trace, random, { namePrefix: 'Far', minMeters: 45, maxMeters: 80 }),
        ...createStops(trace, random, { namePrefix: 'Near', minMeters: 0, maxMeters: 20 }),
      ];

      const narrations = await replayTrace(filterByDistanceInterval(trace, intervalMeters), stops, random);

      expect(narrations.sort()).toEqual(range(6).map((index) => `About Near ${index}.`));
    },
  );
});
