import type { Language } from '@tour-guide/contracts';
import { type Sentence } from '@tour-guide/narration';
import type { SpeechRate } from '../../domain/settings';
import type { AudioSessionOptions, AudioSessionService } from '../../services/AudioSessionService';
import type { SpeechService } from '../../services/SpeechService';
import type { VoiceStore } from './VoiceStore';

export type SpeechOutcome = 'finished' | 'noVoice' | 'error';

export interface SpeechDependencies {
  audioSessionService: AudioSessionService;
  speechService: SpeechService;
  voiceStore: VoiceStore;
}

interface SpeechRequest {
  sentences: readonly Sentence[];
  language: Language;
  rate: SpeechRate;
  audioSession: AudioSessionOptions;
  onSentenceStart: (sentence: Sentence) => void;
  onEnd: (outcome: SpeechOutcome) => void;
}

/**
 * Activates the audio session and speaks one utterance per sentence. Returns a function that stops speech,
 * after which no callback fires. The caller pauses or deactivates the session.
 */
export function speakSentences(
  { sentences, language, rate, audioSession, onSentenceStart, onEnd }: SpeechRequest,
  { audioSessionService, speechService, voiceStore }: SpeechDependencies,
): () => void {
  // iOS can emit onDone after stop(), so every continuation checks this first.
  let isActive = true;

  function endSpeech(outcome: SpeechOutcome): void {
    if (!isActive) return;
    isActive = false;
    onEnd(outcome);
  }

  function speakSentence(sentenceIndex: number): void {
    if (!isActive) return;
    const sentence = sentences.at(sentenceIndex);
    if (!sentence) {
      endSpeech('finished');
      return;
    }
    onSentenceStart(sentence);
    speechService.speak({
      text: sentence.text,
      language,
      rate,
      // Android suspends JavaScript timers in the background, so only onDone advances.
      onDone: () => speakSentence(sentenceIndex + 1),
      onError: () => endSpeech('error'),
    });
  }

  async function startSpeech(): Promise<void> {
    if (!(await voiceStore.checkVoice(language))) endSpeech('noVoice');
    if (!isActive) return;
    await audioSessionService.activateSession(audioSession);
    speakSentence(0);
  }

  void startSpeech();
  return () => {
    if (!isActive) return;
    isActive = false;
    speechService.stop();
  };
}
