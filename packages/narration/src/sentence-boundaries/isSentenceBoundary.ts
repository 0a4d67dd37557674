import type { Language } from '@tour-guide/contracts';
import { isFinalPeriod } from './isFinalPeriod';

interface BoundaryCandidate {
  /** The end of the current sentence, up to the terminator. */
  textBefore: string;
  terminator: string;
  closingMarks: string;
  textAfter: string;
}

const CONTINUING_PUNCTUATION = /^\s*(?:[,;:!?、，；：。]|\.(?!\.))/;
const FULL_WIDTH_TERMINATOR = /[。！？]/;
const UNSPACED_SCRIPT_START = /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const LATIN_OR_DIGIT_END = /[\p{Script=Latin}\d]$/u;

// と quotes, except as the first syllable of an adverb such as とても.
const JAPANESE_QUOTATION_PARTICLE = /^(?:と(?!ても|ころ|くに|りわけ|はいえ|にかく)|って|など|を|の)/;
const KOREAN_QUOTATION_PARTICLE = /^\s*(?:이?라[고는며]|하고|하며|하는|고)\s/;

// A word with an inner capital, such as "iPhone", can start a sentence.
const LOWERCASE_WORD_START = /^[^\p{L}\p{N}]*\p{Ll}(?!\p{Lu})/u;
// Dutch capitalizes the second word instead: "'s Avonds", "'t Is".
const DUTCH_CLITIC_START = /^\s*['’‘][st][\s-]\p{Lu}/u;

function isEmbeddedQuotation({ closingMarks, textAfter }: BoundaryCandidate): boolean {
  if (closingMarks === '') return false;
  const isTitle = closingMarks.endsWith('》');
  return isTitle || JAPANESE_QUOTATION_PARTICLE.test(textAfter) || KOREAN_QUOTATION_PARTICLE.test(textAfter);
}

/** Chinese and Japanese put no space between sentences. */
function isUnspacedBoundary({ textBefore, terminator, textAfter }: BoundaryCandidate): boolean {
  if (FULL_WIDTH_TERMINATOR.test(terminator)) return true;
  const isEllipsis = terminator.includes('…') || terminator.includes('..');
  return !isEllipsis && UNSPACED_SCRIPT_START.test(textAfter) && !LATIN_OR_DIGIT_END.test(textBefore);
}

function canStartSentence(textAfter: string): boolean {
  if (!/^\s/.test(textAfter)) return false;
  return !LOWERCASE_WORD_START.test(textAfter) || DUTCH_CLITIC_START.test(textAfter);
}

/** Matches a leading ellipsis, and editorial marks such as "(?)" and "[…]". */
function hasNothingToTerminate(textBefore: string): boolean {
  return textBefore.trim() === '' || /[([]$/.test(textBefore);
}

export function isSentenceBoundary(candidate: BoundaryCandidate, language: Language): boolean {
  const { textBefore, terminator, textAfter } = candidate;
  if (hasNothingToTerminate(textBefore)) return false;
  if (CONTINUING_PUNCTUATION.test(textAfter)) return false;
  if (isEmbeddedQuotation(candidate)) return false;
  if (isUnspacedBoundary(candidate)) return true;
  if (!canStartSentence(textAfter)) return false;
  if (terminator !== '.') return true;
  return isFinalPeriod(textBefore.trimStart().normalize(), textAfter.trimStart().normalize(), language);
}
