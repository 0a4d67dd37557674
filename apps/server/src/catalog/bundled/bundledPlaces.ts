import { type BundledRecord, getBundledRecords } from '@tour-guide/bundled-sights';
import { isSettlement } from '@tour-guide/contracts';
import { type Coordinates, filterByRadius, getBoundingBoxes } from '@tour-guide/geo';
import KDBush from 'kdbush';
import type { CatalogPlace, PlaceRecord } from '../catalogTypes';

function createPlace(record: BundledRecord): CatalogPlace {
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
    mergedIds: [],
    facts: [],
    outline: null,
    subject: null,
  };
}

export const BUNDLED_PLACES: readonly CatalogPlace[] = getBundledRecords().map(createPlace);

const positionIndex = new KDBush(BUNDLED_PLACES.length);
for (const { lng, lat } of BUNDLED_PLACES) positionIndex.add(lng, lat);
positionIndex.finish();

const placesById = new Map(BUNDLED_PLACES.map((place) => [place.id, place]));

export function findBundledPlace(id: string): CatalogPlace | undefined {
  return placesById.get(id);
}

/** Returns the bundled sights and cities within `radiusMeters`, in no order. */
export function findBundledPlacesInCircle(center: Coordinates, radiusMeters: number): PlaceRecord[] {
  const placesInBoxes = getBoundingBoxes(center, radiusMeters)
    .flatMap(({ west, south, east, north }) => positionIndex.range(west, south, east, north))
    .map((placeIndex) => BUNDLED_PLACES[placeIndex]);
  return filterByRadius(placesInBoxes, center, radiusMeters);
}
