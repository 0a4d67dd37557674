import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeStorageService } from '../../dev/fakes/createFakeStorageService';
import { createSampleDetails, createSampleSight } from '../../dev/fixtures/sights';
import { createRuntime } from '../../src/app/createRuntime';
import type { Tour } from '../../src/domain/tour';
import { flushPromises } from './flushPromises';

/**
 * Returns the runtime and the fake services behind them. To restart the app, pass the `storageService`
 * of an earlier runtime.
 */
export async function startTourRuntime({
  tours = new Array<Tour>(),
  storageService = createFakeStorageService(),
  languageTags = ['en-US'],
} = {}) {
  const services = { ...createFakeServices({ languageTags }), storageService };
  services.placesService.setDetails(createSampleSight().id, createSampleDetails());
  await flushPromises();
  const runtime = createRuntime(services);
  await runtime.initialization;
  for (const tour of tours) runtime.tourStore.addTour(tour);
  await runtime.writeQueue.waitForWrites();
  return { ...services, ...runtime };
}
