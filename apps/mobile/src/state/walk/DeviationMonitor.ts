import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import type { LocationFix } from '../../domain/location';
import type { Walk } from '../../domain/walk/walk';
import type { ProgressDependencies } from './WalkProgress';

const OFF_ROUTE_DISTANCE_METERS = 50;
const MIN_DEVIATING_FIX_COUNT = 3;

/** Warns once when the visitor is well off the route, or walks it backward. */
export class DeviationMonitor {
  private deviatingFixCount = 0;
  private hasWarned = false;
  private wrongWayLegIndex: number | null = null;

  constructor(private readonly dependencies: ProgressDependencies) {}

  isDeviating(): boolean {
    return this.deviatingFixCount >= MIN_DEVIATING_FIX_COUNT;
  }

  endDeviation(): void {
    if (this.hasWarned) this.dependencies.walkAnnouncer.expireDirection();
    this.deviatingFixCount = 0;
    this.hasWarned = false;
  }

  /** Warns once for each `legIndex`, because a visitor who walks on has chosen that direction. */
  handleBackwardFix(walk: Walk, legIndex: number): void {
    this.countFix(() => {
      if (legIndex !== this.wrongWayLegIndex) this.dependencies.walkAnnouncer.announceWrongWay(walk);
      this.wrongWayLegIndex = legIndex;
    });
  }

  handleOffPathFix(walk: Walk, fix: LocationFix, routePoint: Coordinates): void {
    const { walkAnnouncer, walkTracker } = this.dependencies;
    const { position } = walkTracker.store.getState();
    const maxDistanceMeters = OFF_ROUTE_DISTANCE_METERS + (fix.accuracyMeters ?? 0);
    if (!position || getDistanceMeters(fix, routePoint) <= maxDistanceMeters) return;
    this.countFix(() => walkAnnouncer.announceOffRoute(walk, position, routePoint));
  }

  private countFix(announceWarning: () => void): void {
    this.deviatingFixCount += 1;
    // A warning that waited for the end of a call would give the way back from where the call found the visitor.
    const { isPausedBySystem } = this.dependencies.speechQueue.store.getState();
    if (!this.isDeviating() || this.hasWarned || isPausedBySystem) return;
    this.hasWarned = true;
    announceWarning();
  }
}
