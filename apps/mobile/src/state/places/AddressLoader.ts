import type { UseQueryOptions } from '@tanstack/react-query';
import type { Language, Place } from '@tour-guide/contracts';
import { delay } from 'es-toolkit/promise/delay';
import { Mutex } from 'es-toolkit/promise/mutex';
import type { AddressService } from '../../services/AddressService';

const MIN_REQUEST_INTERVAL_MS = 1_000;

/** Looks up the addresses that sights lack, at no more than one request a second. */
export class AddressLoader {
  private readonly rateLimitMutex = new Mutex();

  constructor(private readonly addressService: AddressService) {}

  getQueryOptions({ lat, lng }: Place, language: Language): UseQueryOptions<string | null> {
    const request = { lat, lng, language };
    return {
      queryKey: ['address', request],
      staleTime: Infinity,
      queryFn: async ({ signal }) => {
        await this.rateLimitMutex.acquire();
        if (signal.aborted) {
          this.rateLimitMutex.release();
          return null;
        }
        void delay(MIN_REQUEST_INTERVAL_MS).then(() => this.rateLimitMutex.release());

        const address = await this.addressService.reverse(request, signal);
        return address?.displayName ?? null;
      },
    };
  }
}
