import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy, uniq } from 'es-toolkit';
import { normalizeRegionName } from '../../catalog/normalizeRegionName';
import { StartupError } from '../../StartupError';
import { parseWithUsage } from '../parseOptions';

export const USAGE = 'Usage: npm run import:osm -- [--region NAME] [--force] FILE...';

const OPTIONS = {
  region: { type: 'string' },
  force: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

/** A download tool can put its counter between or after them: `.osm (1).pbf`, `.osm.1.pbf`, `.osm.pbf.1`. */
const EXTENSIONS = /(?<=.)(\.osm[^.]*(\.\d+)?)?\.pbf.*/i;
const COPY_SUFFIXES = /(?<=.)( ?\((\d+|copy)\)| (- )?copy( \d+)?)+$/i;
/** With what a browser or a file manager has appended to it: `-2`, `[1]`, ` - Kopie`. */
const VERSION_SUFFIX = /(?<=.)-(latest|\d{6}|\d{4}-?\d\d-?\d\d)([-_ .]\d+|\[\d+\]| - .+)?$/i;

export interface ImportArguments {
  files: { path: string; region: string }[];
  isForced: boolean;
  isHelpRequested: boolean;
}

export function parseImportArguments(args: string[], workingDirectory: string): ImportArguments {
  return parseWithUsage(USAGE, () => {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (positionals.length === 0 && !values.help) throw new TypeError('At least one FILE is required');
    if (values.region?.trim() === '') throw new TypeError('--region must not be empty');
    if (values.region === undefined) assertOneDownloadPerRegion(positionals);

    const files = positionals.map((path) => ({
      path: resolve(workingDirectory, path),
      region: normalizeRegionName(values.region ?? getDefaultRegionName(path)),
    }));
    return { files, isForced: values.force, isHelpRequested: values.help };
  });
}

/** `*.pbf` can match an old and a new download. Together they would keep the old names and the deleted sights. */
function assertOneDownloadPerRegion(paths: string[]): void {
  const fileNames = uniq(paths.map((path) => basename(path)));
  for (const [region, downloads] of Object.entries(groupBy(fileNames, getDefaultRegionName))) {
    if (downloads.length === 1) continue;
    throw new StartupError(
      `"${downloads.join('" and "')}" are downloads of one region, "${region}". ` +
        'Pass only the newest, or combine them with --region.',
    );
  }
}

/** Downloads of one region differ only in their suffixes: `berlin-270101.osm.pbf`, `berlin-latest (1).osm.pbf`. */
function getDefaultRegionName(path: string): string {
  return basename(path).replace(EXTENSIONS, '').replace(COPY_SUFFIXES, '').replace(VERSION_SUFFIX, '');
}
