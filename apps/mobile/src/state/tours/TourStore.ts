import { createStore } from 'zustand/vanilla';
import { failInterruptedRequests, type Tour, tourSchema } from '../../domain/tour';
import type { PhotoFileService } from '../../services/PhotoFileService';
import type { EncodedImage } from '../../services/PlacesService';
import type { RecordFormat, RecordStorage } from '../storage/RecordStorage';
import type { WriteQueue } from '../storage/WriteQueue';
import type { ProgressStore } from './ProgressStore';

const TOUR_FORMAT: RecordFormat<Tour> = { name: 'tour', version: 1, schema: tourSchema };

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

  waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Returns a signal that aborts when the tour is deleted. */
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
    this.store.setState({ tours: this.getTours().map((tour) => (tour.id === tourId ? updatedTour : tour)) });
  }

  /** Does nothing for a deleted tour. Resolves when the write has succeeded or failed. */
  async savePhoto(tourId: string, image: EncodedImage): Promise<void> {
    if (!this.getTour(tourId)) return;
    const { photoFileService, writeQueue } = this.dependencies;
    const photoFileName = getPhotoFileName(tourId);
    writeQueue.enqueueWrite(photoFileName, async () => {
      await photoFileService.writePhoto(photoFileName, image);
      this.updateTour(tourId, (tour) => ({ ...tour, photoFileName }));
    });
    await writeQueue.waitForWrites();
  }

  deleteTour(tourId: string): void {
    this.store.setState({ tours: this.getTours().filter((tour) => tour.id !== tourId) });
    this.releaseResources(tourId);
  }

  deleteAllTours(): void {
    const tours = this.getTours();
    this.store.setState({ tours: [] });
    for (const tour of tours) this.releaseResources(tour.id);
  }

  private releaseResources(tourId: string): void {
    const { photoFileService, progressStore, recordStorage, writeQueue } = this.dependencies;
    this.deletionControllers.get(tourId)?.abort();
    this.deletionControllers.delete(tourId);

    // The tour's record goes last, so a process that dies in between leaves no orphaned photo or progress.
    const photoFileName = getPhotoFileName(tourId);
    writeQueue.enqueueWrite(photoFileName, () => photoFileService.deletePhoto(photoFileName));
    progressStore.deleteProgress(tourId);
    recordStorage.deleteRecord(TOUR_FORMAT, tourId);
  }
}
