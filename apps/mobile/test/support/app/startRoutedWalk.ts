import { createStopTour } from '../../../dev/fixtures/tours';
import {
  addGridRoute,
  createSamplePlan,
  createSightAt,
  createCoordinatesAt,
} from '../../../dev/fixtures/walks';
import { finishAllSpeech, startWalk } from './walkInteractions';

// The path runs north to [0, 100], east to the gate, north to [200, 160], and east past the well to the tower.
export const GATE = createSightAt('Gate', [200, 100]);
export const WELL = createSightAt('Well', [400, 160]);
const TOWER = createSightAt('Tower', [480, 240]);
const STOPS = [
  { sight: GATE, status: 'pending' },
  { sight: WELL, status: 'pending' },
  { sight: TOWER, status: 'pending', arrivalPoint: createCoordinatesAt([480, 160]) },
];
export const TURN_TEXT = 'Turn right onto Sample Street.';

export async function startRoutedWalk(plan = addGridRoute(createSamplePlan([], { stops: STOPS }))) {
  const tours = plan.stops.map(({ sight }) =>
    createStopTour(sight, sight === GATE ? { narration: 'It is old. It is tall.' } : {}),
  );
  const services = await startWalk({ walks: [plan], tours });
  await finishAllSpeech(services);
  return services;
}
