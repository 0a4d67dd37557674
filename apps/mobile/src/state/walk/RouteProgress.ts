import { getDistanceMeters } from '@tour-guide/geo';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import { getTargetDistanceMeters, hasLeftTarget } from '../../domain/walk/detectArrival';
import { getSide } from '../../domain/walk/side';
import { type Approach, listWaitingSights, updateApproach } from '../../domain/walk/stopOrder';
import { findStopTour } from '../../domain/walk/stopTour';
import { findStop, listPendingSights, setStopStatus, type Walk, type WalkStop } from '../../domain/walk/walk';
import type { SpeechRequest } from '../playback/speechItem';
import type { MonitoredTarget } from './ArrivalMonitor';
import { RouteNavigator } from './RouteNavigator';
import type { ProgressDependencies, ProgressListener, WalkProgress } from './WalkProgress';

/** A visitor this close to a sight is taken to be looking at it. */
const VIEWING_DISTANCE_METERS = 100;

/** One run along a walk's stops: keeps their order, records their statuses, and announces the next one. */
export class RouteProgress implements WalkProgress {
  private readonly reachedSightIds = new Set<string>();
  /** Stops that were skipped without the user's say and without being heard. They still play on arrival. */
  private readonly missedSightIds = new Set<string>();
  private approach: Approach | null = null;
  private lastReachedSight: Sight | null = null;
  /** Undefined for a walk on straight lines. */
  private readonly navigator: RouteNavigator | undefined;

  constructor(
    private readonly dependencies: ProgressDependencies,
    private readonly initialWalk: Walk,
    private readonly listener: ProgressListener,
  ) {
    const { route } = initialWalk;
    this.navigator = route && new RouteNavigator(dependencies, listener, route.legs, initialWalk);
  }

  startGuiding(): void {
    this.announceProgress();
  }

  stopGuiding(): void {
    this.dependencies.walkAnnouncer.expireDirection();
  }

  handleFix(fix: LocationFix): void {
    if (!this.navigator) return;
    const walk = this.getWalk();
    const lastStop = this.lastReachedSight && findStop(walk, this.lastReachedSight.id);
    this.navigator.handleFix(walk, fix, lastStop ? !hasLeftTarget(fix, this.createTarget(lastStop)) : false);
    if (listPendingSights(walk).length > 0 || this.navigator.isUnderway()) return;
    this.dependencies.walkAnnouncer.announceEvent(walk, 'backAtStart');
    this.listener.onComplete(null);
  }

  selectTargets(fix: LocationFix): MonitoredTarget[] {
    const waitingSights = this.updateWaitingSights(fix);
    return this.getWalk()
      .stops.filter(({ sight }) => !waitingSights.includes(sight))
      .map((stop) => this.createTarget(stop));
  }

  createArrivalRequest(target: MonitoredTarget): SpeechRequest {
    const { walkAnnouncer, walkTracker } = this.dependencies;
    return walkAnnouncer.createArrivalRequest(this.getWalk(), target, () => {
      const side = getSide(this.navigator?.getPose() ?? walkTracker.store.getState().position, target.sight);
      return side === 'nearby' ? null : side;
    });
  }

  handleArrival(sight: Sight): void {
    this.dependencies.walkAnnouncer.cancelGuidance();
    this.reachedSightIds.add(sight.id);
    this.lastReachedSight = sight;
    if (this.missedSightIds.has(sight.id)) this.saveStatus(sight.id, 'pending');
    for (const { id } of this.listEarlierSights(sight)) {
      if (!this.dependencies.arrivalMonitor.hasVisit(id)) this.markMissed(id);
    }
    this.listener.onStopReached(sight);
  }

  handleNarrationEnd(sight: Sight): void {
    const stop = findStop(this.getWalk(), sight.id);
    if (!stop || stop.status === 'visited' || !this.hasSeenStop(stop)) return;
    this.lastReachedSight = stop.sight;
    this.setStopStatus(sight.id, 'visited');
  }

  handleDeparture({ id }: Sight, wasNarrationStarted: boolean): void {
    const isStillAhead = this.navigator?.listSightIdsAhead(this.getWalk())?.includes(id);
    if (wasNarrationStarted) this.saveStatus(id, 'skipped');
    else if (!isStillAhead) this.markMissed(id);
    this.announceProgress();
  }

  /** "Play now". An earlier stop whose narration it replaces is skipped. */
  playStop(sightId: string): void {
    const { arrivalMonitor, playbackController, walkAnnouncer } = this.dependencies;
    const walk = this.getWalk();
    const stop = findStop(walk, sightId);
    if (!stop) return;
    const { sight, tour } = this.createTarget(stop);
    if (!tour) return;

    const earlierSights = this.listEarlierSights(sight);
    playbackController.playFromPosition(tour.id, 0);
    for (const earlierStop of walk.stops.filter((other) => earlierSights.includes(other.sight))) {
      if (this.hasSeenStop(earlierStop)) this.saveStatus(earlierStop.sight.id, 'skipped');
      arrivalMonitor.closeVisit(earlierStop.sight.id);
    }
    walkAnnouncer.cancelGuidance();
    this.listener.onStopReached(sight);
  }

  setStopStatus(sightId: string, status: WalkStop['status']): void {
    const { arrivalMonitor } = this.dependencies;
    if (status === 'skipped')
      this.navigator?.bypassStop(this.getWalk().stops.findIndex(({ sight }) => sight.id === sightId));
    this.saveStatus(sightId, status);
    this.reachedSightIds.delete(sightId);
    arrivalMonitor.closeVisit(sightId);
    arrivalMonitor.checkTargets();
    this.announceProgress();
  }

  /** Names the next stop, unless the visitor is at one. Completes the walk when no stop or way back is left. */
  private announceProgress(): void {
    const { arrivalMonitor, walkAnnouncer, walkTracker } = this.dependencies;
    const walk = this.getWalk();
    this.navigator?.handleProgress(walk);
    const pendingSights = listPendingSights(walk);
    if (pendingSights.some(({ id }) => arrivalMonitor.hasVisit(id))) return;

    const origin = walkTracker.store.getState().position ?? this.lastReachedSight;
    const nextSight = pendingSights.at(0);
    if (nextSight) {
      // The path can set off away from the stop, so a compass direction would contradict the turns.
      const distanceMeters = this.navigator?.getRemainingLegMeters() ?? 0;
      if (distanceMeters > 0) walkAnnouncer.announceNextStopOnRoute(walk, nextSight, distanceMeters);
      else walkAnnouncer.announceNextStop(walk, nextSight, origin);
      return;
    }
    const isReturning = walk.isRoundTrip && this.navigator?.isUnderway();
    // On a round trip that is walked backward, the missed stops are still to come.
    if (isReturning && this.navigator?.isReversed()) return;
    walkAnnouncer.announceWalkEnd(walk, origin);
    if (!isReturning) this.listener.onComplete(origin);
  }

  /** On the path, a stop waits until those before it are passed. Elsewhere, straight lines are all that is known. */
  private updateWaitingSights(fix: LocationFix): Sight[] {
    const upcomingSights = this.listUpcomingSights();
    const sightIdsAhead = this.navigator?.listSightIdsAhead(this.getWalk());
    if (sightIdsAhead) {
      this.approach = null;
      return upcomingSights.filter(({ id }) => sightIdsAhead.includes(id)).slice(1);
    }

    // Looking around the previous stop says nothing about where the visitor is heading.
    const isAtPreviousStop =
      this.lastReachedSight !== null &&
      getDistanceMeters(fix, this.lastReachedSight) <= VIEWING_DISTANCE_METERS;
    this.approach = updateApproach(isAtPreviousStop ? null : this.approach, upcomingSights.at(0), fix);
    return listWaitingSights(upcomingSights, this.approach);
  }

  private getWalk(): Walk {
    return this.dependencies.walkStore.getWalk(this.initialWalk.id) ?? this.initialWalk;
  }

  private createTarget({ sight, status, arrivalPoint }: WalkStop): MonitoredTarget {
    const tour = findStopTour(this.dependencies.tourStore.getTours(), this.getWalk(), sight);
    const isReached = status !== 'pending' && !this.missedSightIds.has(sight.id);
    return { sight, tour, outline: tour?.outline ?? null, arrivalPoint, isReached };
  }

  private listUpcomingSights(): Sight[] {
    return listPendingSights(this.getWalk()).filter(
      ({ id }) => !this.dependencies.arrivalMonitor.hasVisit(id),
    );
  }

  /** Returns the pending sights that precede a pending sight. */
  private listEarlierSights({ id }: Sight): Sight[] {
    return takeWhile(listPendingSights(this.getWalk()), (sight) => sight.id !== id);
  }

  /** Without location the user steps through by hand, and their word counts. */
  private hasSeenStop(stop: WalkStop): boolean {
    const { arrivalMonitor, walkTracker } = this.dependencies;
    if (walkTracker.isManual() || this.reachedSightIds.has(stop.sight.id)) return true;
    const fix = arrivalMonitor.getLatestFix();
    return fix !== null && getTargetDistanceMeters(fix, this.createTarget(stop)) <= VIEWING_DISTANCE_METERS;
  }

  private markMissed(sightId: string): void {
    this.saveStatus(sightId, 'skipped');
    this.missedSightIds.add(sightId);
  }

  private saveStatus(sightId: string, status: WalkStop['status']): void {
    this.missedSightIds.delete(sightId);
    this.dependencies.walkStore.updateWalk(this.initialWalk.id, (walk) =>
      setStopStatus(walk, sightId, status),
    );
  }
}
