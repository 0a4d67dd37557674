import type { Allowance } from './Requester';
import { WikimediaLimitError } from './WikimediaError';

const WINDOW_MS = 60_000;

interface Charge {
  clientKey: string;
  /** Infinity until the request has ended, since Wikimedia may count it at any time before that. */
  endTime: number;
}

/** Admits at most `limit` requests in any minute, and none during a pause that Wikimedia has asked for. */
export class Quota {
  private charges: Charge[] = [];
  private pauseEndTime = 0;

  constructor(private readonly limit: number) {}

  /**
   * Calls `sendRequest` with the share of the quota that the client has already used.
   * Throws a WikimediaLimitError instead when that would exceed the allowance.
   */
  async runRequest<Result>(
    clientKey: string,
    { quotaShare, clientShare }: Allowance,
    sendRequest: (usedShare: number) => Promise<Result>,
  ): Promise<Result> {
    this.assertNotPaused();
    this.charges = this.charges.filter(({ endTime }) => endTime + WINDOW_MS > Date.now());
    const ownCount = this.charges.filter((charge) => charge.clientKey === clientKey).length;
    const otherCount = this.charges.length - ownCount;
    if (ownCount >= clientShare * (quotaShare * this.limit - otherCount)) throw this.createExceededError();

    const charge = { clientKey, endTime: Infinity };
    this.charges.push(charge);
    try {
      return await sendRequest(ownCount / this.limit);
    } finally {
      charge.endTime = Date.now();
    }
  }

  pauseRequests(durationMs: number): void {
    this.pauseEndTime = Math.max(this.pauseEndTime, Date.now() + durationMs);
  }

  assertNotPaused(): void {
    const retryAfterMs = this.pauseEndTime - Date.now();
    if (retryAfterMs <= 0) return;
    throw new WikimediaLimitError('RATE_LIMITED', `Retry-After elapses in ${retryAfterMs} ms`, {
      retryAfterMs,
    });
  }

  private createExceededError(): WikimediaLimitError {
    const oldestEndTime = Math.min(Date.now(), ...this.charges.map(({ endTime }) => endTime));
    return new WikimediaLimitError(
      'QUOTA_EXCEEDED',
      `The requester has used its share of ${this.limit} requests per minute`,
      { retryAfterMs: oldestEndTime + WINDOW_MS - Date.now() },
    );
  }
}
