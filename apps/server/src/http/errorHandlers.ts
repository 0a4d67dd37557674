import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, RateLimitError, STATUS_CODES } from './ApiError';
import type { Logger } from './Logger';

type ErrorHandler = (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) => void;

function sendError(reply: FastifyReply, error: ApiError): void {
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(STATUS_CODES[error.code]).send({ error: { code: error.code, message: error.message } });
}

function isMalformedRequest({ name, statusCode = 500 }: FastifyError, request: FastifyRequest): boolean {
  return (name === 'FastifyError' && statusCode < 500) || request.raw.readableAborted;
}

/** Maps the errors that Fastify raises while it reads a request. Returns null for any other error. */
function mapRequestError(error: FastifyError, request: FastifyRequest): ApiError | null {
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ApiError(
        'payload_too_large',
        `body must be at most ${request.routeOptions.bodyLimit} bytes`,
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new ApiError('invalid_request', 'Content-Type must be application/json');
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
      return new ApiError('invalid_request', 'body must be a JSON object, received nothing');
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new ApiError('invalid_request', 'body must be a JSON object, received invalid JSON');
    case 'FST_ERR_BAD_URL':
      return new ApiError('invalid_request', 'path must be a valid URL path');
    default:
      return isMalformedRequest(error, request)
        ? new ApiError('invalid_request', `The request is malformed (${error.code})`)
        : null;
  }
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, request, reply) => {
    const apiError = error instanceof ApiError ? error : mapRequestError(error, request);
    if (!apiError) logger.logError('unexpected_error', error);
    sendError(reply, apiError ?? new ApiError('internal_error', 'The server failed to handle the request'));
  };
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, new ApiError('not_found', 'No route matches the method and path'));
}
