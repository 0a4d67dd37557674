import { setImmediate } from 'node:timers/promises';
import underPressure from '@fastify/under-pressure';
import PQueue from 'p-queue';
import { ApiError } from './ApiError';
import type { HttpServer } from './HttpServer';
import type { Logger } from './Logger';

const MAX_EVENT_LOOP_UTILIZATION = 0.9;
const SAMPLE_INTERVAL_MS = 100;
/** About a second of the costliest requests. A busy machine alone saturates the event loop, but queues few. */
const MAX_WAITING_COUNT = 200;
const RETRY_AFTER_SECONDS = 2;

/**
 * Starts one request per iteration of the event loop, and skips an iteration for each new connection. Node accepts
 * only one connection per iteration, so long iterations would leave the backlog, and any health check behind it,
 * in the kernel, where it can be neither counted nor refused.
 */
function queueRequests(scope: HttpServer, queue: PQueue): void {
  scope.server.on('connection', () => void queue.add(() => setImmediate(), { priority: 1 }));
  scope.addHook('preParsing', () => queue.add(() => setImmediate()));
}

/** Makes the routes of `scope` answer 503 at once while the event loop is saturated and too many requests wait. */
export async function registerLoadShedding(scope: HttpServer, logger: Logger): Promise<void> {
  const queue = new PQueue({ concurrency: 1 });
  queueRequests(scope, queue);
  await scope.register(underPressure, {
    maxEventLoopUtilization: MAX_EVENT_LOOP_UTILIZATION,
    eventLoopUtilizationMode: 'interval',
    sampleInterval: SAMPLE_INTERVAL_MS,
    pressureHandler(_request, reply) {
      if (queue.size < MAX_WAITING_COUNT) return;
      logger.logError('overloaded');
      reply.header('retry-after', RETRY_AFTER_SECONDS);
      throw new ApiError('unavailable', `The server is overloaded: ${queue.size} requests are waiting`);
    },
  });
}
