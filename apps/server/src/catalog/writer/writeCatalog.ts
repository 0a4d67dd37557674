import { sumBy, unionBy, uniq } from 'es-toolkit';
import type { ClientBase, Pool } from 'pg';
import { StartupError } from '../../StartupError';
import type { Extract } from '../catalogTypes';
import { computeChecksum } from './copyRegion';
import { markDuplicates } from './markDuplicates';
import { runCatalogTransaction } from './runCatalogTransaction';
import {
  countRemovedPlaces,
  deleteRegion,
  findRegion,
  findUnusedRegionId,
  insertRegion,
  startRecordingDeletions,
  type StoredRegion,
} from './storedRegions';

/** What osmium and Osmosis put in every block of relations but the last. */
const RELATIONS_PER_BLOCK = 8_000;

interface RegionExtract {
  region: string;
  extract: Extract;
}

interface WriteOptions {
  /** Allows a refresh that looks like the result of a wrong or truncated file. */
  isForced?: boolean;
  onLockWait?: () => void;
}

export interface RegionSummary {
  region: string;
  placeCount: number;
  streetCount: number;
  /** The region's previous places that are now in no region. */
  removedCount: number;
  isUnchanged: boolean;
}

interface RegionUpdate {
  name: string;
  extract: Required<Extract>;
  stored: StoredRegion | undefined;
  isUnchanged: boolean;
}

/** Copies of a place are all kept, so that markDuplicates can prefer the most complete one. */
function combineExtracts(extracts: Extract[]): Required<Extract> {
  return {
    places: extracts.flatMap(({ places }) => places),
    streets: extracts
      .map(({ streets }) => streets)
      .reduce((union, streets) => unionBy(union, streets, ({ wayId }) => wayId)),
    boundaries: extracts.flatMap(({ boundaries = [] }) => boundaries),
    relationCount: sumBy(extracts, ({ relationCount = 0 }) => relationCount),
  };
}

async function planUpdate(client: ClientBase, name: string, extracts: Extract[]): Promise<RegionUpdate> {
  const extract = combineExtracts(extracts);
  const stored = await findRegion(client, name);
  const isUnchanged = stored ? stored.checksum === computeChecksum(stored.regionId, extract) : false;
  return { name, extract, stored, isUnchanged };
}

/** The format has no end marker, but relations come last, so a file that is cut between two blocks loses them. */
function assertRelationsRemain({ name, extract, stored }: RegionUpdate, extracts: Extract[]): void {
  const previousCount = stored?.relationCount ?? 0;
  const lacksLastBlock = extracts.some(({ relationCount = 0 }) => relationCount % RELATIONS_PER_BLOCK === 0);
  const minRelationCount = lacksLastBlock ? previousCount : previousCount / 2;
  if (extract.relationCount >= minRelationCount) return;
  throw new StartupError(
    `The import has ${extract.relationCount} relations for region "${name}", which had at least ${previousCount}, ` +
      'so a file is probably truncated. Download it again, or pass --force.',
  );
}

/** Returns the number of removed places by region name. */
async function applyUpdates(
  client: ClientBase,
  updates: RegionUpdate[],
  isForced: boolean,
): Promise<Map<string, number>> {
  const removedCounts = new Map<string, number>();
  if (updates.length === 0) return removedCounts;

  await startRecordingDeletions(client);
  const regionIds: number[] = [];
  for (const { name, extract, stored } of updates) {
    const regionId = stored?.regionId ?? (await findUnusedRegionId(client));
    if (stored) await deleteRegion(client, stored);
    await insertRegion(client, regionId, name, extract);
    regionIds.push(regionId);
  }

  // A place can move to another region of the same import, so this follows the last write.
  for (const [index, { name }] of updates.entries()) {
    const { previousCount, removedCount } = await countRemovedPlaces(client, regionIds[index]);
    if (removedCount > previousCount / 2 && !isForced) {
      throw new StartupError(
        `The import would remove ${removedCount} of the ${previousCount} places of region "${name}", ` +
          'which is more than half. Check the file, or pass --force.',
      );
    }
    removedCounts.set(name, removedCount);
  }

  await markDuplicates(client, regionIds);
  return removedCounts;
}

/**
 * Replaces the named regions in one transaction, and writes nothing for one whose rows would stay the same.
 * Entries with the same `region` form that region together. A refused refresh is a StartupError.
 */
export function writeCatalog(
  pool: Pool,
  entries: RegionExtract[],
  { isForced = false, onLockWait }: WriteOptions = {},
): Promise<RegionSummary[]> {
  return runCatalogTransaction(pool, onLockWait, async (client) => {
    const updates: RegionUpdate[] = [];
    for (const name of uniq(entries.map(({ region }) => region))) {
      const extracts = entries.filter(({ region }) => region === name).map(({ extract }) => extract);
      const update = await planUpdate(client, name, extracts);
      if (!isForced) assertRelationsRemain(update, extracts);
      updates.push(update);
    }

    const changes = updates.filter(({ isUnchanged }) => !isUnchanged);
    const removedCounts = await applyUpdates(client, changes, isForced);
    return updates.map(({ name, extract, isUnchanged }) => ({
      region: name,
      placeCount: new Set(extract.places.map(({ id }) => id)).size,
      streetCount: extract.streets.length,
      removedCount: removedCounts.get(name) ?? 0,
      isUnchanged,
    }));
  });
}
