import { createSamplePlan, createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { getCourse } from '../../../src/domain/walk/course';
import { estimateWalk } from '../../../src/domain/walk/estimateWalk';
import { getWalkStatus, removeStop } from '../../../src/domain/walk/walk';

const GATE = createSightAt('Gate', [0, 100]);
const TOWER = createSightAt('Tower', [0, 300]);
const PALACE = createSightAt('Palace', [0, 600]);

function matchEstimate(distanceMeters, durationSeconds) {
  return { distanceMeters: expect.closeTo(distanceMeters), durationSeconds: expect.closeTo(durationSeconds) };
}

describe('estimateWalk', () => {
  test('estimates each leg as 1.5 times the straight line', () => {
    expect(estimateWalk(createSamplePlan([GATE, TOWER])).legs).toEqual([
      matchEstimate(150, 120),
      matchEstimate(300, 240),
    ]);
  });

  test('adds the time at each stop to the total', () => {
    expect(estimateWalk(createSamplePlan([GATE, TOWER])).total).toEqual(matchEstimate(450, 720));
  });

  test('includes the return of a round trip', () => {
    expect(estimateWalk(createSamplePlan([GATE, TOWER], { isRoundTrip: true }))).toMatchObject({
      returnLeg: matchEstimate(450, 360),
      total: matchEstimate(900, 1_080),
    });
  });
});

describe('removeStop', () => {
  test('keeps the order of the other stops', () => {
    expect(removeStop(createSamplePlan([PALACE, TOWER, GATE]), TOWER.id)).toEqual(
      createSamplePlan([PALACE, GATE]),
    );
  });

  test('keeps the last two stops', () => {
    expect(removeStop(createSamplePlan([GATE, TOWER]), TOWER.id).stops).toHaveLength(2);
  });
});

test.each([
  [['pending', 'pending'], 'planned'],
  [['pending', 'visited'], 'started'],
  [['skipped', 'visited'], 'completed'],
])('getWalkStatus maps stops %j to %s', (statuses, expectedStatus) => {
  const stops = statuses.map((status) => ({ sight: GATE, status }));

  expect(getWalkStatus(createSamplePlan([], { stops }))).toBe(expectedStatus);
});

describe('getCourse', () => {
  test.each([
    [[0, 100], 'north'],
    [[40, 100], 'north'],
    [[43, 100], 'northeast'],
    [[100, 0], 'east'],
    [[100, -100], 'southeast'],
    [[0, -100], 'south'],
    [[-100, -100], 'southwest'],
    [[-100, 0], 'west'],
    [[-100, 100], 'northwest'],
    [[-10, 100], 'north'],
  ])('maps offset %j to %s', (offset, expectedDirection) => {
    expect(getCourse(createCoordinatesAt([0, 0]), createCoordinatesAt(offset)).direction).toBe(
      expectedDirection,
    );
  });

  test('points east across the antimeridian', () => {
    expect(getCourse({ lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 }).direction).toBe('east');
  });
});
