import type { Extract } from '../features/places/catalogTypes';
import { buildSettlementPlace } from './localities/buildSettlementPlace';
import { findSettlements } from './localities/findSettlements';
import { LocalityIndex } from './localities/LocalityIndex';
import { type ProgressListener, readMapObjects } from './map-objects/readMapObjects';
import { buildSightPlaces } from './sights/buildSightPlaces';
import { buildStreets } from './streets/buildStreets';

/** Reads the sights, settlements and streets of an .osm.pbf file. The same objects always give the same result. */
export async function readExtract(
  path: string,
  { onProgress }: { onProgress?: ProgressListener } = {},
): Promise<Extract> {
  const objects = await readMapObjects(path, onProgress);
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
