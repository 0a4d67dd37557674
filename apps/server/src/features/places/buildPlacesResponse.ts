import type { Place, PlacesResponse } from '@tour-guide/contracts';
import { ApiError } from '../../http/ApiError';

/** Throws `unavailable` for an empty partial result, which a client would take for an area without sights. */
export function buildPlacesResponse(places: Place[], isPartial: boolean): PlacesResponse {
  if (isPartial && places.length === 0) {
    throw new ApiError('unavailable', 'A place provider does not answer, and the others found no place');
  }
  return { places, isPartial };
}
