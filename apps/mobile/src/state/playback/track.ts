import type { Language } from '@tour-guide/contracts';
import type { FollowUp } from '../../domain/followUp';
import type { Tour } from '../../domain/tour';

export interface TrackContent {
  /** Shown on the lock screen. */
  title: string;
  text: string;
  language: Language;
}

/** `text` is empty until it has been generated. */
export type TourTrack = TrackContent & { tourId: string } & (
    { kind: 'narration'; followUpId: null } | { kind: 'answer'; followUpId: string }
  );

/** A text that the player can speak. */
export type Track = TourTrack | (TrackContent & { kind: 'announcement'; tourId: null; followUpId: null });

export function createNarrationTrack({ id, sight, narration, language }: Tour): TourTrack {
  return { kind: 'narration', tourId: id, followUpId: null, title: sight.name, text: narration, language };
}

export function createAnswerTrack(tour: Tour, { id, answer }: FollowUp): TourTrack {
  return { ...createNarrationTrack(tour), kind: 'answer', followUpId: id, text: answer ?? '' };
}

/** Whether the request for the track's text is still in flight. `tour` is undefined once it is deleted. */
export function isTrackPending(track: TourTrack, tour: Tour | undefined): boolean {
  if (track.kind === 'narration') return tour?.status === 'generating';
  return tour?.followUps.find(({ id }) => id === track.followUpId)?.status === 'pending';
}

export function createAnnouncementTrack(content: TrackContent): Track {
  return { ...content, kind: 'announcement', tourId: null, followUpId: null };
}
