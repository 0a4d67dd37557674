export { localizeNames, type Names } from './localizeNames';
export { findBundledPlacesNearby, listBundledCities, searchBundledPlaces } from './places';
export { type BundledRecord, getBundledRecords, isBundledCity } from './records';
