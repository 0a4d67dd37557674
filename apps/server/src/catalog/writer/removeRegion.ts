import type { Pool } from 'pg';
import { markDuplicates } from './markDuplicates';
import { runCatalogTransaction } from './runCatalogTransaction';
import { countRemovedPlaces, deleteRegion, findRegion, startRecordingDeletions } from './storedRegions';

/** Returns the number of places that are now in no region, or null when no region has the name. */
export function removeRegion(pool: Pool, name: string, onLockWait?: () => void): Promise<number | null> {
  return runCatalogTransaction(pool, onLockWait, async (client) => {
    const region = await findRegion(client, name);
    if (!region) return null;

    await startRecordingDeletions(client);
    await deleteRegion(client, region);
    await markDuplicates(client, []);
    return (await countRemovedPlaces(client, region.regionId)).removedCount;
  });
}
