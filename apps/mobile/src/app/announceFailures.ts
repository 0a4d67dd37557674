import type { i18n } from 'i18next';
import type { SpeechQueue } from '../state/playback/SpeechQueue';

/** Tells a listener, who may not see the screen, that the narration or answer that they wait for has failed. */
export function announceFailures(speechQueue: SpeechQueue, i18n: i18n): void {
  speechQueue.subscribeToEnds(({ item, outcome }) => {
    if (outcome !== 'failed' || item.text !== null) return;
    const { kind, title, language } = item;
    const text = i18n.t(kind === 'answer' ? 'question.failed' : 'tour.failed', { lng: language });
    speechQueue.addItem({ kind: 'notice', title, text, language });
  });
}
