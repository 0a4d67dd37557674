import type { Pool } from 'pg';
import type { Config } from './config';
import { registerHealthRoutes } from './features/health/registerHealthRoutes';
import { createHttpServer, type HttpServer } from './http/HttpServer';
import type { Logger } from './http/Logger';

interface AppDependencies {
  config: Config;
  pool: Pool;
  logger: Logger;
}

/** Wires every route to its dependencies. The caller listens, and closes the app before the pool. */
export async function createApp({ config, pool, logger }: AppDependencies): Promise<HttpServer> {
  const app = await createHttpServer(logger, config.trustedProxies);
  registerHealthRoutes(app, { pool, logger });
  return app;
}
