import type { ClientBase } from 'pg';
import { appendValue } from '../appendValue';

interface PlaceRow {
  regionId: number;
  placeIndex: number;
  objectIds: string[];
  isDuplicate: boolean;
}

/**
 * Selects the new rows that have a copy, the hidden copies of the replaced rows, and their further copies.
 * Completeness comes before age, because an extract's edge can cut off a part of a place, or its city.
 */
const SELECT_AFFECTED_ROWS_BY_PREFERENCE = `
  WITH RECURSIVE affected AS (
    SELECT added.region_id, added.place_index, added.object_ids, added.completeness, added.is_duplicate
    FROM places added JOIN places other ON other.object_ids && added.object_ids
    WHERE added.region_id = ANY($1)
      AND (other.region_id, other.place_index) <> (added.region_id, added.place_index)
    UNION
    SELECT other.region_id, other.place_index, other.object_ids, other.completeness, other.is_duplicate
    FROM replaced_places JOIN places other ON other.object_ids && replaced_places.object_ids
    WHERE other.is_duplicate
    UNION
    SELECT other.region_id, other.place_index, other.object_ids, other.completeness, other.is_duplicate
    FROM affected JOIN places other ON other.object_ids && affected.object_ids
  )
  SELECT region_id AS "regionId", place_index AS "placeIndex", object_ids AS "objectIds",
    is_duplicate AS "isDuplicate"
  FROM affected
  ORDER BY completeness DESC, (SELECT revision FROM regions WHERE region_id = affected.region_id) DESC,
    place_index`;

const TOGGLE_IS_DUPLICATE = `
  UPDATE places SET is_duplicate = NOT is_duplicate
  FROM unnest($1::integer[], $2::integer[]) AS changed (region_id, place_index)
  WHERE (places.region_id, places.place_index) = (changed.region_id, changed.place_index)`;

/** Returns the first row of each place. Copies share an object id, directly or through other copies. */
function selectFirstCopies(rows: PlaceRow[]): Set<PlaceRow> {
  const rowsByObjectId = new Map<string, PlaceRow[]>();
  for (const row of rows) {
    for (const objectId of row.objectIds) appendValue(rowsByObjectId, objectId, row);
  }

  const firstCopies = new Set(rows);
  for (const row of firstCopies) {
    // Iterating over a Set also visits the elements that are added meanwhile.
    const objectIds = new Set(row.objectIds);
    for (const objectId of objectIds) {
      for (const copy of rowsByObjectId.get(objectId) ?? []) {
        if (copy !== row && firstCopies.delete(copy)) copy.objectIds.forEach((id) => objectIds.add(id));
      }
    }
  }
  return firstCopies;
}

/** Leaves one row visible for each place in the regions or in the temporary table replaced_places. */
export async function markDuplicates(client: ClientBase, regionIds: number[]): Promise<void> {
  const { rows } = await client.query<PlaceRow>(SELECT_AFFECTED_ROWS_BY_PREFERENCE, [regionIds]);
  const visibleRows = selectFirstCopies(rows);
  const changedRows = rows.filter((row) => row.isDuplicate === visibleRows.has(row));
  await client.query(TOGGLE_IS_DUPLICATE, [
    changedRows.map(({ regionId }) => regionId),
    changedRows.map(({ placeIndex }) => placeIndex),
  ]);
}
