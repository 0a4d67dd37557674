import { QueryClient } from '@tanstack/react-query';
import { createFakePlacesService } from '../../../dev/fakes/createFakePlacesService';
import { getSearchQueryOptions } from '../../../src/state/places/getSearchQueryOptions';

function createSearch(behavior = {}) {
  const placesService = createFakePlacesService(behavior);
  const queryClient = new QueryClient();
  return {
    placesService,
    searchPlaces: (request) =>
      queryClient.query(getSearchQueryOptions(placesService, { language: 'en', ...request }, [])),
  };
}

beforeEach(() => void jest.useFakeTimers());

test('sends only the coordinates of locationBias, rounded to 1 decimal', async () => {
  const { placesService, searchPlaces } = createSearch();

  await searchPlaces({
    query: 'Trevi',
    locationBias: { lat: 41.8991, lng: 12.4768, latDelta: 0.027, lngDelta: 0.036 },
  });

  expect(placesService.requests.search).toEqual([
    { query: 'Trevi', language: 'en', locationBias: { lat: 41.9, lng: 12.5 } },
  ]);
});

test.each([
  { isPartial: false, expectedRequestCount: 1 },
  { isPartial: true, expectedRequestCount: 2 },
])(
  'makes $expectedRequestCount requests for a repeated query when isPartial is $isPartial',
  async ({ isPartial, expectedRequestCount }) => {
    const { placesService, searchPlaces } = createSearch();
    placesService.setPartial(isPartial);

    await searchPlaces({ query: 'Trevi' });
    await searchPlaces({ query: 'Trevi' });

    expect(placesService.requests.search).toHaveLength(expectedRequestCount);
  },
);

test.each(['unreachable', 'timeout', 'busy', 'failed'])(
  'returns bundled places as a partial result after failure "%s"',
  async (failure) => {
    const { searchPlaces } = createSearch({ failure });

    const { places, isPartial } = await searchPlaces({ query: 'Eiffel', language: 'de' });

    expect(places[0].name).toBe('Eiffelturm');
    expect(isPartial).toBe(true);
  },
);

test('rejects when the backend fails and no bundled place matches', async () => {
  const { searchPlaces } = createSearch({ failure: 'unreachable' });

  await expect(searchPlaces({ query: 'Xyzq' })).rejects.toMatchObject({ failure: 'unreachable' });
});
