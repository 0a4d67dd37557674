import type { Mutex } from 'es-toolkit/promise/mutex';

/** Runs `task` once all earlier tasks on `mutex` have settled. */
export async function runExclusively<Result>(mutex: Mutex, task: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
