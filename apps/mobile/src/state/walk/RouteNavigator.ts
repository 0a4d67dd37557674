import type { Leg } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { LocationFix } from '../../domain/location';
import { getCourse } from '../../domain/walk/course';
import { cutDeadEnd } from '../../domain/walk/cutDeadEnd';
import { hasPassed, type PathMatch, PathMatcher } from '../../domain/walk/PathMatcher';
import {
  createRoutePath,
  findNearestSample,
  getSampleAt,
  hasOtherPass,
  type RoutePath,
} from '../../domain/walk/routePath';
import { getSide, type Pose } from '../../domain/walk/side';
import type { Walk } from '../../domain/walk/walk';
import { DeviationMonitor } from './DeviationMonitor';
import { TurnAnnouncer } from './TurnAnnouncer';
import type { Guidance, ProgressDependencies, ProgressListener } from './WalkProgress';

const END_RADIUS_METERS = 30;
/** How far along the path its direction is measured for a visitor who joins it. */
const JOINING_BASELINE_METERS = 30;

/** Follows the visitor along a routed walk, and decides which directions apply. */
export class RouteNavigator {
  private readonly deviationMonitor: DeviationMonitor;
  private readonly turnAnnouncer: TurnAnnouncer;
  private readonly plannedPath: RoutePath;
  /** `plannedPath` without the dead ends of skipped stops. */
  private path: RoutePath;
  private matcher: PathMatcher;
  /** The leg to the first pending stop, or else the last leg. */
  private legIndex: number;
  /** Null while the visitor is not on the path. */
  private match: PathMatch | null = null;
  /** Where the visitor was last on the path. Null until they have reached it. */
  private lastOffsetMeters: number | null = null;

  constructor(
    private readonly dependencies: ProgressDependencies,
    private readonly listener: ProgressListener,
    legs: readonly Leg[],
    walk: Walk,
  ) {
    this.deviationMonitor = new DeviationMonitor(dependencies);
    this.turnAnnouncer = new TurnAnnouncer(dependencies.walkAnnouncer);
    this.plannedPath = createRoutePath(legs);
    this.path = this.plannedPath;
    this.legIndex = this.findLegIndex(walk);
    this.matcher = new PathMatcher(this.path, this.legIndex);
  }

  /** A visitor who `isAtStop` is looking around it, and gets no warning. */
  handleFix(walk: Walk, fix: LocationFix, isAtStop: boolean): void {
    const match = this.matcher.matchPosition(fix);
    if (match?.direction !== 'forward') this.turnAnnouncer.expireTurn();
    if (match && !this.match) this.handleJoining(walk, match);
    this.match = match;
    this.listener.onGuidanceChange(
      match ? this.guideAlongPath(walk, match, isAtStop) : this.guideToPath(walk, fix, isAtStop),
    );
  }

  /** Call it when the status of a stop has changed. */
  handleProgress(walk: Walk): void {
    const legIndex = this.findLegIndex(walk);
    if (legIndex < this.legIndex && this.path !== this.plannedPath) this.restorePath(legIndex);
    if (legIndex > this.legIndex) this.turnAnnouncer.announceLegStart(walk, this.path, legIndex);
    if (legIndex !== this.legIndex) this.matcher.expectLeg(legIndex);
    this.legIndex = legIndex;
    if (this.match?.direction === 'forward')
      this.listener.onGuidanceChange(this.turnAnnouncer.updateNextTurn(walk, this.path, this.match));
  }

  /** Spares the visitor a dead end that leads only to this stop. */
  bypassStop(stopIndex: number): void {
    if (stopIndex !== this.legIndex) return;
    const path = cutDeadEnd(this.path, stopIndex, this.getReachedOffsetMeters());
    if (path === this.path) return;
    this.turnAnnouncer.expireTurn();
    this.path = path;
    this.matcher.replacePathAhead(path);
  }

  /** The path's heading has no noise, but is the visitor's only while they follow it. */
  getPose(): Pose | null {
    return this.match?.direction === 'forward' ? this.match : null;
  }

  /** The distance along the path to the next stop, negative beyond it. Null while the visitor is not on the path. */
  getRemainingLegMeters(): number | null {
    return this.match && this.path.legOffsetsMeters[this.legIndex + 1] - this.match.offsetMeters;
  }

  isReversed(): boolean {
    return this.match?.direction === 'backward';
  }

  /** Returns the sights whose stops the path has yet to reach, or null while the visitor is not on it. */
  listSightIdsAhead({ stops }: Walk): string[] | null {
    const { match, path } = this;
    if (!match) return null;
    return stops
      .filter((_stop, index) => path.legOffsetsMeters[index + 1] >= match.offsetMeters)
      .map(({ sight }) => sight.id);
  }

  /** Whether the visitor has reached the path, and not yet the end toward which they are walking. */
  isUnderway(): boolean {
    if (!this.match) return this.lastOffsetMeters !== null;
    const endMeters = this.isReversed() ? 0 : Math.max(...this.path.legOffsetsMeters);
    return Math.abs(endMeters - this.match.offsetMeters) > END_RADIUS_METERS;
  }

  private findLegIndex({ stops }: Walk): number {
    const stopIndex = stops.findIndex(({ status }) => status === 'pending');
    return stopIndex === -1 ? this.path.legOffsetsMeters.length - 2 : stopIndex;
  }

  private getReachedOffsetMeters(): number {
    return this.lastOffsetMeters ?? this.path.legOffsetsMeters[this.legIndex];
  }

  private restorePath(legIndex: number): void {
    this.turnAnnouncer.expireTurn();
    this.path = this.plannedPath;
    this.matcher = new PathMatcher(this.path, legIndex);
    this.match = null;
    this.lastOffsetMeters = null;
    this.listener.onGuidanceChange(null);
  }

  private handleJoining(walk: Walk, match: PathMatch): void {
    const { walkAnnouncer, walkTracker } = this.dependencies;
    const wasAway = this.lastOffsetMeters === null || this.deviationMonitor.isDeviating();
    this.deviationMonitor.endDeviation();
    if (!wasAway) return;
    const headingDegrees = walkTracker.store.getState().position?.headingDegrees ?? null;
    const pointAhead = getSampleAt(this.path, match.offsetMeters + JOINING_BASELINE_METERS);
    if (headingDegrees === null)
      walkAnnouncer.announceRouteDirection(walk, getCourse(match, pointAhead).direction);
    else walkAnnouncer.announceRouteSide(walk, getSide({ ...match, headingDegrees }, pointAhead));
  }

  private guideAlongPath(walk: Walk, match: PathMatch, isAtStop: boolean): Guidance | null {
    this.lastOffsetMeters = match.offsetMeters;
    if (match.direction === 'forward') {
      this.deviationMonitor.endDeviation();
      return this.turnAnnouncer.updateNextTurn(walk, this.path, match);
    }
    const isNextStopBehind = hasPassed(match, this.path.legOffsetsMeters[this.legIndex + 1]);
    // On a street that the path uses in both directions, the visitor can be on the other pass.
    if (this.isReversed() && !isAtStop && !isNextStopBehind && !hasOtherPass(this.path, match.offsetMeters))
      this.deviationMonitor.handleBackwardFix(walk, this.legIndex);
    return this.deviationMonitor.isDeviating() ? { type: 'wrongWay' } : null;
  }

  private guideToPath(walk: Walk, fix: LocationFix, isAtStop: boolean): Guidance | null {
    this.matcher.expectLeg(this.legIndex);
    const routePoint = this.findRoutePoint(fix);
    if (this.lastOffsetMeters === null) return { type: 'toRoute', position: fix, routePoint };
    if (!isAtStop) this.deviationMonitor.handleOffPathFix(walk, fix, routePoint);
    return this.deviationMonitor.isDeviating() ? { type: 'offRoute', position: fix, routePoint } : null;
  }

  /** Ignores the other legs: a wrong turn onto one of them does not lead to the next stop. */
  private findRoutePoint(position: Coordinates): Coordinates {
    const { legOffsetsMeters } = this.path;
    const reachedMeters = this.getReachedOffsetMeters();
    const offsetsMeters = [
      ...legOffsetsMeters.slice(this.legIndex, this.legIndex + 2),
      reachedMeters,
      // During a narration the visitor can already be on the next leg.
      legOffsetsMeters.find((offsetMeters) => offsetMeters > reachedMeters) ?? reachedMeters,
    ];
    return findNearestSample(this.path, position, Math.min(...offsetsMeters), Math.max(...offsetsMeters));
  }
}
