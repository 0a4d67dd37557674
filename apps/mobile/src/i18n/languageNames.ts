import type { Language } from '@tour-guide/contracts';

/** Each language in its own words, so that its speakers can find it whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
};
