import cors from '@fastify/cors';
import { loadConfig } from '../src/config';
import { createDatabaseIfMissing } from '../src/database/createDatabaseIfMissing';
import { createLogger } from '../src/http/Logger';
import { createProviderModel } from '../src/model/createProviderModel';
import { runStartup } from '../src/runStartup';
import { startServer } from '../src/startServer';
import { createFakeModel } from './createFakeModel';

/** Long enough to see the app's loading state. */
const FAKE_MODEL_DELAY_MS = 500;

/** The preview's origins. Any other web page could otherwise spend a developer's model key. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

await runStartup(async () => {
  const logger = createLogger();
  const config = loadConfig();
  await createDatabaseIfMissing(config.databaseUrl);

  if (config.wikimedia.isEnabled && !config.wikimedia.contact) {
    logger.logStartup(
      'Warning: WIKIMEDIA_CONTACT is unset, so Wikimedia allows few requests. Set it to your email address in .env.',
    );
  }
  if (!config.model) {
    logger.logStartup(
      'For a real model, set MODEL_PROVIDER, MODEL_ID and MODEL_API_KEY in .env (see .env.example).',
    );
  }

  await startServer({
    config,
    logger,
    model: config.model
      ? createProviderModel(config.model, logger)
      : createFakeModel({ delayMs: FAKE_MODEL_DELAY_MS }),
    registerPlugins: (server) =>
      server.register(cors, { origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'] }),
  });
});
