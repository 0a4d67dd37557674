import type { NearbyRequest, PlacesResponse } from '@tour-guide/contracts';
import { findBundledPlacesInCircle } from '../../catalog/bundled/bundledPlaces';
import { formatShortAddress } from '../../catalog/formatAddress';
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

  const records = [...catalogRecords, ...findBundledPlacesInCircle(request, request.radius)];
  const candidates = mergeCandidates([
    // With a new key after the spread, V8 would create a hidden class for each object.
    ...records.map((record) => ({ address: formatShortAddress(record, request.language), ...record })),
    ...(fallbackCandidates ?? []),
  ]);
  return buildPlacesResponse(selectNearbySights(candidates, request), request.language, calls.isPartial);
}
