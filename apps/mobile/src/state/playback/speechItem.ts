import type { Language } from '@tour-guide/contracts';
import type { FollowUp } from '../../domain/followUp';
import type { Tour } from '../../domain/tour';

/**
 * Selects the rule by which an item takes its turn.
 * `narration`, `answer`: requested by the user. `arrival`: caused by reaching a sight.
 * `turn`, `notice`: spoken between two sentences. `guidance`: spoken once nothing else plays.
 */
type SpeechKind = 'narration' | 'answer' | 'arrival' | 'turn' | 'notice' | 'guidance';

export type SpeechOutcome = 'finished' | 'cancelled' | 'failed';

export interface SpeechRequest {
  kind: SpeechKind;
  /** Shown on the lock screen. */
  title: string;
  /** Null while it is being generated. */
  text: string | null;
  language: Language;
  /** Set for a narration or an answer of that tour. */
  tourId?: string;
  followUpId?: string;
  startPositionChar?: number;
  /** Returns a sentence to say before `text`. It is called as the item starts, which can be long after it was added. */
  getIntroduction?: () => string | null;
}

export interface SpeechItem extends SpeechRequest {
  id: number;
  hasStarted: boolean;
  /** The visitor has passed the item's turn or left its sight. */
  isExpired: boolean;
  /** `answer`: an answer interrupted it outside a walk. `error`: the speech engine failed. */
  pauseReason: 'user' | 'answer' | 'error' | null;
}

export function createSpeechItem(id: number, request: SpeechRequest): SpeechItem {
  return { ...request, id, hasStarted: false, isExpired: false, pauseReason: null };
}

export function createNarrationRequest({ id, sight, status, narration, language }: Tour): SpeechRequest {
  const text = status === 'ready' ? narration : null;
  return { kind: 'narration', title: sight.name, text, language, tourId: id };
}

export function createAnswerRequest(tour: Tour, { id, answer }: FollowUp): SpeechRequest {
  return { ...createNarrationRequest(tour), kind: 'answer', text: answer, followUpId: id };
}

/** Whether the item's text is a tour's narration, be it requested by the user or by an arrival. */
export function isNarrationItem(item: SpeechItem): item is SpeechItem & { tourId: string } {
  return isTourItem(item) && item.kind !== 'answer';
}

/** Whether the item is a narration or an answer, as opposed to guidance. */
export function isTourItem({ tourId }: SpeechItem): boolean {
  return tourId !== undefined;
}

export function isUserRequest({ kind }: SpeechItem): boolean {
  return kind === 'narration' || kind === 'answer';
}

export function isUrgent({ kind }: SpeechItem): boolean {
  return kind === 'turn' || kind === 'notice';
}
