import { hasCjkCharacter } from './splitSearchWords';

/** Shorter text is within one edit of too many names. */
const MIN_TYPO_LENGTH = 4;
const MIN_CJK_TYPO_LENGTH = 3;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієј',
  'αβγδεζηθικλμνξοπρστυφχψω',
].map((alphabet) => Array.from(alphabet));

export function canHaveTypo(text: string): boolean {
  return text.length >= (hasCjkCharacter(text) ? MIN_CJK_TYPO_LENGTH : MIN_TYPO_LENGTH);
}

/** Returns the letters that a typo in `text` can have replaced or omitted. */
export function listAlphabetLetters(text: string): string[] {
  if (hasCjkCharacter(text)) return [];
  return ALPHABETS.filter((letters) => letters.some((letter) => text.includes(letter))).flat();
}

/** Returns the texts that result from one edit at the first character of `text`. */
export function listLeadingEdits(text: string, letters: string[]): string[] {
  const [first, second = ''] = text;
  const afterFirst = text.slice(first.length);
  return [
    afterFirst,
    second + first + afterFirst.slice(second.length),
    ...letters.map((letter) => letter + afterFirst),
    ...letters.map((letter) => letter + text),
  ];
}

/**
 * Returns the offsets in `text` at which a match of `query` from `startOffset` can end, when one character of
 * `query` may be extra, missing, wrong, or swapped with the next.
 */
export function findTypoMatchEnds(text: string, startOffset: number, query: string): number[] {
  let index = 0;
  while (index < query.length && query[index] === text[startOffset + index]) index += 1;

  const offset = startOffset + index;
  const endOffset = startOffset + query.length;
  if (index === query.length) return [endOffset, endOffset + 1];

  const isExtra = text.startsWith(query.slice(index + 1), offset);
  const isMissing = text.startsWith(query.slice(index), offset + 1);
  const isWrong = text.startsWith(query.slice(index + 1), offset + 1);
  const isSwapped = text.startsWith(query.charAt(index + 1) + query[index] + query.slice(index + 2), offset);

  const endOffsets: number[] = [];
  if (isExtra) endOffsets.push(endOffset - 1);
  if (isWrong || isSwapped) endOffsets.push(endOffset);
  if (isMissing) endOffsets.push(endOffset + 1);
  return endOffsets;
}
