import { once } from 'es-toolkit';
import { type AppDependencies, createApp } from './app';
import type { Config } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { GENERATION_TIMEOUT_MS } from './features/generation/registerGenerationRoutes';
import type { HttpServer } from './http/HttpServer';
import { StartupError } from './StartupError';

const SHUTDOWN_TIMEOUT_MS = GENERATION_TIMEOUT_MS + 5_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

async function listenOnAddress(app: HttpServer, { host, port }: Config): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.message}). Set HOST or PORT.`);
  }
}

/** Stops accepting connections, finishes the requests in flight, and exits. */
async function stopServer(app: HttpServer): Promise<void> {
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  // close() ends only the keep-alive connections that are idle when it is called.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await app.close();
  process.exit(0);
}

/** Migrates the database, then serves until SIGINT or SIGTERM. */
export async function startServer(dependencies: AppDependencies): Promise<void> {
  const { config, logger, model } = dependencies;
  const migrationNames = await migrateDatabase(config.databaseUrl);
  for (const name of migrationNames) logger.logStartup(`Applied migration ${name}`);

  const app = await createApp(dependencies);
  const url = await listenOnAddress(app, config);

  // Node's crash report prints the error's message and properties, which from now on can hold request data.
  process.on('uncaughtException', (error) => {
    logger.logError('unexpected_error', error);
    process.exit(1);
  });

  // npm forwards a signal that the whole process group has received, so one request to stop can arrive twice.
  const handleSignal = once(() => void stopServer(app));
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);

  logger.logStartup(`Model: ${model.description}`);
  logger.logStartup(`API listening on ${url}`);
}
