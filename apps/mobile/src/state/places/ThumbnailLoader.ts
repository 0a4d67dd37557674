import type { UseQueryOptions } from '@tanstack/react-query';
import { Semaphore } from 'es-toolkit/promise/semaphore';
import { runWithLock } from '../../domain/runWithLock';
import type { EncodedImage, PlacesService } from '../../services/PlacesService';

/** A phone opens about four connections to one host, and sights and stories need the others. */
const MAX_CONCURRENT_REQUEST_COUNT = 2;

/** Fetches the small photos of the map's cards, and keeps them in memory only. */
export class ThumbnailLoader {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_REQUEST_COUNT);

  constructor(private readonly placesService: PlacesService) {}

  getQueryOptions(sightId: string): UseQueryOptions<EncodedImage> {
    return {
      queryKey: ['thumbnail', sightId],
      staleTime: Infinity,
      queryFn: ({ signal }) =>
        runWithLock(this.semaphore, () => {
          signal.throwIfAborted();
          return this.placesService.getThumbnail(sightId, signal);
        }),
    };
  }
}
