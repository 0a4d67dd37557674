import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { applySurveyedPosition } from '@tour-guide/bundled-sights';
import type { PlaceDetails } from '@tour-guide/contracts';
import type { CurrentVisitorInformation } from '@tour-guide/narration';
import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useIsOnline, useSettings } from '../../../contexts/stateHooks';
import type { Sight } from '../../../domain/sight';
import { areHoursExpired, getCurrentVisitorInformation } from '../../../domain/visitorInformation';
import { useAppActivation } from '../../common/useAppActivation';

const CLOCK_INTERVAL_MS = 30_000;

export function useSightDetails(sightId: string): UseQueryResult<PlaceDetails> {
  const { detailsLoader } = useRuntime();
  const { language, narrationLength } = useSettings();
  const isOnline = useIsOnline();
  const detailsQuery = detailsLoader.getDetailsQuery(sightId, language, narrationLength);
  return useQuery({ ...detailsQuery, enabled: isOnline });
}

/** Follows the clock, because a sheet can stay open past closing time, or overnight. */
export function useVisitorInformation(query: UseQueryResult<PlaceDetails>): CurrentVisitorInformation | null {
  const { data: details, dataUpdatedAt, isEnabled, refetch } = query;
  const [clockTimeMs, setClockTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setClockTimeMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useAppActivation(() => {
    setClockTimeMs(Date.now());
    if (isEnabled && details && areHoursExpired(details, dataUpdatedAt, Date.now())) void refetch();
  });

  if (!details) return null;
  return getCurrentVisitorInformation(details, dataUpdatedAt, Math.max(clockTimeMs, dataUpdatedAt));
}

/** The sight may have been selected or saved in another language, or with its bundled position. */
export function useLocalizedSight(sight: Sight, details: PlaceDetails | undefined): Sight {
  const { name, localName } = details?.place ?? sight;
  const { lat, lng } = applySurveyedPosition(sight, details?.place);
  return useMemo(() => ({ ...sight, name, localName, lat, lng }), [sight, name, localName, lat, lng]);
}

export function useSightWithAddress(sight: Sight): Sight {
  const { addressLoader } = useRuntime();
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const { data: address } = useQuery({
    ...addressLoader.getQueryOptions(sight, language),
    enabled: isOnline && sight.address === null,
  });
  return useMemo(() => ({ ...sight, address: sight.address ?? address ?? null }), [sight, address]);
}

/** Prefetches the sight's tour for as long as the calling component is visible. */
export function useTourPrefetch(sight: Sight): void {
  const { tourPrefetcher } = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) tourPrefetcher.schedulePrefetch(sight);
  }, [tourPrefetcher, isFocused, sight]);

  // Separate from the effect above, so that the arrival of the sight's address cancels nothing.
  useEffect(() => () => tourPrefetcher.cancelPrefetch(), [tourPrefetcher, isFocused]);
}
