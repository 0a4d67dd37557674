import { randomBytes } from 'node:crypto';
import { noop } from 'es-toolkit';
import type { Pool } from 'pg';
import { loadDatabaseUrl } from '../../src/config';
import { createDatabaseIfMissing } from '../../src/database/createDatabaseIfMissing';
import { buildClientConfig, createPool } from '../../src/database/createPool';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { runWithClient } from '../../src/database/runWithClient';
import { createLogger } from '../../src/http/Logger';

export interface TestDatabase {
  url: string;
  /** Has no query timeout, so it can load data. */
  pool: Pool;
  drop: () => Promise<void>;
}

/** Returns the URL of a database that does not exist yet, on the server that DATABASE_URL names. */
export function createTestDatabaseUrl(): string {
  const url = new URL(loadDatabaseUrl());
  url.pathname = `/tour_guide_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const config = buildClientConfig(databaseUrl);
  await runWithClient({ ...config, database: 'postgres' }, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${config.database} WITH (FORCE)`),
  );
}

/** Creates a migrated database with a unique name. The caller drops it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = createTestDatabaseUrl();
  await createDatabaseIfMissing(url);
  const pool = createPool(url, createLogger(noop), { allowsLongStatements: true });
  const dropTestDatabase = async () => {
    await pool.end();
    await dropDatabase(url);
  };

  try {
    await migrateDatabase(url);
  } catch (error) {
    await dropTestDatabase();
    throw error;
  }
  return { url, pool, drop: dropTestDatabase };
}
