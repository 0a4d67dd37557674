import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import { detectArrival } from '../../domain/walk/detectArrival';
import { findStopTour } from '../../domain/walk/stopTour';
import {
  findNextStop,
  findStop,
  getWalkStatus,
  resetProgress,
  setStopStatus,
  type Walk,
} from '../../domain/walk/walk';
import type { SystemService } from '../../services/SystemService';
import type { NarrationPlayer, PlayerState } from '../playback/NarrationPlayer';
import type { TourStore } from '../tours/TourStore';
import type { WalkAnnouncer } from './WalkAnnouncer';
import type { WalkStore } from './WalkStore';
import type { WalkTexts } from './WalkTexts';
import type { WalkTracker } from './WalkTracker';

interface GuideState {
  /** The running walk. */
  walkId: string | null;
  /** The stop that played last. It outlasts a completed walk, so that a user with no voice can read it. */
  currentSight: Sight | null;
  /** Stops that were reached while the player was busy, oldest first. They stay `pending` until they play. */
  queuedSightIds: readonly string[];
}

const IDLE_STATE: GuideState = { walkId: null, currentSight: null, queuedSightIds: [] };

interface Dependencies {
  narrationPlayer: NarrationPlayer;
  systemService: SystemService;
  tourStore: TourStore;
  walkAnnouncer: WalkAnnouncer;
  walkStore: WalkStore;
  walkTexts: WalkTexts;
  walkTracker: WalkTracker;
}

/** Runs one walk at a time. Fixes and player events drive it, because Android suspends background timers. */
export class WalkGuide {
  readonly store = createStore(() => IDLE_STATE);

  private isAnnouncementPending = false;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.narrationPlayer.store.subscribe((state) => this.handlePlayerChange(state));
    dependencies.walkStore.store.subscribe(() => this.handleWalksChange());
  }

  /** Resumes from the saved progress, or repeats a completed walk. Call it in the foreground. */
  async startWalk(walkId: string): Promise<void> {
    const { walkStore, walkTexts, walkTracker } = this.dependencies;
    if (walkId === this.store.getState().walkId) return;
    walkStore.updateWalk(walkId, (walk) =>
      getWalkStatus(walk) === 'completed' ? resetProgress(walk) : walk,
    );
    const walk = walkStore.getWalk(walkId);
    if (!walk) return;

    this.store.setState({ ...IDLE_STATE, walkId });
    this.announceProgress(walk);
    await walkTracker.startTracking({
      notification: walkTexts.getNotification(),
      onFix: (fix) => this.handleFix(fix),
    });
  }

  /** Stops tracking and speech, and keeps the progress. */
  endWalk(): void {
    const wasRunning = this.store.getState().walkId !== null;
    this.store.setState(IDLE_STATE);
    if (!wasRunning) return;
    void this.dependencies.walkTracker.stopTracking();
    this.dependencies.narrationPlayer.stopPlayback();
  }

  /** Plays any stop of the running walk from its beginning, in place of the current track. */
  playStop(sightId: string): void {
    const { narrationPlayer, tourStore, walkAnnouncer } = this.dependencies;
    const walk = this.getRunningWalk();
    const sight = walk && findStop(walk, sightId)?.sight;
    if (!sight) return;

    this.completeStop(walk, sightId, 'visited');
    this.store.setState({ currentSight: sight });
    const tour = findStopTour(tourStore.getTours(), walk, sight);
    // Generating a missing tour on arrival would tell the server where the user is.
    if (tour) narrationPlayer.playFromPosition(tour.id, 0);
    else walkAnnouncer.announceMissingTour(walk, sight);
  }

  skipStop(sightId: string): void {
    const walk = this.getRunningWalk();
    if (!walk || findStop(walk, sightId)?.status !== 'pending') return;
    this.completeStop(walk, sightId, 'skipped');
    this.advanceWalk();
    this.completePausedWalk();
  }

  private getRunningWalk(): Walk | undefined {
    const { walkId } = this.store.getState();
    return walkId === null ? undefined : this.dependencies.walkStore.getWalk(walkId);
  }

  private completeStop({ id }: Walk, sightId: string, status: 'visited' | 'skipped'): void {
    this.isAnnouncementPending = true;
    this.dependencies.walkStore.updateWalk(id, (walk) => setStopStatus(walk, sightId, status));
  }

  private handleFix(fix: LocationFix): void {
    const walk = this.getRunningWalk();
    if (!walk) return;
    const { queuedSightIds } = this.store.getState();
    const targets = walk.stops.map(({ sight, status }) => ({
      sight,
      outline: findStopTour(this.dependencies.tourStore.getTours(), walk, sight)?.outline ?? null,
      isReached: status !== 'pending' || queuedSightIds.includes(sight.id),
    }));
    const reachedSight = detectArrival(fix, targets);
    if (!reachedSight) return;

    this.dependencies.systemService.vibrateDevice();
    this.store.setState({ queuedSightIds: [...queuedSightIds, reachedSight.id] });
    this.advanceWalk();
  }

  private handlePlayerChange({ status }: PlayerState): void {
    if (status === 'ended' || status === 'idle') this.advanceWalk();
    else this.completePausedWalk();
  }

  private handleWalksChange(): void {
    const walk = this.getRunningWalk();
    if (!walk) {
      this.endWalk();
      return;
    }
    this.store.setState(({ queuedSightIds }) => ({
      queuedSightIds: queuedSightIds.filter((sightId) => findStop(walk, sightId)?.status === 'pending'),
    }));
    const isLastStopRemoved = !this.isAnnouncementPending && getWalkStatus(walk) === 'completed';
    if (isLastStopRemoved) this.completeWalk();
  }

  /** Plays the next queued stop or else the pending announcement, unless the player is busy. */
  private advanceWalk(): void {
    const walk = this.getRunningWalk();
    if (!walk || isPlayerBusy(this.dependencies.narrationPlayer.store.getState())) return;

    const queuedSightId = this.store.getState().queuedSightIds.at(0);
    if (queuedSightId) this.playStop(queuedSightId);
    else if (this.isAnnouncementPending) this.announceProgress(walk);
  }

  /** Announces the next stop, or completes the walk when none is left. */
  private announceProgress(walk: Walk): void {
    const { walkAnnouncer, walkTracker } = this.dependencies;
    const { currentSight, queuedSightIds } = this.store.getState();
    const origin = walkTracker.store.getState().position ?? currentSight;
    const nextStop = findNextStop(walk, queuedSightIds, currentSight);
    this.isAnnouncementPending = false;
    if (nextStop) {
      walkAnnouncer.announceNextStop(walk, nextStop.sight, origin);
    } else {
      walkAnnouncer.announceWalkEnd(walk, origin);
      this.completeWalk();
    }
  }

  /** The last narration may never be resumed, and tracking must not wait for it. */
  private completePausedWalk(): void {
    const walk = this.getRunningWalk();
    const isPaused = this.dependencies.narrationPlayer.store.getState().status === 'paused';
    if (walk && isPaused && getWalkStatus(walk) === 'completed') this.completeWalk();
  }

  /** Unlike `endWalk`, lets the current track play on. */
  private completeWalk(): void {
    this.store.setState({ walkId: null });
    void this.dependencies.walkTracker.stopTracking();
  }
}

/**
 * A playing announcement can be replaced. A pause counts as busy unless the speech engine caused it,
 * because it can mean a call or unplugged headphones.
 */
function isPlayerBusy({ status, tourId, hasSpeechError }: PlayerState): boolean {
  if (status === 'paused') return !hasSpeechError;
  return status === 'playing' && tourId !== null;
}
