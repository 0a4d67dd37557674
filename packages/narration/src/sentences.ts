import type { Language } from '@tour-guide/contracts';
import { isSentenceBoundary } from './sentence-boundaries/isSentenceBoundary';

export interface Sentence {
  text: string;
  startIndex: number;
}

/** The rules see this many characters on each side of a terminator, which keeps the running time linear. */
const CONTEXT_LENGTH = 48;

const LINES = /[^\n\v\f\r\u2028\u2029]+/g;
const STRAIGHT_QUOTATIONS = /"([^"]*)"/g;
// Trimmed text of at most 1,500 code points, cut between words if possible. Android speaks 4,000 code units at most.
const SPEAKABLE_PARTS = /\S(?:.{0,1498}\S)?(?!\S)|\S{1500}/gu;

/** Each pattern captures a run of terminators, then the quotation marks and brackets that close after it. */
function getTerminatorPattern(language: Language): RegExp {
  switch (language) {
    case 'de':
      return /([.!?…。！？]+)(["'”’“‘»«›‹)\]]*)/g;
    case 'fr':
      return /([.!?…。！？]+)((?:["'”’)\]]|\s?[»›])*)/g;
    default:
      return /([.!?…。！？]+)(["'”’»›)\]」』）》】]*)/g;
  }
}

/** Returns the index after each sentence of `line`. */
function findEndIndexes(line: string, language: Language): number[] {
  // Without spaces, only pairing tells whether a straight quotation mark after 。 opens or closes.
  const text = line.replace(STRAIGHT_QUOTATIONS, '“$1”');
  const endIndexes: number[] = [];
  for (const match of text.matchAll(getTerminatorPattern(language))) {
    const [punctuation, terminator, closingMarks] = match;
    const startIndex = endIndexes.at(-1) ?? 0;
    const endIndex = match.index + punctuation.length;
    const textBefore = text.slice(Math.max(startIndex, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    if (isSentenceBoundary({ textBefore, terminator, closingMarks, textAfter }, language)) {
      endIndexes.push(endIndex);
    }
  }
  return [...endIndexes, line.length];
}

/**
 * Splits `text` into trimmed sentences, each equal to the slice of `text` at its `startIndex`.
 * A line break always ends a sentence, and a sentence that is too long for one utterance is divided.
 */
export function splitSentences(text: string, language: Language): Sentence[] {
  const sentences: Sentence[] = [];
  for (const lineMatch of text.matchAll(LINES)) {
    const [line] = lineMatch;
    let startIndex = 0;
    for (const endIndex of findEndIndexes(line, language)) {
      for (const partMatch of line.slice(startIndex, endIndex).matchAll(SPEAKABLE_PARTS)) {
        sentences.push({ text: partMatch[0], startIndex: lineMatch.index + startIndex + partMatch.index });
      }
      startIndex = endIndex;
    }
  }
  return sentences;
}
