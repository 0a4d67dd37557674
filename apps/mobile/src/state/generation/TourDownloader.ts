import type { GenerationFailure } from '../../domain/generationFailure';
import {
  completeTour,
  createTour,
  findTour,
  isMissingSources,
  isSameRequest,
  type Tour,
  type TourContent,
  type TourRequest,
} from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import { ServiceError } from '../../services/ServiceError';
import type { SystemService } from '../../services/SystemService';
import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';
import { downloadPhoto } from './downloadPhoto';
import type { NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';

type DownloadResult =
  | { status: 'ready'; tourId: string }
  | { status: 'failed'; failure: GenerationFailure; retryAfterMs: number | null }
  | { status: 'cancelled' };

interface Dependencies {
  detailsLoader: DetailsLoader;
  narrationClient: NarrationClient;
  networkService: NetworkService;
  systemService: SystemService;
  tourStore: TourStore;
}

interface Generation {
  request: TourRequest;
  content: Promise<TourContent>;
}

/** Prepares tours for later. It plays nothing, and stores a tour only once it is ready. */
export class TourDownloader {
  private readonly pendingGenerations = new Set<Generation>();
  private cancelAllController = new AbortController();

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Resolves once the photo is saved or has failed, and never rejects. An existing tour is reused, unless it
   * is missing sources that are available now.
   */
  async downloadTour(request: TourRequest, callerSignal: AbortSignal): Promise<DownloadResult> {
    const { narrationClient, networkService } = this.dependencies;
    const cancelSignal = AbortSignal.any([callerSignal, this.cancelAllController.signal]);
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
      return { status: 'failed', failure: narrationClient.classifyFailure(error), retryAfterMs };
    }
  }

  /** Returns the content that a download is generating for `request`, if any. A failure resolves to null. */
  findPendingContent(request: TourRequest): Promise<TourContent | null> | undefined {
    const generation = [...this.pendingGenerations].find((pending) =>
      isSameRequest(pending.request, request),
    );
    return generation?.content.catch(() => null);
  }

  cancelAllDownloads(): void {
    this.cancelAllController.abort();
    this.cancelAllController = new AbortController();
  }

  private async findOrGenerateTour(request: TourRequest, signal: AbortSignal): Promise<Tour> {
    const { networkService, systemService, tourStore } = this.dependencies;
    const existingTour = await this.findReadyTour(request);
    if (existingTour && !(await this.canImproveTour(existingTour))) return existingTour;
    signal.throwIfAborted();
    if (!networkService.isOnline()) throw new ServiceError('unreachable');

    const content = await this.generateContent(request, signal);
    // A "Listen" that joined the request stores the tour itself.
    const latestTour = await this.findReadyTour(request);
    signal.throwIfAborted();
    if (latestTour && latestTour.id !== existingTour?.id) return latestTour;

    const tour = completeTour(createTour(systemService.createUuid(), request), content);
    tourStore.addTour(tour);
    return tour;
  }

  private generateContent(request: TourRequest, signal: AbortSignal): Promise<TourContent> {
    const content = this.dependencies.narrationClient.fetchTourContent(request, { signal });
    const generation = { request, content };
    this.pendingGenerations.add(generation);
    return content.finally(() => this.pendingGenerations.delete(generation));
  }

  private async canImproveTour(tour: Tour): Promise<boolean> {
    const { detailsLoader, networkService } = this.dependencies;
    if (!isMissingSources(tour) || !networkService.isOnline()) return false;
    const details = await detailsLoader.loadDetails(tour.sight.id, tour.language);
    return details !== null && (!details.isPartial || details.sources.length > 0);
  }

  /** Lets a "Listen" for the same tour finish first, so that the two share one request. */
  private async findReadyTour(request: TourRequest): Promise<Tour | undefined> {
    const { tourStore } = this.dependencies;
    while (findTour(tourStore.getTours(), request, 'generating')) await tourStore.waitForChange();
    return findTour(tourStore.getTours(), request, 'ready');
  }
}
