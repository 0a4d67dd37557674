import { once } from 'es-toolkit';
import { type AppDependencies, createApp } from './app';
import type { Config } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { GENERATION_TIMEOUT_MS } from './features/generation/registerGenerationRoutes';
import type { HttpServer } from './http/HttpServer';
import { trackOpenRequests } from './http/trackOpenRequests';
import { StartupError } from './StartupError';

const SHUTDOWN_TIMEOUT_MS = GENERATION_TIMEOUT_MS + 5_000;
const SHUTDOWN_POLL_INTERVAL_MS = 100;

async function listenOnAddress(app: HttpServer, { host, port }: Config): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.message}). Set HOST or PORT.`);
  }
}

/** Returns a function that stops accepting connections, and exits once no request is in flight. */
function createShutdownHandler(app: HttpServer): () => void {
  const openRequests = trackOpenRequests(app);
  // npm forwards a signal that the whole process group has received, so one request to stop can arrive twice.
  return once(() => {
    // Not awaited: it also waits for connections that carry no request, such as a load balancer's spare ones.
    void app.close();
    setInterval(() => {
      if (openRequests.getCount() === 0) process.exit(0);
    }, SHUTDOWN_POLL_INTERVAL_MS);
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  });
}

/** Migrates the database, then serves until SIGINT or SIGTERM. */
export async function startServer(dependencies: AppDependencies): Promise<void> {
  const { config, logger, model } = dependencies;
  const migrationNames = await migrateDatabase(config.databaseUrl);
  for (const name of migrationNames) logger.logStartup(`Applied migration ${name}`);

  const app = await createApp(dependencies);
  const handleShutdown = createShutdownHandler(app);
  const url = await listenOnAddress(app, config);

  // Node's crash report prints the error's message and properties, which from now on can hold request data.
  process.on('uncaughtException', (error) => {
    logger.logError('unexpected_error', error);
    process.exit(1);
  });
  process.on('SIGINT', handleShutdown).on('SIGTERM', handleShutdown);

  logger.logStartup(`Model: ${model.description}`);
  logger.logStartup(
    config.routingUrl
      ? `Walks: routed by Valhalla at ${new URL(config.routingUrl).origin}`
      : 'Walks: estimated on straight lines, because ROUTING_URL is unset',
  );
  logger.logStartup(`API listening on ${url}`);
}
