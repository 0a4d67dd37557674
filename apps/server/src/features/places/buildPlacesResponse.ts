import { localizeNames } from '@tour-guide/bundled-sights';
import type { Language, PlacesResponse } from '@tour-guide/contracts';
import type { PlaceCandidate } from '../../catalog/PlaceProvider';
import { ApiError } from '../../http/ApiError';

/** Throws `unavailable` for an empty partial result, which a client would take for an area without sights. */
export function buildPlacesResponse(
  candidates: PlaceCandidate[],
  language: Language,
  isPartial: boolean,
): PlacesResponse {
  if (isPartial && candidates.length === 0) {
    throw new ApiError('unavailable', 'A place provider does not answer, and the others found no place');
  }
  const places = candidates.map(({ id, names, lat, lng, category, address, prominence }) => {
    const { name, localName } = localizeNames(names, language);
    return { id, name, localName, lat, lng, category, address, prominence };
  });
  return { places, isPartial };
}
