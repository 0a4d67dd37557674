import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { createPool } from '../../src/database/createPool';
import { createLogger } from '../../src/http/Logger';
import type { Environment } from '../../src/readEnvironment';

interface TestAppOptions {
  databaseUrl: string;
  /** The only variables that the app sees. WIKIMEDIA_ENABLED is false unless it is set here. */
  environment?: Environment;
}

/** Creates the real app for the current test, and closes it when the test ends. */
export async function createTestApp({ databaseUrl, environment }: TestAppOptions) {
  const config = loadConfig({ DATABASE_URL: databaseUrl, WIKIMEDIA_ENABLED: 'false', ...environment });
  const logLines: string[] = [];
  const logger = createLogger((line) => logLines.push(line));
  const pool = createPool(config.databaseUrl, logger);
  const app = await createApp({ config, pool, logger });
  onTestFinished(async () => {
    await app.close();
    await pool.end();
  });

  const postJson = (url: string, payload: object, headers: Record<string, string> = {}) =>
    app.inject({ method: 'POST', url, payload, headers });
  return { app, postJson, logLines };
}
