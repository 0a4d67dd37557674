import type { Mutex } from 'es-toolkit/promise/mutex';
import type { Semaphore } from 'es-toolkit/promise/semaphore';

/** Runs `task` once `lock` is free, and holds it until the task has settled. */
export async function runWithLock<Result>(
  lock: Mutex | Semaphore,
  task: () => Promise<Result>,
): Promise<Result> {
  await lock.acquire();
  try {
    return await task();
  } finally {
    lock.release();
  }
}
