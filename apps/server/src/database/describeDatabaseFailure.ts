import { Client, type ClientConfig, DatabaseError, escapeIdentifier } from 'pg';

export const MISSING_DATABASE_CODE = '3D000';
/** The class of SQLSTATE codes for a refused user or password. */
const AUTHORIZATION_CODE_PREFIX = '28';
const URL_FORM = 'postgres://USER:PASSWORD@HOST:PORT/DATABASE';

export function buildCreateDatabaseStatement(config: ClientConfig): string {
  // Client resolves the defaults for what the URL omits.
  const { database = '', user = '' } = new Client(config);
  return `CREATE DATABASE ${escapeIdentifier(database)} OWNER ${escapeIdentifier(user)} TEMPLATE template0 ENCODING 'UTF8'`;
}

function getAdvice(config: ClientConfig, error: unknown): string {
  if (!(error instanceof DatabaseError))
    return `Check that it runs there, or set DATABASE_URL to ${URL_FORM}.`;
  if (error.code === MISSING_DATABASE_CODE)
    return `To create it, run: ${buildCreateDatabaseStatement(config)}`;
  if (error.code?.startsWith(AUTHORIZATION_CODE_PREFIX)) {
    return `Set DATABASE_URL to ${URL_FORM}, with % in the password written as %25.`;
  }
  return '';
}

function getMessage(error: unknown): string {
  // Node reports a host name with several addresses as an AggregateError with an empty message.
  if (error instanceof AggregateError) return getMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Returns one line with the address tried, but not its password, the cause and any advice that fits it. */
export function describeDatabaseFailure(
  config: ClientConfig,
  error: unknown,
  advice = getAdvice(config, error),
): string {
  const { user = '', host, port, database = '' } = new Client(config);
  const address = `postgres://${user}@${host}:${port}/${database}`;
  return `Cannot use PostgreSQL at ${address}: ${getMessage(error).split('\n')[0]}. ${advice}`.trim();
}
