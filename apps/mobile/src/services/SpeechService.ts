import type { Language } from '@tour-guide/contracts';
import type { SpeechRate } from '../domain/settings';

export interface Utterance {
  /** Under 4,000 characters, which is Android's limit. `splitSentences` returns nothing longer. */
  text: string;
  language: Language;
  rate: SpeechRate;
  /** Can also fire after `stop()`, as it does on iOS. */
  onDone: () => void;
  /** The engine reported an error or did not start in time. */
  onError: () => void;
}

export interface SpeechService {
  /** Whether an offline voice is installed. A `false` result is never cached. */
  hasVoice: (language: Language) => Promise<boolean>;
  /** Requires that `hasVoice` resolved to true since the last error, and that no utterance is in progress. */
  speak: (utterance: Utterance) => void;
  stop: () => void;
}
