import { type Coordinates, findNearestPathPoint } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';
import type { Locality, Names } from '../catalogTypes';
import { queryStreets } from './queryStreets';

interface NearbyStreet {
  names: Names;
  locality: Locality;
  distanceMeters: number;
}

/** Returns the nearest street first. */
export async function queryNearbyStreets(
  client: Queryable,
  point: Coordinates,
  radiusMeters: number,
): Promise<NearbyStreet[]> {
  const streets = await queryStreets(client, [point], radiusMeters);
  const measuredStreets = streets.map(({ names, locality, lines }) => {
    const distancesMeters = lines.map((line) => findNearestPathPoint(line, point).distanceMeters);
    return { names, locality, distanceMeters: Math.min(...distancesMeters) };
  });
  return measuredStreets
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
