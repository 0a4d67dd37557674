import { withTimeout } from 'es-toolkit';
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
  private readonly logger: Logger;

  constructor(logger: Logger) {
    this.logger = logger;
  }

  callCatalog<Result>(runCall: () => Promise<Result>): Promise<Result | null> {
    return this.callProvider(runCall, CATALOG_DEADLINE_MS, 'database_failed');
  }

  callFallback<Result>(runCall: () => Promise<Result>): Promise<Result | null> {
    return this.callProvider(runCall, FALLBACK_DEADLINE_MS, 'wikimedia_failed');
  }

  private async callProvider<Result>(
    runCall: () => Promise<Result>,
    deadlineMs: number,
    failureEvent: 'database_failed' | 'wikimedia_failed',
  ): Promise<Result | null> {
    try {
      return await withTimeout(runCall, Math.max(0, this.startTime + deadlineMs - performance.now()));
    } catch (error) {
      this.logger.logError(failureEvent, error);
      this.isPartial = true;
      return null;
    }
  }
}
