import { differenceBy, partition, uniq, uniqBy } from 'es-toolkit';
import { findBundledPlacesInCircle } from '../bundled/bundledPlaces';
import type { PlaceCandidate, PlaceRecord } from '../PlaceSource';
import { EVIDENCE, getMaxTwinDistanceMeters } from './getTwinEvidence';
import { pairTwins } from './pairTwins';

type Twin = PlaceCandidate | PlaceRecord;

function isFromSource({ id }: Twin, source: 'osm' | 'bundled' | 'wikidata'): boolean {
  return id.startsWith(source);
}

/** The twin adds missing translations. A bundled twin also supplies the id, which phones store. */
function combineTwins(place: PlaceCandidate, twin: Twin): PlaceCandidate {
  const { id, category } = isFromSource(twin, 'bundled') ? twin : place;
  const names = { ...twin.names, ...place.names };
  return { ...place, id, category, names, prominence: Math.max(place.prominence, twin.prominence) };
}

/** Replaces both members of each pair by their combination, at the index of the earlier one. */
function mergeTwins(candidates: PlaceCandidate[], places: PlaceCandidate[], twins: Twin[]): PlaceCandidate[] {
  const replacementsById = new Map<string, PlaceCandidate>();
  for (const { first, second, evidence } of pairTwins(places, twins)) {
    // A partial name is enough to remove a duplicate, but a temple's hall that is found alone keeps its own id.
    if (evidence === EVIDENCE.partialName && !candidates.some(({ id }) => id === second.id)) continue;
    const combination = combineTwins(first, second);
    replacementsById.set(first.id, combination).set(second.id, combination);
  }
  const replacedCandidates = candidates.map((candidate) => replacementsById.get(candidate.id) ?? candidate);
  return uniqBy(replacedCandidates, ({ id }) => id);
}

/** A bundled twin need not be a candidate: it can lie outside the radius, or lack the name that was typed. */
function findPossibleBundledTwins(places: PlaceCandidate[]): PlaceRecord[] {
  return uniq(places.flatMap((place) => findBundledPlacesInCircle(place, getMaxTwinDistanceMeters(place))));
}

function mergeCatalogWithBundled(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const catalogPlaces = candidates.filter((candidate) => isFromSource(candidate, 'osm'));
  return mergeTwins(candidates, catalogPlaces, findPossibleBundledTwins(catalogPlaces));
}

function mergeFallbackWithCandidates(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const [fallbackPlaces, otherPlaces] = partition(candidates, (candidate) =>
    isFromSource(candidate, 'wikidata'),
  );
  return mergeTwins(candidates, otherPlaces, fallbackPlaces);
}

function mergeFallbackWithBundled(candidates: PlaceCandidate[]): PlaceCandidate[] {
  const fallbackPlaces = candidates.filter((candidate) => isFromSource(candidate, 'wikidata'));
  const bundledPlaces = differenceBy(findPossibleBundledTwins(fallbackPlaces), candidates, ({ id }) => id);
  return mergeTwins(candidates, fallbackPlaces, bundledPlaces);
}

/** Returns each real place once, in the order of `candidates`. Two places of one source are never merged. */
export function mergeCandidates(candidates: PlaceCandidate[]): PlaceCandidate[] {
  return mergeFallbackWithBundled(mergeFallbackWithCandidates(mergeCatalogWithBundled(candidates)));
}
