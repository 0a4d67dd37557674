import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ModelConfig } from '../../src/config';
import { buildProviderResponse, type FinishReason } from './buildProviderResponse';
import { listenOnLoopback } from './listenOnLoopback';

export interface ModelBehavior {
  text?: string;
  finishReason?: FinishReason;
  /** Infinity holds each call until `releaseCalls`. */
  delayMs?: number;
  /** Replaces the successful response. */
  rawResponse?: { statusCode: number; body: string; headers?: Record<string, string> };
}

interface ModelCall {
  path: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;

export function createErrorBehavior(statusCode: number, headers = {}, code = 'error'): ModelBehavior {
  const body = JSON.stringify({ type: 'error', error: { type: code, code, message: 'Failed.' } });
  return { rawResponse: { statusCode, headers, body } };
}

function sendResponse(response: ServerResponse, path: string, behavior: ModelBehavior): void {
  const { text = 'This is sample text.', finishReason = 'stop', rawResponse } = behavior;
  response.writeHead(rawResponse?.statusCode ?? 200, {
    'content-type': 'application/json',
    ...rawResponse?.headers,
  });
  response.end(rawResponse?.body ?? JSON.stringify(buildProviderResponse(path, text, finishReason)));
}

/** Starts a loopback server that speaks the Anthropic, OpenAI and OpenAI-compatible APIs. */
export async function startModelServer(initialBehavior: ModelBehavior = {}) {
  let behavior = initialBehavior;
  let cancelledCallCount = 0;
  const calls: ModelCall[] = [];
  const openCalls = new Set<() => void>();
  const events = new EventEmitter();

  function handleCall(call: ModelCall, response: ServerResponse): void {
    const callBehavior = behavior;
    const { delayMs = 0 } = callBehavior;
    const finishCall = () => {
      if (openCalls.delete(finishCall)) sendResponse(response, call.path, callBehavior);
    };
    calls.push(call);
    openCalls.add(finishCall);
    const timer = delayMs === Infinity ? undefined : setTimeout(finishCall, delayMs);
    response.once('close', () => {
      clearTimeout(timer);
      if (openCalls.delete(finishCall)) cancelledCallCount += 1;
    });
    events.emit('call');
  }

  const server = createServer((request, response) => {
    json(request).then(
      (body) => handleCall({ path: request.url ?? '', headers: request.headers, body }, response),
      () => response.destroy(),
    );
  });
  // A server that closes an idle connection can race with a client that reuses it.
  server.keepAliveTimeout = 0;
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}/v1`;

  return {
    calls,
    /** Returns the variables that point the API server at this model. */
    getEnvironment: (provider: ModelConfig['provider'] = 'openai-compatible') => ({
      MODEL_PROVIDER: provider,
      MODEL_ID: 'test-model',
      MODEL_API_KEY: 'test-api-key',
      MODEL_BASE_URL: url,
    }),
    getOpenCallCount: () => openCalls.size,
    getCancelledCallCount: () => cancelledCallCount,
    waitForCall: () => once(events, 'call'),
    setBehavior(nextBehavior: ModelBehavior) {
      behavior = nextBehavior;
    },
    releaseCalls() {
      for (const finishCall of openCalls) finishCall();
    },
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
