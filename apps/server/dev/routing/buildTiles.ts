import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { StartupError } from '../../src/StartupError';
import { VALHALLA_DIRECTORY } from './loadValhalla';

export function getConfigPath(directory: string): string {
  return join(directory, 'valhalla.json');
}

/** Resolves to the standard output. */
async function runProgram(program: string, args: string[], failureMessage: string): Promise<string> {
  const options = { preferLocal: true, localDir: VALHALLA_DIRECTORY, reject: false };
  const { failed, stdout, stderr } = await execa(program, args, options);
  if (failed) throw new StartupError(`${failureMessage}: ${stderr.trim().split('\n').at(-1)?.trim() ?? ''}`);
  return stdout;
}

/** Writes Valhalla's default configuration, which has a stock server's limits, and the tiles into `directory`. */
export async function buildTiles(directory: string, extractPaths: string[]): Promise<void> {
  const config = await runProgram(
    'valhalla',
    [
      'build_config',
      ...['--mjolnir-tile-dir', join(directory, 'tiles')],
      ...['--mjolnir-tile-extract', ''],
      // Valhalla's log can hold coordinates.
      ...['--logging-type', ''],
    ],
    'valhalla build_config, which needs python3, failed',
  );
  await mkdir(directory, { recursive: true });
  await writeFile(getConfigPath(directory), config);

  // `valhalla build_tiles` would exit with 0 after a crash, and leave the build running after SIGTERM.
  const binaryDirectory = await runProgram('valhalla', ['print_bin_path'], 'valhalla print_bin_path failed');
  await runProgram(
    join(binaryDirectory, 'valhalla_build_tiles'),
    ['--config', getConfigPath(directory), ...extractPaths],
    'Cannot build tiles from these files',
  );
}
