import { iso1A2Code } from '@rapideditor/country-coder';
import { type Language, LANGUAGES } from '@tour-guide/contracts';
import { type Coordinates, Projection, toCoordinates, toPosition } from '@tour-guide/geo';
import { compact, memoize, uniq } from 'es-toolkit';

/** country-coder's outlines stray up to 500 m from Liechtenstein's border, for example. */
const OUTLINE_ERROR_METERS = 1_500;

/** Returns the ISO 3166-1 alpha-2 code. A territory such as Hong Kong has its own, as it has its own language. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}

/** Returns the countries that the point can be in, given the error of the outlines. */
export function listCountryCodesAround(point: Coordinates): string[] {
  const projection = new Projection(toPosition(point));
  const offsets = [-OUTLINE_ERROR_METERS, 0, OUTLINE_ERROR_METERS];
  const samples = offsets.flatMap((x) => offsets.map((y) => toCoordinates(projection.toDegrees([x, y]))));
  return uniq(compact(samples.map(findCountryCode)));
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

/** Returns the ISO 639 code of the country's most likely language. */
export function getMainLanguage(countryCode: string): string {
  return new Intl.Locale('und', { region: countryCode }).maximize().language;
}
