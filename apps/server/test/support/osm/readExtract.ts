import type { Extract } from '../../../src/features/places/catalogTypes';
import { readPlaces } from '../../../src/osm-import/readPlaces';
import { readStreets } from '../../../src/osm-import/streets/readStreets';

/** Reads what the import command reads, without the start-up time of its worker thread. */
export async function readExtract(path: string): Promise<Extract> {
  const [places, streets] = await Promise.all([readPlaces(path), readStreets(path)]);
  return { places, streets };
}
