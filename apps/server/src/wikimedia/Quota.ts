import { ALLOWANCES, MAX_CLIENT_SHARE, type Requester } from './Requester';
import { WikimediaLimitError } from './WikimediaError';

const WINDOW_MS = 60_000;

interface Charge extends Requester {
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
    { clientKey, purpose }: Requester,
    sendRequest: (usedShare: number) => Promise<Result>,
  ): Promise<Result> {
    this.assertNotPaused();
    this.charges = this.charges.filter(({ endTime }) => endTime + WINDOW_MS > Date.now());
    const clientCharges = this.charges.filter((charge) => charge.clientKey === clientKey);
    const purposeCharges = clientCharges.filter((charge) => charge.purpose === purpose);
    const { clientShare, quotaShare } = ALLOWANCES[purpose];
    const totalShare = purpose === 'command' ? 1 : MAX_CLIENT_SHARE;
    const isAllowed =
      this.isBelowShare(clientCharges.length, totalShare, this.limit) &&
      this.isBelowShare(purposeCharges.length, clientShare, quotaShare * this.limit);
    if (!isAllowed) throw this.createExceededError();

    const charge = { clientKey, purpose, endTime: Infinity };
    this.charges.push(charge);
    try {
      return await sendRequest(clientCharges.length / this.limit);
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

  /** True when `ownCount` charges are less than `share` of what all other charges have left of `limit`. */
  private isBelowShare(ownCount: number, share: number, limit: number): boolean {
    const otherCount = this.charges.length - ownCount;
    return ownCount < share * (limit - otherCount);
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
