import { localizeNames } from '@tour-guide/bundled-sights';
import { type Address, isSettlement, type Language } from '@tour-guide/contracts';
import { compact, uniq } from 'es-toolkit';
import { completeCity } from './bundled/completeCity';
import type { Locality, Names, PlaceRecord } from './catalogTypes';
import { getCountryName } from './countries';

/** These languages write an address from the country down to the street. */
const COUNTRY_FIRST_LANGUAGES: Language[] = ['zh', 'ja', 'ko'];

export interface AddressParts extends Locality {
  street: string | null;
}

function localizeName(names: Names | null, language: Language): string | null {
  return names && localizeNames(names, language).name;
}

function joinAddressParts(parts: (string | null)[], language: Language): string {
  const distinctParts = uniq(compact(parts));
  return COUNTRY_FIRST_LANGUAGES.includes(language)
    ? distinctParts.reverse().join(' ')
    : distinctParts.join(', ');
}

export function buildAddress(parts: AddressParts, language: Language): Address {
  const district = localizeName(parts.district, language);
  const city = localizeName(parts.city, language);
  const state = localizeName(parts.state ?? null, language);
  const country = parts.countryCode && getCountryName(parts.countryCode, language);
  return {
    displayName: joinAddressParts([parts.street, district, city, state, country], language),
    city,
    country,
  };
}

/** A settlement without a city is one itself, however close to a bundled city it lies. */
function getCity(record: PlaceRecord): Names | null {
  return isSettlement(record) && !record.city ? null : completeCity(record);
}

/** Returns the street, district, city, state and country, as far as they are known. */
export function formatFullAddress(record: PlaceRecord, language: Language): string | null {
  return buildAddress({ ...record, city: getCity(record) }, language).displayName || null;
}

/** Returns the street or else the district, and the city. */
export function formatShortAddress(record: PlaceRecord, language: Language): string | null {
  const streetOrDistrict = record.street ?? localizeName(record.district, language);
  return joinAddressParts([streetOrDistrict, localizeName(getCity(record), language)], language) || null;
}
