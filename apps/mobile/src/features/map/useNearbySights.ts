import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { findBundledPlacesNearby } from '@tour-guide/bundled-sights';
import type { Category } from '@tour-guide/contracts';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline, useSettings } from '../../contexts/stateHooks';
import {
  createArea,
  createNearbyRequest,
  DEFAULT_NEARBY_LIMIT,
  isInArea,
  selectSightsInArea,
} from '../../domain/area';
import { isInRegion } from '../../domain/mapRegion';
import type { MapView } from '../../domain/mapView';
import { createSight, type Sight } from '../../domain/sight';
import type { CachedArea } from '../../state/places/NearbyCache';
import { useAppActivation } from '../common/useAppActivation';
import { useSavedSights } from '../common/useSavedSights';

/** Covers the markers that a pan leaves in view. Clustering every saved sight would delay each query. */
const SURROUNDINGS_RADIUS_METERS = 50_000;

type NearbyStatus = 'idle' | 'offline' | 'loading' | 'failed' | 'partial' | 'empty' | 'loaded';

export interface NearbySights {
  /** The sights of the list and the cards. */
  sights: Sight[];
  /** Without a complete response this also holds the saved sights of other areas, so that no marker disappears. */
  markerSights: Sight[];
  status: NearbyStatus;
  /** True when the response is full, so that a query for one category can find further sights. */
  mayHaveMore: boolean;
  /** Fetches the current area again, however recently it was cached. */
  refreshArea: () => void;
}

export function useNearbySights({ area, region }: MapView, category: Category | null = null): NearbySights {
  const { mapViewStore, nearbyCache, queryClient } = useRuntime();
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const savedSights = useSavedSights();

  // An unfocused map sends no request, which would refill the cache during "Delete all data".
  const canFetch = useIsFocused() && isOnline;
  const queryOptions =
    area &&
    nearbyCache.getQueryOptions({
      ...createNearbyRequest(area, language),
      ...(category && { categories: [category] }),
    });
  const { data, isError, isFetching } = useQuery<CachedArea>(
    queryOptions ? { ...queryOptions, enabled: canFetch } : { queryKey: [], queryFn: skipToken },
  );

  function refreshIfStale(): void {
    if (!queryOptions || !canFetch) return;
    // useQuery above reports a failure.
    queryClient.query(queryOptions).catch(noop);
  }
  const handleAreaChange = useEffectEvent(refreshIfStale);
  useEffect(() => handleAreaChange(), [area]);
  useAppActivation(refreshIfStale);

  const markerSights = useMemo(() => {
    if (!area) return [];
    if (!isOnline) return savedSights;
    if (data && !data.isPartial) return selectSightsInArea(data.sights, area);

    const surroundings = createArea(area.center, SURROUNDINGS_RADIUS_METERS);
    const bundledPlaces = isError ? findBundledPlacesNearby(createNearbyRequest(surroundings, language)) : [];
    return selectSightsInArea([...savedSights, ...bundledPlaces.map(createSight)], surroundings);
  }, [area, isOnline, savedSights, data, isError, language]);

  const sights = useMemo(
    () =>
      markerSights
        .filter((sight) => !category || sight.category === category)
        .filter((sight) => isInRegion(sight, region) || (area && isInArea(sight, area))),
    [markerSights, category, region, area],
  );

  function getStatus(): NearbyStatus {
    if (!isOnline) return 'offline';
    if (!area) return 'idle';
    if (isFetching) return 'loading';
    if (isError) return 'failed';
    if (data?.isPartial) return 'partial';
    return sights.length === 0 ? 'empty' : 'loaded';
  }

  function refreshArea(): void {
    // "Search this area" calls this before its new area has rendered.
    const currentArea = mapViewStore.getView().area;
    if (currentArea) nearbyCache.invalidateArea(createNearbyRequest(currentArea, language));
  }

  const mayHaveMore = isOnline && (data?.sights.length ?? 0) >= DEFAULT_NEARBY_LIMIT;
  return { sights, markerSights, status: getStatus(), mayHaveMore, refreshArea };
}
