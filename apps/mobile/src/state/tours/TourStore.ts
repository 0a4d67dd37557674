import { createStore } from 'zustand/vanilla';
import { failInterruptedRequests, storedTourSchema, type Tour } from '../../domain/tour';
import type { PhotoFileService } from '../../services/PhotoFileService';
import type { EncodedImage } from '../../services/PlacesService';
import type { RecordFormat, RecordStorage } from '../storage/RecordStorage';
import type { WriteQueue } from '../storage/WriteQueue';
import type { ProgressStore } from './ProgressStore';

const TOUR_FORMAT: RecordFormat<Tour> = {
  name: 'tour',
  version: 1,
  schema: storedTourSchema,
  isIncomplete: (tour) => tour.invalidFollowUps !== undefined,
};

interface Dependencies {
  photoFileService: PhotoFileService;
  progressStore: ProgressStore;
  recordStorage: RecordStorage;
  writeQueue: WriteQueue;
}

/** Image decoders detect the format from the content, so one extension serves all media types. */
function getPhotoFileName(tourId: string): string {
  return `${tourId}.jpg`;
}

function getPhotoWriteKey(tourId: string): string {
  return `photo:${tourId}`;
}

function compareNewestFirst(first: Tour, second: Tour): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

export class TourStore {
  /** Newest first. A tour keeps its object identity until it changes. */
  readonly store = createStore<{ tours: readonly Tour[] }>(() => ({ tours: [] }));

  private readonly deletionControllers = new Map<string, AbortController>();

  constructor(private readonly dependencies: Dependencies) {}

  async loadTours(): Promise<void> {
    const storedTours = await this.dependencies.recordStorage.readRecords(TOUR_FORMAT);
    this.store.setState({ tours: storedTours.map(failInterruptedRequests).sort(compareNewestFirst) });
  }

  getTours(): readonly Tour[] {
    return this.store.getState().tours;
  }

  getTour(tourId: string): Tour | undefined {
    return this.getTours().find((tour) => tour.id === tourId);
  }

  /** False while the latest write of the tour's record has failed. */
  isTourSaved(tourId: string): boolean {
    return !this.dependencies.recordStorage.hasFailedWrite(TOUR_FORMAT, tourId);
  }

  /** Returns a signal that aborts when the tour is deleted or reset. */
  getDeletionSignal(tourId: string): AbortSignal {
    const controller = this.deletionControllers.get(tourId) ?? new AbortController();
    this.deletionControllers.set(tourId, controller);
    return controller.signal;
  }

  addTour(tour: Tour): void {
    this.dependencies.recordStorage.writeRecord(TOUR_FORMAT, tour.id, tour);
    this.store.setState({ tours: [tour, ...this.getTours()].sort(compareNewestFirst) });
  }

  /** Does nothing for a deleted tour, so a late response cannot restore it. */
  updateTour(tourId: string, update: (tour: Tour) => Tour): void {
    const currentTour = this.getTour(tourId);
    if (!currentTour) return;
    const updatedTour = update(currentTour);
    this.dependencies.recordStorage.writeRecord(TOUR_FORMAT, tourId, updatedTour);
    const tours = this.getTours().map((tour) => (tour.id === tourId ? updatedTour : tour));
    this.store.setState({ tours: tours.sort(compareNewestFirst) });
  }

  markOpened(tourId: string): void {
    if (this.getTour(tourId)?.wasOpened === false)
      this.updateTour(tourId, (tour) => ({ ...tour, wasOpened: true }));
  }

  /** Returns the tour to its state after a download: unopened, with no questions and no progress. */
  resetTour(tourId: string): void {
    this.abortDeletionSignal(tourId);
    this.dependencies.progressStore.deleteProgress(tourId);
    this.updateTour(tourId, (tour) => ({
      ...tour,
      wasOpened: false,
      followUps: [],
      invalidFollowUps: undefined,
    }));
  }

  /** Does nothing for a deleted tour. Resolves when the write has succeeded or failed. */
  async savePhoto(tourId: string, image: EncodedImage): Promise<void> {
    if (!this.getTour(tourId)) return;
    const { photoFileService, writeQueue } = this.dependencies;
    const photoFileName = getPhotoFileName(tourId);
    writeQueue.enqueueWrite(getPhotoWriteKey(tourId), async () => {
      await photoFileService.writePhoto(photoFileName, image);
      this.updateTour(tourId, (tour) => ({ ...tour, photoFileName }));
    });
    await writeQueue.waitForWrites();
  }

  deleteTour(tourId: string): void {
    const { photoFileService, progressStore, recordStorage, writeQueue } = this.dependencies;
    this.store.setState({ tours: this.getTours().filter((tour) => tour.id !== tourId) });
    this.abortDeletionSignal(tourId);

    // The tour's record goes last, so a process that dies in between leaves no orphaned photo or progress.
    writeQueue.enqueueWrite(getPhotoWriteKey(tourId), () =>
      photoFileService.deletePhoto(getPhotoFileName(tourId)),
    );
    progressStore.deleteProgress(tourId);
    recordStorage.deleteRecord(TOUR_FORMAT, tourId);
  }

  /** Empties the memory and cancels the tours' requests. It writes nothing: `DataDeleter` removes the records. */
  clearTours(): void {
    this.store.setState({ tours: [] });
    for (const tourId of this.deletionControllers.keys()) this.abortDeletionSignal(tourId);
    this.dependencies.progressStore.clearProgress();
  }

  private abortDeletionSignal(tourId: string): void {
    this.deletionControllers.get(tourId)?.abort();
    this.deletionControllers.delete(tourId);
  }
}
