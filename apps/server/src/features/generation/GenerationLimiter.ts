import type { Pool } from 'pg';
import type { Limits } from '../../config';
import { RateLimitError } from '../../http/ApiError';
import type { Client } from '../../http/identifyClient';
import type { Logger } from '../../http/Logger';
import { createRateLimit, type RateLimit } from '../../http/RateLimit';
import { DailyLimit, type RefundGeneration } from './DailyLimit';
import { UsageCounter } from './UsageCounter';

/** The rest of each limit is reserved for generations that a user asked for. */
const PREFETCH_USABLE_SHARE = 0.5;
const CONCURRENCY_RETRY_AFTER_MS = 5_000;

interface GenerationRequest {
  client: Client;
  isPrefetch: boolean;
}

/** Applies the concurrency, per-client and daily limits. A refused request is charged to none of them. */
export class GenerationLimiter {
  private openGenerationCount = 0;
  private readonly concurrencyLimit: number;
  private readonly clientDayLimit: RateLimit;
  private readonly clientMinuteLimit: RateLimit;
  private readonly dailyLimit: DailyLimit;

  constructor(limits: Limits, pool: Pool, logger: Logger) {
    this.concurrencyLimit = limits.concurrentGenerations;
    this.clientDayLimit = createRateLimit(limits.generationsPerClientPerDay, 'day');
    this.clientMinuteLimit = createRateLimit(limits.generationsPerClientPerMinute, 'minute');
    this.dailyLimit = new DailyLimit(limits.generationsPerDay, new UsageCounter(pool), logger);
  }

  /**
   * Runs `generateText` when every limit admits it, and otherwise throws a RateLimitError. An unbilled call is
   * refunded to the limits per day. It stays in the limit per minute, which bounds the rate of such calls.
   */
  async runGeneration(
    { client, isPrefetch }: GenerationRequest,
    generateText: (onUnbilled: RefundGeneration) => Promise<string>,
  ): Promise<string> {
    const usableShare = isPrefetch ? PREFETCH_USABLE_SHARE : 1;
    if (this.openGenerationCount >= this.concurrencyLimit * usableShare) {
      throw new RateLimitError('Too many generations are in progress', CONCURRENCY_RETRY_AFTER_MS);
    }

    this.openGenerationCount += 1;
    try {
      const refundDailyLimit = await this.chargeLimits(client, usableShare);
      return await generateText(async () => {
        await this.clientDayLimit.refundRequest(client);
        await refundDailyLimit();
      });
    } finally {
      this.openGenerationCount -= 1;
    }
  }

  private async chargeLimits(client: Client, usableShare: number): Promise<RefundGeneration> {
    const chargedLimits: RateLimit[] = [];
    try {
      // The longer window comes first, so that Retry-After is right when both are used up.
      for (const clientLimit of [this.clientDayLimit, this.clientMinuteLimit]) {
        await clientLimit.chargeRequest(client, usableShare);
        chargedLimits.push(clientLimit);
      }
      return await this.dailyLimit.chargeGeneration(usableShare);
    } catch (error) {
      await Promise.all(chargedLimits.map((clientLimit) => clientLimit.refundRequest(client)));
      throw error;
    }
  }
}
