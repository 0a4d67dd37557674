import { noop } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPool } from '../../src/database/createPool';
import { findNearbyPlaces } from '../../src/features/places/findNearbyPlaces';
import { searchPlaces } from '../../src/features/places/search/searchPlaces';
import { createLogger } from '../../src/http/Logger';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { createFallbackPlace, createPlace } from './catalogFixtures';
import { createCatalogClient } from './createCatalogClient';
import { useCatalog } from './useCatalog';

const { url, pool, importPlaces } = await useCatalog();

const AROUND_COLOSSEUM = { lat: 41.8902, lng: 12.4922, radius: 100, limit: 40, language: 'en' } as const;
const PARTIAL_COLOSSEUM = { places: [{ id: 'bundled:rome-colosseum' }], isPartial: true };

const rejectCall = () => Promise.reject(new Error('Unreachable'));
const FAILING_FALLBACK = { findNearby: rejectCall, searchPlaces: rejectCall };

async function createUnreachablePool() {
  const proxy = await startDatabaseProxy(url);
  proxy.setMode('reset');
  const unreachablePool = createPool(proxy.url, createLogger(noop));
  onTestFinished(() => unreachablePool.end());
  return unreachablePool;
}

test('without the database, nearby serves the bundled sights as partial', async () => {
  const { postNearby } = await createCatalogClient(await createUnreachablePool());

  expect((await postNearby(AROUND_COLOSSEUM)).json()).toMatchObject(PARTIAL_COLOSSEUM);
});

test('without the database, search serves the bundled sights as partial', async () => {
  const { postSearch } = await createCatalogClient(await createUnreachablePool());

  expect((await postSearch('coloseum rome')).json()).toMatchObject(PARTIAL_COLOSSEUM);
});

test('without the database, nearby serves the fallback as partial', async () => {
  const fallbackProvider = {
    ...FAILING_FALLBACK,
    findNearby: async () => [createFallbackPlace('Dorfkirche')],
  };
  const { postNearby } = await createCatalogClient(await createUnreachablePool(), fallbackProvider);

  expect((await postNearby()).json()).toMatchObject({ places: [{ name: 'Dorfkirche' }], isPartial: true });
});

test('without the database, reverse still names a bundled city', async () => {
  const { findAddress } = await createCatalogClient(await createUnreachablePool());

  expect((await findAddress(AROUND_COLOSSEUM))?.displayName).toBe('Rome, Italy');
});

test('without the database, each route answers 503 when it has nothing else', async () => {
  const { postNearby, postSearch, postReverse } = await createCatalogClient(await createUnreachablePool());

  const responses = await Promise.all([postNearby(), postSearch('dorfkirche'), postReverse()]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 503, 503]);
});

test('without the database, the record of a bundled sight is partial', async () => {
  const { findSightRecord } = await createCatalogClient(await createUnreachablePool());

  expect(await findSightRecord('bundled:rome-colosseum')).toMatchObject({
    record: { names: { local: 'Colosseo' } },
    isPartial: true,
  });
});

test('without the fallback, nearby serves the catalog as partial', async () => {
  await importPlaces([createPlace('Well')]);
  const { postNearby } = await createCatalogClient(pool, FAILING_FALLBACK);

  expect((await postNearby()).json()).toMatchObject({ places: [{ name: 'Well' }], isPartial: true });
});

test('without the fallback, a submitted search that matches nothing answers 503', async () => {
  const { postSearch } = await createCatalogClient(pool, FAILING_FALLBACK);

  expect((await postSearch('dorfkirche', { isSubmitted: true })).json().error.code).toBe('unavailable');
});

test('nearby answers within 3 s when both the database and the fallback hang', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const hangCall = () => new Promise<never>(noop);
  const dependencies = {
    pool: { connect: hangCall },
    fallbackProvider: { findNearby: hangCall, searchPlaces: hangCall },
    logger: createLogger(noop),
  };
  const onResponse = vi.fn();

  void findNearbyPlaces(dependencies, AROUND_COLOSSEUM).then(onResponse);
  await vi.advanceTimersByTimeAsync(2_900);

  expect(onResponse.mock.calls).toMatchObject([[PARTIAL_COLOSSEUM]]);
});

test('a search that gets its connection after the deadline releases it without a query', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const calls: string[] = [];
  const client = { query: () => calls.push('query'), release: () => calls.push('release') };
  const slowPool = { connect: () => new Promise((resolve) => setTimeout(resolve, 2_100, client)) };

  void searchPlaces(
    { pool: slowPool, fallbackProvider: null, logger: createLogger(noop) },
    { query: 'rome', language: 'en' },
  );
  await vi.advanceTimersByTimeAsync(2_100);

  expect(calls).toEqual(['release']);
});
