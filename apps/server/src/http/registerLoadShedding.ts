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
/** A busy machine alone saturates the event loop, but queues fewer requests than this. */
const MAX_BACKLOG_COUNT = 200;
const RETRY_AFTER_SECONDS = 2;
/** Bounded, so that a flood of connections cannot stop every request. */
const MAX_ACCEPTS_PER_REQUEST = 20;

/**
 * While the event loop is saturated, starts one request of `scope` per iteration, round-robin over the clients.
 * Past MAX_BACKLOG_COUNT the oldest requests get 503, so a higher load makes every wait shorter.
 */
export async function registerLoadShedding(scope: HttpServer, logger: Logger): Promise<void> {
  const clientQueues = new ClientQueues(1);
  const sharedQueue = new PQueue({ concurrency: 1 });
  let hasNewConnection = false;
  scope.server.on('connection', () => {
    hasNewConnection = true;
  });

  /** Node accepts one connection per iteration. The rest, health checks too, would wait uncounted in the kernel. */
  async function acceptConnections(): Promise<void> {
    await setImmediate();
    for (let acceptCount = 0; hasNewConnection && acceptCount < MAX_ACCEPTS_PER_REQUEST; acceptCount++) {
      hasNewConnection = false;
      await setImmediate();
    }
  }

  await scope.register(underPressure, {
    maxEventLoopUtilization: MAX_EVENT_LOOP_UTILIZATION,
    eventLoopUtilizationMode: 'interval',
    sampleInterval: SAMPLE_INTERVAL_MS,
    pressureHandler(request, reply) {
      const client = identifyClient(request);

      async function admitRequest(): Promise<void> {
        const backlogCount = clientQueues.getCompetingTaskCount(client);
        if (backlogCount <= MAX_BACKLOG_COUNT) return acceptConnections();
        logger.logError('overloaded');
        reply.header('retry-after', RETRY_AFTER_SECONDS);
        throw new ApiError('unavailable', `The server is overloaded: ${backlogCount} requests are waiting`);
      }

      return clientQueues.runTask(client, () => sharedQueue.add(admitRequest));
    },
  });
}
