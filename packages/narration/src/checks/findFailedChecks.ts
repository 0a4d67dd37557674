import type { Language } from '@tour-guide/contracts';
import { franc } from 'franc-min';
import { convertToPlainText } from '../plain-text/convertToPlainText';
import { getTargetWordCount, type NarrationInput } from '../prompts/buildNarrationPrompt';
import { estimateWordCount } from '../prompts/promptLanguage';
import { hasRepetitionLoop } from './hasRepetitionLoop';
import { findUnsupportedYears } from './years/findUnsupportedYears';

const CHECK_NAMES = ['language', 'length', 'markup', 'repetition', 'years'] as const;
export type CheckName = (typeof CHECK_NAMES)[number];

const MIN_LENGTH_RATIO = 0.5;
const MAX_LENGTH_RATIO = 1.5;

const LANGUAGE_SAMPLE_LENGTH = 800;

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

/** The remains of a broken table, formula or link, or of JSON, which `convertToPlainText` keeps. */
const UNCONVERTED_MARKUP = /[|{}\\]|\]\(/;

/** Checks both ends, because a model can drift into the language of its source. */
function isWrittenInLanguage(text: string, language: Language): boolean {
  return [text.slice(0, LANGUAGE_SAMPLE_LENGTH), text.slice(-LANGUAGE_SAMPLE_LENGTH)].every(
    (sample) => franc(sample, { only: Object.values(ISO_639_3_CODES) }) === ISO_639_3_CODES[language],
  );
}

/** Returns the length of `plainText` as a multiple of the length that the prompt requested. */
export function getLengthRatio(plainText: string, input: NarrationInput): number {
  const wordCount = CHARACTER_COUNT_LANGUAGES.includes(input.language)
    ? estimateWordCount(plainText, input.language)
    : plainText.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
  return wordCount / getTargetWordCount(input);
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Returns the checks that `text` fails as an answer to the narration prompt for `input`. */
export function findFailedChecks(text: string, input: NarrationInput): CheckName[] {
  const plainText = convertToPlainText(text);
  const lengthRatio = getLengthRatio(plainText, input);
  const isPassedByName: Record<CheckName, boolean> = {
    language: isWrittenInLanguage(plainText, input.language),
    length: lengthRatio >= MIN_LENGTH_RATIO && lengthRatio <= MAX_LENGTH_RATIO,
    markup: removeWhitespace(plainText) === removeWhitespace(text) && !UNCONVERTED_MARKUP.test(text),
    repetition: !hasRepetitionLoop(plainText),
    years: findUnsupportedYears(plainText, input).length === 0,
  };
  return CHECK_NAMES.filter((name) => !isPassedByName[name]);
}
