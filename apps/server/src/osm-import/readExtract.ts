import type { Extract } from '../features/places/catalogTypes';
import { ImportError } from './ImportError';
import { buildSettlementPlace } from './localities/buildSettlementPlace';
import { findSettlements } from './localities/findSettlements';
import { LocalityIndex } from './localities/LocalityIndex';
import { type ProgressListener, readMapObjects } from './map-objects/readMapObjects';
import { PbfFormatError } from './pbf/PbfFormatError';
import { buildSightPlaces } from './sights/buildSightPlaces';
import { buildStreets } from './streets/buildStreets';

/**
 * Reads the sights, settlements and streets of an .osm.pbf file. The same objects always give the same
 * result.
 */
export async function readExtract(
  path: string,
  { onProgress }: { onProgress?: ProgressListener } = {},
): Promise<Extract> {
  const objects = await readMapObjects(path, onProgress).catch((error: unknown) => {
    if (!(error instanceof Error)) throw error;
    throw new ImportError(`Cannot import ${path}: ${describeReadError(error)}`, { cause: error });
  });
  const settlements = findSettlements(objects.territories);
  const localities = new LocalityIndex(settlements, objects);
  return {
    places: [
      ...buildSightPlaces(objects.sights, localities),
      ...settlements.map((settlement) => buildSettlementPlace(settlement, localities)),
    ],
    streets: buildStreets(objects.streets, localities),
  };
}

/** zlib and pbf report damaged bytes with plain errors, whose messages need the context. */
function describeReadError(error: Error): string {
  if ('code' in error && error.code === 'ENOENT') return 'no such file';
  return error instanceof PbfFormatError || 'syscall' in error
    ? error.message
    : `a block cannot be decoded (${error.message})`;
}
