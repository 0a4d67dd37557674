import type { Language } from '@tour-guide/contracts';
import { type Sentence, splitSentences } from '@tour-guide/narration';
import type { SpeechRate } from './settings';

const SKIP_BACK_SECONDS = 15;

// Estimates for a system voice at rate 1. Speech engines report no duration.
const LATIN_CHARACTERS_PER_SECOND = 15;
const CJK_CHARACTERS_PER_SECOND: Partial<Record<Language, number>> = { zh: 4.5, ja: 6.5, ko: 7 };

/** Returns the sentence at `positionChar` and those after it. Empty when the position is the end of `text`. */
export function getRemainingSentences(text: string, language: Language, positionChar: number): Sentence[] {
  return splitSentences(text, language).filter(
    (sentence) => sentence.startIndex + sentence.text.length > positionChar,
  );
}

interface SkipBackOptions {
  text: string;
  language: Language;
  rate: SpeechRate;
  /** The start of the current sentence. */
  positionChar: number;
  /** How long the current sentence has been spoken. */
  elapsedSeconds: number;
}

/** Returns the start of the sentence that was being spoken about SKIP_BACK_SECONDS ago. */
export function getSkipBackPosition(options: SkipBackOptions): number {
  const { text, language, rate, positionChar, elapsedSeconds } = options;
  const charactersPerSecond = (CJK_CHARACTERS_PER_SECOND[language] ?? LATIN_CHARACTERS_PER_SECOND) * rate;
  const characterCount = Math.max(0, SKIP_BACK_SECONDS - elapsedSeconds) * charactersPerSecond;
  return getRemainingSentences(text, language, positionChar - characterCount).at(0)?.startIndex ?? 0;
}
