import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { loadConfig } from '../../src/config';
import { createCachedLoader } from '../../src/wikimedia/createCachedLoader';
import { createWikimediaClient } from '../../src/wikimedia/WikimediaClient';
import { createTestWikimedia } from '../support/wikimedia/createTestWikimedia';

const TOWER = { language: 'en', title: 'Tower', extract: 'A tower.' };

afterEach(() => {
  vi.useRealTimers();
});

test("sends the operator's contact in the User-Agent", async () => {
  const { wikimedia, server } = await createTestWikimedia();

  await wikimedia.wikipedia.findArticle(TOWER);

  expect(server.requests[0].headers['user-agent']).toBe('AiTourGuide/1.0 (operator@example.org)');
});

test('merges identical concurrent requests', async () => {
  const { wikimedia, server } = await createTestWikimedia({ pages: [TOWER] });

  await Promise.all(range(20).map(() => wikimedia.wikipedia.findArticle(TOWER)));

  expect(server.requests).toHaveLength(1);
});

test('caches that a page is missing', async () => {
  const { wikimedia, server } = await createTestWikimedia();

  await wikimedia.wikipedia.findArticle(TOWER);
  await wikimedia.wikipedia.findArticle(TOWER);

  expect(server.requests).toHaveLength(1);
});

test('requests only the entities that are not cached', async () => {
  const { wikimedia, server } = await createTestWikimedia();

  await wikimedia.wikidata.findEntities(['Q1', 'Q2']);
  await wikimedia.wikidata.findEntities(['Q4', 'Q2', 'Q3', 'Q3']);

  expect(server.requests.map(({ parameters }) => parameters.ids)).toEqual(['Q1|Q2', 'Q3|Q4']);
});

test('evicts the least recently used value when the cache is full', async () => {
  const loadValue = createCachedLoader<string>(25_000);
  for (const key of ['first', 'second', 'third']) await loadValue(key, async () => 'x'.repeat(10_000));

  expect(await loadValue('third', async () => 'reloaded')).toHaveLength(10_000);
  expect(await loadValue('first', async () => 'reloaded')).toBe('reloaded');
});

test.each([
  ['rate-limit', 'RATE_LIMITED'],
  ['server-error', 'REQUEST_FAILED'],
  ['api-error', 'API_ERROR'],
  ['html', 'INVALID_RESPONSE'],
  ['oversized', 'RESPONSE_TOO_LARGE'],
  [{ body: {} }, 'API_ERROR'],
  [{ body: { batchcomplete: true, warnings: { query: { warnings: 'Unknown module' } } } }, 'API_ERROR'],
  [{ body: { query: { pages: [{ title: 5 }] } } }, 'INVALID_RESPONSE'],
  [{ status: 302, headers: { location: '/de/api.php' }, body: '' }, 'REQUEST_FAILED'],
] as const)('rejects the response %j with %s', async (response, expectedCode) => {
  const { wikimedia, server } = await createTestWikimedia();
  server.setInterceptor(() => response);

  await expect(wikimedia.wikipedia.findArticle(TOWER)).rejects.toMatchObject({ code: expectedCode });
  expect(server.requests).toHaveLength(1);
});

test('aborts a request that hangs', async () => {
  const { server } = await createTestWikimedia();
  server.setInterceptor(() => 'hang');
  const client = createWikimediaClient(loadConfig(server.environment).wikimedia, 20);

  const download = client.downloadResource({ url: new URL(server.origin), quota: 'api', maxBytes: 100 });

  await expect(download).rejects.toMatchObject({ code: 'REQUEST_FAILED', cause: { name: 'TimeoutError' } });
});

test('does not cache a failure', async () => {
  const { wikimedia, server } = await createTestWikimedia({ pages: [TOWER] });
  server.setInterceptor(() => 'api-error');
  await Promise.allSettled([wikimedia.wikipedia.findArticle(TOWER)]);
  server.setInterceptor(null);

  expect(await wikimedia.wikipedia.findArticle(TOWER)).toMatchObject({ extract: 'A tower.' });
});

test.each([
  [{ 'retry-after': '30' }, 30_000],
  [{ 'retry-after': 'Fri, 01 Jan 2027 00:02:00 GMT' }, 120_000],
  [{}, 5_000],
])('after a 429 with headers %j, sends no request for %i ms', async (headers, expectedPauseMs) => {
  const { wikimedia, server } = await createTestWikimedia();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-01T00:00:00Z') });
  server.setInterceptor(() => ({ status: 429, headers, body: '' }));

  await Promise.allSettled([wikimedia.wikidata.findEntity('Q1')]);
  vi.advanceTimersByTime(expectedPauseMs - 1);
  await Promise.allSettled([wikimedia.wikidata.findEntity('Q2')]);
  vi.advanceTimersByTime(1);
  await Promise.allSettled([wikimedia.wikidata.findEntity('Q3')]);

  expect(server.requests.map(({ parameters }) => parameters.ids)).toEqual(['Q1', 'Q3']);
});

test('sends a title with URL syntax as one parameter', async () => {
  const page = { language: 'en', title: 'Why? A & B=100%', extract: 'A sculpture.' };
  const { wikimedia } = await createTestWikimedia({ pages: [page] });

  expect(await wikimedia.wikipedia.findArticle(page)).toMatchObject({
    extract: 'A sculpture.',
    url: 'https://en.wikipedia.org/wiki/Why%3F_A_&_B=100%25',
  });
});

test.each([
  { language: 'en/../wikidata', title: 'Tower' },
  { language: 'en', title: 'Tower|Bridge' },
  { language: 'en', title: 'Cathedral#Crypt' },
])('makes no request for the reference %j', async (reference) => {
  const { wikimedia, server } = await createTestWikimedia({ pages: [TOWER] });

  expect(await wikimedia.wikipedia.findArticle(reference)).toBeNull();
  expect(server.requests).toEqual([]);
});

test('reads an entity whose empty maps are arrays', async () => {
  const { wikimedia, server } = await createTestWikimedia();
  server.setInterceptor(() => ({
    body: { entities: { Q1: { id: 'Q1', labels: [], claims: [], sitelinks: [] } } },
  }));

  expect(await wikimedia.wikidata.findEntity('Q1')).toEqual({
    id: 'Q1',
    labels: {},
    descriptions: {},
    claims: {},
    articleTitles: {},
  });
});
