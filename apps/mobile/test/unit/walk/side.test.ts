import { createCoordinatesAt } from '../../../dev/fixtures/walks';
import { estimateSide, getHeadingDegrees, getSide } from '../../../src/domain/walk/side';

test.each([
  [0, [10, 50], 'ahead'],
  [0, [-30, 30], 'left'],
  [350, [30, 30], 'right'],
  [180, [30, 0], 'left'],
  [90, [-30, 10], 'behind'],
  [0, [3, 0], 'nearby'],
  [null, [30, 0], 'nearby'],
])('with heading %s, offset %j is %s', (headingDegrees, offset, expectedSide) => {
  expect(getSide({ ...createCoordinatesAt([0, 0]), headingDegrees }, createCoordinatesAt(offset))).toBe(
    expectedSide,
  );
});

test.each([
  ['comes from the latest position beyond the baseline', [0, -60], expect.closeTo(0)],
  ['is unknown after a long gap', [0, -300], null],
])('the heading %s', (_description, offset, expectedDegrees) => {
  const earlierPositions = [[-60, -60], offset, [10, 0]].map(createCoordinatesAt);

  expect(getHeadingDegrees(earlierPositions, createCoordinatesAt([0, 0]), 45)).toEqual(expectedDegrees);
});

describe('the side that fixes give', () => {
  const NORTHWARD_OFFSETS = [-50, -40, -30, -20, -10, 0].map((northMeters) => [0, northMeters]);

  test.each([
    ['is left beside a straight street', [], [-30, 10], 'left'],
    ['is unknown, not right, for a target ahead when the last fix strays', [[-18, 10]], [0, 100], 'nearby'],
    ['is unknown just after a corner', [[15, 0]], [60, 15], 'nearby'],
    ['is unknown within the noise of a position', [], [15, 0], 'nearby'],
  ])('%s', (_description, laterOffsets, targetOffset, expectedSide) => {
    const fixes = [...NORTHWARD_OFFSETS, ...laterOffsets].map(createCoordinatesAt);

    expect(estimateSide(fixes, createCoordinatesAt(targetOffset))).toBe(expectedSide);
  });
});
