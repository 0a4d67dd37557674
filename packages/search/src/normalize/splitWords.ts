import { normalizeName } from '@tour-guide/geo';

const CJK = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー';
const CJK_CHARACTER = new RegExp(`[${CJK}]`, 'u');
const WORDS = new RegExp(`[${CJK}]|[^ ${CJK}]+`, 'gu');

/** Matches in "d'Orsay" and "dell'Opera", and not in "Ford's". */
const ELISION_APOSTROPHES = /['’‘ʼ`´](?=[\p{L}\p{M}]{2})/gu;

/** Italian contracts a word around a period, as in "P.za" and "S.ta". */
const CONTRACTION_PERIODS = /(?<=\b[a-z])\.(?=(?:z?za|t[ao])\b)/gi;

const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Shorter text is within one edit of too many names. */
const MIN_TYPO_LENGTH = 4;
const MIN_CJK_TYPO_LENGTH = 3;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

export function hasCjkCharacter(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

export function canHaveTypo(text: string): boolean {
  return text.length >= (hasCjkCharacter(text) ? MIN_CJK_TYPO_LENGTH : MIN_TYPO_LENGTH);
}

/**
 * Returns the normalized words of a name or a query. Each Chinese, Japanese or Korean character is a word, so
 * a match at a word start finds any substring of such text.
 */
export function splitWords(text: string): string[] {
  const normalizedText = normalizeName(
    text.replace(ELISION_APOSTROPHES, ' ').replace(CONTRACTION_PERIODS, ''),
  );
  return normalizedText.replace(HIRAGANA, convertToKatakana).match(WORDS) ?? [];
}
