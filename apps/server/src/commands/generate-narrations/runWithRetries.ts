import { retry } from 'es-toolkit';
import { RateLimitError } from '../../http/ApiError';
import { retryWhenRateLimited } from '../../model/retryWhenRateLimited';

const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;
/** A limit that lasts longer is a spent quota. */
const MAX_RATE_LIMIT_WAIT_MS = 3_600_000;

/** Makes up to three attempts. Waiting out a rate limit does not use one up. */
export function runWithRetries<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  return retry(() => retryWhenRateLimited(runAttempt, MAX_RATE_LIMIT_WAIT_MS), {
    retries: RETRY_COUNT,
    delay: RETRY_DELAY_MS,
    shouldRetry: (error) => !(error instanceof RateLimitError),
  });
}
