import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createStopTour } from '../../dev/fixtures/tours';
import { createFixAt, createSamplePlan, createSightAt } from '../../dev/fixtures/walks';
import { flushPromises } from './flushPromises';
import { launchRuntime } from './launchRuntime';

export const GATE = createSightAt('Gate', [0, 200]);
export const TOWER = createSightAt('Tower', [300, 200]);
export const PALACE = createSightAt('Palace', [300, 800]);

/** Starts a downloaded walk to GATE, TOWER and PALACE. Its first announcement is being spoken. */
export async function startSampleWalk({ location = {}, plan = {} } = {}) {
  const runtime = await launchRuntime(createFakeServices({ location }));
  const sights = [GATE, TOWER, PALACE];
  for (const sight of sights) runtime.tourStore.addTour(createStopTour(sight));
  const walkId = runtime.walkStore.createWalk(createSamplePlan(sights, plan)).id;
  await runtime.walkGuide.startWalk(walkId);
  await flushPromises();

  return {
    ...runtime,
    walkId,
    getStopStatuses: () => runtime.walkStore.getWalk(walkId).stops.map(({ status }) => status),
    async emitFixAt(offset, accuracyMeters?) {
      runtime.locationService.emitFix(createFixAt(offset, accuracyMeters));
      await flushPromises();
    },
    async finishUtterance() {
      runtime.speechService.finishUtterance();
      await flushPromises();
    },
    async playStop(sight) {
      runtime.walkGuide.playStop(sight.id);
      await flushPromises();
    },
    async skipStops(...skippedSights) {
      for (const sight of skippedSights) runtime.walkGuide.skipStop(sight.id);
      await flushPromises();
    },
  };
}
