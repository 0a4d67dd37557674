import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner as runMigrations } from 'node-pg-migrate';
import { buildClientConfig } from './createPool';
import { runWithClient } from './runWithClient';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies the pending migrations in one transaction and returns their names. Concurrent callers wait on an
 * advisory lock, so each migration runs once. Throws a StartupError.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithClient(buildClientConfig(databaseUrl), (client) =>
    runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'schema_migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    }),
  );
  return migrations.map(({ name }) => name);
}
