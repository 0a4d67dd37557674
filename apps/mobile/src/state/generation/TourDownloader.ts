import type { GenerationFailure } from '../../domain/generationFailure';
import {
  completeTour,
  createTour,
  findTour,
  findUnfinishedTour,
  isMissingSources,
  restartTour,
  type Tour,
  type TourContent,
  type TourRequest,
} from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import { ServiceError, type ServiceFailure } from '../../services/ServiceError';
import type { SystemService } from '../../services/SystemService';
import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';
import { downloadPhoto } from './downloadPhoto';
import type { GenerationRegistry } from './GenerationRegistry';
import type { NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';

const TRANSIENT_FAILURES: ServiceFailure[] = ['busy', 'timeout', 'unavailable', 'unreachable'];

type DownloadResult =
  | { status: 'ready'; tourId: string }
  | { status: 'failed'; failure: GenerationFailure; retryAfterMs: number | null; isTransient: boolean }
  | { status: 'cancelled' };

interface Dependencies {
  detailsLoader: DetailsLoader;
  generationRegistry: GenerationRegistry;
  narrationClient: NarrationClient;
  networkService: NetworkService;
  systemService: SystemService;
  tourStore: TourStore;
}

/** Prepares tours for later. It plays nothing, and stores a tour only once it is ready. */
export class TourDownloader {
  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Resolves once the photo is saved or has failed, and never rejects. An existing tour is reused, unless it
   * is missing sources that are available now.
   */
  async downloadTour(request: TourRequest, cancelSignal: AbortSignal): Promise<DownloadResult> {
    const { narrationClient, networkService } = this.dependencies;
    try {
      const { id } = await runWithDeadline(
        (signal) => this.findOrGenerateTour(request, signal),
        cancelSignal,
      );
      if (networkService.isOnline()) {
        await runWithDeadline(() => downloadPhoto(id, this.dependencies), cancelSignal);
      }
      return { status: 'ready', tourId: id };
    } catch (error) {
      if (cancelSignal.aborted) return { status: 'cancelled' };
      const retryAfterMs = error instanceof ServiceError ? error.retryAfterMs : null;
      const isTransient = error instanceof ServiceError && TRANSIENT_FAILURES.includes(error.failure);
      return { status: 'failed', failure: narrationClient.classifyFailure(error), retryAfterMs, isTransient };
    }
  }

  async hasPregeneratedNarration(request: TourRequest): Promise<boolean> {
    const details = await this.dependencies.detailsLoader.loadDetails(request);
    return Boolean(details?.narration);
  }

  private async findOrGenerateTour(request: TourRequest, signal: AbortSignal): Promise<Tour> {
    const { generationRegistry, networkService, tourStore } = this.dependencies;
    const previousTour = findTour(tourStore.getTours(), request, 'ready');
    if (previousTour && !(await this.canImproveTour(previousTour))) return previousTour;
    if (!networkService.isOnline()) throw new ServiceError('unreachable');

    const content = await generationRegistry.joinGeneration(request, 'download', signal);
    signal.throwIfAborted();
    // Another member of the generation can have stored it.
    const latestTour = findTour(tourStore.getTours(), request, 'ready');
    if (latestTour && latestTour.id !== previousTour?.id) return latestTour;

    const tour = this.storeTour(request, content);
    if (latestTour && !latestTour.wasOpened) tourStore.deleteTour(latestTour.id);
    return tour;
  }

  /** Completes the tour of a "Listen" that is waiting or has failed, or else adds an unopened one. */
  private storeTour(request: TourRequest, content: TourContent): Tour {
    const { systemService, tourStore } = this.dependencies;
    const unfinishedTour = findUnfinishedTour(tourStore.getTours(), request);
    if (unfinishedTour) {
      tourStore.updateTour(unfinishedTour.id, (tour) => completeTour(restartTour(tour), content));
      return unfinishedTour;
    }
    const tour = {
      ...completeTour(createTour(systemService.createUuid(), request), content),
      wasOpened: false,
    };
    tourStore.addTour(tour);
    return tour;
  }

  private async canImproveTour(tour: Tour): Promise<boolean> {
    const { detailsLoader, networkService } = this.dependencies;
    if (!isMissingSources(tour) || !networkService.isOnline()) return false;
    const details = await detailsLoader.loadDetails(tour);
    return details !== null && (!details.isPartial || details.sources.length > 0);
  }
}
