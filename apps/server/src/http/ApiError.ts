import type { ErrorCode } from '@tour-guide/contracts';

export const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  content_blocked: 422,
  rate_limited: 429,
  internal_error: 500,
  generation_failed: 502,
  unavailable: 503,
  timeout: 504,
};

/** Thrown by a route to answer with an error of the contract. The client receives `message`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterMs: number) {
    super('rate_limited', message);
    this.retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  }
}
