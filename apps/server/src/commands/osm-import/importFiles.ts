import { basename } from 'node:path';
import { type RegionSummary, writeCatalog } from '../../catalog/writer/writeCatalog';
import { loadDatabaseUrl, loadWikimediaConfig } from '../../config';
import { createDatabaseIfMissing } from '../../database/createDatabaseIfMissing';
import { printLockWait } from '../printLockWait';
import { runWithCatalog } from '../runWithCatalog';
import { assertEnoughMemory } from './assertEnoughMemory';
import type { ImportArguments } from './parseImportArguments';
import { readExtract } from './readExtract';
import { runWithProgressBar } from './runWithProgressBar';
import { addWikidata } from './wikidata/addWikidata';

export async function importFiles({ files, isForced }: ImportArguments): Promise<void> {
  const databaseUrl = loadDatabaseUrl();
  const wikimediaConfig = loadWikimediaConfig();
  assertEnoughMemory(files.map(({ path }) => path));
  await createDatabaseIfMissing(databaseUrl);

  await runWithCatalog(databaseUrl, async (pool) => {
    // Every file is read before the first write, so that one bad file changes nothing.
    const entries = [];
    for (const { path, region } of files) {
      const extract = await runWithProgressBar(`Reading ${basename(path)}`, (onProgress) =>
        readExtract(path, onProgress),
      );
      entries.push({ region, extract });
    }

    const places = entries.flatMap(({ extract }) => extract.places);
    const wikidataSummary = await addWikidata(pool, wikimediaConfig, places);

    console.error('Writing the catalog');
    const summaries = await writeCatalog(pool, entries, { isForced, onLockWait: printLockWait });
    console.log([...summaries.map(formatSummary), wikidataSummary].join('\n'));
  });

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
