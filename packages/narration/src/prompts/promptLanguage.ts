import type { Language } from '@tour-guide/contracts';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  pt: 'Portuguese',
  nl: 'Dutch',
  zh: 'Chinese (simplified characters)',
  ja: 'Japanese',
  ko: 'Korean',
};

/** Models cannot count words in these languages, so their targets are in characters. */
const CHARACTERS_PER_ENGLISH_WORD: Partial<Record<string, number>> = { zh: 1.63, ja: 2.37, ko: 2.7 };
const DEFAULT_CHARACTERS_PER_WORD = 6;

export function formatLanguageRule(language: Language): string {
  return `Write in ${LANGUAGE_NAMES[language]}, whatever language the data is in.`;
}

/** Ends a user message. A small model continues a message that ends in tagged data with more tags. */
export function formatClosingRequest(task: string, language: Language): string {
  return `${task}, in ${LANGUAGE_NAMES[language]}.`;
}

/** Expresses a number of English words in the unit that suits `language`: "300 words" or "710 characters". */
export function formatLength(wordCount: number, language: Language): string {
  const charactersPerWord = CHARACTERS_PER_ENGLISH_WORD[language];
  if (charactersPerWord === undefined) return `${roundToTens(wordCount)} words`;
  return `${roundToTens(wordCount * charactersPerWord)} characters`;
}

/** `languageCode` can be outside the app's ten languages. */
export function estimateWordCount(text: string, languageCode = 'en'): number {
  return text.length / (CHARACTERS_PER_ENGLISH_WORD[languageCode] ?? DEFAULT_CHARACTERS_PER_WORD);
}

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}
