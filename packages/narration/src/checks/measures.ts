import type { Language } from '@tour-guide/contracts';
import { franc } from 'franc-min';
import { convertToPlainText } from '../convertToPlainText';
import { estimateWordCount } from '../prompts/promptLanguage';

const ISO_639_3_CODES: Record<Language, string> = {
  en: 'eng',
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  it: 'ita',
  pt: 'por',
  nl: 'nld',
  zh: 'cmn',
  ja: 'jpn',
  ko: 'kor',
};

/** The prompt gives the length in characters for these languages, and in words for the others. */
const CHARACTER_COUNT_LANGUAGES: Language[] = ['zh', 'ja', 'ko'];

/** Numbered lists and bare URLs, which the prompt forbids and `convertToPlainText` keeps. */
const UNCONVERTED_MARKUP = /^1[.)] .*\n+2[.)] |https?:\/\//m;

export function isWrittenInLanguage(text: string, language: Language): boolean {
  return franc(text, { only: Object.values(ISO_639_3_CODES) }) === ISO_639_3_CODES[language];
}

/** Returns the length of `text` as a multiple of the length that the prompt requested. */
export function getLengthRatio(text: string, language: Language, targetWordCount: number): number {
  const plainText = convertToPlainText(text);
  const wordCount = CHARACTER_COUNT_LANGUAGES.includes(language)
    ? estimateWordCount(plainText, language)
    : plainText.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
  return wordCount / targetWordCount;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

export function hasMarkup(text: string): boolean {
  return (
    removeWhitespace(convertToPlainText(text)) !== removeWhitespace(text) || UNCONVERTED_MARKUP.test(text)
  );
}
