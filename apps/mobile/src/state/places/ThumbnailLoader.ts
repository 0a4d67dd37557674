import type { UseQueryOptions } from '@tanstack/react-query';
import { Semaphore } from 'es-toolkit/promise/semaphore';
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
      queryFn: async ({ signal }) => {
        await this.semaphore.acquire();
        try {
          signal.throwIfAborted();
          return await this.placesService.getThumbnail(sightId, signal);
        } finally {
          this.semaphore.release();
        }
      },
    };
  }
}
