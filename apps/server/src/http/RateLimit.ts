import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from './ApiError';

const WINDOW_SECONDS = { minute: 60, day: 86_400 };

/** An in-memory limit per client, over a fixed window that starts at its first admitted request. */
export interface RateLimit {
  /** Counts one request. Once `usableShare` of the limit is used, it throws a RateLimitError instead. */
  chargeClient: (clientKey: string, usableShare?: number) => Promise<void>;
  refundClient: (clientKey: string) => Promise<void>;
}

export function createRateLimit(limit: number, window: keyof typeof WINDOW_SECONDS): RateLimit {
  const limiter = new RateLimiterMemory({ points: limit, duration: WINDOW_SECONDS[window] });

  async function refundClient(clientKey: string): Promise<void> {
    const { consumedPoints } = await limiter.reward(clientKey);
    // Otherwise every refused address would hold memory for the whole window.
    if (consumedPoints <= 0) await limiter.delete(clientKey);
  }

  async function chargeClient(clientKey: string, usableShare = 1): Promise<void> {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(clientKey);
    const earlierRequestCount = consumedPoints - 1;
    if (earlierRequestCount < limit * usableShare) return;
    await refundClient(clientKey);
    throw new RateLimitError(
      `This client has used ${earlierRequestCount} of its ${limit} requests per ${window}`,
      msBeforeNext,
    );
  }

  return { chargeClient, refundClient };
}
