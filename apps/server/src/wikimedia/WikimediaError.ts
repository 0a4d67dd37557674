import { TimeoutError } from 'es-toolkit';

type WikimediaErrorCode =
  | 'REQUEST_FAILED'
  | 'RATE_LIMITED'
  | 'QUOTA_EXCEEDED'
  | 'RESPONSE_TOO_LARGE'
  | 'INVALID_RESPONSE'
  | 'API_ERROR'
  | 'NO_SUCH_ENTITY';

/** The log shows `code`, `statusCode` and the class of `cause`. No message quotes the request. */
export class WikimediaError extends Error {
  override readonly name = 'WikimediaError';
  readonly code: WikimediaErrorCode;
  readonly statusCode: number | undefined;

  constructor(code: WikimediaErrorCode, message: string, options?: ErrorOptions & { statusCode?: number }) {
    super(message, options);
    this.code = code;
    this.statusCode = options?.statusCode;
  }
}

/** A refusal by Wikimedia (RATE_LIMITED) or by our own count of its quota (QUOTA_EXCEEDED). */
export class WikimediaLimitError extends WikimediaError {
  readonly retryAfterMs: number;

  constructor(
    code: 'RATE_LIMITED' | 'QUOTA_EXCEEDED',
    message: string,
    options: { retryAfterMs: number; statusCode?: number },
  ) {
    super(code, message, options);
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: WikimediaErrorCode): boolean {
  return error instanceof WikimediaError && error.code === code;
}

/** True for a failed request, and for the timeout of a route that waits for Wikimedia. */
export function isWikimediaFailure(error: unknown): boolean {
  return error instanceof WikimediaError || error instanceof TimeoutError;
}
