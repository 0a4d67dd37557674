import { type BundledRecord, getBundledRecords } from '@tour-guide/bundled-sights';
import { type Coordinates, filterByRadius, getBoundingBoxes } from '@tour-guide/geo';
import KDBush from 'kdbush';
import { isSettlement } from '../isSettlement';
import type { PlaceRecord } from '../catalogTypes';

function createPlaceRecord(record: BundledRecord): PlaceRecord {
  const { id, lat, lng, category, prominence, names, aliases, countryCode } = record;
  return {
    id,
    lat,
    lng,
    category,
    prominence,
    isMinorPlaque: false,
    names,
    aliases,
    street: null,
    wikidataId: null,
    article: { language: 'en', title: record.wikipediaTitle },
    district: null,
    city: isSettlement(record) ? null : record.city,
    countryCode,
  };
}

export const BUNDLED_PLACES: readonly PlaceRecord[] = getBundledRecords().map(createPlaceRecord);

const positionIndex = new KDBush(BUNDLED_PLACES.length);
for (const { lng, lat } of BUNDLED_PLACES) positionIndex.add(lng, lat);
positionIndex.finish();

export function findBundledPlace(id: string): PlaceRecord | undefined {
  return BUNDLED_PLACES.find((place) => place.id === id);
}

/** Returns the bundled sights and cities within `radiusMeters`, in no order. */
export function findBundledPlacesInCircle(center: Coordinates, radiusMeters: number): PlaceRecord[] {
  const placesInBoxes = getBoundingBoxes(center, radiusMeters)
    .flatMap(({ west, south, east, north }) => positionIndex.range(west, south, east, north))
    .map((placeIndex) => BUNDLED_PLACES[placeIndex]);
  return filterByRadius(placesInBoxes, center, radiusMeters);
}
