import { hasPassed, PASSING_TOLERANCE_METERS, type PathMatch } from '../../domain/walk/PathMatcher';
import type { PathTurn, RoutePath } from '../../domain/walk/routePath';
import type { Walk } from '../../domain/walk/walk';
import type { WalkAnnouncer } from './WalkAnnouncer';
import type { Guidance } from './WalkProgress';

/** Leaves room for the 10 m between two fixes, and for the sentence that is being spoken. */
const TURN_LEAD_METERS = 35;
/** Below the arrival radius, so that nobody is sent back before the stop has played. */
const STOP_TURN_LEAD_METERS = 20;

/** Says each turn of a path once, shortly before it. */
export class TurnAnnouncer {
  private readonly announcedTurns = new Set<PathTurn>();
  /** The turn that was announced last, until it is passed. */
  private currentTurn: PathTurn | null = null;

  constructor(private readonly walkAnnouncer: WalkAnnouncer) {}

  /** Call it only while the visitor moves forward along `path`. Returns the next turn. */
  updateNextTurn(walk: Walk, path: RoutePath, match: PathMatch): Guidance | null {
    if (this.currentTurn && hasPassed(match, this.currentTurn.offsetMeters)) this.expireTurn();
    const turn = path.turns.find((other) =>
      this.announcedTurns.has(other)
        ? other.offsetMeters > match.offsetMeters
        : !hasPassed(match, other.offsetMeters),
    );
    if (turn && !this.announcedTurns.has(turn) && isTurnDue(walk, path, turn, match)) {
      this.announcedTurns.add(turn);
      this.currentTurn = turn;
      this.walkAnnouncer.announceTurn(walk, turn);
    }

    const shownTurn = this.findStopTurn(path) ?? turn;
    if (!shownTurn) return null;
    const distanceMeters = Math.max(0, shownTurn.offsetMeters - match.offsetMeters);
    return { type: 'turn', turn: shownTurn, distanceMeters };
  }

  /** A visitor who stayed for a narration heard the turn out of its stop minutes ago. */
  announceLegStart(walk: Walk, path: RoutePath, legIndex: number): void {
    const turn = this.findStopTurn(path);
    if (turn?.legIndex !== legIndex) return;
    this.walkAnnouncer.announceRouteSide(walk, turn.turnDirection === 'back' ? 'behind' : turn.turnDirection);
  }

  expireTurn(): void {
    if (this.currentTurn) this.walkAnnouncer.expireDirection();
    this.currentTurn = null;
  }

  private findStopTurn(path: RoutePath): PathTurn | null {
    return this.currentTurn && isAtLegStart(path, this.currentTurn) ? this.currentTurn : null;
  }
}

function isAtLegStart({ legOffsetsMeters }: RoutePath, turn: PathTurn): boolean {
  return turn.offsetMeters - legOffsetsMeters[turn.legIndex] <= PASSING_TOLERANCE_METERS;
}

/** A turn beyond a stop is of use once the stop's narration has ended, or once the visitor walks on. */
function isTurnDue({ stops }: Walk, path: RoutePath, turn: PathTurn, match: PathMatch): boolean {
  const { legIndex } = turn;
  const distanceMeters = turn.offsetMeters - match.offsetMeters;
  const hasStartedLeg =
    legIndex === 0 ||
    stops[legIndex - 1].status !== 'pending' ||
    hasPassed(match, path.legOffsetsMeters[legIndex]);
  if (hasStartedLeg) return distanceMeters <= TURN_LEAD_METERS;
  return isAtLegStart(path, turn) && distanceMeters <= STOP_TURN_LEAD_METERS;
}
