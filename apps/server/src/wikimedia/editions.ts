import type { BoundingBox, Coordinates } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import { findCountryCode, getMainLanguage } from '../catalog/countries';

/** The editions that are large enough to be asked about their own countries in place of the English one. */
const LOCAL_EDITIONS = new Set(
  `ar az bg bs ca cs da de el es et fa fi fr he hr hu hy id is it ja ka ko lt lv mk nl no pl pt ro ru sk sl sq
  sr sv th tr uk uz vi zh`.split(/\s+/),
);

/** Countries whose most likely language, according to Intl, does not name the edition that covers them. */
const COUNTRY_EDITIONS: Partial<Record<string, string>> = { NO: 'no', SJ: 'no', PY: 'es', GL: 'da' };

/** Approximate areas whose language differs from the rest of their country. */
const LANGUAGE_REGIONS: (BoundingBox & { name: string; countryCode: string; edition: string })[] = [
  { name: 'Quebec', countryCode: 'CA', edition: 'fr', west: -74.4, south: 45, east: -67.8, north: 63 },
  { name: 'Wallonia', countryCode: 'BE', edition: 'fr', west: 2.8, south: 49.4, east: 6.5, north: 50.72 },
  { name: 'Romandy', countryCode: 'CH', edition: 'fr', west: 5.9, south: 45.8, east: 7.2, north: 47.6 },
  { name: 'Ticino', countryCode: 'CH', edition: 'it', west: 8.4, south: 45.8, east: 9.3, north: 46.55 },
];

const getCountryEdition = memoize((countryCode: string): string => {
  const edition = COUNTRY_EDITIONS[countryCode] ?? getMainLanguage(countryCode);
  return LOCAL_EDITIONS.has(edition) ? edition : 'en';
});

/** The code becomes part of a host name, and map tags can hold any text. */
export function isEditionCode(code: string): boolean {
  return /^([a-z]{2,3}(-[a-z]+)*|simple)$/.test(code);
}

export function buildEditionEndpoint(urlTemplate: string, edition: string): string {
  return urlTemplate.replaceAll('{language}', edition);
}

/** Returns the Wikipedia edition that knows the most about the surroundings of a point. */
export function findLocalEdition({ lat, lng }: Coordinates): string {
  const countryCode = findCountryCode({ lat, lng });
  if (countryCode === null) return 'en';

  const region = LANGUAGE_REGIONS.filter((candidate) => candidate.countryCode === countryCode).find(
    ({ west, south, east, north }) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
  return region?.edition ?? getCountryEdition(countryCode);
}
