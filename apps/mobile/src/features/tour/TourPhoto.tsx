import { type ReactElement, useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import type { Tour } from '../../domain/tour';
import { downloadPhoto } from '../../state/generation/downloadPhoto';
import { SightPhoto } from '../common/SightPhoto';

/** Shows the saved photo, and fetches one that failed earlier. */
export function TourPhoto({ tour }: { tour: Tour }): ReactElement | null {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { id, sight, photoCredit, photoFileName } = tour;

  useEffect(() => {
    if (isOnline) void downloadPhoto(id, runtime);
  }, [id, isOnline, runtime]);

  if (photoFileName === null || !photoCredit) return null;
  return (
    <SightPhoto
      uri={runtime.photoFileService.getPhotoUri(photoFileName)}
      sightName={sight.name}
      credit={photoCredit}
    />
  );
}
