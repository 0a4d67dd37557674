import { differenceBy, partition, uniq, uniqBy } from 'es-toolkit';
import { findBundledPlacesInCircle } from '../bundled/bundledPlaces';
import type { PlaceCandidate, PlaceRecord } from '../PlaceProvider';
import { MATCH_STRENGTHS, getMaxDuplicateDistanceMeters } from './getMatchStrength';
import { pairDuplicates } from './pairDuplicates';

type Duplicate = PlaceCandidate | PlaceRecord;

function isFromProvider({ id }: Duplicate, provider: 'osm' | 'bundled' | 'wikidata'): boolean {
  return id.startsWith(provider);
}

/** The duplicate adds missing translations. A bundled duplicate also supplies the id, which phones store. */
function combineDuplicates(place: PlaceCandidate, duplicate: Duplicate): PlaceCandidate {
  const { id, category } = isFromProvider(duplicate, 'bundled') ? duplicate : place;
  const names = { ...duplicate.names, ...place.names };
  return { ...place, id, category, names, prominence: Math.max(place.prominence, duplicate.prominence) };
}

/** Replaces both members of each pair by their combination, at the index of the earlier one. */
function mergeDuplicates(
  candidates: PlaceCandidate[],
  places: PlaceCandidate[],
  duplicates: Duplicate[],
): PlaceCandidate[] {
  const replacementsById = new Map<string, PlaceCandidate>();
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
function findPossibleBundledDuplicates(places: PlaceCandidate[]): PlaceRecord[] {
  return uniq(
    places.flatMap((place) => findBundledPlacesInCircle(place, getMaxDuplicateDistanceMeters(place))),
  );
}

function mergeCatalogWithBundled(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const catalogPlaces = candidates.filter((candidate) => isFromProvider(candidate, 'osm'));
  return mergeDuplicates(candidates, catalogPlaces, findPossibleBundledDuplicates(catalogPlaces));
}

function mergeFallbackWithCandidates(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const [fallbackPlaces, otherPlaces] = partition(candidates, (candidate) =>
    isFromProvider(candidate, 'wikidata'),
  );
  return mergeDuplicates(candidates, otherPlaces, fallbackPlaces);
}

function mergeFallbackWithBundled(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const fallbackPlaces = candidates.filter((candidate) => isFromProvider(candidate, 'wikidata'));
  const bundledPlaces = differenceBy(
    findPossibleBundledDuplicates(fallbackPlaces),
    candidates,
    ({ id }) => id,
  );
  return mergeDuplicates(candidates, fallbackPlaces, bundledPlaces);
}

/** Returns each real place once, in the order of `candidates`. Two places of one provider are never merged. */
export function mergeCandidates(candidates: PlaceCandidate[]): PlaceCandidate[] {
  return mergeFallbackWithBundled(mergeFallbackWithCandidates(mergeCatalogWithBundled(candidates)));
}
