import { countBy, range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createModelTestApp } from '../support/createModelTestApp';
import { repeatRequest } from '../support/repeatRequest';
import { useTestDatabase } from '../support/useTestDatabase';
import { waitUntil } from '../support/waitUntil';
import { getStoredCount } from './getStoredCount';

const PREFETCH_HEADERS = { purpose: 'prefetch' };

const database = await useTestDatabase();
const createApp = (environment, behavior) => createModelTestApp(database.url, { environment, behavior });

beforeEach(async () => {
  vi.setSystemTime('2030-05-01T23:00:00Z');
  await database.pool.query('DELETE FROM generation_usage');
});
afterEach(() => vi.useRealTimers());

describe.each([
  ['RATE_LIMIT_GENERATE_PER_MINUTE', 60],
  ['RATE_LIMIT_GENERATE_PER_DAY', 86_400],
  ['MAX_GENERATIONS_PER_DAY', 3_600],
])('%s', (variableName, resetSeconds) => {
  test('refuses requests past the limit', async () => {
    const { postPrompt } = await createApp({ [variableName]: '2' });

    expect(await repeatRequest(3, () => postPrompt())).toEqual([200, 200, 429]);
  });

  test('does not call the model for a refused request', async () => {
    const { postPrompt, modelServer } = await createApp({ [variableName]: '1' });

    await repeatRequest(3, () => postPrompt());

    expect(modelServer.calls).toHaveLength(1);
  });

  test('does not charge a refused request to the daily count', async () => {
    const { postPrompt } = await createApp({ [variableName]: '1' });

    await repeatRequest(3, () => postPrompt());

    expect(await getStoredCount(database.pool)).toBe(1);
  });

  test('gives the time until the limit resets in Retry-After', async () => {
    const { postPrompt } = await createApp({ [variableName]: '1' });
    await postPrompt();

    expect((await postPrompt()).headers['retry-after']).toBe(String(resetSeconds));
  });

  test('admits a request after the limit resets', async () => {
    const { postPrompt } = await createApp({ [variableName]: '1' });
    await repeatRequest(2, () => postPrompt());

    vi.setSystemTime(Date.now() + resetSeconds * 1000);

    expect((await postPrompt()).statusCode).toBe(200);
  });

  test('refuses prefetches once half of the limit is used', async () => {
    const { postPrompt } = await createApp({ [variableName]: '4' });

    expect(await repeatRequest(3, () => postPrompt(PREFETCH_HEADERS))).toEqual([200, 200, 429]);
  });

  test('leaves the other half to ordinary requests, however many prefetches were refused', async () => {
    const { postPrompt } = await createApp({ [variableName]: '4' });
    await repeatRequest(40, () => postPrompt(PREFETCH_HEADERS));

    expect(await repeatRequest(3, () => postPrompt())).toEqual([200, 200, 429]);
  });
});

test("a refusal by the client's minute limit does not use up its day limit", async () => {
  const { postPrompt } = await createApp({
    RATE_LIMIT_GENERATE_PER_MINUTE: '1',
    RATE_LIMIT_GENERATE_PER_DAY: '2',
  });
  await repeatRequest(5, () => postPrompt());

  vi.setSystemTime(Date.now() + 60_000);

  expect((await postPrompt()).statusCode).toBe(200);
});

test("a request that the daily limit refuses does not start its client's window", async () => {
  const { postPrompt } = await createApp({ MAX_GENERATIONS_PER_DAY: '5', RATE_LIMIT_GENERATE_PER_DAY: '1' });
  await database.pool.query(`INSERT INTO generation_usage VALUES ('2030-05-01', 5)`);
  await postPrompt();

  vi.setSystemTime('2030-05-02T12:00:00Z');
  await postPrompt();

  expect((await postPrompt()).headers['retry-after']).toBe('86400');
});

describe('the daily limit', () => {
  test('admits exactly 10 of 100 concurrent requests over two replicas', async () => {
    const environment = { MAX_GENERATIONS_PER_DAY: '10', RATE_LIMIT_GENERATE_PER_MINUTE: '100' };
    const replicas = [await createApp(environment), await createApp(environment)];

    const responses = await Promise.all(range(100).map((index) => replicas[index % 2].postPrompt()));

    expect(countBy(responses, ({ statusCode }) => statusCode)).toEqual({ 200: 10, 429: 90 });
  });

  test('admits nothing when it is 0', async () => {
    const { postPrompt } = await createApp({ MAX_GENERATIONS_PER_DAY: '0' });

    expect((await postPrompt()).statusCode).toBe(429);
  });

  test('is not charged for an invalid request', async () => {
    const { postJson } = await createApp({});

    await postJson('/generate', { system: '', user: 'Hello' });

    expect(await getStoredCount(database.pool)).toBe(0);
  });

  test('is logged once when it is reached', async () => {
    const { postPrompt, logLines } = await createApp({ MAX_GENERATIONS_PER_DAY: '2' });

    await repeatRequest(4, () => postPrompt());

    expect(logLines).toEqual(['The daily limit MAX_GENERATIONS_PER_DAY is reached; it resets at 00:00 UTC']);
  });

  test('is not logged when only a prefetch is refused', async () => {
    const { postPrompt, logLines } = await createApp({ MAX_GENERATIONS_PER_DAY: '2' });

    await repeatRequest(4, () => postPrompt(PREFETCH_HEADERS));

    expect(logLines).toEqual([]);
  });
});

describe('MAX_CONCURRENT_GENERATIONS', () => {
  async function createAppWithTwoOpenCalls(limit) {
    const testApp = await createApp({ MAX_CONCURRENT_GENERATIONS: limit }, { delayMs: Infinity });
    const openResponses = Promise.all([testApp.postPrompt(), testApp.postPrompt()]);
    await waitUntil(() => testApp.modelServer.getOpenCallCount() === 2);
    testApp.modelServer.setBehavior({});
    return { ...testApp, openResponses };
  }

  test('refuses a request past the limit without waiting', async () => {
    const { postPrompt } = await createAppWithTwoOpenCalls('2');

    expect(await postPrompt()).toMatchObject({ statusCode: 429, headers: { 'retry-after': '5' } });
  });

  test('does not charge the refused request to the daily count', async () => {
    const { postPrompt } = await createAppWithTwoOpenCalls('2');

    await postPrompt();

    expect(await getStoredCount(database.pool)).toBe(2);
  });

  test('refuses only prefetches once half of the limit is used', async () => {
    const { postPrompt } = await createAppWithTwoOpenCalls('4');

    expect((await postPrompt(PREFETCH_HEADERS)).statusCode).toBe(429);
    expect((await postPrompt()).statusCode).toBe(200);
  });

  test('admits a request after the open calls finish', async () => {
    const { postPrompt, modelServer, openResponses } = await createAppWithTwoOpenCalls('2');

    modelServer.releaseCalls();
    await openResponses;

    expect((await postPrompt()).statusCode).toBe(200);
  });

  test('does not count a failed call as open', async () => {
    const { postPrompt } = await createApp({ MAX_CONCURRENT_GENERATIONS: '1' }, { finishReason: 'length' });

    expect(await repeatRequest(2, () => postPrompt())).toEqual([502, 502]);
  });
});
