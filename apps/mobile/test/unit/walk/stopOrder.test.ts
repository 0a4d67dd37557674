import { createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { listWaitingSights, updateApproach } from '../../../src/domain/walk/stopOrder';

const SIGHTS = ['Gate', 'Tower', 'Well', 'Palace'].map((name, index) =>
  createSightAt(name, [0, index * 100]),
);

test.each([
  { metersNorth: [900, 500, 100], expectedNames: ['Tower', 'Well', 'Palace'] },
  { metersNorth: [-200, -240], expectedNames: ['Tower', 'Well', 'Palace'] },
  { metersNorth: [-200, 40, 100], expectedNames: ['Well', 'Palace'] },
  { metersNorth: [-200, 40, 300], expectedNames: ['Palace'] },
  { metersNorth: [-200, 40, 350], expectedNames: [] },
])(
  'after fixes $metersNorth m north of the next stop, $expectedNames wait',
  ({ metersNorth, expectedNames }) => {
    const approach = metersNorth.reduce(
      (previous, north) => updateApproach(previous, SIGHTS[0], createCoordinatesAt([0, north])),
      null,
    );

    expect(listWaitingSights(SIGHTS, approach).map(({ name }) => name)).toEqual(expectedNames);
  },
);
