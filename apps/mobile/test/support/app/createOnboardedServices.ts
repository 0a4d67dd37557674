import type { FakeLocationState } from '../../../dev/fakes/createFakeLocationService';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createRuntime } from '../../../src/app/createRuntime';
import type { Settings } from '../../../src/domain/settings';
import type { Sight } from '../../../src/domain/sight';
import type { Tour } from '../../../src/domain/tour';
import type { WalkPlan } from '../../../src/domain/walk/walk';

export interface OnboardedOptions {
  settings?: Partial<Settings>;
  tours?: Tour[];
  walks?: WalkPlan[];
  location?: Partial<FakeLocationState>;
  /** Replaces the backend's sample sights of Rome. */
  places?: Sight[];
}

/** Returns the services of a phone whose user has allowed location and stands at the Pantheon in Rome. */
export async function createOnboardedServices({
  settings,
  tours = [],
  walks = [],
  location,
  places,
}: OnboardedOptions = {}) {
  const services = createFakeServices({ location: { permission: 'precise', ...location } });
  if (places) services.placesService.setPlaces(places);

  const runtime = createRuntime(services);
  await runtime.initialization;
  runtime.settingsStore.updateSettings({ onboarded: true, hasDismissedAiNotice: true, ...settings });
  for (const tour of tours) runtime.tourStore.addTour(tour);
  for (const walk of walks) runtime.walkStore.createWalk(walk);
  await runtime.writeQueue.waitForWrites();
  return services;
}
