import type { Pool } from 'pg';
import { createSightRecordFinder } from './catalog/createSightRecordFinder';
import { createNarrationReader } from './catalog/narrations/NarrationReader';
import type { Config } from './config';
import { createPool } from './database/createPool';
import { registerAddressRoutes } from './features/addresses/registerAddressRoutes';
import { registerDetailsRoutes } from './features/details/registerDetailsRoutes';
import { GenerationLimiter } from './features/generation/GenerationLimiter';
import { registerGenerationRoutes } from './features/generation/registerGenerationRoutes';
import { registerHealthRoutes } from './features/health/registerHealthRoutes';
import { findNearbyPlaces } from './features/places/findNearbyPlaces';
import { registerPlaceRoutes } from './features/places/registerPlaceRoutes';
import { registerWalkRoutes } from './features/walks/registerWalkRoutes';
import { createHttpServer, type HttpServer } from './http/HttpServer';
import { identifyClient } from './http/identifyClient';
import type { Logger } from './http/Logger';
import { createRateLimit } from './http/RateLimit';
import { registerLoadShedding } from './http/registerLoadShedding';
import type { TextModel } from './model/TextModel';
import { attributeRequest } from './wikimedia/attributeRequest';
import { createWikipediaPlaceProvider } from './wikimedia/fallback/createWikipediaPlaceProvider';
import { createWikimedia } from './wikimedia/Wikimedia';

/**
 * Below the place routes' 2 s deadline. Otherwise an overloaded server spends its connections on queries whose
 * requests have already been answered.
 */
const CATALOG_CONNECTION_TIMEOUT_MS = 1_750;

export interface AppDependencies {
  config: Config;
  logger: Logger;
  model: TextModel;
  /** Runs before any route is added, so that its plugins see every route. */
  registerPlugins?: (server: HttpServer) => PromiseLike<unknown>;
}

/** Adds the place, address and walk routes, which share one per-client limit. */
async function registerSightRoutes(
  scope: HttpServer,
  pool: Pool,
  { config, logger }: AppDependencies,
): Promise<void> {
  const rateLimit = createRateLimit(config.limits.placesPerMinute, 'minute');
  scope.addHook('onRequest', (request) => rateLimit.chargeRequest(identifyClient(request)));
  await registerLoadShedding(scope, logger);
  scope.addHook('preHandler', attributeRequest);

  const wikimedia = createWikimedia(config.wikimedia);
  const fallbackProvider = wikimedia && createWikipediaPlaceProvider(wikimedia);
  const findSightRecord = createSightRecordFinder({ pool, logger });
  registerPlaceRoutes(scope, { pool, logger, fallbackProvider });
  registerDetailsRoutes(scope, {
    wikimedia,
    findSightRecord,
    narrationReader: createNarrationReader(pool),
    logger,
  });
  registerAddressRoutes(scope, { pool, logger });
  registerWalkRoutes(scope, {
    pool,
    logger,
    findNearbyPlaces: (request) => findNearbyPlaces({ pool, logger, fallbackProvider }, request),
    findSightRecord,
    routingUrl: config.routingUrl,
  });
}

/** Wires every route to its dependencies. Closing the app closes its database connections. */
export async function createApp(dependencies: AppDependencies): Promise<HttpServer> {
  const { config, logger, model, registerPlugins } = dependencies;
  const app = await createHttpServer(logger, config.trustedProxies);
  await registerPlugins?.(app);

  // With one pool, a backlog of place queries would look like an outage to the usage counter.
  const usagePool = createPool(config.databaseUrl, logger);
  const catalogPool = createPool(config.catalogDatabaseUrl, logger, {
    connectionTimeoutMs: CATALOG_CONNECTION_TIMEOUT_MS,
  });
  const pools = [usagePool, catalogPool];
  app.addHook('onClose', () => Promise.all(pools.map((pool) => pool.end())));

  const limiter = new GenerationLimiter(config.limits, usagePool, logger);
  registerHealthRoutes(app, { pools, logger });
  registerGenerationRoutes(app, { model, limiter, logger });
  // A hook applies only to the routes of its own scope.
  await app.register((scope: HttpServer) => registerSightRoutes(scope, catalogPool, dependencies));
  return app;
}
