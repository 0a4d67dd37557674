import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { findBundledPlacesNearby } from '@tour-guide/bundled-sights';
import { sortByDistance } from '@tour-guide/geo';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline, useSettings } from '../../contexts/stateHooks';
import { type Area, createNearbyRequest, selectSightsInArea } from '../../domain/area';
import { createSight, type Sight } from '../../domain/sight';
import type { SavedArea } from '../../state/places/NearbyCache';
import { useAppActivation } from '../common/useAppActivation';
import { useSavedSights } from '../common/useSavedSights';

type NearbyStatus = 'idle' | 'offline' | 'loading' | 'failed' | 'partial' | 'empty' | 'loaded';

export interface NearbySights {
  /** Nearest to the area's center first. */
  sights: Sight[];
  status: NearbyStatus;
  /** Fetches an area again, however recently it was cached. */
  refreshArea: (area: Area) => void;
}

export function useNearbySights(area: Area | null): NearbySights {
  const { nearbyCache, queryClient } = useRuntime();
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const savedSights = useSavedSights();

  // An unfocused map sends no request, which would refill the cache during "Delete all data".
  const canFetch = useIsFocused() && isOnline;
  const queryOptions = area && nearbyCache.getQueryOptions(createNearbyRequest(area, language));
  const { data, isError, isFetching } = useQuery<SavedArea>(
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

  const sights = useMemo(() => {
    if (!area) return [];
    if (!isOnline) return sortByDistance(savedSights.inAnyLanguage, area.center);

    const knownSights = data ? [...data.sights, ...savedSights.inCurrentLanguage] : savedSights.inAnyLanguage;
    const bundledPlaces = isError ? findBundledPlacesNearby(createNearbyRequest(area, language)) : [];
    return selectSightsInArea([...knownSights, ...bundledPlaces.map(createSight)], area);
  }, [area, isOnline, savedSights, data, isError, language]);

  function getStatus(): NearbyStatus {
    if (!isOnline) return 'offline';
    if (!area) return 'idle';
    if (isFetching) return 'loading';
    if (isError) return 'failed';
    if (data?.isPartial) return 'partial';
    return sights.length === 0 ? 'empty' : 'loaded';
  }

  function refreshArea(refreshedArea: Area): void {
    const { queryKey } = nearbyCache.getQueryOptions(createNearbyRequest(refreshedArea, language));
    void queryClient.invalidateQueries({ queryKey });
  }

  return { sights, status: getStatus(), refreshArea };
}
