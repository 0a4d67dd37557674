import { TimeoutError } from 'es-toolkit';

type WikimediaErrorCode =
  | 'REQUEST_FAILED'
  | 'RATE_LIMITED'
  | 'QUEUE_FULL'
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

export function hasErrorCode(error: unknown, code: WikimediaErrorCode): boolean {
  return error instanceof WikimediaError && error.code === code;
}

/** True for a failed request, and for the timeout of a route that waits for Wikimedia. */
export function isWikimediaFailure(error: unknown): boolean {
  return error instanceof WikimediaError || error instanceof TimeoutError;
}
