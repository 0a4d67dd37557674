import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../../services/ServiceError';
import type { RecordFormat, RecordStorage } from '../storage/RecordStorage';

const LIMIT_FORMAT: RecordFormat<{ retryAt: string }> = {
  name: 'limit',
  version: 1,
  schema: z.object({ retryAt: z.iso.datetime() }),
};
const LIMIT_ID = 'generation';

/** When the backend accepts generations again. Narrations, answers and downloads share its limits. */
export class GenerationLimitStore {
  readonly store = createStore<{ retryAt: string | null }>(() => ({ retryAt: null }));

  constructor(private readonly recordStorage: RecordStorage) {}

  async loadLimit(): Promise<void> {
    const storedLimit = (await this.recordStorage.readRecords(LIMIT_FORMAT)).at(0);
    if (storedLimit) this.store.setState(storedLimit);
  }

  /** Calls `sendRequest`, and keeps the `Retry-After` of its refusal. */
  async trackRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    // Cleared here and not on success, because the last admitted request can end after the first refusal.
    this.setRetryAt(null);
    try {
      return await sendRequest();
    } catch (error) {
      if (error instanceof ServiceError && error.retryAfterMs !== null) {
        this.setRetryAt(new Date(Date.now() + error.retryAfterMs).toISOString());
      }
      throw error;
    }
  }

  private setRetryAt(retryAt: string | null): void {
    if (retryAt === this.store.getState().retryAt) return;
    if (retryAt === null) this.recordStorage.deleteRecord(LIMIT_FORMAT, LIMIT_ID);
    else this.recordStorage.writeRecord(LIMIT_FORMAT, LIMIT_ID, { retryAt });
    this.store.setState({ retryAt });
  }
}
