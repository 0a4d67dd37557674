import { getDistanceMeters } from '@tour-guide/geo';
import type { LocationFix } from '../../domain/location';
import type { Walk } from '../../domain/walk/walk';

const IDLE_TIMEOUT_MS = 2 * 60 * 60 * 1_000;
/** A walk can be started at the hotel, before the ride to its first stop. */
const MAX_START_DISTANCE_METERS = 20_000;
const MAX_RETREAT_METERS = 3_000;

/** Detects that the visitor has given up a walk without ending it, so that location updates can stop. */
export class AbandonmentDetector {
  private lastStopTimeMs = Date.now();
  /** Both are measured to the nearest stop. */
  private distanceMeters = 0;
  private minDistanceMeters = MAX_START_DISTANCE_METERS;

  constructor(private readonly walk: Walk) {}

  recordStop(): void {
    this.lastStopTimeMs = Date.now();
  }

  /** Accepts the inaccurate fixes of a train or a car, and assumes the error that is in the walk's favor. */
  recordFix(fix: LocationFix): void {
    if (fix.accuracyMeters === null) return;
    const distanceMeters = Math.min(...this.walk.stops.map(({ sight }) => getDistanceMeters(fix, sight)));
    this.distanceMeters = distanceMeters - fix.accuracyMeters;
    this.minDistanceMeters = Math.min(this.minDistanceMeters, distanceMeters + fix.accuracyMeters);
  }

  isAbandoned(): boolean {
    const isIdle = Date.now() - this.lastStopTimeMs >= IDLE_TIMEOUT_MS;
    return isIdle || this.distanceMeters - this.minDistanceMeters > MAX_RETREAT_METERS;
  }
}
