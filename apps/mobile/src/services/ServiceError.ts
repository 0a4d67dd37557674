/**
 * - `busy`: the backend answered 429.
 * - `unavailable`: the backend answered 503, as when one of its sources is slow.
 * - `content-blocked`: the model refused the prompt.
 * - `unreachable`: no HTTP response arrived.
 * - `timeout`: the request exceeded its time limit.
 * - `failed`: any other error status, or a response outside the contract.
 */
export type ServiceFailure =
  'busy' | 'unavailable' | 'content-blocked' | 'unreachable' | 'timeout' | 'failed';

/** What the backend services reject with. A call that its caller aborts rejects with `signal.reason`. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly failure: ServiceFailure,
    /** The `Retry-After` header of a 429 response. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(`Backend request failed: ${failure}`);
  }
}
