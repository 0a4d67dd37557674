import { sortBy, uniq } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import type { PlaceRecord } from '../PlaceSource';
import type { KeyRange } from '../search/keyRanges';
import { buildSearchKeyTiers } from '../search/searchKeys';
import { BUNDLED_PLACES } from './bundledPlaces';

// Built at start-up, or the first search would wait for it and for the Chinese dictionaries that it loads.
const SORTED_ENTRIES = sortBy(
  BUNDLED_PLACES.flatMap((place) => [...buildSearchKeyTiers(place).keys()].map((key) => ({ key, place }))),
  ['key'],
);
const SORTED_KEYS = SORTED_ENTRIES.map(({ key }) => key);

/** The in-memory counterpart of `queryRecordsByKey`. The bundled places are few, so it applies no limit. */
export function findBundledPlacesByKey(ranges: KeyRange[]): PlaceRecord[] {
  const entries = ranges.flatMap(({ firstKey, lastKey }) =>
    SORTED_ENTRIES.slice(sortedIndex(SORTED_KEYS, firstKey), sortedLastIndex(SORTED_KEYS, lastKey)),
  );
  return uniq(entries.map(({ place }) => place));
}
