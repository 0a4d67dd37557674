import type { Coordinates } from '@tour-guide/geo';
import { sortBy, uniq } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import type { PlaceRecord } from '../catalogTypes';
import type { KeyRange } from '../search-keys/keyRanges';
import type { PlaceIndex } from '../search-keys/PlaceIndex';
import { buildSearchKeyTiers } from '../search-keys/searchKeys';
import { BUNDLED_PLACES, findBundledPlacesInCircle } from './bundledPlaces';

const LOCAL_RADIUS_METERS = 100_000;

// Built at start-up, or the first search would wait for it and for the Chinese dictionaries that it loads.
const SORTED_ENTRIES = sortBy(
  BUNDLED_PLACES.flatMap((place) => [...buildSearchKeyTiers(place).keys()].map((key) => ({ key, place }))),
  ['key'],
);
const SORTED_KEYS = SORTED_ENTRIES.map(({ key }) => key);
const SORTED_PLACES = SORTED_ENTRIES.map(({ place }) => place);

function findPlacesInRange(
  { firstKey, lastKey, globalLimit }: KeyRange,
  localPlaces: PlaceRecord[],
): PlaceRecord[] {
  const startIndex = sortedIndex(SORTED_KEYS, firstKey);
  let endIndex = startIndex;
  while (endIndex < SORTED_KEYS.length && SORTED_KEYS[endIndex] <= lastKey) endIndex += 1;
  const places = uniq(SORTED_PLACES.slice(startIndex, endIndex)).sort(
    (first, second) => second.prominence - first.prominence,
  );
  return places.filter((place, index) => index < globalLimit || localPlaces.includes(place));
}

function findPlacesByKey(ranges: KeyRange[], center?: Coordinates): PlaceRecord[] {
  const localPlaces = center ? findBundledPlacesInCircle(center, LOCAL_RADIUS_METERS) : [];
  return uniq(ranges.flatMap((range) => findPlacesInRange(range, localPlaces)));
}

function isKeyPrefix(text: string): boolean {
  return SORTED_KEYS.at(sortedIndex(SORTED_KEYS, text))?.startsWith(text) ?? false;
}

/** The bundled places are all prominent, so their keys have no tiers. */
export const BUNDLED_INDEX: PlaceIndex = {
  findByKey: (ranges, center) => Promise.resolve(findPlacesByKey(ranges, center)),
  findByCategory: (categories, center, radiusMeters) =>
    Promise.resolve(
      findBundledPlacesInCircle(center, radiusMeters).filter(({ category }) => categories.includes(category)),
    ),
  findKnownEdits: (edits) => Promise.resolve(edits.filter(isKeyPrefix)),
};
