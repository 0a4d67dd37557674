import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import { getTargetDistanceMeters } from '../../domain/walk/detectArrival';
import { type Approach, listWaitingSights, updateApproach } from '../../domain/walk/stopOrder';
import { findStopTour } from '../../domain/walk/stopTour';
import { findStop, listPendingSights, setStopStatus, type Walk, type WalkStop } from '../../domain/walk/walk';
import type { NarrationPlayer } from '../playback/NarrationPlayer';
import type { SpeechRequest } from '../playback/speechItem';
import type { TourStore } from '../tours/TourStore';
import type { ArrivalHandler, ArrivalMonitor, MonitoredTarget } from './ArrivalMonitor';
import type { WalkAnnouncer } from './WalkAnnouncer';
import type { WalkStore } from './WalkStore';
import type { WalkTracker } from './WalkTracker';

/** A visitor this close to a sight is taken to be looking at it. */
const VIEWING_DISTANCE_METERS = 100;

export interface RouteDependencies {
  arrivalMonitor: ArrivalMonitor;
  narrationPlayer: NarrationPlayer;
  tourStore: TourStore;
  walkAnnouncer: WalkAnnouncer;
  walkStore: WalkStore;
  walkTracker: WalkTracker;
}

interface RouteListener {
  onStopReached: (sight: Sight) => void;
  onComplete: (position: Coordinates | null) => void;
}

/** One run along a walk's stops: keeps their order, records their statuses, and announces the next one. */
export class RouteProgress implements ArrivalHandler {
  private readonly reachedSightIds = new Set<string>();
  /** Stops that were skipped without the user's say and without being heard. They still play on arrival. */
  private readonly missedSightIds = new Set<string>();
  private approach: Approach | null = null;
  private lastReachedSight: Sight | null = null;

  constructor(
    private readonly dependencies: RouteDependencies,
    private readonly initialWalk: Walk,
    private readonly listener: RouteListener,
  ) {}

  selectTargets(fix: LocationFix): MonitoredTarget[] {
    const upcomingSights = this.listUpcomingSights();
    // Looking around the previous stop says nothing about where the visitor is heading.
    const isAtPreviousStop =
      this.lastReachedSight !== null &&
      getDistanceMeters(fix, this.lastReachedSight) <= VIEWING_DISTANCE_METERS;
    this.approach = updateApproach(isAtPreviousStop ? null : this.approach, upcomingSights.at(0), fix);
    const waitingSights = listWaitingSights(upcomingSights, this.approach);
    return this.getWalk()
      .stops.filter(({ sight }) => !waitingSights.includes(sight))
      .map((stop) => this.createTarget(stop));
  }

  createMissingTourRequest(sight: Sight): SpeechRequest {
    return this.dependencies.walkAnnouncer.createMissingTourRequest(this.getWalk(), sight);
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
    if (wasNarrationStarted) this.saveStatus(id, 'skipped');
    else this.markMissed(id);
    this.announceProgress();
  }

  /** "Play now". An earlier stop whose narration it replaces is skipped. */
  playStop(sightId: string): void {
    const { arrivalMonitor, narrationPlayer, walkAnnouncer } = this.dependencies;
    const walk = this.getWalk();
    const stop = findStop(walk, sightId);
    if (!stop) return;
    const { sight, tour } = this.createTarget(stop);
    if (!tour) return;

    const earlierSights = this.listEarlierSights(sight);
    narrationPlayer.playFromPosition(tour.id, 0);
    for (const earlierStop of walk.stops.filter((other) => earlierSights.includes(other.sight))) {
      if (this.hasSeenStop(earlierStop)) this.saveStatus(earlierStop.sight.id, 'skipped');
      arrivalMonitor.closeVisit(earlierStop.sight.id);
    }
    walkAnnouncer.cancelGuidance();
    this.listener.onStopReached(sight);
  }

  setStopStatus(sightId: string, status: WalkStop['status']): void {
    const { arrivalMonitor } = this.dependencies;
    this.saveStatus(sightId, status);
    this.reachedSightIds.delete(sightId);
    arrivalMonitor.closeVisit(sightId);
    arrivalMonitor.checkTargets();
    this.announceProgress();
  }

  /** Names the next stop, unless the visitor is at one. Completes the walk when none is left. */
  announceProgress(): void {
    const { arrivalMonitor, walkAnnouncer, walkTracker } = this.dependencies;
    const walk = this.getWalk();
    const pendingSights = listPendingSights(walk);
    if (pendingSights.some(({ id }) => arrivalMonitor.hasVisit(id))) return;

    const origin = walkTracker.store.getState().position ?? this.lastReachedSight;
    const nextSight = pendingSights.at(0);
    if (nextSight) {
      walkAnnouncer.announceNextStop(walk, nextSight, origin);
    } else {
      walkAnnouncer.announceWalkEnd(walk, origin);
      this.listener.onComplete(origin);
    }
  }

  private getWalk(): Walk {
    return this.dependencies.walkStore.getWalk(this.initialWalk.id) ?? this.initialWalk;
  }

  private createTarget({ sight, status }: WalkStop): MonitoredTarget {
    const tour = findStopTour(this.dependencies.tourStore.getTours(), this.getWalk(), sight);
    const isReached = status !== 'pending' && !this.missedSightIds.has(sight.id);
    return { sight, tour, outline: tour?.outline ?? null, isReached };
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
