import { containsPosition, type Coordinates } from '@tour-guide/geo';
import type { Queryable } from '../../database/runWithPooledClient';
import type { BoundarySide } from '../boundaries';
import { decodeLine } from '../storedStreets';

/** The longitudes of a boundary continue past the antimeridian. */
const SELECT_BOUNDARY_PARTS = `
  SELECT boundary, rings, lng
  FROM unnest(ARRAY[$1::float8, $1 - 360, $1 + 360]) AS lng
  JOIN boundary_parts ON bounds && box(point(lng, $2))`;

export async function queryBoundarySides(client: Queryable, point: Coordinates): Promise<BoundarySide[]> {
  const { rows } = await client.query<{ boundary: BoundarySide['boundary']; rings: number[][]; lng: number }>(
    {
      name: 'boundary_parts',
      text: SELECT_BOUNDARY_PARTS,
      values: [point.lng, point.lat],
    },
  );
  return rows.map(({ boundary, rings, lng }) => ({
    boundary,
    isInside: containsPosition(rings.map(decodeLine), [lng, point.lat]),
  }));
}
