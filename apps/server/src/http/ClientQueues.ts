import PQueue from 'p-queue';
import { RateLimitError } from './ApiError';
import type { Client } from './identifyClient';

const MAX_RUNNING_COUNT = 3;
/** Room for the guests of a hotel, who share one address and can search at the same moment. */
const MAX_WAITING_COUNT = 30;
const RETRY_AFTER_MS = 1_000;

/** Limits how many costly requests of one client run at a time, so that a backlog delays only that client. */
export class ClientQueues {
  private readonly queuesByNetwork = new Map<string, PQueue>();

  /** Calls `handleRequest` in the client's turn. Throws a RateLimitError when the client's queue is full. */
  async runRequest<Result>({ networkKey }: Client, handleRequest: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByNetwork.get(networkKey) ?? this.addQueue(networkKey);
    if (queue.size >= MAX_WAITING_COUNT) {
      throw new RateLimitError(`This client already has ${queue.size} requests waiting`, RETRY_AFTER_MS);
    }
    return queue.add(handleRequest);
  }

  private addQueue(networkKey: string): PQueue {
    const queue = new PQueue({ concurrency: MAX_RUNNING_COUNT });
    queue.once('idle', () => this.queuesByNetwork.delete(networkKey));
    this.queuesByNetwork.set(networkKey, queue);
    return queue;
  }
}
