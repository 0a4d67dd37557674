import { resolve } from 'node:path';
import { execa } from 'execa';

const SERVER_DIRECTORY = resolve(import.meta.dirname, '../../..');

/** Wikimedia stays disabled, whatever .env says, unless `environment` enables it. */
export function runCommand(directoryName: string, args: string[], environment: Record<string, string>) {
  return execa(process.execPath, ['--import', 'tsx', `src/commands/${directoryName}/main.ts`, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { WIKIMEDIA_ENABLED: 'false', ...environment },
    reject: false,
  });
}

/** Starts the import as npm does when it is invoked in `invocationDirectory`. */
export function runImportCommand(
  databaseUrl: string,
  invocationDirectory: string,
  args: string[],
  environment = {},
) {
  return runCommand('osm-import', args, {
    DATABASE_URL: databaseUrl,
    INIT_CWD: invocationDirectory,
    ...environment,
  });
}
