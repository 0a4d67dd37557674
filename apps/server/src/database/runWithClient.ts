import { noop } from 'es-toolkit';
import { Client, type ClientConfig } from 'pg';
import { StartupError } from '../StartupError';

const CONNECTION_TIMEOUT_MS = 10_000;

function describeFailure(error: unknown): string {
  // Node reports a host name with several addresses as an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Runs a start-up step on its own connection. A failure is a StartupError that names the address tried. */
export async function runWithClient<Result>(
  config: ClientConfig,
  runStep: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ ...config, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A lost connection also rejects the pending query, which is reported below.
  client.on('error', noop);
  try {
    await client.connect();
    return await runStep(client);
  } catch (error) {
    const address = `postgres://${client.user ?? ''}@${client.host}:${client.port}/${client.database ?? ''}`;
    throw new StartupError(
      `Cannot use PostgreSQL at ${address}: ${describeFailure(error)}. ` +
        'Start PostgreSQL there, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}
