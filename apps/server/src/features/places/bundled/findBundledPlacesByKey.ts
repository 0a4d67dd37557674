import { once, sortBy, uniq } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import type { PlaceRecord } from '../PlaceSource';
import type { KeyRange } from '../search/keyRanges';
import { buildSearchKeyTiers } from '../search/searchKeys';
import { BUNDLED_PLACES } from './bundledPlaces';

const getKeyIndex = once(() => {
  const unsortedEntries = BUNDLED_PLACES.flatMap((place) =>
    [...buildSearchKeyTiers(place).keys()].map((key) => ({ key, place })),
  );
  const entries = sortBy(unsortedEntries, ['key']);
  return { keys: entries.map(({ key }) => key), places: entries.map(({ place }) => place) };
});

/** The in-memory counterpart of `queryRecordsByKey`. The bundled places are few, so it applies no limit. */
export function findBundledPlacesByKey(ranges: KeyRange[]): PlaceRecord[] {
  const { keys, places } = getKeyIndex();
  return uniq(
    ranges.flatMap(({ firstKey, lastKey }) =>
      places.slice(sortedIndex(keys, firstKey), sortedLastIndex(keys, lastKey)),
    ),
  );
}
