import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runStartup } from '../../src/runStartup';
import { StartupError } from '../../src/StartupError';
import { buildTiles, getConfigPath } from './buildTiles';
import { createRoutingServer } from './createRoutingServer';
import { loadValhalla } from './loadValhalla';
import { parseRoutingArguments } from './parseRoutingArguments';

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'valhalla-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

await runStartup(async () => {
  const options = parseRoutingArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const { Actor } = loadValhalla();
  // The default handlers of these signals skip the exit event.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  const directory = options.directory ?? createTemporaryDirectory();
  if (options.extractPaths.length > 0) {
    console.log(`Building tiles in ${directory}`);
    await buildTiles(directory, options.extractPaths);
  }

  const server = createRoutingServer(await Actor.fromConfigFile(getConfigPath(directory)));
  const url = await server.listen({ host: '127.0.0.1', port: options.port }).catch((error: unknown) => {
    throw new StartupError(`Cannot listen on port ${options.port} (${String(error)}). Set --port.`);
  });
  console.log(`Valhalla is ready. Set ROUTING_URL=${url}`);
});
