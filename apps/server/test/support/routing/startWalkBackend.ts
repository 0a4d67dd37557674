import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createTestDatabase } from '../createTestDatabase';
import { runImportCommand } from '../runCommand';
import { startServerProcess } from '../startServerProcess';
import { startRealValhalla } from './startRealValhalla';

/** Runs the real server and the real Valhalla on every extract of `dataDirectory`. The caller stops them. */
export async function startWalkBackend(dataDirectory: string) {
  const extractDirectory = resolve(dataDirectory, 'osm');
  const extractPaths = (await readdir(extractDirectory)).map((name) => resolve(extractDirectory, name));
  const cleanups: (() => Promise<unknown>)[] = [];
  async function stopBackend() {
    for (const runCleanup of cleanups.toReversed()) await runCleanup();
  }

  try {
    const valhalla = await startRealValhalla(extractPaths);
    cleanups.push(valhalla.stop);
    const database = await createTestDatabase();
    cleanups.push(database.drop);
    const { failed, stderr } = await runImportCommand(database.url, extractDirectory, extractPaths);
    if (failed) throw new Error(stderr);

    const environment = { ROUTING_URL: valhalla.url, RATE_LIMIT_PLACES_PER_MINUTE: '1000000' };
    const server = await startServerProcess({
      databaseUrl: database.url,
      environment,
      entryPoint: 'development',
    });
    cleanups.push(server.stop);
    return { apiUrl: server.url, routingUrl: valhalla.url, stop: stopBackend };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
