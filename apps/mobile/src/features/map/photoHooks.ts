import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { PhotoCredit, PlaceDetails } from '@tour-guide/contracts';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import type { Sight } from '../../domain/sight';
import type { EncodedImage } from '../../services/PlacesService';
import { ServiceError } from '../../services/ServiceError';

interface Photo {
  /** Undefined while the photo loads. */
  uri: string | undefined;
  credit: PhotoCredit;
}

function buildDataUri({ mediaType, base64 }: EncodedImage): string {
  return `data:${mediaType};base64,${base64}`;
}

function isPhotoMissing(error: Error | null): boolean {
  return error instanceof ServiceError && error.failure === 'failed';
}

/** The photo that a tour saved also shows offline, and needs no request. */
function useStoredPhoto(sightId: string): Photo | null {
  const { photoFileService, tourStore } = useRuntime();
  const tour = useStore(tourStore.store, ({ tours }) =>
    tours.find(({ sight, photoFileName }) => sight.id === sightId && photoFileName !== null),
  );
  if (!tour?.photoFileName || !tour.photoCredit) return null;
  return { uri: photoFileService.getPhotoUri(tour.photoFileName), credit: tour.photoCredit };
}

/** Returns a photo as soon as the details credit one, so that the sheet grows only once. */
export function useSightPhoto(sightId: string, details: PlaceDetails | undefined): Photo | null {
  const { detailsLoader, thumbnailLoader } = useRuntime();
  const isOnline = useIsOnline();
  const storedPhoto = useStoredPhoto(sightId);
  const { data: thumbnail } = useQuery({ ...thumbnailLoader.getQueryOptions(sightId), enabled: false });
  const { data: image = thumbnail, isFetching } = useQuery({
    ...detailsLoader.getPhotoQuery(sightId),
    enabled: isOnline && !storedPhoto && Boolean(details?.photo),
  });

  if (storedPhoto) return storedPhoto;
  const isUnavailable = !image && !isFetching;
  if (!details?.photo || isUnavailable) return null;
  return { uri: image && buildDataUri(image), credit: details.photo };
}

export function useThumbnailUri({ id, hasSource = true }: Sight, isInView: boolean): string | undefined {
  const { thumbnailLoader } = useRuntime();
  const isOnline = useIsOnline();
  const canFetch = useIsFocused() && isInView && isOnline;
  const storedPhoto = useStoredPhoto(id);
  const { data: image } = useQuery({
    ...thumbnailLoader.getQueryOptions(id),
    // A return to the map asks again only after a temporary failure.
    enabled: ({ state }) => canFetch && hasSource && !storedPhoto && !isPhotoMissing(state.error),
  });
  return storedPhoto?.uri ?? (image && buildDataUri(image));
}
