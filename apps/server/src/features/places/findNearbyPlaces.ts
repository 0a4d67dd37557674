import type { NearbyRequest, PlacesResponse } from '@tour-guide/contracts';
import { findBundledPlacesInCircle } from '../../catalog/bundled/bundledPlaces';
import { localizePlace } from '../../catalog/localizePlace';
import { mergeCandidates } from '../../catalog/merging/mergeCandidates';
import type { PlaceDependencies } from '../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { queryNearbyRecords } from '../../catalog/queries/queryNearbyRecords';
import { isSparse, MIN_DENSE_SIGHT_COUNT, selectNearbySights } from '../../catalog/selectNearbySights';
import { buildPlacesResponse } from './buildPlacesResponse';

export async function findNearbyPlaces(
  { pool, logger, fallbackProvider }: PlaceDependencies,
  request: NearbyRequest,
): Promise<PlacesResponse> {
  const calls = new ProviderCalls(logger);
  // A small limit must not make a dense area look sparse.
  const limit = Math.max(request.limit, MIN_DENSE_SIGHT_COUNT);
  const catalogRecords =
    (await calls.callCatalog(() => queryNearbyRecords(pool, { ...request, limit }))) ?? [];
  const fallbackCandidates =
    fallbackProvider && isSparse(catalogRecords)
      ? await calls.callFallback(() => fallbackProvider.findNearby(request))
      : null;

  const candidates = mergeCandidates([
    ...catalogRecords,
    ...findBundledPlacesInCircle(request, request.radius),
    ...(fallbackCandidates ?? []),
  ]);
  const places = selectNearbySights(candidates, request).map((record) =>
    localizePlace(record, request.language),
  );
  return buildPlacesResponse(places, calls.isPartial);
}
