import { ServiceError } from '../../services/ServiceError';

const CONTENT_BLOCKED_STATUS = 422;
const RATE_LIMITED_STATUS = 429;
const UNAVAILABLE_STATUS = 503;

interface PostOptions<Result> {
  body: object;
  /** Reads a successful response. The timeout and `signal` cover this step too. */
  readResponse: (response: Response) => Promise<Result>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Rejects with `signal.reason` when the caller aborts, and otherwise only with a `ServiceError`. */
export async function postJson<Result>(
  url: string,
  { body, readResponse, headers, signal, timeoutMs }: PostOptions<Result>,
): Promise<Result> {
  const timeoutController = new AbortController();
  const timer = timeoutMs === undefined ? undefined : setTimeout(() => timeoutController.abort(), timeoutMs);

  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      // A cookie set by a load balancer would identify the phone across requests.
      credentials: 'omit',
      signal: signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
    });
    if (!response.ok) throw createStatusError(response);
    return await readResponse(response);
  } catch (error) {
    // Expo's fetch does not reject with AbortError, so the signals identify the cause.
    signal?.throwIfAborted();
    if (timeoutController.signal.aborted) throw new ServiceError('timeout');
    throw error instanceof ServiceError ? error : new ServiceError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

function createStatusError({ status, headers }: Response): ServiceError {
  if (status === CONTENT_BLOCKED_STATUS) return new ServiceError('content-blocked');
  if (status === UNAVAILABLE_STATUS) return new ServiceError('unavailable');
  if (status !== RATE_LIMITED_STATUS) return new ServiceError('failed');

  const retryAfterSeconds = Number(headers.get('Retry-After'));
  return new ServiceError('busy', retryAfterSeconds > 0 ? retryAfterSeconds * 1_000 : null);
}
