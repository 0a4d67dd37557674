import { noop } from 'es-toolkit';
import { DatabaseError, type Pool } from 'pg';
import { buildClientConfig, createPool } from '../database/createPool';
import { describeDatabaseFailure } from '../database/describeDatabaseFailure';
import { migrateDatabase } from '../database/migrateDatabase';
import { createLogger } from '../http/Logger';
import { StartupError } from '../StartupError';

/** pg reports a lost connection as a system error, or as a plain one that only its message identifies. */
function isDatabaseFailure(error: unknown): boolean {
  if (error instanceof DatabaseError || error instanceof AggregateError) return true;
  return (
    error instanceof Error && error.name === 'Error' && ('syscall' in error || /connect/i.test(error.message))
  );
}

/** Migrates the database and runs a command's work on it. A failure of the database becomes a StartupError. */
export async function runWithCatalog<Result>(
  databaseUrl: string,
  runWork: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, createLogger(noop), { allowsLongStatements: true });
  try {
    return await runWork(pool);
  } catch (error) {
    if (!isDatabaseFailure(error)) throw error;
    throw new StartupError(describeDatabaseFailure(buildClientConfig(databaseUrl), error), { cause: error });
  } finally {
    await pool.end();
  }
}
