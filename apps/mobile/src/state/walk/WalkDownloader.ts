import { delay } from 'es-toolkit/promise/delay';
import { Semaphore } from 'es-toolkit/promise/semaphore';
import { createStore } from 'zustand/vanilla';
import type { GenerationFailure } from '../../domain/generationFailure';
import type { Sight } from '../../domain/sight';
import { getRequestKey } from '../../domain/tour';
import {
  getDownloadProgress,
  getStoredStatus,
  type RequestStatus,
  type WalkDownload,
} from '../../domain/walk/downloadProgress';
import { createStopRequest, findStopTour, getStopRequestKeys } from '../../domain/walk/stopTour';
import { findStop, type Walk } from '../../domain/walk/walk';
import type { NetworkService } from '../../services/NetworkService';
import type { SystemService } from '../../services/SystemService';
import type { TourDownloader } from '../generation/TourDownloader';
import type { WriteQueue } from '../storage/WriteQueue';
import type { TourStore } from '../tours/TourStore';
import type { WalkStore } from './WalkStore';

const MAX_CONCURRENT_REQUESTS = 4;
const RETRY_DELAYS_MS = [10_000, 30_000, 90_000];
/** Covers a per-minute limit. A longer `Retry-After` is a daily limit, which fails the stops that need the model. */
const MAX_RATE_LIMIT_WAIT_MS = 90_000;

interface Dependencies {
  networkService: NetworkService;
  systemService: SystemService;
  tourDownloader: TourDownloader;
  tourStore: TourStore;
  walkStore: WalkStore;
  writeQueue: WriteQueue;
}

/** What the requests of one download share. */
interface DownloadContext {
  walk: Walk;
  signal: AbortSignal;
  /** Limits this download's entries in the shared queue, so that a later download does not wait for all its stops. */
  semaphore: Semaphore;
  /** When the server accepts requests again. */
  retryTimeMs: number;
  /** A stop has failed for a reason that passes, such as a lost connection. */
  isInterrupted: boolean;
}

export class WalkDownloader {
  /** By walk id. `getDownloadProgress` combines an entry with the stored tours. */
  readonly store = createStore<Partial<Record<string, WalkDownload>>>(() => ({}));

  private readonly controllersByWalkId = new Map<string, AbortController>();
  private readonly retryTimersByWalkId = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly sharedSemaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);

  constructor(private readonly dependencies: Dependencies) {
    dependencies.walkStore.store.subscribe(() => this.cancelDeletedWalks());
    dependencies.networkService.subscribe(() => this.resumeDownloads());
  }

  /** Requests only the stops that are missing or incomplete, so a retry is the same call. */
  async downloadWalk(walkId: string, retryDelaysMs = RETRY_DELAYS_MS): Promise<void> {
    const { systemService, walkStore, writeQueue } = this.dependencies;
    const walk = walkStore.getWalk(walkId);
    if (!walk || this.controllersByWalkId.has(walkId)) return;

    const controller = new AbortController();
    this.controllersByWalkId.set(walkId, controller);
    this.setPending(walkId, true);
    this.store.setState({ [walkId]: { isActive: true, requestStatuses: {}, failure: null } });
    const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
    const context = { walk, signal: controller.signal, semaphore, retryTimeMs: 0, isInterrupted: false };
    const releaseScreen = systemService.keepScreenOn();
    await Promise.all(
      this.getSightsToDownload(walk).map((sight) => this.downloadStop(context, sight)),
    ).finally(releaseScreen);
    await writeQueue.waitForWrites();
    if (controller.signal.aborted) return;

    this.controllersByWalkId.delete(walkId);
    this.scheduleRetry(context, retryDelaysMs);
    this.updateDownload(context, { isActive: false });
  }

  /** Continues the interrupted downloads. Call it at launch, and when the app returns to the foreground. */
  resumeDownloads(): void {
    const { networkService, walkStore } = this.dependencies;
    if (!networkService.isOnline()) return;
    for (const walk of walkStore.getWalks()) if (walk.isDownloadPending) void this.downloadWalk(walk.id);
  }

  /** Aborts the requests in flight, and keeps the tours that have arrived. */
  cancelDownload(walkId: string): void {
    this.controllersByWalkId.get(walkId)?.abort();
    this.controllersByWalkId.delete(walkId);
    this.setPending(walkId, false);
    this.store.setState({ [walkId]: undefined });
  }

  /** After the last delay, only an interrupted download stays pending. */
  private scheduleRetry({ walk, isInterrupted }: DownloadContext, delaysMs: number[]): void {
    const { stopStatuses } = getDownloadProgress(walk, this.dependencies.tourStore.getTours());
    const shouldRetry = delaysMs.length > 0 && (isInterrupted || stopStatuses.includes('incomplete'));
    this.setPending(walk.id, isInterrupted || shouldRetry);
    if (!shouldRetry) return;
    const timer = setTimeout(() => void this.downloadWalk(walk.id, delaysMs.slice(1)), delaysMs[0]);
    this.retryTimersByWalkId.set(walk.id, timer);
  }

  private setPending(walkId: string, isDownloadPending: boolean): void {
    clearTimeout(this.retryTimersByWalkId.get(walkId));
    this.dependencies.walkStore.updateWalk(walkId, (walk) => ({ ...walk, isDownloadPending }));
  }

  private cancelDeletedWalks(): void {
    for (const walkId of this.controllersByWalkId.keys()) {
      if (!this.dependencies.walkStore.getWalk(walkId)) this.cancelDownload(walkId);
    }
  }

  private getSightsToDownload(walk: Walk): Sight[] {
    const tours = this.dependencies.tourStore.getTours();
    return walk.stops
      .map(({ sight }) => sight)
      .filter((sight) => getStoredStatus(findStopTour(tours, walk, sight)) !== 'ready');
  }

  private async downloadStop(context: DownloadContext, sight: Sight): Promise<void> {
    this.setRequestStatus(context, sight, 'queued');
    await context.semaphore.acquire();
    await this.sharedSemaphore.acquire();
    try {
      if (this.isStopRemoved(context.walk.id, sight)) return;
      const failure = await this.requestWithRetries(context, sight);
      this.setRequestStatus(context, sight, failure ? 'failed' : undefined);
      if (failure) this.updateDownload(context, { failure });
      this.deleteTourIfUnused(context.walk, sight);
    } catch (error) {
      // Cancellation rejects the wait for the rate limit.
      if (!context.signal.aborted) throw error;
    } finally {
      this.sharedSemaphore.release();
      context.semaphore.release();
    }
  }

  private async requestWithRetries(
    context: DownloadContext,
    sight: Sight,
  ): Promise<GenerationFailure | null> {
    const { tourDownloader } = this.dependencies;
    const request = createStopRequest(context.walk, sight);
    // Phones that share an address take turns at its rate limit, so the number of attempts has no bound.
    for (;;) {
      // Another stop's response can postpone retryTimeMs during the wait.
      while (context.retryTimeMs > Date.now()) {
        const waitMs = context.retryTimeMs - Date.now();
        if (waitMs > MAX_RATE_LIMIT_WAIT_MS) {
          context.signal.throwIfAborted();
          if (await tourDownloader.hasPregeneratedNarration(request)) break;
          context.isInterrupted = true;
          return 'busy';
        }
        this.setRequestStatus(context, sight, 'waiting');
        await delay(waitMs, { signal: context.signal });
      }

      this.setRequestStatus(context, sight, 'downloading');
      const result = await tourDownloader.downloadTour(request, context.signal);
      if (result.status !== 'failed') return null;
      if (result.retryAfterMs === null) {
        context.isInterrupted ||= result.isTransient;
        return result.failure;
      }
      context.retryTimeMs = Math.max(context.retryTimeMs, Date.now() + result.retryAfterMs);
    }
  }

  /** The stop can have been removed while its request was in flight. */
  private deleteTourIfUnused(walk: Walk, sight: Sight): void {
    const { tourStore, walkStore } = this.dependencies;
    const tour = findStopTour(tourStore.getTours(), walk, sight);
    if (!tour || tour.wasOpened) return;
    if (!getStopRequestKeys(walkStore.getWalks()).has(getRequestKey(tour))) tourStore.deleteTour(tour.id);
  }

  private isStopRemoved(walkId: string, sight: Sight): boolean {
    const walk = this.dependencies.walkStore.getWalk(walkId);
    return !walk || !findStop(walk, sight.id);
  }

  private setRequestStatus(context: DownloadContext, sight: Sight, status: RequestStatus | undefined): void {
    const requestStatuses = this.store.getState()[context.walk.id]?.requestStatuses;
    this.updateDownload(context, { requestStatuses: { ...requestStatuses, [sight.id]: status } });
  }

  /** Does nothing after cancellation, when the walk's entry can belong to a newer download. */
  private updateDownload({ walk, signal }: DownloadContext, changes: Partial<WalkDownload>): void {
    const download = this.store.getState()[walk.id];
    if (download && !signal.aborted) this.store.setState({ [walk.id]: { ...download, ...changes } });
  }
}
