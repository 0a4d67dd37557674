import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore } from 'zustand/vanilla';
import { runExclusively } from '../../domain/runExclusively';

type Write = () => Promise<void>;

/** Runs writes one at a time in call order, and keeps each failed write for a retry. */
export class WriteQueue {
  readonly store = createStore(() => ({ hasFailedWrites: false }));

  private readonly mutex = new Mutex();
  /** The latest write of each key, until it succeeds. */
  private readonly pendingWrites = new Map<string, Write>();
  private readonly failedKeys = new Set<string>();

  /** Supersedes an earlier write of `key` that has not started or has failed. */
  enqueueWrite(key: string, write: Write): void {
    this.pendingWrites.set(key, write);
    void runExclusively(this.mutex, () => this.attemptWrite(key, write));
  }

  async retryFailedWrites(): Promise<void> {
    for (const [key, write] of this.pendingWrites) {
      if (this.failedKeys.has(key)) this.enqueueWrite(key, write);
    }
    await this.waitForWrites();
  }

  /** Resolves when each write enqueued so far has succeeded or failed. */
  waitForWrites(): Promise<void> {
    return runExclusively(this.mutex, () => Promise.resolve());
  }

  /** Discards all pending writes, and runs `write` after the one in progress. Rejects when `write` does. */
  replaceAllWrites(write: Write): Promise<void> {
    this.pendingWrites.clear();
    return runExclusively(this.mutex, () => {
      this.failedKeys.clear();
      this.publishState();
      return write();
    });
  }

  private async attemptWrite(key: string, write: Write): Promise<void> {
    const isLatest = (): boolean => this.pendingWrites.get(key) === write;
    if (!isLatest()) return;
    try {
      await write();
      this.failedKeys.delete(key);
      if (isLatest()) this.pendingWrites.delete(key);
    } catch {
      // Native storage errors have no common type. A full disk is the usual cause.
      this.failedKeys.add(key);
    }
    this.publishState();
  }

  private publishState(): void {
    const hasFailedWrites = this.failedKeys.size > 0;
    if (hasFailedWrites !== this.store.getState().hasFailedWrites) this.store.setState({ hasFailedWrites });
  }
}
