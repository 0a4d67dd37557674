import { isSettlement } from '@tour-guide/contracts';
import { noop } from 'es-toolkit/function/noop';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import { hasLeftTarget } from '../../domain/walk/detectArrival';
import { findStopTour } from '../../domain/walk/stopTour';
import { findStop, listPendingSights, setStopStatus, type Walk, type WalkStop } from '../../domain/walk/walk';
import {
  getAnnouncementRangeMeters,
  isInsideArea,
  listAreas,
  selectPassingTarget,
} from '../../domain/walk/wandering';
import { findPreparingItem, isSpeaking, listItems, type QueueState } from '../playback/queueState';
import { isTourItem, type SpeechRequest } from '../playback/speechItem';
import type { MonitoredTarget } from './ArrivalMonitor';
import { Countdown } from './Countdown';
import type { ProgressDependencies, ProgressListener, WalkProgress } from './WalkProgress';
import { isTracking } from './WalkTracker';

/** The silence between two narrations. */
const COOLDOWN_MS = 15_000;
/** For this long after the start, a sight waits for the download of a more prominent one beside it. */
const DOWNLOAD_WAIT_MS = 20_000;

function hasTourItem(queue: QueueState): boolean {
  return listItems(queue).some(isTourItem);
}

/** Whether a narration or an answer is being spoken or is about to be. */
function isBusy(queue: QueueState): boolean {
  return (isSpeaking(queue) && hasTourItem(queue)) || findPreparingItem(queue) !== undefined;
}

/** One run through an area. It chooses a sight only when that can play at once, so no narration waits and goes stale. */
export class AreaProgress implements WalkProgress {
  private lastTarget: MonitoredTarget | null = null;
  private edgeState: 'notEntered' | 'entered' | 'announced' = 'notEntered';
  private readonly cooldown = new Countdown(() => this.dependencies.arrivalMonitor.checkTargets());
  private readonly downloadWait = new Countdown(() => this.dependencies.arrivalMonitor.checkTargets());
  private unsubscribeFromQueue: () => void = noop;
  private unsubscribeFromTracker: () => void = noop;

  constructor(
    private readonly dependencies: ProgressDependencies,
    private readonly initialWalk: Walk,
    private readonly listener: ProgressListener,
  ) {}

  startGuiding(): void {
    const { speechQueue, walkAnnouncer, walkTracker } = this.dependencies;
    this.unsubscribeFromQueue = speechQueue.store.subscribe((queue, previousQueue) => {
      if (isBusy(previousQueue) && !isBusy(queue)) this.cooldown.startCountdown(COOLDOWN_MS);
    });
    // `areaStart` says that narrations start by themselves, which is true only with location updates.
    this.unsubscribeFromTracker = walkTracker.store.subscribe((tracker, previousTracker) => {
      if (isTracking(tracker) && !isTracking(previousTracker))
        walkAnnouncer.announceEvent(this.initialWalk, 'areaStart');
    });
    this.downloadWait.startCountdown(DOWNLOAD_WAIT_MS);
  }

  stopGuiding(): void {
    this.unsubscribeFromQueue();
    this.unsubscribeFromTracker();
    this.cooldown.stopCountdown();
    this.downloadWait.stopCountdown();
  }

  handleFix(fix: LocationFix): void {
    const isInside = isInsideArea(this.initialWalk, fix);
    this.listener.onGuidanceChange(isInside ? null : { type: 'outsideArea', position: fix });
    if (isInside && this.edgeState === 'notEntered') this.enterArea(fix);
    if (isInside || this.edgeState !== 'entered') return;
    this.edgeState = 'announced';
    this.dependencies.walkAnnouncer.announceEvent(this.initialWalk, 'areaEdge');
  }

  selectTargets(): MonitoredTarget[] {
    const { arrivalMonitor, speechQueue, walkTracker } = this.dependencies;
    const { position } = walkTracker.store.getState();
    const queue = speechQueue.store.getState();
    if (!position || isBusy(queue) || this.cooldown.isRunning()) return [];
    const isPausedAtSight =
      hasTourItem(queue) && this.lastTarget && !hasLeftTarget(position, this.lastTarget);
    if (isPausedAtSight) return [];

    const targets = listPendingSights(this.getWalk())
      .map((sight) => this.createTarget(sight))
      .filter(
        ({ sight, tour }) =>
          (tour !== undefined || this.downloadWait.isRunning()) && !arrivalMonitor.hasVisit(sight.id),
      );
    const target = selectPassingTarget(targets, position);
    return target?.tour ? [target] : [];
  }

  createArrivalRequest(target: MonitoredTarget): SpeechRequest {
    const { walkAnnouncer, walkTracker } = this.dependencies;
    return walkAnnouncer.createArrivalRequest(this.initialWalk, target, () =>
      isSettlement(target.sight) ? 'nearby' : walkTracker.estimateSide(target.sight),
    );
  }

  handleArrival(sight: Sight): void {
    this.lastTarget = this.createTarget(sight);
    this.listener.onStopReached(sight);
  }

  handleNarrationEnd({ id }: Sight): void {
    if (findStop(this.getWalk(), id)) this.setStopStatus(id, 'visited');
  }

  /** A sight that was passed unheard can still play on the way back. */
  handleDeparture({ id }: Sight, wasNarrationStarted: boolean): void {
    if (wasNarrationStarted) this.setStopStatus(id, 'skipped');
  }

  /** Saved areas overlap, so the status applies to each one that has the sight. */
  setStopStatus(sightId: string, status: WalkStop['status']): void {
    const { arrivalMonitor, walkAnnouncer, walkStore, walkTracker } = this.dependencies;
    for (const area of listAreas(walkStore.getWalks(), this.initialWalk.language)) {
      if (findStop(area, sightId))
        walkStore.updateWalk(area.id, (walk) => setStopStatus(walk, sightId, status));
    }
    arrivalMonitor.closeVisit(sightId);
    if (listPendingSights(this.getWalk()).length > 0) return;
    walkAnnouncer.announceWalkEnd(this.initialWalk, null);
    this.listener.onComplete(walkTracker.store.getState().position);
  }

  /** A visitor who listens to the sight in front of them and then presses "Guide me" has visited it. */
  private enterArea(fix: LocationFix): void {
    this.edgeState = 'entered';
    const sight = this.dependencies.arrivalMonitor.getSightHeardBeforeStart();
    if (sight && !hasLeftTarget(fix, this.createTarget(sight))) this.handleNarrationEnd(sight);
  }

  private createTarget(sight: Sight): MonitoredTarget {
    const tour = findStopTour(this.dependencies.tourStore.getTours(), this.initialWalk, sight);
    const rangeMeters = getAnnouncementRangeMeters(sight);
    return { sight, tour, outline: tour?.outline ?? null, rangeMeters, isReached: false };
  }

  private getWalk(): Walk {
    return this.dependencies.walkStore.getWalk(this.initialWalk.id) ?? this.initialWalk;
  }
}
