import { createStopTour } from '../../../dev/fixtures/tours';
import { createSamplePlan } from '../../../dev/fixtures/walks';
import { resetProgress } from '../../../src/domain/walk/walk';
import { launchRuntime } from '../../support/launchRuntime';
import { GATE, TOWER } from '../../support/startSampleWalk';

const PLAN = createSamplePlan([GATE, TOWER]);

test('loads the walks after a restart, newest first', async () => {
  const { services, walkStore, writeQueue } = await launchRuntime();
  const olderWalk = { ...walkStore.createWalk(PLAN), createdAt: '2020-01-01T10:00:00.000Z' };
  walkStore.updateWalk(olderWalk.id, () => olderWalk);
  const newerWalk = walkStore.createWalk(PLAN);
  await writeQueue.waitForWrites();

  const restartedRuntime = await launchRuntime(services);

  expect(restartedRuntime.walkStore.getWalks()).toEqual([newerWalk, olderWalk]);
});

test("deletes a walk's record and keeps its tours", async () => {
  const { storageService, tourStore, walkStore, writeQueue } = await launchRuntime();
  tourStore.addTour(createStopTour(GATE));

  walkStore.deleteWalk(walkStore.createWalk(PLAN).id);
  await writeQueue.waitForWrites();

  expect([...storageService.items.keys()]).toEqual(['tour:v1:tour-Gate']);
});

test('writes nothing for an update after the walk was deleted', async () => {
  const { storageService, walkStore, writeQueue } = await launchRuntime();
  const { id } = walkStore.createWalk(PLAN);
  await writeQueue.waitForWrites();

  walkStore.deleteWalk(id);
  walkStore.updateWalk(id, resetProgress);
  await writeQueue.waitForWrites();

  expect(walkStore.getWalks()).toEqual([]);
  expect(storageService.items.size).toBe(0);
});
