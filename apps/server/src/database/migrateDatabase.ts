import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Client, ClientConfig } from 'pg';
import { StartupError } from '../StartupError';
import { buildClientConfig } from './createPool';
import { describeDatabaseFailure } from './describeDatabaseFailure';
import { runWithClient } from './runWithClient';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** SQL_ASCII stores any bytes as they come. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function assertSupportedEncoding(client: Client, config: ClientConfig): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = rows[0].server_encoding;
  if (SUPPORTED_ENCODINGS.includes(encoding)) return;
  throw new StartupError(
    describeDatabaseFailure(
      config,
      `its encoding is ${encoding}, and names in every script need UTF8`,
      'Create another database with: createdb --encoding=UTF8 --locale=C --template=template0 NAME',
    ),
  );
}

async function applyMigrations(client: Client, config: ClientConfig): Promise<string[]> {
  try {
    const migrations = await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'schema_migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    });
    return migrations.map(({ name }) => name);
  } catch (error) {
    // The library turns PostgreSQL's errors into plain ones, which would get the advice for a lost connection.
    throw new StartupError(describeDatabaseFailure(config, error, 'No migration was applied.'), {
      cause: error,
    });
  }
}

/**
 * Applies the pending migrations in one transaction and returns their names. Concurrent callers wait on an
 * advisory lock, so each migration runs once. Throws a StartupError.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const config = buildClientConfig(databaseUrl);
  return runWithClient(config, async (client) => {
    await assertSupportedEncoding(client, config);
    return applyMigrations(client, config);
  });
}
