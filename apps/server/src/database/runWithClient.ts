import { noop } from 'es-toolkit';
import { Client, type ClientConfig } from 'pg';
import { StartupError } from '../StartupError';
import { describeDatabaseFailure } from './describeDatabaseFailure';

const CONNECTION_TIMEOUT_MS = 10_000;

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
    if (error instanceof StartupError) throw error;
    throw new StartupError(describeDatabaseFailure(config, error), { cause: error });
  } finally {
    await client.end();
  }
}
