import { differenceBy, partition, uniq, uniqBy } from 'es-toolkit';
import { findBundledPlacesInCircle } from '../bundled/bundledPlaces';
import type { PlaceRecord } from '../catalogTypes';
import { MATCH_STRENGTHS, getMaxDuplicateDistanceMeters } from './getMatchStrength';
import { pairDuplicates } from './pairDuplicates';

function isFromProvider({ id }: PlaceRecord, provider: 'osm' | 'bundled' | 'wikidata'): boolean {
  return id.startsWith(provider);
}

/** The duplicate adds missing translations. A bundled duplicate also supplies the id, which phones store. */
function combineDuplicates(place: PlaceRecord, duplicate: PlaceRecord): PlaceRecord {
  const { id, category } = isFromProvider(duplicate, 'bundled') ? duplicate : place;
  const names = { ...duplicate.names, ...place.names };
  return { ...place, id, category, names, prominence: Math.max(place.prominence, duplicate.prominence) };
}

/** Replaces both members of each pair by their combination, at the index of the earlier one. */
function mergeDuplicates(
  candidates: PlaceRecord[],
  places: PlaceRecord[],
  duplicates: PlaceRecord[],
): PlaceRecord[] {
  const replacementsById = new Map<string, PlaceRecord>();
  for (const { first, second, strength } of pairDuplicates(places, duplicates)) {
    // A partial name is enough to remove a duplicate, but a temple's hall that is found alone keeps its own id.
    if (strength === MATCH_STRENGTHS.partialName && !candidates.some(({ id }) => id === second.id)) continue;
    const combination = combineDuplicates(first, second);
    replacementsById.set(first.id, combination).set(second.id, combination);
  }
  const replacedCandidates = candidates.map((candidate) => replacementsById.get(candidate.id) ?? candidate);
  return uniqBy(replacedCandidates, ({ id }) => id);
}

/** A bundled duplicate need not be a candidate: it can lie outside the radius, or lack the name that was typed. */
function findPossibleBundledDuplicates(places: PlaceRecord[]): PlaceRecord[] {
  return uniq(
    places.flatMap((place) => findBundledPlacesInCircle(place, getMaxDuplicateDistanceMeters(place))),
  );
}

function mergeCatalogWithBundled(candidates: PlaceRecord[]): PlaceRecord[] {
  const catalogPlaces = candidates.filter((candidate) => isFromProvider(candidate, 'osm'));
  return mergeDuplicates(candidates, catalogPlaces, findPossibleBundledDuplicates(catalogPlaces));
}

function mergeFallbackWithCandidates(candidates: PlaceRecord[]): PlaceRecord[] {
  const [fallbackPlaces, otherPlaces] = partition(candidates, (candidate) =>
    isFromProvider(candidate, 'wikidata'),
  );
  return mergeDuplicates(candidates, otherPlaces, fallbackPlaces);
}

function mergeFallbackWithBundled(candidates: PlaceRecord[]): PlaceRecord[] {
  const fallbackPlaces = candidates.filter((candidate) => isFromProvider(candidate, 'wikidata'));
  const bundledPlaces = differenceBy(
    findPossibleBundledDuplicates(fallbackPlaces),
    candidates,
    ({ id }) => id,
  );
  return mergeDuplicates(candidates, fallbackPlaces, bundledPlaces);
}

/** Returns each real place once, in the order of `candidates`. Two places of one provider are never merged. */
export function mergeCandidates(candidates: PlaceRecord[]): PlaceRecord[] {
  return mergeFallbackWithBundled(mergeFallbackWithCandidates(mergeCatalogWithBundled(candidates)));
}
