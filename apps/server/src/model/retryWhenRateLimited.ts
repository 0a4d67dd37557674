import { delay } from 'es-toolkit';
import { RateLimitError } from '../http/ApiError';

/** Repeats `sendRequest` after each Retry-After. Rethrows the RateLimitError once the waits exceed `maxWaitMs`. */
export async function retryWhenRateLimited<Result>(
  sendRequest: () => Promise<Result>,
  maxWaitMs: number,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof RateLimitError)) throw error;
    const waitMs = error.retryAfterSeconds * 1000;
    if (waitMs > maxWaitMs) throw error;
    await delay(waitMs);
    return retryWhenRateLimited(sendRequest, maxWaitMs - waitMs);
  }
}
