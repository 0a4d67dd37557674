import type { Address, Place } from '@tour-guide/contracts';
import { noop } from 'es-toolkit';
import type { Pool } from 'pg';
import type { PlaceRecord } from '../../src/catalog/catalogTypes';
import { createSightRecordFinder } from '../../src/catalog/createSightRecordFinder';
import type { PlaceProvider } from '../../src/catalog/PlaceProvider';
import { registerAddressRoutes } from '../../src/features/addresses/registerAddressRoutes';
import { registerPlaceRoutes } from '../../src/features/places/registerPlaceRoutes';
import { createHttpServer } from '../../src/http/HttpServer';
import { createLogger } from '../../src/http/Logger';
import { CENTER } from './catalogFixtures';

/** Calls the place and address routes, with the app's usual parameters around CENTER as defaults. */
export async function createCatalogClient(pool: Pool, fallbackProvider: PlaceProvider | null = null) {
  const logger = createLogger(noop);
  const server = await createHttpServer(logger);
  registerPlaceRoutes(server, { pool, logger, fallbackProvider });
  registerAddressRoutes(server, { pool, logger });

  const postJson = (url: string, body: object) =>
    server.inject({ method: 'POST', url, payload: { language: 'en', ...body } });
  const postNearby = (body = {}) =>
    postJson('/places/nearby', { ...CENTER, radius: 1_500, limit: 40, ...body });
  const postSearch = (query: string, body = {}) => postJson('/places/search', { query, ...body });
  const postReverse = (body = {}) => postJson('/addresses/reverse', { ...CENTER, ...body });
  const findNearby = async (body = {}): Promise<Place[]> => (await postNearby(body)).json().places;
  const searchPlaces = async (query: string, body = {}): Promise<Place[]> =>
    (await postSearch(query, body)).json().places;

  return {
    postNearby,
    postSearch,
    postReverse,
    findNearby,
    searchPlaces,
    findNearbyNames: async (body = {}) => (await findNearby(body)).map(({ name }) => name),
    searchNames: async (query: string, body = {}) =>
      (await searchPlaces(query, body)).map(({ name }) => name),
    findAddress: async (body = {}): Promise<Address | null> => (await postReverse(body)).json().address,
    findSightRecord: createSightRecordFinder({ pool, logger }),
  };
}

/** Like `createCatalogClient`, with a fallback that answers every request with `places`. */
export function createClientWithFallback(pool: Pool, places: PlaceRecord[]) {
  const getPlaces = async () => places;
  return createCatalogClient(pool, { findNearby: getPlaces, searchPlaces: getPlaces });
}
