import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { ImportError } from './ImportError';

export const USAGE = 'Usage: npm run import:osm -- [--region NAME] [--force] FILE...';

const OPTIONS = {
  region: { type: 'string' },
  force: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

export interface ImportArguments {
  files: { path: string; region: string }[];
  isForced: boolean;
  isHelpRequested: boolean;
}

export function parseImportArguments(args: string[], workingDirectory: string): ImportArguments {
  try {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (positionals.length === 0 && !values.help) throw new TypeError('At least one FILE is required');
    if (values.region?.trim() === '') throw new TypeError('--region must not be empty');

    const files = positionals.map((path) => ({
      path: resolve(workingDirectory, path),
      region: normalizeRegionName(values.region ?? getDefaultRegionName(path)),
    }));
    return { files, isForced: values.force, isHelpRequested: values.help };
  } catch (error) {
    if (error instanceof TypeError) throw new ImportError(`${error.message.split(/\.\s/)[0]}. ${USAGE}`);
    throw error;
  }
}

/** Downloads of one region differ only in their suffix: berlin-latest.osm.pbf, berlin-270101.osm.pbf. */
function getDefaultRegionName(path: string): string {
  return basename(path).replace(/(?<=.)(-latest|-\d{6}|-\d{8})?(\.osm)?\.pbf$/i, '');
}

/** `Zürich` typed by hand and `zürich` from a file name with decomposed accents are one region. */
function normalizeRegionName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
