import type { Language } from '@tour-guide/contracts';
import type { Tour } from '../../domain/tour';

export interface Announcement {
  /** Shown on the lock screen. */
  title: string;
  text: string;
  language: Language;
}

/** A text that the player can speak. */
export type Track = Announcement &
  (
    | { kind: 'narration'; tourId: string; followUpId: null }
    | { kind: 'answer'; tourId: string; followUpId: string }
    | { kind: 'announcement'; tourId: null; followUpId: null }
  );

export function createNarrationTrack({ id, sight, narration, language }: Tour): Track {
  return { kind: 'narration', tourId: id, followUpId: null, title: sight.name, text: narration, language };
}

export function createAnswerTrack({ id, sight, language }: Tour, followUpId: string, answer: string): Track {
  return { kind: 'answer', tourId: id, followUpId, title: sight.name, text: answer, language };
}

export function createAnnouncementTrack(announcement: Announcement): Track {
  return { ...announcement, kind: 'announcement', tourId: null, followUpId: null };
}
