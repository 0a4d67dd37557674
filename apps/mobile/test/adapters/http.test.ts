import { getSamplePlace } from '../../dev/fakes/samplePlaces';
import { createHttpServices } from '../../src/adapters/http/createHttpServices';

const { addressService, narrationService, placesService } = createHttpServices(
  'https://api.example.invalid/',
);

const PROMPT = { system: 'You are a guide.', user: 'The Pantheon' };
const NEARBY_REQUEST = { lat: 41.899, lng: 12.477, radius: 1_500, limit: 40, language: 'en' };
const PLACES_RESPONSE = { places: [getSamplePlace('Pantheon')], isPartial: false };
const DETAILS_RESPONSE = { facts: [], sources: [], photo: null, outline: null, isPartial: true };

function mockResponse(response: Response) {
  globalThis.fetch = jest.fn().mockResolvedValue(response);
}

/** Like Expo's fetch, rejects with a plain `Error` when aborted. */
function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('fetch failed: Canceled')));
  });
}

function mockHangingRequest() {
  globalThis.fetch = jest.fn((_url, { signal }) => rejectOnAbort(signal));
}

function getLastRequest() {
  const [url, { body, ...options }] = jest.mocked(fetch).mock.lastCall;
  return { url, body: JSON.parse(body), ...options };
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['/generate', narrationService.generate, PROMPT, { text: 'Look up.' }],
  ['/places/nearby', placesService.nearby, NEARBY_REQUEST, PLACES_RESPONSE],
  ['/places/search', placesService.search, { query: '清水寺 & "?', language: 'ja' }, PLACES_RESPONSE],
  ['/places/details', placesService.getDetails, { id: 'osm:n1', language: 'en' }, DETAILS_RESPONSE],
])('%s', (path, sendRequest, body, expectedResponse) => {
  test('posts the request without cookies', async () => {
    mockResponse(Response.json(expectedResponse));

    await sendRequest(body);

    const url = `https://api.example.invalid${path}`;
    expect(getLastRequest()).toMatchObject({ url, method: 'POST', credentials: 'omit', body });
  });

  test('resolves to the response', async () => {
    mockResponse(Response.json(expectedResponse));

    expect(await sendRequest(body)).toEqual(expectedResponse);
  });
});

test.each([{ displayName: 'Piazza Navona, Rome, Italy', city: 'Rome', country: 'Italy' }, null])(
  'resolves a reverse lookup to %j',
  async (address) => {
    mockResponse(Response.json({ address }));

    expect(await addressService.reverse({ lat: 41.9, lng: 12.47, language: 'en' })).toEqual(address);
  },
);

test.each([
  [true, 'prefetch'],
  [false, undefined],
])('maps isPrefetch %s to the Purpose header %s', async (isPrefetch, expectedPurpose) => {
  mockResponse(Response.json({ text: 'Look up.' }));

  await narrationService.generate(PROMPT, { isPrefetch });

  expect(getLastRequest().headers.Purpose).toBe(expectedPurpose);
});

describe('getPhoto', () => {
  test('encodes the image', async () => {
    mockResponse(
      new Response(Uint8Array.of(0xff, 0xd8, 0xff), { headers: { 'Content-Type': 'image/jpeg' } }),
    );

    expect(await placesService.getPhoto('osm:n1')).toEqual({ mediaType: 'image/jpeg', base64: '/9j/' });
  });

  test.each([
    ['text/html', 100],
    ['image/jpeg', 1_000_001],
  ])('rejects %s of %d bytes', async (mediaType, byteCount) => {
    mockResponse(new Response(new Uint8Array(byteCount), { headers: { 'Content-Type': mediaType } }));

    await expect(placesService.getPhoto('osm:n1')).rejects.toMatchObject({ failure: 'failed' });
  });
});

describe('failures', () => {
  test.each([
    [400, 'failed'],
    [422, 'content-blocked'],
    [429, 'busy'],
    [502, 'failed'],
    [503, 'unavailable'],
  ])('maps status %d to %s', async (status, failure) => {
    mockResponse(new Response('', { status }));

    await expect(narrationService.generate(PROMPT)).rejects.toMatchObject({ failure, retryAfterMs: null });
  });

  test('reads Retry-After', async () => {
    mockResponse(new Response('', { status: 429, headers: { 'Retry-After': '12' } }));

    await expect(narrationService.generate(PROMPT)).rejects.toMatchObject({ retryAfterMs: 12_000 });
  });

  test.each(['<html>Log in to the Wi-Fi</html>', '{"places":[{}]}', ''])(
    'rejects the body %j',
    async (body) => {
      mockResponse(new Response(body));

      await expect(placesService.nearby(NEARBY_REQUEST)).rejects.toMatchObject({ failure: 'failed' });
    },
  );

  test('reports a refused connection as unreachable', async () => {
    globalThis.fetch = jest.fn().mockRejectedValue(new Error('fetch failed: Connection refused'));

    await expect(placesService.nearby(NEARBY_REQUEST)).rejects.toMatchObject({ failure: 'unreachable' });
  });

  test('times out a place request after 8 s', async () => {
    mockHangingRequest();
    const result = placesService.nearby(NEARBY_REQUEST);

    jest.advanceTimersByTime(8_000);

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });

  test('times out a response whose body stalls', async () => {
    globalThis.fetch = jest.fn(async (_url, { signal }) => ({ ok: true, text: () => rejectOnAbort(signal) }));
    const result = placesService.nearby(NEARBY_REQUEST);

    await jest.advanceTimersByTimeAsync(7_999);
    jest.advanceTimersByTime(1);

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });

  test("waits for a generation until the caller aborts, and rejects with the caller's reason", async () => {
    mockHangingRequest();
    const controller = new AbortController();
    const result = narrationService.generate(PROMPT, { signal: controller.signal });

    await jest.advanceTimersByTimeAsync(30_000);
    controller.abort(new Error('Deadline exceeded'));

    await expect(result).rejects.toThrow('Deadline exceeded');
  });
});
