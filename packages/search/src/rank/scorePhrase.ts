import { findSyllableRange } from '../normalize/hangul';
import type { SearchName } from '../normalize/searchNames';
import { isStopWord } from '../vocabulary/stopWords';

/** The examples are matches of "Old National Gallery". */
export const PHRASE_SCORES = {
  /** "old national gallery" */
  wholeName: 1,
  /** "old national" */
  leadingWords: 0.78,
  /** "national" */
  innerWords: 0.66,
  /** "old nat" */
  leadingPrefix: 0.64,
  /** "nat" */
  innerPrefix: 0.55,
};

function isLeadingWord(name: SearchName, wordIndex: number): boolean {
  return name.words.slice(0, wordIndex).every(isStopWord);
}

function scorePrefix(name: SearchName, wordIndex: number): number {
  return isLeadingWord(name, wordIndex) ? PHRASE_SCORES.leadingPrefix : PHRASE_SCORES.innerPrefix;
}

function scoreSpan(name: SearchName, wordIndex: number, endOffset: number): number {
  if (!name.boundaries.includes(endOffset)) return scorePrefix(name, wordIndex);
  if (!isLeadingWord(name, wordIndex)) return PHRASE_SCORES.innerWords;
  return endOffset === name.text.length ? PHRASE_SCORES.wholeName : PHRASE_SCORES.leadingWords;
}

/** Scores the best match of `phrase`, which has no spaces, at a word start of any name. 0 means no match. */
export function scorePhrase(names: SearchName[], phrase: string): number {
  let bestScore = 0;
  for (const name of names) {
    if (!name.text.includes(phrase)) continue;
    for (const [wordIndex, offset] of name.boundaries.entries()) {
      if (!name.text.startsWith(phrase, offset)) continue;
      bestScore = Math.max(bestScore, scoreSpan(name, wordIndex, offset + phrase.length));
    }
  }
  return bestScore;
}

/** Like `scorePhrase`, for a phrase whose last Hangul syllable is still being composed. */
export function scoreUnfinishedSyllable(names: SearchName[], phrase: string): number {
  const syllableRange = findSyllableRange(phrase.slice(-1));
  if (!syllableRange) return 0;
  // A normalized phrase has only letters and digits, so it needs no escaping.
  const pattern = new RegExp(`${phrase.slice(0, -1)}[${syllableRange.join('-')}]`);

  let bestScore = 0;
  for (const name of names) {
    const wordIndex = name.boundaries.indexOf(name.text.search(pattern));
    if (wordIndex !== -1) bestScore = Math.max(bestScore, scorePrefix(name, wordIndex));
  }
  return bestScore;
}

/** Returns the offsets in `text` at which a match of `phrase` from `startOffset` can end, given one typo. */
function findTypoMatchEnds(text: string, startOffset: number, phrase: string): number[] {
  let index = 0;
  while (index < phrase.length && phrase[index] === text[startOffset + index]) index += 1;

  const offset = startOffset + index;
  const endOffset = startOffset + phrase.length;
  if (index === phrase.length) return [endOffset, endOffset + 1];

  const isExtra = text.startsWith(phrase.slice(index + 1), offset);
  const isMissing = text.startsWith(phrase.slice(index), offset + 1);
  const isWrong = text.startsWith(phrase.slice(index + 1), offset + 1);
  const isSwapped = text.startsWith(
    phrase.charAt(index + 1) + phrase[index] + phrase.slice(index + 2),
    offset,
  );

  const endOffsets: number[] = [];
  if (isExtra) endOffsets.push(endOffset - 1);
  if (isWrong || isSwapped) endOffsets.push(endOffset);
  if (isMissing) endOffsets.push(endOffset + 1);
  return endOffsets;
}

/** Like `scorePhrase`, but one character may be extra, missing, wrong, or swapped with the next. */
export function scoreMistypedPhrase(names: SearchName[], phrase: string): number {
  // One typo leaves the text on one side of the middle character intact.
  const middleIndex = Math.floor(phrase.length / 2);
  const firstHalf = phrase.slice(0, middleIndex);
  const secondHalf = phrase.slice(middleIndex + 1);

  let bestScore = 0;
  for (const name of names) {
    if (!name.text.includes(firstHalf) && !name.text.includes(secondHalf)) continue;
    for (const wordIndex of name.words.keys()) {
      for (const endOffset of findTypoMatchEnds(name.text, name.boundaries[wordIndex], phrase)) {
        bestScore = Math.max(bestScore, scoreSpan(name, wordIndex, endOffset));
      }
    }
  }
  return bestScore;
}
