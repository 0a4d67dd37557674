import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from '../../src/StartupError';

export const VALHALLA_DIRECTORY = resolve(import.meta.dirname, '../../../../tools/valhalla');

export type ValhallaActor = Record<
  'status' | 'locate' | 'route' | 'matrix' | 'traceAttributes',
  (request: unknown) => Promise<unknown>
>;

/** Declared here, because the type check must pass where the package is not installed. */
interface Valhalla {
  Actor: { fromConfigFile: (path: string) => Promise<ValhallaActor> };
}

export function loadValhalla(): Valhalla {
  const requireModule = createRequire(resolve(VALHALLA_DIRECTORY, 'package.json'));
  try {
    return z.custom<Valhalla>().parse(requireModule('@valhallajs/valhallajs'));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new StartupError(
      'code' in error && error.code === 'MODULE_NOT_FOUND'
        ? '@valhallajs/valhallajs is not installed. Run: npm ci --prefix tools/valhalla'
        : `Cannot load @valhallajs/valhallajs: ${error.message}`,
    );
  }
}
