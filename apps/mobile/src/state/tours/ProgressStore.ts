import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SPEECH_RATES } from '../../domain/settings';
import type { RecordFormat, RecordStorage } from '../storage/RecordStorage';

const progressSchema = z.object({
  tourId: z.string(),
  /** The start of the current sentence, or the narration's length once it has been heard to the end. */
  lastPlayedPositionChar: z.int().min(0),
  /** Null while the tour follows the default in Settings. */
  speechRate: z.literal(SPEECH_RATES).nullable(),
});
type Progress = z.infer<typeof progressSchema>;

const PROGRESS_FORMAT: RecordFormat<Progress> = { name: 'progress', version: 1, schema: progressSchema };

/**
 * Each tour's playback position and speed. They have a record and a store per tour, so advancing a sentence
 * neither rewrites the tour nor notifies the subscribers of the tour list.
 */
export class ProgressStore {
  private readonly storesByTourId = new Map<string, StoreApi<Progress>>();

  constructor(
    private readonly recordStorage: RecordStorage,
    private readonly onFirstProgress: (tourId: string) => void,
  ) {}

  async loadProgress(): Promise<void> {
    for (const progress of await this.recordStorage.readRecords(PROGRESS_FORMAT)) {
      this.getStore(progress.tourId).setState(progress);
    }
  }

  /** Returns the same store for as long as the tour exists. */
  getStore(tourId: string): StoreApi<Progress> {
    const store =
      this.storesByTourId.get(tourId) ??
      createStore<Progress>(() => ({ tourId, lastPlayedPositionChar: 0, speechRate: null }));
    this.storesByTourId.set(tourId, store);
    return store;
  }

  getProgress(tourId: string): Progress {
    return this.getStore(tourId).getState();
  }

  updateProgress(tourId: string, changes: Partial<Omit<Progress, 'tourId'>>): void {
    const store = this.getStore(tourId);
    const isFirstProgress = store.getState() === store.getInitialState();
    const progress = { ...store.getState(), ...changes };
    this.recordStorage.writeRecord(PROGRESS_FORMAT, tourId, progress);
    store.setState(progress);
    if (isFirstProgress) this.onFirstProgress(tourId);
  }

  /** Empties the memory, and writes nothing. */
  clearProgress(): void {
    this.storesByTourId.clear();
  }

  deleteProgress(tourId: string): void {
    this.storesByTourId.delete(tourId);
    this.recordStorage.deleteRecord(PROGRESS_FORMAT, tourId);
  }
}
