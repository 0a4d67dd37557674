import { toDisplayDistance, toDisplayUpperBound } from '../../../src/domain/displayDistance';

test.each([
  [0, 'metric', 0, 'meters'],
  [999.4, 'metric', 999, 'meters'],
  [999.6, 'metric', 1, 'kilometers'],
  [12_300, 'metric', 12.3, 'kilometers'],
  [100, 'imperial', 328, 'feet'],
  [304.7, 'imperial', 0.2, 'miles'],
  [1_609.344, 'imperial', 1, 'miles'],
] as const)('%d m in %s units is %d %s', (distanceMeters, unitSystem, expectedValue, expectedUnit) => {
  expect(toDisplayDistance(distanceMeters, unitSystem)).toMatchObject({
    value: expect.closeTo(expectedValue, 1),
    unit: expectedUnit,
  });
});

test.each([
  [994, 990, 'meters'],
  [996, 1, 'kilometers'],
])('%d m with a roundingStep of 10 is %d %s', (distanceMeters, expectedValue, expectedUnit) => {
  expect(toDisplayDistance(distanceMeters, 'metric', 10)).toMatchObject({
    value: expect.closeTo(expectedValue, 1),
    unit: expectedUnit,
  });
});

test.each([
  [301, 'metric', 400, 'meters'],
  [901, 'metric', 1, 'kilometers'],
  [2_079, 'metric', 3, 'kilometers'],
  [200, 'imperial', 700, 'feet'],
  [2_079, 'imperial', 2, 'miles'],
] as const)(
  'rounds an upper bound of %d m in %s units up to %d %s',
  (distanceMeters, unitSystem, value, unit) => {
    expect(toDisplayUpperBound(distanceMeters, unitSystem)).toEqual({ value, unit, decimalCount: 0 });
  },
);
