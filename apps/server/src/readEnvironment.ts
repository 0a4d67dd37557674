import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export type Environment = Record<string, string | undefined>;

const ROOT_ENV_FILE = new URL('../../../.env', import.meta.url);

/** Returns the variables of `envFile`, overridden by those of the process, even by empty ones. */
export function readEnvironment(envFile: URL | string = ROOT_ENV_FILE): Environment {
  // TextDecoder drops the byte order mark that some editors write.
  const fileText = existsSync(envFile) ? new TextDecoder().decode(readFileSync(envFile)) : '';
  return { ...parseEnv(fileText), ...process.env };
}
