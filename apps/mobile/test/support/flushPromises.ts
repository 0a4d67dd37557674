import { setImmediate } from 'node:timers/promises';

/** Waits for pending promise callbacks. It also works under fake timers. */
export function flushPromises() {
  return setImmediate();
}
