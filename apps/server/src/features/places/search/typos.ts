import { range } from 'es-toolkit';
import { hasCjkCharacter } from './splitSearchWords';

/** Shorter text is within one edit of too many names. */
const MIN_TYPO_LENGTH = 4;
const MIN_CJK_TYPO_LENGTH = 3;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієј',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

export function canHaveTypo(text: string): boolean {
  return text.length >= (hasCjkCharacter(text) ? MIN_CJK_TYPO_LENGTH : MIN_TYPO_LENGTH);
}

function listAlphabetLetters(characters: string[]): string[] {
  const alphabets = ALPHABETS.filter((alphabet) =>
    characters.some((character) => alphabet.includes(character)),
  );
  return Array.from(alphabets.join(''));
}

/** Returns the texts that result from one edit within the first `editableLength` characters of `text`. */
export function listCorrections(text: string, editableLength: number): string[] {
  const characters = Array.from(text);
  const letters = hasCjkCharacter(text) ? [] : listAlphabetLetters(characters);
  return range(Math.min(characters.length, editableLength)).flatMap((index) => {
    const replaceCharacters = (count: number, replacement: string): string =>
      characters.toSpliced(index, count, replacement).join('');
    return [
      replaceCharacters(1, ''),
      replaceCharacters(
        2,
        characters
          .slice(index, index + 2)
          .reverse()
          .join(''),
      ),
      ...letters.flatMap((letter) => [replaceCharacters(0, letter), replaceCharacters(1, letter)]),
    ];
  });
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
