import { ServiceError } from '../../services/ServiceError';

const GENERATION_TIMEOUT_MS = 30_000;

/**
 * Runs `task` until `cancelSignal` aborts, or until GENERATION_TIMEOUT_MS have passed, which is a `timeout`
 * ServiceError. At that moment it rejects, also when the task ignores its signal. That signal aborts however the
 * run ends.
 */
export async function runWithDeadline<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  cancelSignal?.throwIfAborted();
  const controller = new AbortController();
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      reject(
        cancelSignal?.aborted ? new Error('cancelSignal aborted the task') : new ServiceError('timeout'),
      );
    });
  });
  const abortTask = (): void => controller.abort();
  cancelSignal?.addEventListener('abort', abortTask);
  const timer = setTimeout(abortTask, GENERATION_TIMEOUT_MS);
  try {
    return await Promise.race([abortPromise, task(controller.signal)]);
  } finally {
    abortTask();
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortTask);
  }
}
