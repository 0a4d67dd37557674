import type { Pool } from 'pg';
import type { Config } from './config';
import { GenerationLimiter } from './features/generation/GenerationLimiter';
import { registerGenerationRoutes } from './features/generation/registerGenerationRoutes';
import type { TextModel } from './features/generation/TextModel';
import { registerHealthRoutes } from './features/health/registerHealthRoutes';
import { getClientKey } from './http/getClientKey';
import { createHttpServer, type HttpServer } from './http/HttpServer';
import type { Logger } from './http/Logger';
import { createRateLimit } from './http/RateLimit';

export interface AppDependencies {
  config: Config;
  pool: Pool;
  logger: Logger;
  model: TextModel;
  /** Runs before any route is added, so that its plugins see every route. */
  registerPlugins?: (server: HttpServer) => PromiseLike<unknown>;
}

/** Wires every route to its dependencies. The caller listens, and closes the app before the pool. */
export async function createApp(dependencies: AppDependencies): Promise<HttpServer> {
  const { config, pool, logger, model, registerPlugins } = dependencies;
  const app = await createHttpServer(logger, config.trustedProxies);
  await registerPlugins?.(app);

  registerHealthRoutes(app, { pool, logger });
  registerGenerationRoutes(app, { model, limiter: new GenerationLimiter(config.limits, pool, logger) });

  // A hook applies only to the routes of its own scope.
  await app.register((scope: HttpServer, _options, done) => {
    const rateLimit = createRateLimit(config.limits.placesPerMinute, 'minute');
    scope.addHook('onRequest', (request) => rateLimit.chargeClient(getClientKey(request)));
    done();
  });
  return app;
}
