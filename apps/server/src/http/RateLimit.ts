import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from './ApiError';
import type { Client } from './identifyClient';

const WINDOW_SECONDS = { minute: 60, day: 86_400 };
type Window = keyof typeof WINDOW_SECONDS;

/** A network may send as much as this many subscribers. */
const NETWORK_LIMIT_FACTOR = 4;

/** An in-memory limit per key, over a fixed window that starts at the key's first admitted request. */
export interface RateLimit<Key = Client> {
  /** Counts one request. Once `usableShare` of the limit is used, it throws a RateLimitError instead. */
  chargeRequest: (key: Key, usableShare?: number) => Promise<void>;
  refundRequest: (key: Key) => Promise<void>;
}

function createKeyLimit(subject: 'client' | 'network', limit: number, window: Window): RateLimit<string> {
  const limiter = new RateLimiterMemory({ points: limit, duration: WINDOW_SECONDS[window] });

  async function refundRequest(key: string): Promise<void> {
    const { consumedPoints } = await limiter.reward(key);
    // Otherwise every refused address would hold memory for the whole window.
    if (consumedPoints <= 0) await limiter.delete(key);
  }

  async function chargeRequest(key: string, usableShare = 1): Promise<void> {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
    const earlierRequestCount = consumedPoints - 1;
    if (earlierRequestCount < limit * usableShare) return;
    await refundRequest(key);
    throw new RateLimitError(
      `This ${subject} has used ${earlierRequestCount} of its ${limit} requests per ${window}`,
      msBeforeNext,
    );
  }

  return { chargeRequest, refundRequest };
}

/** Limits each subscriber and its network. A refused request is charged to neither. */
export function createRateLimit(limit: number, window: Window): RateLimit {
  const subscriberLimit = createKeyLimit('client', limit, window);
  const networkLimit = createKeyLimit('network', limit * NETWORK_LIMIT_FACTOR, window);

  return {
    async chargeRequest({ subscriberKey, networkKey }, usableShare) {
      await subscriberLimit.chargeRequest(subscriberKey, usableShare);
      try {
        await networkLimit.chargeRequest(networkKey, usableShare);
      } catch (error) {
        await subscriberLimit.refundRequest(subscriberKey);
        throw error;
      }
    },
    async refundRequest({ subscriberKey, networkKey }) {
      await subscriberLimit.refundRequest(subscriberKey);
      await networkLimit.refundRequest(networkKey);
    },
  };
}
