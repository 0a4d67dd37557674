import type { Coordinates } from '@tour-guide/geo';
import type { Sight } from '../../domain/sight';
import { getCourse } from '../../domain/walk/course';
import type { Walk } from '../../domain/walk/walk';
import type { SpeechRequest } from '../playback/speechItem';
import type { SpeechQueue } from '../playback/SpeechQueue';
import type { WalkTexts } from './WalkTexts';

/**
 * Speaks the guidance between stops, in the walk's language. Each announcement outdates the previous one.
 * `origin` is null while the position is unknown.
 */
export class WalkAnnouncer {
  private itemId: number | null = null;

  constructor(
    private readonly speechQueue: SpeechQueue,
    private readonly walkTexts: WalkTexts,
  ) {}

  announceNextStop(walk: Walk, sight: Sight, origin: Coordinates | null): void {
    const course = origin && getCourse(origin, sight);
    this.speakText(walk, this.walkTexts.formatNextStop(walk.language, sight.name, course));
  }

  announceWalkEnd(walk: Walk, origin: Coordinates | null): void {
    const courseToStart = origin && walk.isRoundTrip ? getCourse(origin, walk.start) : null;
    this.speakText(walk, this.walkTexts.formatWalkEnd(walk.language, courseToStart));
  }

  cancelGuidance(): void {
    this.speechQueue.cancelItem(this.itemId);
  }

  createMissingTourRequest(walk: Walk, sight: Sight): SpeechRequest {
    return this.createRequest(walk, this.walkTexts.formatMissingTour(walk.language, sight.name));
  }

  private createRequest({ language }: Walk, text: string): SpeechRequest {
    return { kind: 'guidance', title: this.walkTexts.getNotification().title, text, language };
  }

  private speakText(walk: Walk, text: string): void {
    const outdatedItemId = this.itemId;
    // Adding before cancelling keeps the audio session.
    this.itemId = this.speechQueue.addItem(this.createRequest(walk, text));
    this.speechQueue.cancelItem(outdatedItemId);
  }
}
