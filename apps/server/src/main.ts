import { assertWikimediaContact, loadConfig, requireModelConfig } from './config';
import { createLogger } from './http/Logger';
import { createProviderModel } from './model/createProviderModel';
import { runStartup } from './runStartup';
import { startServer } from './startServer';

await runStartup(async () => {
  const logger = createLogger();
  const config = loadConfig();
  const model = createProviderModel(requireModelConfig(config), logger);
  assertWikimediaContact(config);

  await startServer({ config, logger, model });
});
