import { countBy, range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { repeatRequest } from '../support/repeatRequest';
import { REQUEST_BODIES } from '../support/requestBodies';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { useTestDatabase } from '../support/useTestDatabase';

const database = await useTestDatabase();

beforeEach(async () => {
  vi.setSystemTime('2030-05-01T12:00:00Z');
  await database.pool.query('DELETE FROM generation_usage');
});
afterEach(() => vi.useRealTimers());

/** Returns an app that has an idle connection through the proxy, as a running server has. */
async function createProxiedApp(environment = {}) {
  const proxy = await startDatabaseProxy(database.url);
  const { app, postJson } = await createTestApp({ databaseUrl: proxy.url, environment });
  await app.inject('/ready');
  const postTo = (url, headers) => postJson(url, REQUEST_BODIES[url], headers);
  return { app, proxy, postTo };
}

describe.each(['reset', 'hang'])('when database connections %s', (mode) => {
  test.each(['/places/nearby', '/places/search'])('%s serves the bundled sights as partial', async (url) => {
    const { proxy, postTo } = await createProxiedApp();
    proxy.setMode(mode);

    expect((await postTo(url)).json()).toEqual({
      places: expect.arrayContaining([expect.objectContaining({ id: 'bundled:rome-colosseum' })]),
      isPartial: true,
    });
  });

  test('/generate still answers', async () => {
    const { proxy, postTo } = await createProxiedApp();
    proxy.setMode(mode);

    expect((await postTo('/generate')).statusCode).toBe(200);
  });

  test('/ready fails until the database answers again', async () => {
    const { app, proxy } = await createProxiedApp();

    proxy.setMode(mode);
    const outageStatusCodes = await repeatRequest(2, () => app.inject('/ready'));
    proxy.setMode('forward');

    expect(outageStatusCodes).toEqual([503, 503]);
    expect((await app.inject('/ready')).statusCode).toBe(204);
  });
});

test('nearby answers 503 during an outage where no sight is bundled', async () => {
  const { app, proxy } = await createProxiedApp();
  proxy.setMode('reset');
  const payload = { ...REQUEST_BODIES['/places/nearby'], lat: 0, lng: -30 };

  expect((await app.inject({ method: 'POST', url: '/places/nearby', payload })).statusCode).toBe(503);
});

test.each(['/places/nearby', '/places/search', '/places/details'])(
  '%s is complete after an outage',
  async (url) => {
    const { app, proxy, postTo } = await createProxiedApp();
    proxy.setMode('reset');
    await app.inject('/ready');

    proxy.setMode('forward');

    expect((await postTo(url)).json().isPartial).toBe(false);
  },
);

test('a burst of generations does not wait for one timeout each while the database hangs', async () => {
  const { proxy, postTo } = await createProxiedApp({ RATE_LIMIT_GENERATE_PER_MINUTE: '1000' });
  proxy.setMode('hang');

  await Promise.all(range(50).map(() => postTo('/generate')));

  expect(proxy.getConnectionCount()).toBeLessThan(20);
});

describe('with CATALOG_DATABASE_URL', () => {
  async function createAppWithoutReplica() {
    const proxy = await startDatabaseProxy(database.url);
    proxy.setMode('reset');
    return createTestApp({ databaseUrl: database.url, environment: { CATALOG_DATABASE_URL: proxy.url } });
  }

  test('place queries go to the replica', async () => {
    const { postJson } = await createAppWithoutReplica();

    expect((await postJson('/places/nearby', REQUEST_BODIES['/places/nearby'])).json().isPartial).toBe(true);
  });

  test('generations are counted on the primary', async () => {
    const { postJson } = await createAppWithoutReplica();

    await postJson('/generate', REQUEST_BODIES['/generate']);

    expect((await database.pool.query('SELECT FROM generation_usage')).rowCount).toBe(1);
  });

  test('/ready fails when only the replica is down', async () => {
    const { app } = await createAppWithoutReplica();

    expect((await app.inject('/ready')).statusCode).toBe(503);
  });
});

describe('the allowance of generations during an outage', () => {
  test.each([
    [{}, { 200: 50, 429: 10 }],
    [{ purpose: 'prefetch' }, { 200: 25, 429: 35 }],
  ])('answers 60 requests with the headers %j with %j', async (headers, expectedCounts) => {
    const { proxy, postTo } = await createProxiedApp({ RATE_LIMIT_GENERATE_PER_MINUTE: '1000' });
    proxy.setMode('reset');

    const statusCodes = await repeatRequest(60, () => postTo('/generate', headers));

    expect(countBy(statusCodes, String)).toEqual(expectedCounts);
  });

  test('does not exceed what was left of the daily limit', async () => {
    const { proxy, postTo } = await createProxiedApp({ MAX_GENERATIONS_PER_DAY: '3' });
    await repeatRequest(2, () => postTo('/generate'));

    proxy.setMode('reset');

    expect(await repeatRequest(2, () => postTo('/generate'))).toEqual([200, 429]);
  });

  test('stops applying when the database answers again', async () => {
    const { proxy, postTo } = await createProxiedApp({ RATE_LIMIT_GENERATE_PER_MINUTE: '1000' });
    proxy.setMode('reset');
    await repeatRequest(51, () => postTo('/generate'));

    proxy.setMode('forward');

    expect((await postTo('/generate')).statusCode).toBe(200);
  });
});
