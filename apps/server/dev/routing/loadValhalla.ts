import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from '../../src/StartupError';

const PACKAGE_NAME = '@valhallajs/valhallajs';
export const VALHALLA_DIRECTORY = resolve(import.meta.dirname, '../../../../tools/valhalla');

export type ValhallaActor = Record<
  'status' | 'locate' | 'route' | 'matrix' | 'traceAttributes' | 'traceRoute',
  (request: unknown) => Promise<unknown>
>;

/** Declared here, because the type check must pass where the package is not installed. */
interface Valhalla {
  Actor: { fromConfigFile: (path: string) => Promise<ValhallaActor> };
}

export const INSTALL_MESSAGE = `${PACKAGE_NAME} is not installed. Run: npm ci --prefix tools/valhalla`;

export function isValhallaInstalled(): boolean {
  return existsSync(resolve(VALHALLA_DIRECTORY, 'node_modules', PACKAGE_NAME));
}

export function loadValhalla(): Valhalla {
  if (!isValhallaInstalled()) throw new StartupError(INSTALL_MESSAGE);
  const requireModule = createRequire(resolve(VALHALLA_DIRECTORY, 'package.json'));
  try {
    return z.custom<Valhalla>().parse(requireModule(PACKAGE_NAME));
  } catch (error) {
    // The package throws on a platform for which it has no binary.
    throw new StartupError(`Cannot load ${PACKAGE_NAME}: ${String(error)}`);
  }
}
