import { iso1A2Code } from '@rapideditor/country-coder';
import { type Language, LANGUAGES } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';

/** Returns the ISO 3166-1 alpha-2 code. A territory such as Hong Kong has its own, as it has its own language. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}

/** Returns the names of an ISO 3166-1 alpha-2 code, in the order of LANGUAGES. */
export const listCountryNames = memoize((countryCode: string): string[] =>
  LANGUAGES.map(
    (language) => new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode,
  ),
);

export function getCountryName(countryCode: string, language: Language): string {
  return listCountryNames(countryCode)[LANGUAGES.indexOf(language)];
}
