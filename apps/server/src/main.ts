import { loadConfig } from './config';
import { createLogger } from './http/Logger';
import { createProviderModel } from './model/createProviderModel';
import { runStartup } from './runStartup';
import { startServer } from './startServer';
import { StartupError } from './StartupError';

await runStartup(async () => {
  const logger = createLogger();
  const config = loadConfig();
  if (!config.model) {
    throw new StartupError(
      'No model is configured. Set MODEL_PROVIDER (anthropic, openai or openai-compatible), MODEL_ID, and MODEL_API_KEY or MODEL_BASE_URL.',
    );
  }
  if (config.wikimedia.isEnabled && !config.wikimedia.contact) {
    throw new StartupError(
      'Set WIKIMEDIA_CONTACT to an email address or URL at which Wikimedia can reach you, or set WIKIMEDIA_ENABLED=false.',
    );
  }

  await startServer({ config, logger, model: createProviderModel(config.model, logger) });
});
