import { setImmediate } from 'node:timers/promises';
import underPressure from '@fastify/under-pressure';
import PQueue from 'p-queue';
import { ApiError } from './ApiError';
import { ClientQueues } from './ClientQueues';
import type { HttpServer } from './HttpServer';
import { identifyClient } from './identifyClient';
import type { Logger } from './Logger';

const MAX_EVENT_LOOP_UTILIZATION = 0.9;
const SAMPLE_INTERVAL_MS = 100;
/** A second or two of the costliest requests. A busy machine alone saturates the event loop, but queues few. */
const MAX_PRECEDING_COUNT = 200;
const RETRY_AFTER_SECONDS = 2;
/** Bounded, so that a flood of connections cannot stop every request. */
const MAX_ACCEPTS_PER_REQUEST = 20;

/**
 * Starts at most one request per iteration of the event loop, round-robin over the clients, after new connections.
 * Node accepts only one connection per iteration, so long iterations would leave the backlog, and any health check
 * behind it, in the kernel, where it can be neither counted nor refused.
 */
function queueRequests(scope: HttpServer): ClientQueues {
  let hasNewConnection = false;
  scope.server.on('connection', () => {
    hasNewConnection = true;
  });

  async function acceptConnections(): Promise<void> {
    await setImmediate();
    for (let acceptCount = 0; hasNewConnection && acceptCount < MAX_ACCEPTS_PER_REQUEST; acceptCount++) {
      hasNewConnection = false;
      await setImmediate();
    }
  }

  const sharedQueue = new PQueue({ concurrency: 1 });
  const clientQueues = new ClientQueues(1);
  scope.addHook('preParsing', (request) =>
    clientQueues.runTask(identifyClient(request), () => sharedQueue.add(acceptConnections)),
  );
  return clientQueues;
}

/** While the event loop is saturated, answers 503 to a request of `scope` that would wait behind too many others. */
export async function registerLoadShedding(scope: HttpServer, logger: Logger): Promise<void> {
  const clientQueues = queueRequests(scope);
  await scope.register(underPressure, {
    maxEventLoopUtilization: MAX_EVENT_LOOP_UTILIZATION,
    eventLoopUtilizationMode: 'interval',
    sampleInterval: SAMPLE_INTERVAL_MS,
    pressureHandler(request, reply) {
      const precedingCount = clientQueues.getPrecedingTaskCount(identifyClient(request));
      if (precedingCount < MAX_PRECEDING_COUNT) return;
      logger.logError('overloaded');
      reply.header('retry-after', RETRY_AFTER_SECONDS);
      throw new ApiError('unavailable', `The server is overloaded: ${precedingCount} requests are waiting`);
    },
  });
}
