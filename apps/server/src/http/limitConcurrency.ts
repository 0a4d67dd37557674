import type { FastifyReply } from 'fastify';
import { ApiError, RateLimitError } from './ApiError';
import { ClientQueues } from './ClientQueues';
import { identifyClient } from './identifyClient';

const MAX_RUNNING_COUNT = 3;
/** Room for the guests of a hotel, who share one address and can ask at the same moment. */
const MAX_WAITING_COUNT = 30;
const RETRY_AFTER_MS = 1_000;

/** Returns a handler that queues each client's requests, and refuses those for which its queue has no room. */
export function limitConcurrency<Body, Result>(
  handleRequest: (body: Body) => Promise<Result>,
): (request: { ip: string; body: Body }, reply: FastifyReply) => Promise<Result> {
  const clientQueues = new ClientQueues(MAX_RUNNING_COUNT);
  return async (request, reply) => {
    const client = identifyClient(request);
    const requestCount = clientQueues.getTaskCount(client);
    if (requestCount >= MAX_RUNNING_COUNT + MAX_WAITING_COUNT) {
      throw new RateLimitError(
        `This client already has ${requestCount} such requests in progress`,
        RETRY_AFTER_MS,
      );
    }
    return clientQueues.runTask(client, async () => {
      // The app cancels a search at the next keystroke, and the newest one must not wait for those.
      if (reply.raw.destroyed)
        throw new ApiError('timeout', 'The client disconnected while the request was queued');
      return handleRequest(request.body);
    });
  };
}
