import type { CatalogPlace } from '../features/places/catalogTypes';
import { buildSettlementPlace } from './localities/buildSettlementPlace';
import { findSettlements } from './localities/findSettlements';
import { LocalityIndex } from './localities/LocalityIndex';
import { type ProgressListener, readMapObjects } from './map-objects/readMapObjects';
import { selectSightOrTerritory } from './map-objects/selectElement';
import { buildSightPlaces } from './sights/buildSightPlaces';

/** Reads the sights and settlements of an .osm.pbf file. Throws an ImportError for a file that cannot be read. */
export async function readPlaces(path: string, onProgress?: ProgressListener): Promise<CatalogPlace[]> {
  const objects = await readMapObjects(path, selectSightOrTerritory, onProgress);
  const settlements = findSettlements(objects.territories);
  const localities = new LocalityIndex(settlements, objects);
  return [
    ...buildSightPlaces([...objects.features], localities),
    ...settlements.map((settlement) => buildSettlementPlace(settlement, localities)),
  ];
}
