import { onTestFinished } from 'vitest';
import { createFakeModel } from '../../dev/createFakeModel';
import { createApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { createLogger } from '../../src/http/Logger';
import { createProviderModel } from '../../src/model/createProviderModel';
import type { Environment } from '../../src/readEnvironment';

interface TestAppOptions {
  databaseUrl: string;
  /** The only variables that the app sees. By default Wikimedia is disabled and the model is the fake. */
  environment?: Environment;
}

/** Creates the real app for the current test, and closes it when the test ends. */
export async function createTestApp({ databaseUrl, environment }: TestAppOptions) {
  const config = loadConfig({ DATABASE_URL: databaseUrl, WIKIMEDIA_ENABLED: 'false', ...environment });
  const logLines: string[] = [];
  const logger = createLogger((line) => logLines.push(line));
  const model = config.model ? createProviderModel(config.model, logger) : createFakeModel();
  const app = await createApp({ config, logger, model });
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
  });

  const postJson = (url: string, payload: object, headers: Record<string, string> = {}) =>
    app.inject({ method: 'POST', url, payload, headers });
  return { app, postJson, logLines };
}
