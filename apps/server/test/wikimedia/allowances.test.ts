import { noop, range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { loadConfig } from '../../src/config';
import { createCommandClient } from '../../src/wikimedia/createCommandClient';
import { runAsRequester } from '../../src/wikimedia/Requester';
import { createWikimediaClient } from '../../src/wikimedia/WikimediaClient';

const CONFIG = loadConfig({}).wikimedia;
const MAX_PAUSE_MS = 300_000;
const RESPONSE_DELAY_MS = 100;

const fetchMock = vi.fn();

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', fetchMock);
  fetchMock.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(new Response()), RESPONSE_DELAY_MS)),
  );
});

afterEach(() => {
  fetchMock.mockReset();
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

function createRequest(path = '', quota = 'api') {
  return { url: new URL(path, 'http://127.0.0.1'), quota, maxBytes: 100 };
}

function getSentPaths() {
  return fetchMock.mock.calls.map(([url]) => url.pathname);
}

function createTestClient() {
  const client = createWikimediaClient(CONFIG);

  function startRequests(requestCount, purpose, clientKey = 'first', quota = 'api') {
    const request = createRequest(`/${clientKey}/${purpose}`, quota);
    return runAsRequester({ clientKey, purpose }, () =>
      Promise.allSettled(range(requestCount).map(() => client.downloadResource(request))),
    );
  }

  /** Sends more requests than any allowance, and returns how many were admitted. */
  async function exhaustAllowance(purpose, clientKey, quota) {
    const results = startRequests(250, purpose, clientKey, quota);
    await vi.runAllTimersAsync();
    return (await results).filter(({ status }) => status === 'fulfilled').length;
  }

  return { startRequests, exhaustAllowance };
}

describe('the quota', () => {
  test.each([
    ['details', 160],
    ['places', 60],
    ['thumbnail', 48],
  ])('gives the %s requests of one client %i a minute', async (purpose, expectedCount) => {
    expect(await createTestClient().exhaustAllowance(purpose)).toBe(expectedCount);
  });

  test.each([
    ['details', 200],
    ['places', 150],
    ['thumbnail', 80],
  ])('gives the %s requests of all clients %i a minute', async (purpose, expectedCount) => {
    const { exhaustAllowance } = createTestClient();

    for (const index of range(20)) await exhaustAllowance(purpose, `client-${index}`);

    expect(fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  test("leaves the rest of a client's allowance to its details after its thumbnails", async () => {
    const { exhaustAllowance } = createTestClient();
    await exhaustAllowance('thumbnail');

    expect(await exhaustAllowance('details')).toBe(112);
  });

  test('lets a client move the map after it has downloaded a walk', async () => {
    const { startRequests, exhaustAllowance } = createTestClient();
    void startRequests(60, 'details');

    expect(await exhaustAllowance('places')).toBe(36);
  });

  test('counts image downloads apart from API requests', async () => {
    const { exhaustAllowance } = createTestClient();
    await exhaustAllowance('photo', 'first', 'images');

    expect(await exhaustAllowance('details')).toBe(160);
  });

  test.each([
    [59_999, 158],
    [60_000, 160],
  ])('%i ms after two requests have ended, admits %i more', async (elapsedMs, expectedCount) => {
    const { startRequests, exhaustAllowance } = createTestClient();
    void startRequests(2, 'details');

    await vi.advanceTimersByTimeAsync(RESPONSE_DELAY_MS + elapsedMs);

    expect(await exhaustAllowance('details')).toBe(expectedCount);
  });
});

describe('the connections', () => {
  test.each([
    [['thumbnail'], 1],
    [['places'], 2],
    [['thumbnail', 'photo', 'places'], 2],
    [['details'], 3],
    [['command'], 3],
  ])('give %j at most %i at a time', (purposes, expectedCount) => {
    const { startRequests } = createTestClient();

    for (const purpose of purposes) void startRequests(10, purpose);

    expect(fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  test('go to queued details before queued places', async () => {
    const { startRequests } = createTestClient();
    void startRequests(10, 'places');
    void startRequests(3, 'details');

    await vi.runAllTimersAsync();

    expect(getSentPaths().lastIndexOf('/first/details')).toBe(4);
  });

  test("go to a new client before another client's backlog", async () => {
    const { startRequests } = createTestClient();
    void startRequests(30, 'places', 'first');
    void startRequests(1, 'places', 'second');

    await vi.runAllTimersAsync();

    expect(getSentPaths().indexOf('/second/places')).toBe(2);
  });
});

describe("an operator's command", () => {
  const createRateLimitResponse = async () =>
    new Response(null, { status: 429, headers: { 'retry-after': '60' } });

  test.each([
    [59_999, 200],
    [61_000, 250],
  ])('has sent, after %i ms, %i of its 250 requests', async (elapsedMs, expectedCount) => {
    fetchMock.mockImplementation(async () => new Response());
    const client = createCommandClient(CONFIG, MAX_PAUSE_MS);
    range(250).forEach(() => client.downloadResource(createRequest()).catch(noop));

    await vi.advanceTimersByTimeAsync(elapsedMs);

    expect(fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  test('repeats a request after Retry-After', async () => {
    fetchMock.mockImplementationOnce(createRateLimitResponse);
    const results = Promise.allSettled([
      createCommandClient(CONFIG, MAX_PAUSE_MS).downloadResource(createRequest()),
    ]);

    await vi.runAllTimersAsync();

    expect(await results).toMatchObject([{ status: 'fulfilled' }]);
  });

  test('rejects a request that Wikimedia keeps refusing', async () => {
    fetchMock.mockImplementation(createRateLimitResponse);
    const results = Promise.allSettled([
      createCommandClient(CONFIG, MAX_PAUSE_MS).downloadResource(createRequest()),
    ]);

    await vi.runAllTimersAsync();

    expect(await results).toMatchObject([{ reason: { code: 'RATE_LIMITED' } }]);
  });
});
