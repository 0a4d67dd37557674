import { normalizeName } from '@tour-guide/geo';
import { memoize, once } from 'es-toolkit';
import { Converter } from 'opencc-js/t2cn';

const CJK = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー';
const CJK_CHARACTER = new RegExp(`[${CJK}]`, 'u');
const WORDS = new RegExp(`[${CJK}]|[^ ${CJK}]+`, 'gu');

const HIRAGANA = /[ぁ-ゖ]/;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

const getSimplifiedChineseConverters = once(() => [
  Converter({ from: 'tw', to: 'cn' }),
  Converter({ from: 'jp', to: 'cn' }),
]);

// One character at a time: a phrase converts by context, so a typed prefix could convert unlike the name.
const foldCjkCharacter = memoize((character: string): string =>
  HIRAGANA.test(character)
    ? String.fromCharCode(character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET)
    : getSimplifiedChineseConverters().reduce((text, convertText) => convertText(text), character),
);

export function hasCjkCharacter(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

/**
 * Returns the normalized words of a name or a query. Each Chinese, Japanese or Korean character is a word, so
 * a match at a word start finds any substring of such text. Traditional, Simplified and Japanese forms of a
 * character give the same word, as do hiragana and katakana.
 */
export function splitSearchWords(text: string): string[] {
  const normalizedText = normalizeName(text);
  const words = normalizedText.match(WORDS) ?? [];
  if (!hasCjkCharacter(normalizedText)) return words;
  return words.map((word) => (hasCjkCharacter(word) ? foldCjkCharacter(word) : word));
}
