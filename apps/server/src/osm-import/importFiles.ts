import { DatabaseError } from 'pg';
import { loadDatabaseUrl } from '../config';
import { createDatabaseIfMissing } from '../database/createDatabaseIfMissing';
import { createPool } from '../database/createPool';
import { migrateDatabase } from '../database/migrateDatabase';
import { createLogger } from '../http/Logger';
import { type RegionSummary, writeCatalog } from './catalog-writer/writeCatalog';
import { ImportError } from './ImportError';
import type { ImportArguments } from './parseImportArguments';
import type { StreetWorker } from './streets/StreetWorker';

export async function importFiles(
  { files, isForced }: ImportArguments,
  streetWorker: StreetWorker,
): Promise<void> {
  const databaseUrl = loadDatabaseUrl();
  // The reader's libraries load while PostgreSQL works.
  const [{ readPlacesWithProgressBar }] = await Promise.all([
    import('./readPlacesWithProgressBar'),
    createDatabaseIfMissing(databaseUrl).then(() => migrateDatabase(databaseUrl)),
  ]);

  // Every file is read before the first write, so that one bad file changes nothing.
  const entries = [];
  for (const { path, region } of files) {
    const places = await readPlacesWithProgressBar(path);
    entries.push({ region, extract: { places, streets: await streetWorker.receiveStreets() } });
  }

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
