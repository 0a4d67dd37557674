import { type Coordinates, getBoundingBoxes, type Position } from '@tour-guide/geo';
import { uniqBy } from 'es-toolkit';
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

export interface Street {
  names: Names;
  locality: Locality;
  lines: Position[][];
}

/** Returns every street within `radiusMeters` of any of the points, and the others of the same grid cells. */
export async function queryStreets(
  client: Queryable,
  points: Coordinates[],
  radiusMeters: number,
): Promise<Street[]> {
  const boxes = points.flatMap((point) => getBoundingBoxes(point, radiusMeters));
  const cellRanges = uniqBy(boxes.flatMap(getStreetCellRanges), String);
  const { rows } = await client.query<{ streets: StoredStreet[]; locality: Locality }>({
    name: 'street_groups',
    text: SELECT_STREET_GROUPS,
    values: [cellRanges.map(([firstCell]) => firstCell), cellRanges.map(([, lastCell]) => lastCell)],
  });
  return rows.flatMap(({ streets, locality }) =>
    streets.map(({ names, lines }) => ({ names, locality, lines: lines.map(decodeLine) })),
  );
}
