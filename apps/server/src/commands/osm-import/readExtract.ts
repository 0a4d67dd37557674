import type { Extract } from '../../catalog/catalogTypes';
import { buildSettlementPlace } from './localities/buildSettlementPlace';
import { findSettlements, type Settlement } from './localities/findSettlements';
import { LocalityIndex } from './localities/LocalityIndex';
import type { MapObjects } from './map-objects/mapObjectTypes';
import { readMapObjects } from './map-objects/readMapObjects';
import type { ProgressListener } from './runWithProgressBar';
import { buildSightPlaces } from './sights/buildSightPlaces';
import { buildStreets } from './streets/buildStreets';

/** Reads the sights, settlements and streets of an .osm.pbf file. Throws a StartupError when it cannot. */
export async function readExtract(path: string, onProgress?: ProgressListener): Promise<Extract> {
  const objects = await readMapObjects(path, onProgress);
  const { settlements, localities } = indexTerritories(objects);
  return {
    places: [
      ...buildSightPlaces(objects.sights, localities),
      ...settlements.map((settlement) => buildSettlementPlace(settlement, localities)),
    ],
    streets: buildStreets(objects.streets, localities),
    boundaries: localities.listBoundaries(),
    relationCount: objects.relationCount,
  };
}

/** The many boundaries that no address needs are freed when this returns. */
function indexTerritories(objects: MapObjects): { settlements: Settlement[]; localities: LocalityIndex } {
  const territories = [...objects.territories];
  const settlements = findSettlements(territories);
  return { settlements, localities: new LocalityIndex(settlements, territories, objects.addressCounts) };
}
