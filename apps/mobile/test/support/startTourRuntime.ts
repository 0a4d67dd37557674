import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeStorageService } from '../../dev/fakes/createFakeStorageService';
import { createSampleDetails, createSampleSight } from '../../dev/fixtures/sights';
import type { Tour } from '../../src/domain/tour';
import { flushPromises } from './flushPromises';
import { launchRuntime } from './launchRuntime';

/** Launches the runtime with stored `tours`. To restart the app, pass the `storageService` of an earlier one. */
export async function startTourRuntime({
  tours = new Array<Tour>(),
  storageService = createFakeStorageService(),
  languageTags = ['en-US'],
} = {}) {
  const services = { ...createFakeServices({ languageTags }), storageService };
  services.placesService.setDetails(createSampleSight().id, createSampleDetails());
  await flushPromises();
  const runtime = await launchRuntime(services);
  for (const tour of tours) runtime.tourStore.addTour(tour);
  await runtime.writeQueue.waitForWrites();
  return runtime;
}
