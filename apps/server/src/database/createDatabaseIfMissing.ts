import { DatabaseError } from 'pg';
import { StartupError } from '../StartupError';
import { buildClientConfig } from './createPool';
import {
  buildCreateDatabaseStatement,
  describeDatabaseFailure,
  MISSING_DATABASE_CODE,
} from './describeDatabaseFailure';
import { runWithClient } from './runWithClient';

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
    if (!hasCauseCode(error, [MISSING_DATABASE_CODE])) throw error;
  }

  const statement = buildCreateDatabaseStatement(config);
  try {
    await runWithClient({ ...config, database: 'postgres' }, (client) => client.query(statement));
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    if (hasCauseCode(error, DUPLICATE_DATABASE_CODES)) return;
    const advice = `The database does not exist. Have a user with the CREATEDB right run: ${statement}`;
    throw new StartupError(describeDatabaseFailure(config, error.cause, advice), { cause: error });
  }
}
