import { type Coordinates, findNearestPathPoint, getBoundingBoxes } from '@tour-guide/geo';
import { minBy } from 'es-toolkit';
import type { Queryable } from '../../database/runWithPooledClient';
import type { Locality, Names } from '../catalogTypes';
import { getStreetCellRanges } from '../grids';
import { decodeLine, type StoredStreet } from '../storedStreets';

const SELECT_STREET_GROUPS = `
  SELECT street_group.* FROM unnest($1::bigint[], $2::bigint[]) AS cell_range (first_cell, last_cell), LATERAL (
    SELECT streets,
      (SELECT locality FROM localities
       WHERE (region_id, locality_index) = (street_groups.region_id, street_groups.locality_index))
    FROM street_groups
    WHERE street_cell BETWEEN cell_range.first_cell AND cell_range.last_cell
    OFFSET 0
  ) street_group`;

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
  const cellRanges = getBoundingBoxes(point, radiusMeters).flatMap(getStreetCellRanges);
  const { rows } = await client.query<{ streets: StoredStreet[]; locality: Locality }>({
    name: 'street_groups',
    text: SELECT_STREET_GROUPS,
    values: [cellRanges.map(([firstCell]) => firstCell), cellRanges.map(([, lastCell]) => lastCell)],
  });

  const measuredStreets = rows.flatMap(({ streets, locality }) =>
    streets.map(({ names, lines }) => {
      const distancesMeters = lines.map(
        (line) => findNearestPathPoint(decodeLine(line), point).distanceMeters,
      );
      return { names, locality, distanceMeters: Math.min(...distancesMeters) };
    }),
  );
  const street = minBy(measuredStreets, ({ distanceMeters }) => distanceMeters);
  return street && street.distanceMeters <= radiusMeters ? street : null;
}
