import { RateLimitError } from '../../http/ApiError';
import type { Logger } from '../../http/Logger';
import type { UsageCounter } from './UsageCounter';

const DAY_MS = 86_400_000;

/** How many generations one replica admits per day without the database. */
const MAX_OUTAGE_GENERATIONS = 50;
const OUTAGE_RETRY_AFTER_MS = 30_000;

/** What this replica knows about one UTC day. */
interface DailyUsage {
  date: string;
  /** The highest count seen in the database, less this replica's refunds since. */
  storedCount: number;
  /** Generations admitted while the database did not answer. */
  outageGenerationCount: number;
}

export type RefundGeneration = () => Promise<void>;

/** Enforces MAX_GENERATIONS_PER_DAY over all replicas. */
export class DailyLimit {
  private usage: DailyUsage | null = null;

  constructor(
    private readonly limit: number,
    private readonly counter: UsageCounter,
    private readonly logger: Logger,
  ) {}

  /** Counts one generation. Once `usableShare` of the limit is used, it throws a RateLimitError instead. */
  async chargeGeneration(usableShare: number): Promise<RefundGeneration> {
    const usage = this.getCurrentUsage();
    const maxCount = Math.ceil(this.limit * usableShare);

    let newCount: number | null;
    try {
      newCount = await this.counter.incrementCount(usage.date, maxCount);
    } catch (error) {
      this.logger.logError('database_failed', error);
      this.chargeOutageAllowance(usage, usableShare);
      return () => {
        usage.outageGenerationCount -= 1;
        return Promise.resolve();
      };
    }

    usage.storedCount = Math.max(usage.storedCount, newCount ?? maxCount);
    if (usage.storedCount >= this.limit) this.logger.logError('daily_limit_reached');
    if (newCount === null) {
      throw new RateLimitError(
        'The daily limit on these generations is reached',
        Date.parse(usage.date) + DAY_MS - Date.now(),
      );
    }
    return () => this.refundStoredCount(usage);
  }

  private async refundStoredCount(usage: DailyUsage): Promise<void> {
    try {
      await this.counter.decrementCount(usage.date);
      usage.storedCount -= 1;
    } catch (error) {
      this.logger.logError('database_failed', error);
    }
  }

  private getCurrentUsage(): DailyUsage {
    const date = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
    if (this.usage?.date !== date) this.usage = { date, storedCount: 0, outageGenerationCount: 0 };
    return this.usage;
  }

  private chargeOutageAllowance(usage: DailyUsage, usableShare: number): void {
    const isAllowanceUsed = usage.outageGenerationCount >= MAX_OUTAGE_GENERATIONS * usableShare;
    const isLimitUsed = usage.storedCount + usage.outageGenerationCount >= this.limit * usableShare;
    if (isAllowanceUsed || isLimitUsed) {
      throw new RateLimitError('Generations are limited until the database answers', OUTAGE_RETRY_AFTER_MS);
    }
    usage.outageGenerationCount += 1;
  }
}
