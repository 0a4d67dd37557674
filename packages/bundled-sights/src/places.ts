import type { Language, NearbyRequest, Place, SearchRequest } from '@tour-guide/contracts';
import { localizeNames } from './localizeNames';
import { findBundledRecordsNearby } from './nearby';
import { type BundledRecord, getBundledRecords, isBundledCity } from './records';
import { searchBundledRecords } from './searchBundledRecords';

/** Returns the city of a sight, or the country of a city. */
export function formatBundledAddress(record: BundledRecord, language: Language): string {
  return localizeNames(isBundledCity(record) ? record.country : record.city, language).name;
}

function createPlace(record: BundledRecord, language: Language): Place {
  return {
    id: record.id,
    ...localizeNames(record.names, language),
    lat: record.lat,
    lng: record.lng,
    category: record.category,
    address: formatBundledAddress(record, language),
    prominence: record.prominence,
  };
}

export function findBundledPlacesNearby(request: NearbyRequest): Place[] {
  return findBundledRecordsNearby(request).map((record) => createPlace(record, request.language));
}

export function searchBundledPlaces(request: SearchRequest): Place[] {
  return searchBundledRecords(request).map((record) => createPlace(record, request.language));
}

/** Returns the cities in the alphabetical order of `language`. */
export function listBundledCities(language: Language): Place[] {
  const collator = new Intl.Collator(language);
  return getBundledRecords()
    .filter(isBundledCity)
    .map((city) => createPlace(city, language))
    .sort((first, second) => collator.compare(first.name, second.name));
}
