// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import type { Language } from '@tour-guide/contracts';
import { mapValues } from 'es-toolkit/object/mapValues';
import { createInstance, type i18n } from 'i18next';
import { de } from './translations/de';
import { en, type Translation } from './translations/en';
import { es } from './translations/es';
import { fr } from './translations/fr';
import { it } from './translations/it';
import { ja } from './translations/ja';
import { ko } from './translations/ko';
import { nl } from './translations/nl';
import { pt } from './translations/pt';
import { zh } from './translations/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const TRANSLATIONS: Record<Language, Translation> = { en, es, fr, de, it, pt, nl, zh, ja, ko };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
