import { normalizeRegionName } from '../../catalog/normalizeRegionName';
import { removeRegion } from '../../catalog/writer/removeRegion';
import { loadDatabaseUrl } from '../../config';
import { runStartup } from '../../runStartup';
import { StartupError } from '../../StartupError';
import { printLockWait } from '../printLockWait';
import { runWithCatalog } from '../runWithCatalog';

const USAGE = 'Usage: npm run remove:region -- NAME';

await runStartup(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) {
    console.log(USAGE);
    return;
  }
  if (args.length !== 1) throw new StartupError(`Expected one NAME, received ${args.length}. ${USAGE}`);

  const name = normalizeRegionName(args[0]);
  const removedCount = await runWithCatalog(loadDatabaseUrl(), (pool) =>
    removeRegion(pool, name, printLockWait),
  );
  if (removedCount === null)
    throw new StartupError(`No region is named "${name}". See npm run list:regions.`);
  console.log(`Removed region ${name}, and with it ${removedCount} places that no other region has`);
});
