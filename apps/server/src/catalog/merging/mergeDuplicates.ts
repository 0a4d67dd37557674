import { applySurveyedPosition } from '@tour-guide/bundled-sights';
import { partition, uniqBy } from 'es-toolkit';
import { findBundledPlacesInCircle } from '../bundled/bundledPlaces';
import type { PlaceRecord } from '../catalogTypes';
import { getMaxDuplicateDistanceMeters, MATCH_STRENGTHS } from './getMatchStrength';
import { pairDuplicates } from './pairDuplicates';

/** Wikipedia is not always asked, so it supplies no name: that would change from one request to the next. */
function combineWithFallback(place: PlaceRecord, fallbackPlace: PlaceRecord, strength: number): PlaceRecord {
  const { prominence, article } = fallbackPlace;
  return {
    ...applySurveyedPosition(place, fallbackPlace),
    // Details find an unlinked sight's article only by its whole name.
    article: place.article ?? (strength >= MATCH_STRENGTHS.name ? article : null),
    prominence: Math.max(place.prominence, prominence),
  };
}

/**
 * Returns each real place once, at the index of its first occurrence. `places` are those from Wikipedia and the
 * results of `resolvePlaces`.
 */
export function mergeDuplicates(places: PlaceRecord[]): PlaceRecord[] {
  const [fallbackPlaces, resolvedPlaces] = partition(places, ({ id }) => id.startsWith('wikidata:'));
  // A bundled duplicate can lie outside the radius, or lack the name that was typed.
  const bundledPlaces = fallbackPlaces.flatMap((place) =>
    findBundledPlacesInCircle(place, getMaxDuplicateDistanceMeters(place)),
  );
  const knownPlaces = uniqBy([...resolvedPlaces, ...bundledPlaces], ({ id }) => id);

  const replacementsById = new Map<string, PlaceRecord>();
  for (const { first, second, strength } of pairDuplicates(knownPlaces, fallbackPlaces)) {
    // A partial name is enough to remove a duplicate, but a temple's hall that is found alone keeps its own id.
    if (strength === MATCH_STRENGTHS.partialName && !resolvedPlaces.includes(first)) continue;
    const combination = combineWithFallback(first, second, strength);
    replacementsById.set(first.id, combination).set(second.id, combination);
  }
  return uniqBy(
    places.map((place) => replacementsById.get(place.id) ?? place),
    ({ id }) => id,
  );
}
