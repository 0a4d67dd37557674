import type { Pool } from 'pg';
import type { Limits } from '../../config';
import { RateLimitError } from '../../http/ApiError';
import type { Logger } from '../../http/Logger';
import { createRateLimit, type RateLimit } from '../../http/RateLimit';
import { DailyLimit } from './DailyLimit';
import { UsageCounter } from './UsageCounter';

/** The rest of each limit is reserved for generations that a user asked for. */
const PREFETCH_USABLE_SHARE = 0.5;
const CONCURRENCY_RETRY_AFTER_MS = 5_000;

interface Requester {
  clientKey: string;
  isPrefetch: boolean;
}

/** Applies the concurrency, per-client and daily limits. A refused request is charged to none of them. */
export class GenerationLimiter {
  private openGenerationCount = 0;
  private readonly concurrencyLimit: number;
  private readonly clientLimits: RateLimit[];
  private readonly dailyLimit: DailyLimit;

  constructor(limits: Limits, pool: Pool, logger: Logger) {
    this.concurrencyLimit = limits.concurrentGenerations;
    // The longer window comes first, so that Retry-After is right when both are used up.
    this.clientLimits = [
      createRateLimit(limits.generationsPerClientPerDay, 'day'),
      createRateLimit(limits.generationsPerClientPerMinute, 'minute'),
    ];
    this.dailyLimit = new DailyLimit(limits.generationsPerDay, new UsageCounter(pool), logger);
  }

  /** Runs `generateText` when every limit admits it, and otherwise throws a RateLimitError. */
  async runGeneration(
    { clientKey, isPrefetch }: Requester,
    generateText: () => Promise<string>,
  ): Promise<string> {
    const usableShare = isPrefetch ? PREFETCH_USABLE_SHARE : 1;
    if (this.openGenerationCount >= this.concurrencyLimit * usableShare) {
      throw new RateLimitError('Too many generations are in progress', CONCURRENCY_RETRY_AFTER_MS);
    }

    this.openGenerationCount += 1;
    try {
      await this.chargeLimits(clientKey, usableShare);
      return await generateText();
    } finally {
      this.openGenerationCount -= 1;
    }
  }

  private async chargeLimits(clientKey: string, usableShare: number): Promise<void> {
    const chargedLimits: RateLimit[] = [];
    try {
      for (const clientLimit of this.clientLimits) {
        await clientLimit.chargeClient(clientKey, usableShare);
        chargedLimits.push(clientLimit);
      }
      await this.dailyLimit.chargeGeneration(usableShare);
    } catch (error) {
      await Promise.all(chargedLimits.map((clientLimit) => clientLimit.refundClient(clientKey)));
      throw error;
    }
  }
}
