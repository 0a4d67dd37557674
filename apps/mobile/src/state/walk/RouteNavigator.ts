import type { Leg } from '@tour-guide/contracts';
import { findNearestPathPoint } from '@tour-guide/geo';
import type { LocationFix } from '../../domain/location';
import { type PathMatch, PathMatcher } from '../../domain/walk/PathMatcher';
import { createRoutePath, type PathTurn, type RoutePath } from '../../domain/walk/routePath';
import type { Walk } from '../../domain/walk/walk';
import type { ProgressDependencies, ProgressListener } from './WalkProgress';

/** Leaves room for the 10 m between two fixes, and for the sentence that is being spoken. */
const TURN_LEAD_METERS = 35;
/** A match is this uncertain, so a turn or a stop counts as passed only beyond it. */
const PASSING_TOLERANCE_METERS = 15;
const END_RADIUS_METERS = 30;
const OFF_ROUTE_DISTANCE_METERS = 50;
const OFF_ROUTE_FIX_COUNT = 3;

/** Follows the visitor along a routed walk, and gives the turns and the off-route warning. */
export class RouteNavigator {
  private readonly path: RoutePath;
  private readonly matcher: PathMatcher;
  private readonly announcedTurns: PathTurn[] = [];
  /** The leg to the first pending stop, or else the last leg. */
  private legIndex: number;
  private match: PathMatch | null = null;
  /** The fixes far from the path since the visitor was last on it. Null until they have reached it. */
  private offRouteFixCount: number | null = null;

  constructor(
    private readonly dependencies: ProgressDependencies,
    private readonly listener: ProgressListener,
    private readonly legs: readonly Leg[],
    walk: Walk,
  ) {
    this.path = createRoutePath(legs);
    this.legIndex = this.findLegIndex(walk);
    this.matcher = new PathMatcher(this.path, this.legIndex);
  }

  /** A visitor who `isAtStop` is looking around it, and gets no warning. */
  handleFix(walk: Walk, fix: LocationFix, isAtStop: boolean): void {
    const wasOnPath = this.match !== null;
    this.match = this.matcher.matchPosition(fix);
    const lastTurn = this.announcedTurns.at(-1);
    if (wasOnPath !== (this.match !== null) || (lastTurn && this.hasPassed(lastTurn.offsetMeters))) {
      this.dependencies.walkAnnouncer.expireDirection();
    }

    if (this.match) {
      this.offRouteFixCount = 0;
      this.updateNextTurn(walk, this.match);
      return;
    }
    this.matcher.expectLeg(this.legIndex);
    if (wasOnPath) this.listener.onGuidanceChange(null);
    if (!isAtStop) this.checkOffRoute(walk, fix);
  }

  /** Call it when the status of a stop has changed. */
  handleProgress(walk: Walk): void {
    const legIndex = this.findLegIndex(walk);
    if (legIndex !== this.legIndex) this.matcher.expectLeg(legIndex);
    this.legIndex = legIndex;
    if (this.match) this.updateNextTurn(walk, this.match);
  }

  /** Null while the visitor is not on the path. */
  getMatch(): PathMatch | null {
    return this.match;
  }

  /** Returns the sights whose stops the path has yet to reach, or null while the visitor is not on it. */
  listSightIdsAhead({ stops }: Walk): string[] | null {
    const { match, path } = this;
    if (!match) return null;
    return stops
      .filter((_stop, index) => path.legOffsetsMeters[index + 1] >= match.offsetMeters)
      .map(({ sight }) => sight.id);
  }

  /** Whether the visitor has reached the path and not yet its end. */
  isUnderway(): boolean {
    const remainingMeters = this.path.legOffsetsMeters[this.legs.length] - (this.match?.offsetMeters ?? 0);
    return this.offRouteFixCount !== null && remainingMeters > END_RADIUS_METERS;
  }

  private findLegIndex({ stops }: Walk): number {
    const stopIndex = stops.findIndex(({ status }) => status === 'pending');
    return stopIndex === -1 ? this.legs.length - 1 : stopIndex;
  }

  private hasPassed(offsetMeters: number): boolean {
    return this.match !== null && this.match.offsetMeters > offsetMeters + PASSING_TOLERANCE_METERS;
  }

  private updateNextTurn(walk: Walk, match: PathMatch): void {
    const turn = this.path.turns.find((other) =>
      this.announcedTurns.includes(other)
        ? other.offsetMeters > match.offsetMeters
        : !this.hasPassed(other.offsetMeters),
    );
    if (!turn) {
      this.listener.onGuidanceChange(null);
      return;
    }

    const distanceMeters = Math.max(0, turn.offsetMeters - match.offsetMeters);
    this.listener.onGuidanceChange({ type: 'turn', turn, distanceMeters });
    if (distanceMeters > TURN_LEAD_METERS || this.announcedTurns.includes(turn)) return;
    if (!this.hasStartedLeg(walk, turn.legIndex)) return;
    this.announcedTurns.push(turn);
    this.dependencies.walkAnnouncer.announceTurn(walk, turn);
  }

  /** The way on from a stop is of use once its narration has ended, or once the visitor walks on. */
  private hasStartedLeg({ stops }: Walk, legIndex: number): boolean {
    if (legIndex === 0 || stops[legIndex - 1].status !== 'pending') return true;
    return this.hasPassed(this.path.legOffsetsMeters[legIndex]);
  }

  private checkOffRoute(walk: Walk, fix: LocationFix): void {
    if (this.offRouteFixCount === null) return;
    const { walkAnnouncer, walkTracker } = this.dependencies;
    const routePoint = findNearestPathPoint(this.legs[this.legIndex].path, fix).point;
    const maxDistanceMeters = OFF_ROUTE_DISTANCE_METERS + (fix.accuracyMeters ?? 0);
    if (this.legs.every(({ path }) => findNearestPathPoint(path, fix).distanceMeters > maxDistanceMeters)) {
      this.offRouteFixCount += 1;
      const { position } = walkTracker.store.getState();
      if (position && this.offRouteFixCount === OFF_ROUTE_FIX_COUNT)
        walkAnnouncer.announceOffRoute(walk, position, routePoint);
    }
    if (this.offRouteFixCount >= OFF_ROUTE_FIX_COUNT)
      this.listener.onGuidanceChange({ type: 'offRoute', position: fix, routePoint });
  }
}
