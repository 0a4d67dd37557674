import { ServiceError } from '../../services/ServiceError';

const GENERATION_TIMEOUT_MS = 30_000;

/**
 * Runs `task` until GENERATION_TIMEOUT_MS have passed or `cancelSignal` aborts. At that moment it aborts the
 * task's signal and rejects, also when the task is awaiting something that ignores the signal.
 */
export async function runWithDeadline<T>(
  task: (signal: AbortSignal) => Promise<T>,
  cancelSignal: AbortSignal,
): Promise<T> {
  cancelSignal.throwIfAborted();
  const controller = new AbortController();
  const { signal } = controller;
  const abortPromise = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Task aborted', { cause: signal.reason })));
  });
  const cancelTask = (): void => controller.abort(cancelSignal.reason);
  cancelSignal.addEventListener('abort', cancelTask);
  const timer = setTimeout(() => controller.abort(new ServiceError('timeout')), GENERATION_TIMEOUT_MS);
  try {
    return await Promise.race([abortPromise, task(signal)]);
  } finally {
    clearTimeout(timer);
    cancelSignal.removeEventListener('abort', cancelTask);
  }
}
