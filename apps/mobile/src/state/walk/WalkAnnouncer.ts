import type { Coordinates } from '@tour-guide/geo';
import type { Sight } from '../../domain/sight';
import { getCourse } from '../../domain/walk/course';
import type { Walk } from '../../domain/walk/walk';
import type { NarrationPlayer } from '../playback/NarrationPlayer';
import type { WalkTexts } from './WalkTexts';

/** Speaks the guidance between stops, in the walk's language. `origin` is null while the position is unknown. */
export class WalkAnnouncer {
  constructor(
    private readonly narrationPlayer: NarrationPlayer,
    private readonly walkTexts: WalkTexts,
  ) {}

  announceNextStop(walk: Walk, sight: Sight, origin: Coordinates | null): void {
    const course = origin && getCourse(origin, sight);
    this.speakText(walk, this.walkTexts.formatNextStop(walk.language, sight.name, course));
  }

  announceMissingTour(walk: Walk, sight: Sight): void {
    this.speakText(walk, this.walkTexts.formatMissingTour(walk.language, sight.name));
  }

  announceWalkEnd(walk: Walk, origin: Coordinates | null): void {
    const courseToStart = origin && walk.isRoundTrip ? getCourse(origin, walk.start) : null;
    this.speakText(walk, this.walkTexts.formatWalkEnd(walk.language, courseToStart));
  }

  private speakText({ language }: Walk, text: string): void {
    this.narrationPlayer.playAnnouncement({ title: this.walkTexts.getNotification().title, text, language });
  }
}
