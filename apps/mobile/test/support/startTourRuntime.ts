import { QueryClient } from '@tanstack/react-query';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeStorageService } from '../../dev/fakes/createFakeStorageService';
import { createSampleDetails, createSampleSight } from '../../dev/fixtures/sights';
import type { Tour } from '../../src/domain/tour';
import { createTourRuntime } from '../../src/state/createTourRuntime';

/** Runs pending promise callbacks. Requires Jest's fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * Returns the tour objects and the fake services behind them. To restart the app, pass the `storageService`
 * of an earlier runtime.
 */
export async function startTourRuntime({
  tours = new Array<Tour>(),
  storageService = createFakeStorageService(),
  languageTags = ['en-US'],
} = {}) {
  const services = { ...createFakeServices({ languageTags }), storageService };
  services.placesService.setDetails(createSampleSight().id, createSampleDetails());
  const queryClient = new QueryClient();
  const runtime = createTourRuntime(services, queryClient);
  await flushPromises();
  await runtime.loadStoredData();
  for (const tour of tours) runtime.tourStore.addTour(tour);
  await runtime.writeQueue.waitForWrites();
  return { ...services, ...runtime, queryClient };
}
