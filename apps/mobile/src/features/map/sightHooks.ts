import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { PhotoCredit, PlaceDetails } from '@tour-guide/contracts';
import { useEffect, useMemo } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline, useSettings, useTours } from '../../contexts/stateHooks';
import type { Sight } from '../../domain/sight';

function useSightDetails(sightId: string): PlaceDetails | undefined {
  const { detailsLoader } = useRuntime();
  const { language, narrationLength } = useSettings();
  const isOnline = useIsOnline();
  const detailsQuery = detailsLoader.getDetailsQuery(sightId, language, narrationLength);
  return useQuery({ ...detailsQuery, enabled: isOnline }).data;
}

/** Takes the names from the sight's details, since it may have been selected or saved in another language. */
export function useLocalizedSight(sight: Sight): Sight {
  const { name, localName } = useSightDetails(sight.id)?.place ?? sight;
  return useMemo(() => ({ ...sight, name, localName }), [sight, name, localName]);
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

/** Prefers the photo that a tour saved, which also shows offline. */
export function useSightPhoto(sightId: string): { uri: string; credit: PhotoCredit } | null {
  const { detailsLoader, photoFileService } = useRuntime();
  const isOnline = useIsOnline();
  const tour = useTours().find(({ sight, photoFileName }) => sight.id === sightId && photoFileName !== null);
  const details = useSightDetails(sightId);
  const { data: image } = useQuery({
    ...detailsLoader.getPhotoQuery(sightId),
    enabled: isOnline && !tour && Boolean(details?.photo),
  });

  if (tour?.photoFileName && tour.photoCredit) {
    return { uri: photoFileService.getPhotoUri(tour.photoFileName), credit: tour.photoCredit };
  }
  if (!details?.photo || !image) return null;
  return { uri: `data:${image.mediaType};base64,${image.base64}`, credit: details.photo };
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
