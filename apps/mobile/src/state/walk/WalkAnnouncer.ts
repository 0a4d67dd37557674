import type { Turn } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { Sight } from '../../domain/sight';
import { type CompassDirection, getCourse } from '../../domain/walk/course';
import { getSide, type Pose, type Side } from '../../domain/walk/side';
import type { Walk } from '../../domain/walk/walk';
import { createNarrationRequest, type SpeechRequest } from '../playback/speechItem';
import type { SpeechQueue } from '../playback/SpeechQueue';
import type { MonitoredTarget } from './ArrivalMonitor';
import type { WalkEvent, WalkTexts } from './WalkTexts';

/**
 * Speaks the guidance between stops, in the walk's language. Each announcement outdates the previous one, and so
 * does each direction, which is said between two sentences. `origin` is null while the position is unknown.
 */
export class WalkAnnouncer {
  private announcementItemId: number | null = null;
  private directionItemId: number | null = null;

  constructor(
    private readonly speechQueue: SpeechQueue,
    private readonly walkTexts: WalkTexts,
  ) {}

  announceNextStop(walk: Walk, sight: Sight, origin: Coordinates | null): void {
    const course = origin && getCourse(origin, sight);
    this.speakText(walk, this.walkTexts.formatNextStop(walk.language, sight.name, course));
  }

  announceNextStopOnRoute(walk: Walk, sight: Sight, distanceMeters: number): void {
    this.speakText(walk, this.walkTexts.formatNextStopOnRoute(walk.language, sight.name, distanceMeters));
  }

  announceWalkEnd(walk: Walk, origin: Coordinates | null): void {
    const courseToStart = origin && walk.isRoundTrip ? getCourse(origin, walk.start) : null;
    this.speakText(walk, this.walkTexts.formatWalkEnd(walk.language, courseToStart));
  }

  announceEvent(walk: Walk, event: WalkEvent): void {
    this.speakText(walk, this.walkTexts.formatEvent(walk.language, event));
  }

  cancelGuidance(): void {
    this.speechQueue.cancelItem(this.announcementItemId);
  }

  announceTurn(walk: Walk, turn: Turn): void {
    this.speakDirection(walk, this.walkTexts.formatTurn(walk.language, turn));
  }

  announceOffRoute(walk: Walk, pose: Pose, routePoint: Coordinates): void {
    const course = getCourse(pose, routePoint);
    this.speakDirection(
      walk,
      this.walkTexts.formatOffRoute(walk.language, course, getSide(pose, routePoint)),
    );
  }

  announceWrongWay(walk: Walk): void {
    this.speakDirection(walk, this.walkTexts.formatEvent(walk.language, 'wrongWay'));
  }

  announceRouteDirection(walk: Walk, direction: CompassDirection): void {
    this.speakDirection(walk, this.walkTexts.formatRouteDirection(walk.language, direction));
  }

  announceRouteSide(walk: Walk, side: Side): void {
    this.speakDirection(walk, this.walkTexts.formatRouteSide(walk.language, side));
  }

  /** Drops the latest direction, unless it is being spoken. */
  expireDirection(): void {
    if (this.directionItemId === null) return;
    this.speechQueue.dispatchEvent({ type: 'expire', itemId: this.directionItemId });
    this.directionItemId = null;
  }

  /** `getSightSide` is called as the narration starts, and returns null to leave the side out. */
  createArrivalRequest(
    walk: Walk,
    { sight, tour }: MonitoredTarget,
    getSightSide: () => Side | null,
  ): SpeechRequest {
    if (!tour) return this.createRequest(walk, this.walkTexts.formatMissingTour(walk.language, sight.name));
    return {
      ...createNarrationRequest(tour),
      getIntroduction: () => {
        const side = getSightSide();
        return side && this.walkTexts.formatSightSide(walk.language, sight.name, side);
      },
    };
  }

  private speakDirection(walk: Walk, text: string): void {
    this.expireDirection();
    if (walk.areDirectionsMuted) return;
    this.directionItemId = this.speechQueue.addItem({ ...this.createRequest(walk, text), kind: 'turn' });
  }

  private createRequest({ language }: Walk, text: string): SpeechRequest {
    return { kind: 'guidance', title: this.walkTexts.getNotification().title, text, language };
  }

  private speakText(walk: Walk, text: string): void {
    const outdatedItemId = this.announcementItemId;
    // Adding before cancelling keeps the audio session.
    this.announcementItemId = this.speechQueue.addItem(this.createRequest(walk, text));
    this.speechQueue.cancelItem(outdatedItemId);
  }
}
