import { compact } from 'es-toolkit';
import type { Extract } from '../../catalog/catalogTypes';
import { buildSettlementPlace } from './localities/buildSettlementPlace';
import { findSettlements } from './localities/findSettlements';
import { LocalityIndex } from './localities/LocalityIndex';
import { readMapObjects } from './map-objects/readMapObjects';
import type { ProgressListener } from './runWithProgressBar';
import { buildSightPlaces } from './sights/buildSightPlaces';
import { buildStreet } from './streets/buildStreet';

/** Reads the sights, settlements and streets of an .osm.pbf file. Throws a StartupError when it cannot. */
export async function readExtract(path: string, onProgress?: ProgressListener): Promise<Extract> {
  const objects = await readMapObjects(path, onProgress);
  const settlements = findSettlements(objects.territories);
  const localities = new LocalityIndex(settlements, objects);
  return {
    places: [
      ...buildSightPlaces(objects.sights, localities),
      ...settlements.map((settlement) => buildSettlementPlace(settlement, localities)),
    ],
    streets: compact(Array.from(objects.streets, (way) => buildStreet(way, localities))),
    boundaries: localities.listBoundaries(),
    relationCount: objects.relationCount,
  };
}
