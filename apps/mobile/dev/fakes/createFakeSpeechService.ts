import { type Language, LANGUAGES } from '@tour-guide/contracts';
import type { SpeechService, Utterance } from '../../src/services/SpeechService';

export interface FakeSpeechOptions {
  /** When set, each utterance finishes by itself at this reading speed; otherwise on `finishUtterance`. */
  charactersPerSecond?: number;
}

export interface FakeSpeechService extends SpeechService {
  /** Every utterance passed to `speak`, oldest first. */
  utterances: Utterance[];
  /** The current utterance followed by those that wait behind it. */
  queue: Utterance[];
  getCurrentText: () => string | null;
  finishUtterance: () => void;
  failUtterance: () => void;
  setVoiceLanguages: (languages: readonly Language[]) => void;
}

export function createFakeSpeechService({ charactersPerSecond }: FakeSpeechOptions = {}): FakeSpeechService {
  const utterances: Utterance[] = [];
  const queue: Utterance[] = [];
  let voiceLanguages: readonly Language[] = LANGUAGES;
  let finishTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFinish(): void {
    const utterance = queue.at(0);
    if (!utterance || charactersPerSecond === undefined) return;
    const durationMs = (1_000 * utterance.text.length) / (charactersPerSecond * utterance.rate);
    finishTimer = setTimeout(() => dequeueUtterance().onDone(), durationMs);
  }

  function dequeueUtterance(): Utterance {
    const utterance = queue.shift();
    if (!utterance) throw new Error('No utterance is in progress');
    clearTimeout(finishTimer);
    scheduleFinish();
    return utterance;
  }

  return {
    utterances,
    queue,
    getCurrentText: () => queue.at(0)?.text ?? null,
    finishUtterance: () => dequeueUtterance().onDone(),
    failUtterance: () => dequeueUtterance().onError(),
    setVoiceLanguages(languages) {
      voiceLanguages = languages;
    },
    hasVoice: (language) => Promise.resolve(voiceLanguages.includes(language)),
    speak(utterance) {
      utterances.push(utterance);
      queue.push(utterance);
      if (queue.length === 1) scheduleFinish();
    },
    stop() {
      clearTimeout(finishTimer);
      const stoppedUtterance = queue.splice(0).at(0);
      // As on iOS, a stopped utterance still fires onDone.
      if (stoppedUtterance) void Promise.resolve().then(stoppedUtterance.onDone);
    },
  };
}
