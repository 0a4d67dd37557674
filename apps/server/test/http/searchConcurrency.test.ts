import { noop, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { searchPlaces } from '../../src/features/places/search/searchPlaces';
import { limitConcurrency } from '../../src/http/limitConcurrency';
import { createTestApp } from '../support/createTestApp';
import { REQUEST_BODIES } from '../support/requestBodies';
import { useTestDatabase } from '../support/useTestDatabase';

vi.mock('../../src/features/places/search/searchPlaces');

const database = await useTestDatabase();

/** One client sends 34 searches that never end. Resolves once the first of them is answered. */
async function createAppWithSearchBacklog() {
  vi.mocked(searchPlaces).mockClear().mockReturnValue(new Promise(noop));
  const { app } = await createTestApp({ databaseUrl: database.url });
  const postFrom = (remoteAddress, url) =>
    app.inject({ method: 'POST', url, payload: REQUEST_BODIES[url], remoteAddress });
  const firstResponse = await Promise.race(range(34).map(() => postFrom('192.0.2.1', '/places/search')));
  return { postFrom, firstResponse };
}

test("runs 3 of a client's searches at a time", async () => {
  await createAppWithSearchBacklog();

  expect(searchPlaces).toHaveBeenCalledTimes(3);
});

test('refuses a search when 30 of the same client are waiting', async () => {
  const { firstResponse } = await createAppWithSearchBacklog();

  expect(firstResponse).toMatchObject({ statusCode: 429, headers: { 'retry-after': '1' } });
});

test("does not delay another client's search", async () => {
  const { postFrom } = await createAppWithSearchBacklog();
  vi.mocked(searchPlaces).mockResolvedValue({ places: [], isPartial: false });

  expect((await postFrom('192.0.2.2', '/places/search')).statusCode).toBe(200);
});

test('answers 120 concurrent details requests of the same client', async () => {
  const { postFrom } = await createAppWithSearchBacklog();

  const responses = await Promise.all(range(120).map(() => postFrom('192.0.2.1', '/places/details')));

  expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(120);
});

test('skips a queued request whose client has disconnected', async () => {
  const handleRequest = vi.fn(async () => null);
  const handleWithLimit = limitConcurrency(handleRequest);
  const replies = range(5).map(() => ({ raw: { destroyed: false } }));
  const results = replies.map((reply, index) => handleWithLimit({ ip: '192.0.2.1', body: index }, reply));

  replies[3].raw.destroyed = true;
  await Promise.allSettled(results);

  expect(handleRequest.mock.calls.flat()).toEqual([0, 1, 2, 4]);
});
