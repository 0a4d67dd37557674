import { onTestFinished } from 'vitest';
import type { ModelConfig } from '../../src/config';
import type { Environment } from '../../src/readEnvironment';
import { createTestApp } from './createTestApp';
import { SAMPLE_PROMPT } from './requestBodies';
import { type ModelBehavior, startModelServer } from './startModelServer';

interface ModelTestAppOptions {
  provider?: ModelConfig['provider'];
  behavior?: ModelBehavior;
  environment?: Environment;
}

/** Creates the real app with a real provider client that calls a loopback model server. */
export async function createModelTestApp(databaseUrl: string, options: ModelTestAppOptions = {}) {
  const modelServer = await startModelServer(options.behavior);
  const environment = { ...modelServer.getEnvironment(options.provider), ...options.environment };
  const testApp = await createTestApp({ databaseUrl, environment });
  onTestFinished(modelServer.close);

  const postPrompt = (headers?: Record<string, string>) =>
    testApp.postJson('/generate', SAMPLE_PROMPT, headers);
  return { ...testApp, modelServer, postPrompt };
}
