import { isSettlement, type Language, type NearbyRequest, type Place } from '@tour-guide/contracts';
import { filterByRadius, sortByDistance } from '@tour-guide/geo';
import { localizeNames } from './localizeNames';
import { type BundledRecord, getBundledRecords } from './records';

/** Returns the city of a sight, or the country of a city. */
function formatAddress(record: BundledRecord, language: Language): string {
  return localizeNames(isSettlement(record) ? record.country : record.city, language).name;
}

export function localizeBundledRecord(record: BundledRecord, language: Language): Place {
  return {
    id: record.id,
    ...localizeNames(record.names, language),
    lat: record.lat,
    lng: record.lng,
    category: record.category,
    address: formatAddress(record, language),
    prominence: record.prominence,
    hasSource: true,
  };
}

/** Returns the `limit` most prominent sights within `radius`, nearest first. */
export function findBundledPlacesNearby(request: NearbyRequest): Place[] {
  const sights = filterByRadius(getBundledRecords(), request, request.radius)
    .filter((record) => !isSettlement(record))
    .sort((first, second) => second.prominence - first.prominence)
    .slice(0, request.limit);
  return sortByDistance(sights, request).map((record) => localizeBundledRecord(record, request.language));
}

/** Returns the cities in the alphabetical order of `language`. */
export function listBundledCities(language: Language): Place[] {
  const collator = new Intl.Collator(language);
  return getBundledRecords()
    .filter(isSettlement)
    .map((city) => localizeBundledRecord(city, language))
    .sort((first, second) => collator.compare(first.name, second.name));
}
