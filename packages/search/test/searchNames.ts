import { listSpellings, normalizeQuery, rankCandidates } from '../src';

const CENTER = { lat: 50, lng: 10 };
export const DISTANT_POINT = { lat: 40, lng: 0 };

/** Returns an obscure monument at CENTER, in Lindau. Its id is its name. */
export function createCandidate(name, { localities = ['Lindau'], creators = [], ...overrides } = {}) {
  return {
    place: { id: name, ...CENTER, category: 'monument', prominence: 0.3, ...overrides },
    names: listSpellings(name),
    localityNames: localities.flatMap(listSpellings),
    creatorNames: creators.flatMap(listSpellings),
  };
}

export function searchNames(text, candidates, locationBias = CENTER) {
  return rankCandidates(candidates, normalizeQuery(text, locationBias)).map(({ place }) => place.id);
}
