import type { Language } from '@tour-guide/contracts';
import { ABBREVIATIONS } from './abbreviations';
import { SENTENCE_STARTERS } from './sentenceStarters';

// Cased letters only, since no space separates a foreign word from the Chinese or Japanese before it.
const LAST_WORD = /(?<![\p{Lu}\p{Ll}\d.])[\p{Lu}\p{Ll}\d.]+$/u;
// A word before a hyphen starts a compound name, and a letter before a period is an initial.
const FIRST_WORD = /^[^\p{L}\p{N}]*(?!\p{L}\.)(\p{L}+)(?![\p{L}-])/u;

const LIST_NUMBER = /^\d{1,2}$/;
const ERA_END = /(?<!\p{L})(?:[ad]\.\s?(?:de )?C|B\.C(?:\.E)?|A\.D|C\.E|J\.?-?C|Chr)$/u;
const INITIAL = /^\p{Lu}$/u;
const DOTTED_ABBREVIATION = /^(?:[\p{Lu}\p{Ll}]{1,2}\.)+[\p{Lu}\p{Ll}]{1,2}$/u;
const GERMAN_ORDINAL = /^(?:\d{1,3}|[IVX]+)$/;
const NUMBER_START = /^(?:[$€£¥]?\d|[IVX]{2,}(?!\p{L})|[VX](?!\p{L})|I(?!\p{L}| \p{L}{2}))/u;

/** Returns whether `text` opens with a word that is capitalized only at the start of a sentence. */
function hasSentenceStarter(text: string, language: Language): boolean {
  if (/^[¿¡]/.test(text)) return true;
  const word = FIRST_WORD.exec(text)?.[1] ?? '';
  const { prepositions, otherWords } = SENTENCE_STARTERS[language];
  return prepositions.has(word) || otherWords.has(word);
}

/** Returns whether the sentence so far is only a phrase such as "In 27 B.C", which still lacks its subject. */
function isOpeningPhrase(textBefore: string, language: Language): boolean {
  const word = FIRST_WORD.exec(textBefore)?.[1] ?? '';
  return SENTENCE_STARTERS[language].prepositions.has(word) && !textBefore.includes(',');
}

/** Matches the first period of "z. B." and "a. C.". */
function isInsideSpacedAbbreviation(word: string, textAfter: string): boolean {
  return /^\p{Ll}$/u.test(word) && /^\p{L}\./u.test(textAfter);
}

/** A lowercase entry also matches at the start of a sentence, where it is capitalized. */
function hasAbbreviation(abbreviations: ReadonlySet<string>, word: string): boolean {
  return abbreviations.has(word) || abbreviations.has(word.charAt(0).toLowerCase() + word.slice(1));
}

/** Returns whether `word` takes a period both inside a sentence and at its end. */
function isAmbiguousWord(word: string, language: Language): boolean {
  return (
    INITIAL.test(word) ||
    DOTTED_ABBREVIATION.test(word) ||
    hasAbbreviation(ABBREVIATIONS[language].ambiguous, word) ||
    (language === 'de' && GERMAN_ORDINAL.test(word))
  );
}

/** Returns whether a period that is followed by a space and no lowercase word ends the sentence. */
export function isFinalPeriod(textBefore: string, textAfter: string, language: Language): boolean {
  const word = LAST_WORD.exec(textBefore)?.[0] ?? '';
  const { nonFinal, beforeNumber } = ABBREVIATIONS[language];

  if (LIST_NUMBER.test(textBefore)) return false;
  if (isInsideSpacedAbbreviation(word, textAfter)) return false;
  if (ERA_END.test(textBefore)) {
    if (hasSentenceStarter(textAfter, language)) return true;
    return /^\p{Lu}/u.test(textAfter) && !isOpeningPhrase(textBefore, language);
  }
  if (isAmbiguousWord(word, language)) return hasSentenceStarter(textAfter, language);
  if (hasAbbreviation(beforeNumber, word)) return !NUMBER_START.test(textAfter);
  return !hasAbbreviation(nonFinal, word);
}
