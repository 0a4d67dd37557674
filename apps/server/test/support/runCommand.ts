import { execa } from 'execa';
import rootManifest from '../../../../package.json';
import { VARIABLE_NAMES } from '../../src/config';
import type { Environment } from '../../src/readEnvironment';

const ROOT_DIRECTORY = new URL('../../../..', import.meta.url);

// An empty variable hides the value that the developer's shell or .env gives it.
const DEFAULT_ENVIRONMENT = {
  ...Object.fromEntries(VARIABLE_NAMES.map((name) => [name, ''])),
  HOST: '127.0.0.1',
  PORT: '0',
  WIKIMEDIA_ENABLED: 'false',
};

/** Starts an npm script. Each begins with `exec`, so the shell's process id and signals are the command's. */
export function runCommand(
  scriptName: keyof typeof rootManifest.scripts,
  args: string[],
  environment: Environment,
) {
  return execa('sh', ['-c', `${rootManifest.scripts[scriptName]} "$@"`, scriptName, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...DEFAULT_ENVIRONMENT, ...environment },
    all: true,
    reject: false,
    forceKillAfterDelay: 30_000,
  });
}

export function runNarrationCommand(environment: Environment, argumentText: string) {
  return runCommand('generate:narrations', argumentText.match(/\S+/g) ?? [], environment);
}

/** Starts the import as npm does when it is invoked in `invocationDirectory`. */
export function runImportCommand(
  databaseUrl: string,
  invocationDirectory: string,
  args: string[],
  environment = {},
) {
  return runCommand('import:osm', args, {
    DATABASE_URL: databaseUrl,
    INIT_CWD: invocationDirectory,
    ...environment,
  });
}
