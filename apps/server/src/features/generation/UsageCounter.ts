import PQueue from 'p-queue';
import type { Pool } from 'pg';

/** Below the pool's size. A burst then waits in the queue, where it cannot reach the pool's timeout. */
const CONNECTION_COUNT = 5;

// The row lock makes the count exact over replicas. Asynchronous commit keeps a disk write out of that lock.
const INCREMENT_COUNT_SQL = `
  INSERT INTO generation_usage (usage_date, generation_count)
  SELECT $1, 1 FROM set_config('synchronous_commit', 'off', true) WHERE $2 > 0
  ON CONFLICT (usage_date) DO UPDATE SET generation_count = generation_usage.generation_count + 1
  WHERE generation_usage.generation_count < $2
  RETURNING generation_count`;

const DECREMENT_COUNT_SQL = `
  UPDATE generation_usage SET generation_count = generation_count - 1
  FROM set_config('synchronous_commit', 'off', true)
  WHERE usage_date = $1 AND generation_count > 0`;

/** The number of generations on each UTC day, shared by all replicas. */
export class UsageCounter {
  private readonly queue = new PQueue({ concurrency: CONNECTION_COUNT });
  private lastFailure: { error: unknown; time: number } | null = null;

  constructor(private readonly pool: Pool) {}

  /** Resolves to the new count, or to null when the count has already reached `maxCount`. */
  incrementCount(date: string, maxCount: number): Promise<number | null> {
    return this.queryCount(INCREMENT_COUNT_SQL, [date, maxCount]);
  }

  async decrementCount(date: string): Promise<void> {
    await this.queryCount(DECREMENT_COUNT_SQL, [date]);
  }

  private queryCount(sql: string, values: unknown[]): Promise<number | null> {
    const enqueueTime = performance.now();
    return this.queue.add(async () => {
      // Queued calls share a failure, so that a hung database costs one timeout and not one for each call.
      if (this.lastFailure && this.lastFailure.time > enqueueTime) throw this.lastFailure.error;
      try {
        const { rows } = await this.pool.query<{ generation_count: number }>(sql, values);
        return rows.at(0)?.generation_count ?? null;
      } catch (error) {
        this.lastFailure = { error, time: performance.now() };
        throw error;
      }
    });
  }
}
