import type { NearbyRequest, PlacesResponse } from '@tour-guide/contracts';
import { filterByRadius } from '@tour-guide/geo';
import { findBundledPlacesInCircle } from '../../catalog/bundled/bundledPlaces';
import type { PlaceRecord } from '../../catalog/catalogTypes';
import { localizePlace } from '../../catalog/localizePlace';
import { mergeDuplicates } from '../../catalog/merging/mergeDuplicates';
import { resolvePlaces } from '../../catalog/merging/resolvePlaces';
import type { PlaceDependencies } from '../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { queryNearbyRecords } from '../../catalog/queries/queryNearbyRecords';
import { isSparse, MIN_DENSE_SIGHT_COUNT, selectNearbySights } from '../../catalog/selectNearbySights';
import type { Queryable } from '../../database/runWithPooledClient';
import { buildPlacesResponse } from './buildPlacesResponse';

interface Area {
  places: PlaceRecord[];
  /** True when the catalog has few sights of any category there. */
  isSparse: boolean;
}

async function queryArea(
  client: Queryable,
  request: NearbyRequest,
  bundledPlaces: PlaceRecord[],
): Promise<Area> {
  // Neither a small limit nor a rare category must make a dense area look sparse.
  const limit = Math.max(request.limit, MIN_DENSE_SIGHT_COUNT);
  const catalogPlaces = await queryNearbyRecords(client, { ...request, limit });
  const unfilteredPlaces =
    request.categories && isSparse(catalogPlaces)
      ? await queryNearbyRecords(client, { ...request, limit: MIN_DENSE_SIGHT_COUNT, categories: undefined })
      : catalogPlaces;
  return {
    places: await resolvePlaces(client, [...catalogPlaces, ...bundledPlaces]),
    isSparse: isSparse(unfilteredPlaces),
  };
}

export async function findNearbyPlaces(
  { pool, logger, fallbackProvider }: PlaceDependencies,
  request: NearbyRequest,
): Promise<PlacesResponse> {
  const { radius, categories, language } = request;
  const calls = new ProviderCalls(logger);
  const bundledPlaces = findBundledPlacesInCircle(request, radius);
  const catalogArea = await calls.queryCatalog(pool, (client) => queryArea(client, request, bundledPlaces));
  const area = catalogArea ?? { places: bundledPlaces, isSparse: true };
  const fallbackPlaces =
    fallbackProvider && area.isSparse
      ? await calls.callFallback(() => fallbackProvider.findNearby(request))
      : null;

  const mergedPlaces = mergeDuplicates([...area.places, ...(fallbackPlaces ?? [])]);
  // Merging can move a bundled sight out of the circle, and change the category of a catalog sight.
  const candidates = filterByRadius(mergedPlaces, request, radius).filter(
    ({ category }) => categories?.includes(category) ?? true,
  );
  const places = selectNearbySights(candidates, request).map((record) => localizePlace(record, language));
  return buildPlacesResponse(places, calls.isPartial);
}
