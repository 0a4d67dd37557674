import type { ReverseRequest } from '@tour-guide/contracts';
import { filterByRadius, sortByDistance } from '@tour-guide/geo';
import type { AddressService } from '../../src/services/AddressService';
import { PLACES_TIMEOUT_MS } from '../../src/services/PlacesService';
import records from './addresses.json';
import { createFakeEndpoint, type FakeEndpoint, type FakeEndpointOptions } from './createFakeEndpoint';

const MATCH_RADIUS_METERS = 100;

export interface FakeAddressService extends AddressService, Pick<FakeEndpoint, 'setBehavior'> {
  requests: ReverseRequest[];
}

export function createFakeAddressService(options: FakeEndpointOptions = {}): FakeAddressService {
  const { setBehavior, waitForResponse } = createFakeEndpoint(options);
  const requests: ReverseRequest[] = [];

  return {
    requests,
    setBehavior,
    async reverse(request, signal) {
      requests.push(request);
      await waitForResponse(signal, PLACES_TIMEOUT_MS);
      const matches = sortByDistance(filterByRadius(records, request, MATCH_RADIUS_METERS), request);
      return matches.at(0)?.address ?? null;
    },
  };
}
