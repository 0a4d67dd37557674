import { execa } from 'execa';
import rootManifest from '../../../../package.json';
import type { Environment } from '../../src/readEnvironment';
import { DEFAULT_ENVIRONMENT, ROOT_DIRECTORY } from './startServerProcess';

/** Starts `generate:narrations`, which sees no variable of the server but those of `environment`. */
export function runNarrationCommand(environment: Environment, argumentText: string) {
  return execa(`${rootManifest.scripts['generate:narrations']} ${argumentText}`, {
    shell: true,
    cwd: ROOT_DIRECTORY,
    env: { ...DEFAULT_ENVIRONMENT, ...environment },
    reject: false,
  });
}
