import { basename } from 'node:path';
import { SingleBar } from 'cli-progress';
import { DatabaseError } from 'pg';
import type { Extract } from '../../catalog/catalogTypes';
import { type RegionSummary, writeCatalog } from '../../catalog/writer/writeCatalog';
import { loadDatabaseUrl } from '../../config';
import { createDatabaseIfMissing } from '../../database/createDatabaseIfMissing';
import { createPool } from '../../database/createPool';
import { migrateDatabase } from '../../database/migrateDatabase';
import { createLogger } from '../../http/Logger';
import { ImportError } from './ImportError';
import type { ImportArguments } from './parseImportArguments';
import { readExtract } from './readExtract';

export async function importFiles({ files, isForced }: ImportArguments): Promise<void> {
  const databaseUrl = loadDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  // Every file is read before the first write, so that one bad file changes nothing.
  const entries = [];
  for (const { path, region } of files) entries.push({ region, extract: await readWithProgressBar(path) });

  console.error('Writing the catalog');
  const pool = createPool(databaseUrl, createLogger(), { allowsLongStatements: true });
  try {
    for (const summary of await writeCatalog(pool, entries, { isForced }))
      console.log(formatSummary(summary));
  } catch (error) {
    if (!(error instanceof DatabaseError)) throw error;
    throw new ImportError(`Cannot write the catalog, which is unchanged: ${error.message}`, { cause: error });
  } finally {
    await pool.end();
  }

  const peakMegabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(`Finished in ${process.uptime().toFixed(1)} s with ${peakMegabytes} MB of memory`);
}

async function readWithProgressBar(path: string): Promise<Extract> {
  const progressBar = new SingleBar({
    format: 'Reading {fileName} [{bar}] {percentage}%',
    noTTYOutput: true,
  });
  try {
    return await readExtract(path, (fraction) => {
      // A file that cannot be opened gets its error message alone.
      if (!progressBar.isActive) progressBar.start(1, fraction, { fileName: basename(path) });
      progressBar.update(fraction);
    });
  } finally {
    progressBar.stop();
  }
}

function formatSummary({
  region,
  placeCount,
  streetCount,
  removedCount,
  isUnchanged,
}: RegionSummary): string {
  const change = isUnchanged ? 'unchanged' : `removed places ${removedCount}`;
  return `Region ${region}: places ${placeCount}, streets ${streetCount}, ${change}`;
}
