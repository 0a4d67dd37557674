import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RateLimitError } from '../../src/http/ApiError';
import { retryWhenRateLimited } from '../../src/model/retryWhenRateLimited';

const BUSY_ERROR = new RateLimitError('Busy', 20_000);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  [19_999, 1],
  [20_000, 2],
])('%i ms into a Retry-After of 20 s, it has sent %i requests', async (elapsedMs, expectedCount) => {
  const sendRequest = vi.fn().mockRejectedValueOnce(BUSY_ERROR);

  void retryWhenRateLimited(sendRequest, 60_000);
  await vi.advanceTimersByTimeAsync(elapsedMs);

  expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
});

test('rethrows once the waits exceed maxWaitMs', async () => {
  const outcome = retryWhenRateLimited(() => Promise.reject(BUSY_ERROR), 60_000).catch((error) => error);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe(BUSY_ERROR);
});
