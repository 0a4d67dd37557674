import { sortBy, uniq } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import type { PlaceRecord } from '../catalogTypes';
import { type CorrectionGroup, type KeyLookup, LAST_CODE_POINT } from '../search-keys/keyRanges';
import { buildSearchKeyTiers } from '../search-keys/searchKeys';
import { BUNDLED_PLACES } from './bundledPlaces';

// Built at start-up, or the first search would wait for it and for the Chinese dictionaries that it loads.
const SORTED_ENTRIES = sortBy(
  BUNDLED_PLACES.flatMap((place) => [...buildSearchKeyTiers(place).keys()].map((key) => ({ key, place }))),
  ['key'],
);
const SORTED_KEYS = SORTED_ENTRIES.map(({ key }) => key);
const SORTED_PLACES = SORTED_ENTRIES.map(({ place }) => place);

function findPlacesInRange(firstKey: string, lastKey: string): PlaceRecord[] {
  const startIndex = sortedIndex(SORTED_KEYS, firstKey);
  let endIndex = startIndex;
  while (endIndex < SORTED_KEYS.length && SORTED_KEYS[endIndex] <= lastKey) endIndex += 1;
  return SORTED_PLACES.slice(startIndex, endIndex);
}

function findCorrectedPlaces({ stem, prefixes }: CorrectionGroup): PlaceRecord[] {
  const hasStem = SORTED_KEYS.at(sortedIndex(SORTED_KEYS, stem))?.startsWith(stem);
  return hasStem ? prefixes.flatMap((prefix) => findPlacesInRange(prefix, prefix + LAST_CODE_POINT)) : [];
}

/** The in-memory counterpart of `queryRecordsByKey`. The bundled places are few, so it applies no limit. */
export function findBundledPlacesByKey({ ranges, correctionGroups }: KeyLookup): PlaceRecord[] {
  return uniq([
    ...ranges.flatMap(({ firstKey, lastKey }) => findPlacesInRange(firstKey, lastKey)),
    ...correctionGroups.flatMap(findCorrectedPlaces),
  ]);
}
