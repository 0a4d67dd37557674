import { resolve } from 'node:path';
import { execa } from 'execa';

const SERVER_DIRECTORY = resolve(import.meta.dirname, '../../..');

/** Starts the import as npm does when it is invoked in `invocationDirectory`. */
export function runImportCommand(databaseUrl: string, invocationDirectory: string, args: string[]) {
  return execa(process.execPath, ['--import', 'tsx', 'src/commands/osm-import/main.ts', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl, INIT_CWD: invocationDirectory },
    reject: false,
  });
}
