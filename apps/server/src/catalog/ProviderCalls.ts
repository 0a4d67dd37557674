import { withTimeout } from 'es-toolkit';
import type { Pool } from 'pg';
import { type Queryable, runWithPooledClient } from '../database/runWithPooledClient';
import type { Logger } from '../http/Logger';

const CATALOG_DEADLINE_MS = 2_000;
/** Leaves time to build the response within 3 s. */
const FALLBACK_DEADLINE_MS = 2_600;

/**
 * Calls the providers for one request. A failed or late call returns null and sets `isPartial`.
 * Deadlines count from the start of the request, so the waits for two slow providers do not add up.
 */
export class ProviderCalls {
  isPartial = false;
  private readonly startTime = performance.now();

  constructor(private readonly logger: Logger) {}

  callCatalog<Result>(runCall: (signal: AbortSignal) => Promise<Result>): Promise<Result | null> {
    return this.callProvider(runCall, CATALOG_DEADLINE_MS, 'database_failed');
  }

  /** Runs the queries on one connection. None starts after the deadline. */
  queryCatalog<Result>(
    pool: Pool,
    runQueries: (client: Queryable) => Promise<Result>,
  ): Promise<Result | null> {
    return this.callCatalog((signal) => runWithPooledClient(pool, runQueries, signal));
  }

  callFallback<Result>(runCall: (signal: AbortSignal) => Promise<Result>): Promise<Result | null> {
    return this.callProvider(runCall, FALLBACK_DEADLINE_MS, 'wikimedia_failed');
  }

  private async callProvider<Result>(
    runCall: (signal: AbortSignal) => Promise<Result>,
    deadlineMs: number,
    failureEvent: 'database_failed' | 'wikimedia_failed',
  ): Promise<Result | null> {
    const controller = new AbortController();
    const remainingMs = Math.max(0, this.startTime + deadlineMs - performance.now());
    try {
      return await withTimeout(() => runCall(controller.signal), remainingMs);
    } catch (error) {
      controller.abort();
      this.logger.logError(failureEvent, error);
      this.isPartial = true;
      return null;
    }
  }
}
