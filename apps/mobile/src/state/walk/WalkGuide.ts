import type { Coordinates } from '@tour-guide/geo';
import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import { isAccurateFix } from '../../domain/walk/detectArrival';
import { getWalkStatus, isArea, resetProgress, setStopStatus, type Walk } from '../../domain/walk/walk';
import { AbandonmentDetector } from './AbandonmentDetector';
import { AreaProgress } from './AreaProgress';
import { RouteProgress } from './RouteProgress';
import type { Guidance, ProgressDependencies, ProgressListener, WalkProgress } from './WalkProgress';
import type { WalkTexts } from './WalkTexts';

interface GuideState {
  /** The running walk. */
  walkId: string | null;
  /** The stop that was reached last. It outlasts a completed walk, so that a user with no voice can read it. */
  currentSight: Sight | null;
  /** Where the visitor completed a walk, until they have seen its summary. */
  completion: { walkId: string; position: Coordinates | null } | null;
}

const IDLE_STATE: GuideState = { walkId: null, currentSight: null, completion: null };

interface Dependencies extends ProgressDependencies {
  walkTexts: WalkTexts;
}

interface WalkRun {
  progress: WalkProgress;
  abandonmentDetector: AbandonmentDetector;
}

/** Starts and ends walks, one at a time. It uses no timer, because Android suspends them in the background. */
export class WalkGuide {
  readonly store = createStore(() => IDLE_STATE);
  /** Apart from `store`, because it changes with each fix. */
  readonly guidanceStore = createStore<{ guidance: Guidance | null }>(() => ({ guidance: null }));

  private run: WalkRun | null = null;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.walkStore.store.subscribe(() => this.handleWalksChange());
  }

  /** Resumes from the saved progress, or repeats a completed walk. Ends any other. Call it in the foreground. */
  async startWalk(walkId: string): Promise<void> {
    const { arrivalMonitor, speechQueue, walkStore, walkTexts, walkTracker } = this.dependencies;
    const storedWalk = walkStore.getWalk(walkId);
    if (!storedWalk || this.isRunning(walkId)) return;
    for (const { id, isInProgress } of walkStore.getWalks()) if (isInProgress) this.endWalk(id);

    // A round trip is still in progress on the way back from its last stop.
    const isRepeat = getWalkStatus(storedWalk) === 'completed' && !storedWalk.isInProgress;
    const walk = isRepeat ? resetProgress(storedWalk) : storedWalk;
    walkStore.updateWalk(walkId, () => ({ ...walk, isInProgress: true }));
    this.store.setState({ ...IDLE_STATE, walkId });
    this.run = this.createRun(walk);
    speechQueue.dispatchEvent({ type: 'walkStart' });
    arrivalMonitor.startMonitoring(this.run.progress);
    const tracking = walkTracker.startTracking({
      notification: walkTexts.getNotification(),
      onFix: (fix) => this.handleFix(fix),
    });
    // This can complete the walk, which stops the tracking.
    this.run.progress.startGuiding();
    await tracking;
  }

  /** Stops a running walk and its speech, or withdraws the reminder of one that has stopped. Keeps the progress. */
  endWalk(walkId: string): void {
    if (this.isRunning(walkId)) {
      this.suspendWalk();
      this.dependencies.playbackController.stopPlayback();
    }
    this.dismissCompletion(walkId);
    this.saveWalkEnd(walkId);
  }

  dismissCompletion(walkId: string): void {
    if (this.store.getState().completion?.walkId === walkId) this.store.setState(IDLE_STATE);
  }

  /** Stops the running walk. It stays in progress, as after a kill, so the app offers to continue it. */
  suspendWalk(): void {
    this.stopRun();
    this.dependencies.walkAnnouncer.cancelGuidance();
    this.store.setState(IDLE_STATE);
  }

  /** Call it when the app returns to the foreground, because a phone that lies still reports no fix. */
  suspendAbandonedWalk(): void {
    if (this.run?.abandonmentDetector.isAbandoned()) this.suspendWalk();
  }

  /** Plays a stop of the running ordered walk from its beginning. */
  playStop(sightId: string): void {
    if (this.run?.progress instanceof RouteProgress) this.run.progress.playStop(sightId);
  }

  skipStop(sightId: string): void {
    this.run?.progress.setStopStatus(sightId, 'skipped');
  }

  /** Makes a visited or skipped stop of any walk play on arrival again. */
  restoreStop(walkId: string, sightId: string): void {
    if (this.isRunning(walkId)) this.run?.progress.setStopStatus(sightId, 'pending');
    else this.dependencies.walkStore.updateWalk(walkId, (walk) => setStopStatus(walk, sightId, 'pending'));
  }

  setDirectionsMuted(areDirectionsMuted: boolean): void {
    const { walkAnnouncer, walkStore } = this.dependencies;
    const { walkId } = this.store.getState();
    if (walkId !== null) walkStore.updateWalk(walkId, (walk) => ({ ...walk, areDirectionsMuted }));
    walkAnnouncer.expireDirection();
  }

  private saveWalkEnd(walkId: string): void {
    this.dependencies.walkStore.updateWalk(walkId, (walk) => ({ ...walk, isInProgress: false }));
  }

  private isRunning(walkId: string): boolean {
    return walkId === this.store.getState().walkId;
  }

  private createRun(walk: Walk): WalkRun {
    const abandonmentDetector = new AbandonmentDetector(walk);
    const listener: ProgressListener = {
      onStopReached: (sight) => {
        abandonmentDetector.recordStop();
        this.store.setState({ currentSight: sight });
      },
      onGuidanceChange: (guidance) => this.guidanceStore.setState({ guidance }),
      onComplete: (position) => {
        this.stopRun();
        this.store.setState({ walkId: null, completion: { walkId: walk.id, position } });
        this.saveWalkEnd(walk.id);
      },
    };
    const progress = isArea(walk)
      ? new AreaProgress(this.dependencies, walk, listener)
      : new RouteProgress(this.dependencies, walk, listener);
    return { progress, abandonmentDetector };
  }

  private stopRun(): void {
    const { arrivalMonitor, speechQueue, walkTracker } = this.dependencies;
    this.run?.progress.stopGuiding();
    this.run = null;
    this.guidanceStore.setState({ guidance: null });
    arrivalMonitor.stopMonitoring();
    speechQueue.dispatchEvent({ type: 'walkEnd' });
    void walkTracker.stopTracking();
  }

  private handleFix(fix: LocationFix): void {
    this.run?.abandonmentDetector.recordFix(fix);
    this.suspendAbandonedWalk();
    if (isAccurateFix(fix)) this.run?.progress.handleFix(fix);
    if (this.run) this.dependencies.arrivalMonitor.handleFix(fix);
  }

  private handleWalksChange(): void {
    const { walkId: runningWalkId, completion } = this.store.getState();
    const walkId = runningWalkId ?? completion?.walkId;
    if (walkId === undefined || this.dependencies.walkStore.getWalk(walkId)) return;
    this.endWalk(walkId);
  }
}
