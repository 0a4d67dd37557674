import { hasCjkCharacter } from '@tour-guide/search';
import { buildSearchKey } from './searchKeys';

/** A typo after this many characters leaves a prefix that is selective enough without it. */
export const EDITED_LENGTH = 7;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієј',
  'αβγδεζηθικλμνξοπρστυφχψω',
].map((alphabet) => Array.from(alphabet));

/** Returns the letters that a typo in `text` can have replaced or omitted. CJK has too many to try each. */
function listAlphabetLetters(text: string): string[] {
  if (hasCjkCharacter(text)) return [];
  return ALPHABETS.filter((letters) => letters.some((letter) => text.includes(letter))).flat();
}

/** Deletes, swaps or replaces the first character of `text`, or inserts one before it. */
function listLeadingEdits(text: string, letters: string[]): string[] {
  const [first, second = ''] = text;
  const afterFirst = text.slice(first.length);
  return [
    afterFirst,
    second + first + afterFirst.slice(second.length),
    ...letters.map((letter) => letter + afterFirst),
    ...letters.map((letter) => letter + text),
  ].filter((edit) => edit !== text);
}

/** Returns the keys that are one edit away from `text`. */
export function listEdits(text: string): string[] {
  const letters = listAlphabetLetters(text);
  const characters = Array.from(text).slice(0, EDITED_LENGTH);
  return characters.flatMap((_character, index) => {
    const stem = characters.slice(0, index).join('');
    return listLeadingEdits(text.slice(stem.length), letters).map((ending) => buildSearchKey([stem, ending]));
  });
}
