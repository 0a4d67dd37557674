import { QueryClient } from '@tanstack/react-query';
import { createFakeAddressService } from '../../../dev/fakes/createFakeAddressService';
import { createSampleSight } from '../../../dev/fixtures/sights';
import { AddressLoader } from '../../../src/state/places/AddressLoader';

function createLoader(behavior = {}) {
  const addressService = createFakeAddressService(behavior);
  const addressLoader = new AddressLoader(addressService);
  const queryClient = new QueryClient();
  return {
    addressService,
    loadAddress: (lat: number, lng: number) =>
      queryClient.query(addressLoader.getQueryOptions(createSampleSight({ lat, lng }), 'fr')),
  };
}

beforeEach(() => void jest.useFakeTimers());

test('resolves to the display name', async () => {
  const { loadAddress } = createLoader();

  expect(await loadAddress(48.8583, 2.2945)).toBe('Tour Eiffel, Avenue Anatole France, Paris, France');
});

test('resolves to null where there is no address, and does not ask again', async () => {
  const { addressService, loadAddress } = createLoader();

  expect([await loadAddress(0, 0), await loadAddress(0, 0)]).toEqual([null, null]);
  expect(addressService.requests).toEqual([{ lat: 0, lng: 0, language: 'fr' }]);
});

test.each([{}, { failure: 'failed' }, { delayMs: 5_000 }])(
  'sends one request a second when the backend has %j',
  async (behavior) => {
    const { addressService, loadAddress } = createLoader(behavior);
    void Promise.allSettled([loadAddress(1, 1), loadAddress(2, 2), loadAddress(3, 3)]);

    const requestCounts = [];
    for (const durationMs of [999, 1, 999, 1]) {
      await jest.advanceTimersByTimeAsync(durationMs);
      requestCounts.push(addressService.requests.length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3]);
  },
);
