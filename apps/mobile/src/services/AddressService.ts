import type { Address, ReverseRequest } from '@tour-guide/contracts';

export interface AddressService {
  reverse: (request: ReverseRequest, signal?: AbortSignal) => Promise<Address | null>;
}
