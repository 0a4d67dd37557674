import type { Language } from '@tour-guide/contracts';
import type { Sight } from '../../domain/sight';
import {
  completeTour,
  createTour,
  createTourRequest,
  failTour,
  findReusableTour,
  isSameRequest,
  restartTour,
  type Tour,
  type TourContent,
  type TourRequest,
} from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import type { SystemService } from '../../services/SystemService';
import type { NarrationPlayer } from '../playback/NarrationPlayer';
import type { SettingsStore } from '../SettingsStore';
import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';
import { downloadPhoto } from './downloadPhoto';
import type { NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';
import type { TourDownloader } from './TourDownloader';
import type { TourPrefetcher } from './TourPrefetcher';

export type ListenResult = { status: 'opened'; tourId: string } | { status: 'offline' };

interface Dependencies {
  detailsLoader: DetailsLoader;
  narrationClient: NarrationClient;
  narrationPlayer: NarrationPlayer;
  networkService: NetworkService;
  settingsStore: SettingsStore;
  systemService: SystemService;
  tourDownloader: TourDownloader;
  tourPrefetcher: TourPrefetcher;
  tourStore: TourStore;
}

/** Handles the user's requests for a tour. Each method returns at once, and the tour plays when it is ready. */
export class TourGenerator {
  constructor(private readonly dependencies: Dependencies) {}

  /** "Listen", in the language and length of Settings. */
  listenToSight(sight: Sight): ListenResult {
    return this.requestTour(createTourRequest(sight, this.dependencies.settingsStore.getSettings()));
  }

  /** "Retell in <language>". The given tour is kept. */
  retellInLanguage(tour: Tour, language: Language): ListenResult {
    const settings = this.dependencies.settingsStore.getSettings();
    return this.requestTour({ ...createTourRequest(tour.sight, settings), language });
  }

  /** "Tell it again": generates a narration although a ready tour exists, and keeps that tour. */
  generateNewTour(request: TourRequest): ListenResult {
    const { networkService, systemService, tourStore } = this.dependencies;
    const latestTour = tourStore.getTours().find((tour) => isSameRequest(tour, request));
    if (latestTour && latestTour.status !== 'ready') return this.retryTour(latestTour.id);
    if (!networkService.isOnline()) return { status: 'offline' };

    const tour = createTour(systemService.createUuid(), request);
    tourStore.addTour(tour);
    void this.generateNarration(tour);
    return this.openTour(tour.id);
  }

  /** "Retry". Makes a request only when the tour is failed. */
  retryTour(tourId: string): ListenResult {
    const { networkService, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    if (tour?.status === 'failed') {
      if (!networkService.isOnline()) return { status: 'offline' };
      tourStore.updateTour(tourId, restartTour);
      void this.generateNarration(tour);
    }
    return this.openTour(tourId);
  }

  /** Reuses a ready or generating tour, and otherwise generates one. */
  private requestTour(request: TourRequest): ListenResult {
    const reusableTour = findReusableTour(this.dependencies.tourStore.getTours(), request);
    return reusableTour ? this.openTour(reusableTour.id) : this.generateNewTour(request);
  }

  private openTour(tourId: string): ListenResult {
    this.dependencies.narrationPlayer.playTour(tourId);
    return { status: 'opened', tourId };
  }

  private async generateNarration({ id, ...request }: TourRequest & { id: string }): Promise<void> {
    const { narrationClient, tourStore } = this.dependencies;
    try {
      const content = await runWithDeadline(
        (signal) => this.fetchContent(request, signal),
        tourStore.getDeletionSignal(id),
      );
      tourStore.updateTour(id, (tour) => completeTour(tour, content));
    } catch (error) {
      tourStore.updateTour(id, (tour) => failTour(tour, narrationClient.classifyFailure(error)));
      return;
    }
    await downloadPhoto(id, this.dependencies);
  }

  /** Joins a prefetch or a walk's download of the same tour, and makes its own request when neither succeeds. */
  private async fetchContent(request: TourRequest, signal: AbortSignal): Promise<TourContent> {
    const { narrationClient, tourDownloader, tourPrefetcher } = this.dependencies;
    const sharedContent =
      (await tourPrefetcher.claimContent(request, signal)) ??
      (await tourDownloader.findPendingContent(request));
    signal.throwIfAborted();
    return sharedContent ?? narrationClient.fetchTourContent(request, { signal });
  }
}
