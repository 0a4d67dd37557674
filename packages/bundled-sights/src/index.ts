export { applySurveyedPosition } from './applySurveyedPosition';
export { isPronounceable, localizeNames, type Names } from './localizeNames';
export { findBundledPlacesNearby, listBundledCities, localizeBundledRecord } from './places';
export { type BundledRecord, getBundledRecords } from './records';
