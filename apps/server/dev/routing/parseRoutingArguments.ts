import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseWithUsage } from '../../src/commands/parseOptions';
import { getConfigPath } from './buildTiles';

const USAGE = 'Usage: npm run dev:routing -- [--port PORT] [--directory DIRECTORY] FILE...';

const OPTIONS = { port: { type: 'string', default: '8002' }, directory: { type: 'string' } } as const;

interface RoutingArguments {
  /** Empty when `directory` already holds the tiles. */
  extractPaths: string[];
  port: number;
  /** Where the tiles are kept between runs. */
  directory: string | null;
}

export function parseRoutingArguments(args: string[], workingDirectory: string): RoutingArguments {
  return parseWithUsage(USAGE, () => {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535) {
      throw new TypeError(`--port must be an integer from 0 to 65535, received "${values.port}"`);
    }

    const extractPaths = positionals.map((path) => resolve(workingDirectory, path));
    const missingPath = extractPaths.find((path) => !existsSync(path));
    if (missingPath) throw new TypeError(`${missingPath} does not exist`);

    const directory = values.directory ? resolve(workingDirectory, values.directory) : null;
    const hasTiles = directory !== null && existsSync(getConfigPath(directory));
    if (extractPaths.length === 0 && !hasTiles) throw new TypeError('At least one FILE is required');
    return { extractPaths, port: Number(values.port), directory };
  });
}
