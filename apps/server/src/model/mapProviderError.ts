import { APICallError } from 'ai';
import { ApiError, RateLimitError } from '../http/ApiError';
import type { LogEvent, Logger } from '../http/Logger';
import { parseRetryAfterMs } from '../http/parseRetryAfterMs';
import { UnusableAnswerError } from './TextModel';

const DEFAULT_RETRY_AFTER_MS = 10_000;

/** How Anthropic, OpenAI and Azure mark a 400 that a content filter caused. */
const CONTENT_FILTER_PATTERN = /content[_ ](filter|policy)|invalid_prompt/i;

export function createContentBlockedError(): ApiError {
  return new UnusableAnswerError('content_blocked', 'The model provider blocked the prompt or its answer');
}

function getLogEvent(statusCode: number | undefined): LogEvent {
  if (statusCode === 401 || statusCode === 403) return 'model_key_rejected';
  return statusCode === 404 ? 'model_not_found' : 'model_failed';
}

/** Logs the failure and returns the client's error. Neither quotes `error`, which holds the whole prompt. */
export function mapProviderError(error: unknown, logger: Logger): ApiError {
  const response = APICallError.isInstance(error) ? error : undefined;
  if (response?.statusCode === 400 && CONTENT_FILTER_PATTERN.test(response.responseBody ?? '')) {
    return createContentBlockedError();
  }

  logger.logError(getLogEvent(response?.statusCode), error);
  switch (response?.statusCode) {
    case 429:
    case 503:
    case 529:
      return new RateLimitError(
        'The model provider is busy',
        parseRetryAfterMs(response.responseHeaders?.['retry-after']) ?? DEFAULT_RETRY_AFTER_MS,
      );
    case 408:
    case 504:
      return new ApiError('timeout', 'The model provider timed out');
    default:
      return new ApiError('generation_failed', 'The model provider did not return an answer');
  }
}
