import { toPosition } from '@tour-guide/geo';
import fc from 'fast-check';
import { createCoordinatesAt } from '../../../dev/fixtures/walks';
import { PathMatcher } from '../../../src/domain/walk/PathMatcher';
import { createRoutePath } from '../../../src/domain/walk/routePath';
import { interpolateOffsets } from '../../support/interpolateOffsets';

/** Reads "east,north east,north" in meters. */
function parseOffsets(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

function createMatcher(...legTexts) {
  const legs = legTexts.map((text) => ({
    path: parseOffsets(text).map(createCoordinatesAt).map(toPosition),
    turns: [],
  }));
  return new PathMatcher(createRoutePath(legs), 0);
}

function matchOffsets(matcher, offsets) {
  return offsets.map((offset) => matcher.matchPosition(createCoordinatesAt(offset))?.offsetMeters);
}

function matchTrack(matcher, text) {
  return matchOffsets(matcher, interpolateOffsets(parseOffsets(text), 10)).at(-1);
}

const OUT_AND_BACK = ['0,0 0,300', '0,300 0,0'];
const CROSSING = ['0,0 0,300 100,300', '100,300 100,200 -100,200'];
const LOOP = ['0,0 0,300 300,300', '300,300 300,0 0,0'];

test.each([
  ['the way out', OUT_AND_BACK, '0,0 0,200', 200],
  ['the way back on the same street', OUT_AND_BACK, '0,0 0,300 0,200', 400],
  ['the first pass of a crossing', CROSSING, '0,0 0,200', 200],
  ['the second pass of a crossing', CROSSING, '0,0 0,300 100,300 100,200 0,200', 600],
  ['the start of a round trip', LOOP, '100,0 0,0', 0],
  ['the end of a round trip', LOOP, '0,0 0,300 300,300 300,0 10,0', 1_190],
  ['a later leg after a shortcut', LOOP, '0,0 0,200 300,200 300,100', 800],
  ['nothing where the visitor only crosses a later leg', LOOP, '400,100 300,100', undefined],
])('matches %s', (_description, legTexts, trackText, expectedOffsetMeters) => {
  expect(matchTrack(createMatcher(...legTexts), trackText)).toBe(expectedOffsetMeters);
});

test('follows a visitor who turns back early onto the expected leg', () => {
  const matcher = createMatcher(...OUT_AND_BACK);
  matchTrack(matcher, '0,0 0,250');

  matcher.expectLeg(1);

  expect(matchTrack(matcher, '0,240 0,220')).toBe(380);
});

test('stays within 30 m of the true offset with up to 8 m of noise on each axis', () => {
  const track = interpolateOffsets(parseOffsets('0,0 0,300 100,300 100,200 -100,200'), 10);
  const noiseArbitrary = fc.tuple(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -8, max: 8 }));

  fc.assert(
    fc.property(fc.tuple(...track.map(() => noiseArbitrary)), (noises) => {
      const fixes = track.map(([east, north], index) => [east + noises[index][0], north + noises[index][1]]);
      const errorsMeters = matchOffsets(createMatcher(...CROSSING), fixes).map((offsetMeters, index) =>
        Math.abs(offsetMeters - index * 10),
      );
      expect(Math.max(...errorsMeters)).toBeLessThanOrEqual(30);
    }),
    { seed: 1, numRuns: 20 },
  );
});
