import type { Sight } from '../../domain/sight';
import {
  createTourRequest,
  findReusableTour,
  isSameRequest,
  type TourContent,
  type TourRequest,
} from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import type { SettingsStore } from '../SettingsStore';
import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';
import type { NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';
import type { TourDownloader } from './TourDownloader';

export const PREFETCH_DELAY_MS = 1_000;

interface Dependencies {
  detailsLoader: DetailsLoader;
  narrationClient: NarrationClient;
  networkService: NetworkService;
  settingsStore: SettingsStore;
  tourDownloader: TourDownloader;
  tourStore: TourStore;
}

interface Prefetch {
  request: TourRequest;
  timer: ReturnType<typeof setTimeout>;
  controller: AbortController;
  /** Undefined until generation starts. Resolves to null when it fails. */
  content?: Promise<TourContent | null>;
}

/** Generates the narration of the sight whose sheet is open. The result stays in memory until it is claimed. */
export class TourPrefetcher {
  private prefetch: Prefetch | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Call when a sheet opens. Another call for the same sight, as when its address arrives, restarts nothing. */
  schedulePrefetch(sight: Sight): void {
    const { detailsLoader, settingsStore } = this.dependencies;
    const request = createTourRequest(sight, settingsStore.getSettings());
    if (this.prefetch && isSameRequest(this.prefetch.request, request)) {
      this.prefetch.request = request;
      return;
    }

    this.cancelPrefetch();
    if (!this.shouldPrefetch(request)) return;
    void detailsLoader.loadDetails(sight.id, request.language);
    const prefetch: Prefetch = {
      request,
      controller: new AbortController(),
      timer: setTimeout(() => this.startGeneration(prefetch), PREFETCH_DELAY_MS),
    };
    this.prefetch = prefetch;
  }

  /** Call when the sheet closes. A claimed prefetch continues. */
  cancelPrefetch(): void {
    if (!this.prefetch) return;
    clearTimeout(this.prefetch.timer);
    this.prefetch.controller.abort();
    this.prefetch = null;
  }

  /**
   * Transfers the prefetch of `request` to the caller, after which only `signal` cancels it. Resolves to null
   * when there is none, it has not started, or it fails.
   */
  async claimContent(request: TourRequest, signal: AbortSignal): Promise<TourContent | null> {
    if (!this.prefetch || !isSameRequest(this.prefetch.request, request)) return null;
    const { timer, controller, content } = this.prefetch;
    this.prefetch = null;
    clearTimeout(timer);
    signal.addEventListener('abort', () => controller.abort());
    return (await content) ?? null;
  }

  private shouldPrefetch(request: TourRequest): boolean {
    const { networkService, tourDownloader, tourStore } = this.dependencies;
    return (
      networkService.isOnline() &&
      !findReusableTour(tourStore.getTours(), request) &&
      !tourDownloader.findPendingContent(request)
    );
  }

  private startGeneration(prefetch: Prefetch): void {
    if (!this.shouldPrefetch(prefetch.request)) return;
    const { narrationClient } = this.dependencies;
    // The user has not asked for this narration, so a failure is not shown.
    prefetch.content = runWithDeadline(
      (signal) => narrationClient.fetchTourContent(prefetch.request, { signal, isPrefetch: true }),
      prefetch.controller.signal,
    ).catch(() => null);
  }
}
