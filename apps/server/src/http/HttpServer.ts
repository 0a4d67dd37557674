import { isUtf8 } from 'node:buffer';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { ApiError } from './ApiError';
import { compileValidator } from './compileValidator';
import { createErrorHandler, handleNotFound } from './errorHandlers';
import { findProxyMisconfiguration } from './findProxyMisconfiguration';
import type { Logger } from './Logger';

/** A Fastify instance whose routes take zod schemas and infer their types from them. */
export type HttpServer = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const DEFAULT_BODY_LIMIT_BYTES = 16_384;
/** The time that a client has to send its request. */
const REQUEST_TIMEOUT_MS = 30_000;
/** At the size of these JSON responses, a compression stream costs more than the compression. */
const SYNC_COMPRESSION_LIMIT_BYTES = 65_536;

/** Accepts only UTF-8 JSON. Fastify's default parser replaces invalid bytes, which would change typed text. */
function setBodyParser(server: HttpServer): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (isUtf8(body)) void parseJson(request, body.toString(), done);
    else done(new ApiError('invalid_request', 'body must be encoded as UTF-8'));
  });
}

/** Returns a server with validation, error handling and response headers, and no routes. */
export async function createHttpServer(logger: Logger, trustedProxies: string[] = []): Promise<HttpServer> {
  const handleError = createErrorHandler(logger);
  const server = fastify({
    // Fastify's own log holds client addresses, URLs and error messages.
    logger: false,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node applies the longer of the two timeouts to the body, and this one defaults to 60 s.
    http: { headersTimeout: REQUEST_TIMEOUT_MS },
    // Fastify's 503 during shutdown does not have the contract's error shape.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  setBodyParser(server);
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  server.addHook('onRequest', (request, _reply, done) => {
    const misconfiguration = findProxyMisconfiguration(request);
    if (misconfiguration) logger.logError(misconfiguration);
    done();
  });
  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_LIMIT_BYTES,
  });
  return server;
}
