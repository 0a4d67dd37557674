import { QueryClient } from '@tanstack/react-query';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createReadyTour } from '../../dev/fixtures/tours';
import { createTourRuntime } from '../../src/state/createTourRuntime';
import { LocationStore } from '../../src/state/LocationStore';
import { createWalkRuntime } from '../../src/state/walk/createWalkRuntime';
import type { WalkTexts } from '../../src/state/walk/WalkTexts';
import { flushPromises } from './flushPromises';

const formatCourse = (course) =>
  course ? `, ${Math.round(course.distanceMeters)} meters ${course.direction}` : '';

const walkTexts: WalkTexts = {
  getNotification: () => ({ title: 'Walk', body: 'Stories play on arrival' }),
  formatNextStop: (_language, sightName, course) => `Next: ${sightName}${formatCourse(course)}.`,
  formatMissingTour: (_language, sightName) => `${sightName} is not downloaded.`,
  formatWalkEnd: (_language, courseToStart) => `The end${formatCourse(courseToStart)}.`,
  formatSightSide: (_language, sightName, side) => `${sightName}: ${side}.`,
};

/** Passing the services of an earlier launch restarts the app on the same storage. */
export async function launchRuntime(services = createFakeServices()) {
  const tourRuntime = createTourRuntime(services, new QueryClient());
  const locationStore = new LocationStore(services.locationService);
  const walkRuntime = createWalkRuntime({ ...services, ...tourRuntime, locationStore, walkTexts });
  await Promise.all([tourRuntime.loadStoredData(), walkRuntime.restoreWalks()]);
  await flushPromises();
  return { ...services, ...tourRuntime, ...walkRuntime, services };
}

/** Returns a tour whose one sentence is "About <name>.". */
export function createStopTour(sight, overrides = {}) {
  return createReadyTour({
    id: `tour-${sight.name}`,
    sight,
    narration: `About ${sight.name}.`,
    ...overrides,
  });
}
