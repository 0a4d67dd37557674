import { sumBy } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Client } from './identifyClient';

function countTasks(queue: PQueue | undefined): number {
  return queue ? queue.pending + queue.size : 0;
}

/** Runs at most `concurrency` tasks of each client at a time, so that a client's backlog delays only itself. */
export class ClientQueues {
  private readonly queuesByNetwork = new Map<string, PQueue>();

  constructor(private readonly concurrency: number) {}

  runTask<Result>({ networkKey }: Client, task: () => Promise<Result>): Promise<Result> {
    return (this.queuesByNetwork.get(networkKey) ?? this.addQueue(networkKey)).add(task);
  }

  /** Counts the client's running and waiting tasks. */
  getTaskCount({ networkKey }: Client): number {
    return countTasks(this.queuesByNetwork.get(networkKey));
  }

  /** Counts the tasks of all clients, but of none more than `client` has, since round-robin runs those later. */
  getCompetingTaskCount(client: Client): number {
    const ownCount = this.getTaskCount(client);
    return sumBy([...this.queuesByNetwork.values()], (queue) => Math.min(countTasks(queue), ownCount));
  }

  private addQueue(networkKey: string): PQueue {
    const queue = new PQueue({ concurrency: this.concurrency });
    queue.once('idle', () => this.queuesByNetwork.delete(networkKey));
    this.queuesByNetwork.set(networkKey, queue);
    return queue;
  }
}
