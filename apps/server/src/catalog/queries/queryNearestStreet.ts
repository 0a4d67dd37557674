import { type Coordinates, findNearestPathPoint } from '@tour-guide/geo';
import { minBy } from 'es-toolkit';
import type { Queryable } from '../../database/runWithPooledClient';
import type { Locality, Names } from '../catalogTypes';
import { queryStreets } from './queryStreets';

interface NearestStreet {
  names: Names;
  locality: Locality;
  distanceMeters: number;
}

export async function queryNearestStreet(
  client: Queryable,
  point: Coordinates,
  radiusMeters: number,
): Promise<NearestStreet | null> {
  const streets = await queryStreets(client, [point], radiusMeters);
  const measuredStreets = streets.map(({ names, locality, lines }) => {
    const distancesMeters = lines.map((line) => findNearestPathPoint(line, point).distanceMeters);
    return { names, locality, distanceMeters: Math.min(...distancesMeters) };
  });
  const street = minBy(measuredStreets, ({ distanceMeters }) => distanceMeters);
  return street && street.distanceMeters <= radiusMeters ? street : null;
}
