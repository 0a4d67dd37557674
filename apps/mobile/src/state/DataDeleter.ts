import { getRequestKey } from '../domain/tour';
import { findStopTour, getStopRequestKeys } from '../domain/walk/stopTour';
import { findStop, type Walk } from '../domain/walk/walk';
import type { PhotoFileService } from '../services/PhotoFileService';
import type { TourRuntime } from './createTourRuntime';
import type { WalkStore } from './walk/WalkStore';

interface Dependencies extends Pick<
  TourRuntime,
  | 'playbackController'
  | 'progressStore'
  | 'recordStorage'
  | 'settingsStore'
  | 'tourPrefetcher'
  | 'tourStore'
  | 'writeQueue'
> {
  photoFileService: PhotoFileService;
  walkStore: WalkStore;
  /** Empties the memory of everything else that holds the user's data. */
  clearCaches: () => void;
}

const isHistoryKey = (key: string): boolean => /^(tour|progress|photo|walk):/.test(key);
const isAnyKey = (): boolean => true;

/** The deletions that span several stores. */
export class DataDeleter {
  constructor(private readonly dependencies: Dependencies) {
    dependencies.walkStore.store.subscribe(({ walks }, previousState) =>
      this.deleteUnusedDownloads(walks, previousState.walks),
    );
  }

  /** Deletes the tour. When a walk plays it, only the user's questions and progress are deleted. */
  removeTourFromHistory(tourId: string): void {
    const { tourStore } = this.dependencies;
    if (this.isStopTour(tourId)) tourStore.resetTour(tourId);
    else tourStore.deleteTour(tourId);
  }

  /** "Clear all". Rejects when storage does. */
  clearHistory(): Promise<void> {
    this.discardChanges(isHistoryKey);
    return this.dependencies.writeQueue.runTask(() => this.removeStoredData(isHistoryKey));
  }

  /** When storage fails it rejects and keeps the settings, so that the user stays in Settings and can try again. */
  deleteAllData(): Promise<void> {
    const { clearCaches, settingsStore, writeQueue } = this.dependencies;
    this.discardChanges(isAnyKey);
    return writeQueue.runTask(async () => {
      await this.removeStoredData(isAnyKey);
      clearCaches();
      settingsStore.resetSettings();
      // The screens stayed usable meanwhile, and their writes are waiting behind this task.
      this.discardChanges(isAnyKey);
    });
  }

  /** Empties History in memory, which ends its requests and its speech, and discards pending writes. */
  private discardChanges(matchesKey: (key: string) => boolean): void {
    const { playbackController, tourPrefetcher, tourStore, walkStore, writeQueue } = this.dependencies;
    tourPrefetcher.cancelPrefetch();
    tourStore.clearTours();
    walkStore.clearWalks();
    playbackController.stopPlayback();
    writeQueue.discardWrites(matchesKey);
  }

  private async removeStoredData(matchesKey: (key: string) => boolean): Promise<void> {
    const { photoFileService, progressStore, recordStorage, tourStore, walkStore } = this.dependencies;
    try {
      await recordStorage.removeKeys(matchesKey);
    } catch (error) {
      // History must show what is still stored.
      await Promise.all([progressStore.loadProgress(), tourStore.loadTours(), walkStore.loadWalks()]);
      throw error;
    }
    await photoFileService.deleteAllPhotos();
  }

  private isStopTour(tourId: string): boolean {
    const { tourStore, walkStore } = this.dependencies;
    const sight = tourStore.getTour(tourId)?.sight;
    if (!sight) return false;
    return walkStore
      .getWalks()
      .some(
        (walk) => findStop(walk, sight.id) && findStopTour(tourStore.getTours(), walk, sight)?.id === tourId,
      );
  }

  /** Looks only at stops that have just been removed, so a walk whose record failed to load keeps its tours. */
  private deleteUnusedDownloads(walks: readonly Walk[], previousWalks: readonly Walk[]): void {
    const { tourStore } = this.dependencies;
    const usedKeys = getStopRequestKeys(walks);
    const previousKeys = getStopRequestKeys(previousWalks);
    for (const tour of tourStore.getTours().filter(({ wasOpened }) => !wasOpened)) {
      const key = getRequestKey(tour);
      if (previousKeys.has(key) && !usedKeys.has(key)) tourStore.deleteTour(tour.id);
    }
  }
}
