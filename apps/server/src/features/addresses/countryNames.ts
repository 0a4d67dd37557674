import { type Language, LANGUAGES } from '@tour-guide/contracts';
import { memoize } from 'es-toolkit';

/** Returns the names of an ISO 3166-1 alpha-2 code, in the order of LANGUAGES. */
export const listCountryNames = memoize((countryCode: string): string[] =>
  LANGUAGES.map(
    (language) => new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode,
  ),
);

export function getCountryName(countryCode: string, language: Language): string {
  return listCountryNames(countryCode)[LANGUAGES.indexOf(language)];
}
