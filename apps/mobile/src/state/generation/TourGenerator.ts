import type { Sight } from '../../domain/sight';
import {
  completeTour,
  createTour,
  createTourRequest,
  failTour,
  findReusableTour,
  findSavedTour,
  findTour,
  findUnfinishedTour,
  localizeSight,
  restartTour,
  type Tour,
  type TourRequest,
} from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import type { SystemService } from '../../services/SystemService';
import type { PlaybackController } from '../playback/PlaybackController';
import type { SettingsStore } from '../SettingsStore';
import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';
import { downloadPhoto } from './downloadPhoto';
import type { GenerationRegistry } from './GenerationRegistry';
import type { GenerationPurpose, NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';

export type ListenResult = { status: 'opened'; tourId: string } | { status: 'offline' };

interface Dependencies {
  detailsLoader: DetailsLoader;
  generationRegistry: GenerationRegistry;
  narrationClient: NarrationClient;
  playbackController: PlaybackController;
  networkService: NetworkService;
  settingsStore: SettingsStore;
  systemService: SystemService;
  tourStore: TourStore;
}

/** Handles the user's requests for a tour. Each method returns at once, and the tour plays when it is ready. */
export class TourGenerator {
  constructor(private readonly dependencies: Dependencies) {}

  /** "Listen" and "Retell in <language>", in the language and length of Settings. Offline, either length serves. */
  listenToSight(sight: Sight): ListenResult {
    const { networkService, settingsStore, tourStore } = this.dependencies;
    const request = createTourRequest(sight, settingsStore.getSettings());
    const reusableTour = findReusableTour(tourStore.getTours(), request);
    if (reusableTour) return this.openTour(reusableTour.id);
    if (networkService.isOnline()) return this.openTour(this.startTour(request, 'listen'));

    const savedTour = findSavedTour(tourStore.getTours(), request);
    return savedTour ? this.openTour(savedTour.id) : { status: 'offline' };
  }

  /** "Write a new story", in the length of Settings. The new tour continues the thread of `tour`, which is kept. */
  rewriteTour({ sight, language, followUps }: Tour): ListenResult {
    const { networkService, settingsStore, systemService, tourStore } = this.dependencies;
    if (!networkService.isOnline()) return { status: 'offline' };

    const length = settingsStore.getSettings().narrationLength;
    const tourId = this.startTour({ sight, language, length }, 'rewrite');
    tourStore.updateTour(tourId, (tour) => ({
      ...tour,
      followUps: followUps.map((followUp) => ({ ...followUp, id: systemService.createUuid(), tourId })),
    }));
    return this.openTour(tourId);
  }

  /** "Retry". Makes a request only when the tour is failed. */
  retryTour(tourId: string): ListenResult {
    const { networkService, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    if (tour?.status === 'failed') {
      if (!networkService.isOnline()) return { status: 'offline' };
      // Beside a ready tour, the backend's stored narration would be a copy of it.
      void this.generateNarration(tour, findTour(tourStore.getTours(), tour, 'ready') ? 'rewrite' : 'listen');
    }
    return this.openTour(tourId);
  }

  /** Returns the id of a generating tour. An unfinished one is reused, so that History gets no second row. */
  private startTour(request: TourRequest, purpose: GenerationPurpose): string {
    const { systemService, tourStore } = this.dependencies;
    const unfinishedTour = findUnfinishedTour(tourStore.getTours(), request);
    if (unfinishedTour?.status === 'generating') return unfinishedTour.id;

    const tour = unfinishedTour ?? createTour(systemService.createUuid(), request);
    if (!unfinishedTour) tourStore.addTour(tour);
    void this.generateNarration(tour, purpose);
    return tour.id;
  }

  private openTour(tourId: string): ListenResult {
    this.dependencies.playbackController.playTour(tourId);
    return { status: 'opened', tourId };
  }

  private async generateNarration(tour: Tour, purpose: GenerationPurpose): Promise<void> {
    const { generationRegistry, narrationClient, tourStore } = this.dependencies;
    if (tour.status === 'failed') tourStore.updateTour(tour.id, restartTour);
    void this.localizeTitle(tour);
    try {
      const content = await runWithDeadline(
        (signal) => generationRegistry.joinGeneration(tour, purpose, signal),
        tourStore.getDeletionSignal(tour.id),
      );
      tourStore.updateTour(tour.id, (current) => completeTour(current, content));
    } catch (error) {
      tourStore.updateTour(tour.id, (current) => failTour(current, narrationClient.classifyFailure(error)));
      return;
    }
    await downloadPhoto(tour.id, this.dependencies);
  }

  /** The title also shows while the model writes, and after it has failed. */
  private async localizeTitle(tour: Tour): Promise<void> {
    const { detailsLoader, tourStore } = this.dependencies;
    const sight = localizeSight(tour.sight, await detailsLoader.loadDetails(tour));
    if (sight.name !== tour.sight.name) tourStore.updateTour(tour.id, (current) => ({ ...current, sight }));
  }
}
