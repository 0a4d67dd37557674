import { expect, test } from 'vitest';
import { getTargetDistanceMeters } from '../../../../apps/mobile/src/domain/walk/detectArrival';
import { getSide } from '../../../../apps/mobile/src/domain/walk/side';
import { saveArea } from '../../../../apps/mobile/src/state/walk/saveArea';
import { launchApp, simulateVisit } from '../../support/simulateVisit';

/** The 760 m from Friedrichstraße to the Brandenburg Gate. */
const UNTER_DEN_LINDEN = {
  path: [
    [13.3889, 52.517],
    [13.3779, 52.5163],
  ],
  turns: [],
};
const HEADING_DEGREES = 264;

/** A sight is in view within 120 m, unless the visitor has left it more than 50 m behind. */
function isInView(tour, position) {
  const isBehind = getSide({ ...position, headingDegrees: HEADING_DEGREES }, tour.sight) === 'behind';
  return getTargetDistanceMeters(position, tour) <= (isBehind ? 50 : 120);
}

test.each([
  ['its start', 13.3889, 1],
  ['its start', 13.3889, 2],
  ['its middle', 13.3835, 3],
  ['the gate', 13.378, 4],
])(
  'wandering west along Unter den Linden tells the Brandenburg Gate and three more sights in view (area around %s, %d, seed %d)',
  async (_centerName, lng, seed) => {
    const runtime = await launchApp();
    const area = await saveArea(runtime, { lat: 52.517, lng });

    const sentences = await simulateVisit(runtime, area.id, [UNTER_DEN_LINDEN], seed);

    const narrations = sentences
      .filter(({ text }) => text === 'The narration starts.')
      .map(({ tour, position }) => ({ name: tour.sight.name, isInView: isInView(tour, position) }));
    expect(narrations).toContainEqual({ name: 'Brandenburg Gate', isInView: true });
    expect(narrations.length).toBeGreaterThanOrEqual(4);
    expect(narrations.filter((narration) => !narration.isInView)).toEqual([]);
  },
);
