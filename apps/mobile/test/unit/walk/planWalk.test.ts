import { CATEGORIES, nearbyRequestSchema, NARRATION_LENGTHS } from '@tour-guide/contracts';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createSampleOptions, createSightAt } from '../../../dev/fixtures/walks';
import { SPEECH_RATES } from '../../../src/domain/settings';
import { estimateWalk } from '../../../src/domain/walk/estimateWalk';
import { createCandidateRequest, planWalk, WALK_DURATIONS_MINUTES } from '../../../src/domain/walk/planWalk';
import { WALK_PACES } from '../../../src/domain/walk/walk';

const optionsArbitrary = fc
  .record({
    durationMinutes: fc.constantFrom(...WALK_DURATIONS_MINUTES),
    pace: fc.constantFrom(...WALK_PACES),
    isRoundTrip: fc.boolean(),
    narrationLength: fc.constantFrom(...NARRATION_LENGTHS),
    speechRate: fc.constantFrom(...SPEECH_RATES),
  })
  .map(createSampleOptions);

function planStopNames(sights, options = {}) {
  return planWalk(sights, createSampleOptions(options)).plan?.stops.map(({ sight }) => sight.name);
}

function createAdjacentSights(count) {
  return range(count).map((index) => createSightAt(`Sight ${index}`, [0, index + 1]));
}

const NEAR = createSightAt('Near', [0, 100]);
const FAR = createSightAt('Far', [0, 500]);

test('orders the stops for the least walking', () => {
  expect(planStopNames([FAR, NEAR, createSightAt('Middle', [0, 300])])).toEqual(['Near', 'Middle', 'Far']);
});

test('plans at most 12 stops', () => {
  expect(planStopNames(createAdjacentSights(20), { durationMinutes: 120 })).toHaveLength(12);
});

test.each([
  ['standard', 1, 9],
  ['standard', 0.75, 8],
  ['short', 1, 12],
])('counts the listening time of a %s narration at rate %d', (narrationLength, speechRate, expectedCount) => {
  const options = { durationMinutes: 30, narrationLength, speechRate };

  expect(planStopNames(createAdjacentSights(20), options)).toHaveLength(expectedCount);
});

test.each([
  [{}, 3],
  [{ isRoundTrip: true }, 2],
  [{ pace: 'relaxed' }, 2],
])('with options %j, fits %d of three stops along 1 km into 30 minutes', (options, expectedCount) => {
  const sights = [NEAR, FAR, createSightAt('Farthest', [0, 1_000])];

  expect(planStopNames(sights, { durationMinutes: 30, ...options })).toHaveLength(expectedCount);
});

test('prefers two landmarks to seven minor sights in the other direction', () => {
  const minorSights = CATEGORIES.slice(1, 8).map((category) =>
    createSightAt(category, [0, -400], { category, prominence: 0.3 }),
  );
  const landmarks = [createSightAt('Cathedral', [0, 1_000]), createSightAt('Palace', [0, 1_100])];

  expect(planStopNames([...minorSights, ...landmarks], { durationMinutes: 30 })).toEqual([
    'Cathedral',
    'Palace',
  ]);
});

test('prefers another category to a slightly more prominent second church', () => {
  const sights = [
    createSightAt('Cathedral', [0, 0], { category: 'worship', prominence: 0.9 }),
    createSightAt('Church', [0, 900], { category: 'worship', prominence: 0.5 }),
    createSightAt('Market', [0, -900], { category: 'market', prominence: 0.47 }),
  ];

  expect(planStopNames(sights, { durationMinutes: 30 })).toEqual(['Cathedral', 'Market']);
});

test('plans two minor stops when a landmark would leave no time for a second stop', () => {
  const sights = [
    { ...NEAR, prominence: 0 },
    { ...FAR, prominence: 0 },
    createSightAt('Castle', [0, -1_150]),
  ];

  expect(planStopNames(sights, { durationMinutes: 30 })).toEqual(['Near', 'Far']);
});

test('keeps to the interests', () => {
  const sights = [NEAR, FAR, createSightAt('Park', [0, 300], { category: 'park' })];

  expect(planStopNames(sights, { interests: ['landmark'] })).toEqual(['Near', 'Far']);
});

test('plans a duplicate sight once', () => {
  expect(planStopNames([NEAR, FAR, NEAR])).toEqual(['Near', 'Far']);
});

test('never plans a settlement as a stop', () => {
  expect(planStopNames([NEAR, FAR, createSightAt('Village', [0, 300], { category: 'settlement' })])).toEqual([
    'Near',
    'Far',
  ]);
});

test.each([
  ['too-few-sights', [NEAR, createSightAt('Remote', [0, 9_000])], {}],
  ['too-few-matches', [NEAR, FAR], { interests: ['park'] }],
  ['too-little-time', [createSightAt('North', [0, 2_000]), createSightAt('South', [0, -2_000])], {}],
])('reports %s', (failure, sights, options) => {
  expect(planWalk(sights, createSampleOptions(options))).toEqual({ plan: null, failure });
});

test('never plans a walk whose estimate exceeds the duration', () => {
  const offsetArbitrary = fc.noBias(fc.integer({ min: -1_200, max: 1_200 }));
  const offsetsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 10 });

  fc.assert(
    fc.property(offsetsArbitrary, optionsArbitrary, (offsets, options) => {
      const sights = offsets.map((offset, index) => createSightAt(`Random ${index}`, offset));
      const { plan } = planWalk([...sights, ...createAdjacentSights(2)], options);

      expect(estimateWalk(plan).total.durationSeconds).toBeLessThanOrEqual(options.durationMinutes * 60);
    }),
    { seed: 1, numRuns: 25 },
  );
});

describe('createCandidateRequest', () => {
  test('asks for the walking range around the rounded start', () => {
    const options = createSampleOptions({ start: { lat: 41.89861, lng: 12.47694 }, isRoundTrip: true });

    expect(createCandidateRequest(options)).toEqual({
      lat: 41.899,
      lng: 12.477,
      radius: 1_350,
      limit: 100,
      language: 'en',
    });
  });

  test('stays within the HTTP contract for all options', () => {
    fc.assert(
      fc.property(
        optionsArbitrary,
        (options) => nearbyRequestSchema.safeParse(createCandidateRequest(options)).success,
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
