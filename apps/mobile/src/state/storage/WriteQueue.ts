import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore } from 'zustand/vanilla';
import { runWithLock } from '../../domain/runWithLock';

/** No event reports that the user has freed space. */
const RETRY_INTERVAL_MS = 3_000;

type Write = () => Promise<void>;

/** Runs writes one at a time in call order. Failed ones are retried when another succeeds, and periodically. */
export class WriteQueue {
  readonly store = createStore<{ failedKeys: readonly string[] }>(() => ({ failedKeys: [] }));

  private readonly mutex = new Mutex();
  /** The latest write of each key, until it succeeds. */
  private readonly pendingWrites = new Map<string, Write>();
  private readonly failedWrites = new Map<string, Write>();
  private retryTimer?: ReturnType<typeof setTimeout>;

  /** Supersedes an earlier write of `key` that has not started or has failed. */
  enqueueWrite(key: string, write: Write): void {
    this.pendingWrites.set(key, write);
    void this.runTask(async () => {
      if (await this.attemptWrite(key, write)) await this.attemptFailedWrites();
    });
  }

  retryFailedWrites(): Promise<void> {
    return this.runTask(() => this.attemptFailedWrites());
  }

  /** Resolves when each write enqueued so far has succeeded or failed. */
  waitForWrites(): Promise<void> {
    return this.runTask(() => Promise.resolve());
  }

  /** A write that is in progress still ends. */
  discardWrites(matchesKey: (key: string) => boolean): void {
    for (const key of [...this.pendingWrites.keys()].filter(matchesKey)) {
      this.pendingWrites.delete(key);
      this.failedWrites.delete(key);
    }
  }

  /** Runs `task` once, after the writes enqueued so far and before later ones. Rejects when `task` does. */
  runTask(task: () => Promise<void>): Promise<void> {
    return runWithLock(this.mutex, () => task().finally(() => this.reportFailures()));
  }

  /** Resolves to true when `write` ran and succeeded. */
  private async attemptWrite(key: string, write: Write): Promise<boolean> {
    const isLatest = (): boolean => this.pendingWrites.get(key) === write;
    if (!isLatest()) return false;
    try {
      await write();
    } catch {
      // Native storage errors have no common type. A full disk is the usual cause.
      if (this.pendingWrites.has(key)) this.failedWrites.set(key, write);
      return false;
    }
    this.failedWrites.delete(key);
    if (isLatest()) this.pendingWrites.delete(key);
    return true;
  }

  private async attemptFailedWrites(): Promise<void> {
    for (const [key, write] of [...this.failedWrites]) await this.attemptWrite(key, write);
  }

  private reportFailures(): void {
    const failedKeys = [...this.failedWrites.keys()];
    if (!isEqual(failedKeys, this.store.getState().failedKeys)) this.store.setState({ failedKeys });

    clearTimeout(this.retryTimer);
    if (failedKeys.length === 0) return;
    this.retryTimer = setTimeout(() => void this.retryFailedWrites(), RETRY_INTERVAL_MS);
  }
}
