import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createRuntime } from '../../src/app/createRuntime';
import { flushPromises } from './flushPromises';

/** Passing the services of an earlier launch restarts the app on the same storage. */
export async function launchRuntime(services = createFakeServices()) {
  const runtime = createRuntime(services);
  await runtime.initialization;
  await flushPromises();
  return { ...runtime, ...services, services };
}
