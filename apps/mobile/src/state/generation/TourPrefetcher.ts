import { noop } from 'es-toolkit/function/noop';
import type { Sight } from '../../domain/sight';
import { createTourRequest, findReusableTour, isSameRequest, type TourRequest } from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import type { SettingsStore } from '../SettingsStore';
import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';
import type { GenerationRegistry } from './GenerationRegistry';

export const PREFETCH_DELAY_MS = 1_000;

interface Dependencies {
  detailsLoader: DetailsLoader;
  generationRegistry: GenerationRegistry;
  networkService: NetworkService;
  settingsStore: SettingsStore;
  tourStore: TourStore;
}

interface Prefetch {
  request: TourRequest;
  timer: ReturnType<typeof setTimeout>;
  controller: AbortController;
}

/** Is a member of a sight's generation while its sheet is open, so that "Listen" finds it running or finished. */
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
    void detailsLoader.loadDetails(request);
    const prefetch: Prefetch = {
      request,
      controller: new AbortController(),
      timer: setTimeout(() => this.joinGeneration(prefetch), PREFETCH_DELAY_MS),
    };
    this.prefetch = prefetch;
  }

  /** Call when the sheet closes. The generation continues if it has another member. */
  cancelPrefetch(): void {
    if (!this.prefetch) return;
    clearTimeout(this.prefetch.timer);
    this.prefetch.controller.abort();
    this.prefetch = null;
  }

  private shouldPrefetch(request: TourRequest): boolean {
    const { networkService, tourStore } = this.dependencies;
    return networkService.isOnline() && !findReusableTour(tourStore.getTours(), request);
  }

  private joinGeneration({ request, controller }: Prefetch): void {
    if (!this.shouldPrefetch(request)) return;
    // The user has not asked for this narration, so a failure is not shown.
    this.dependencies.generationRegistry.joinGeneration(request, 'prefetch', controller.signal).catch(noop);
  }
}
