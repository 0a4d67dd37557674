import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { buildClientConfig } from './createPool';
import { runWithClient } from './runWithClient';

const MISSING_DATABASE_CODES = ['3D000'];
/** The second code, unique_violation, is the result of two concurrent CREATE DATABASE statements. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

function hasCauseCode(error: unknown, codes: string[]): boolean {
  return (
    error instanceof Error && error.cause instanceof DatabaseError && codes.includes(error.cause.code ?? '')
  );
}

/** Throws a StartupError when PostgreSQL does not answer or the user may not create a database. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const config = buildClientConfig(databaseUrl);
  try {
    await runWithClient(config, (client) => client.query('SELECT 1'));
    return;
  } catch (error) {
    if (!hasCauseCode(error, MISSING_DATABASE_CODES)) throw error;
  }

  // Client resolves the default database name when the URL has none.
  const databaseName = escapeIdentifier(new Client(config).database ?? '');
  try {
    await runWithClient({ ...config, database: 'postgres' }, (client) =>
      client.query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`),
    );
  } catch (error) {
    if (!hasCauseCode(error, DUPLICATE_DATABASE_CODES)) throw error;
  }
}
