import type { ClientBase } from 'pg';
import { appendValue } from '../appendValue';
import { findConnectedComponents } from '../findConnectedComponents';

interface PlaceRow {
  regionId: number;
  placeIndex: number;
  objectIds: string[];
}

/** An import changes the visibility only of its own rows, and of the copies of the rows that it deleted. */
const SELECT_AFFECTED_OBJECT_IDS = `
  SELECT unnest(added.object_ids) AS "objectId"
  FROM places added JOIN places copy ON copy.object_ids && added.object_ids
  WHERE added.region_id = ANY($1)
    AND (copy.region_id, copy.place_index) <> (added.region_id, added.place_index)
  UNION
  SELECT unnest(copy.object_ids)
  FROM deleted_places JOIN places copy ON copy.object_ids && deleted_places.object_ids
  WHERE copy.is_duplicate`;

/**
 * Selects the rows with one of the object ids $1, and their copies in turn, with the preferred rows first.
 * Completeness comes before age, because an extract's edge can cut off a part of a place, or its city.
 */
const SELECT_COPIES_BY_PREFERENCE = `
  WITH RECURSIVE copies AS (
    SELECT region_id, place_index, object_ids, completeness
    FROM unnest($1::text[]) AS object_id JOIN places ON object_ids @> ARRAY[object_id]
    UNION
    SELECT places.region_id, places.place_index, places.object_ids, places.completeness
    FROM copies JOIN places ON places.object_ids && copies.object_ids
  )
  SELECT region_id AS "regionId", place_index AS "placeIndex", object_ids AS "objectIds"
  FROM copies JOIN regions USING (region_id)
  ORDER BY completeness DESC, revision DESC, place_index`;

const UPDATE_IS_DUPLICATE = `
  UPDATE places SET is_duplicate = $3
  FROM unnest($1::integer[], $2::integer[]) AS selected (region_id, place_index)
  WHERE (places.region_id, places.place_index) = (selected.region_id, selected.place_index)
    AND is_duplicate <> $3`;

/** Copies share an object id, directly or through other copies. Each group starts with its earliest row. */
function groupCopies(rows: PlaceRow[]): PlaceRow[][] {
  const rowsByObjectId = new Map<string, PlaceRow[]>();
  for (const row of rows) {
    for (const objectId of row.objectIds) appendValue(rowsByObjectId, objectId, row);
  }
  return findConnectedComponents(rows, (row) => row.objectIds.flatMap((id) => rowsByObjectId.get(id) ?? []));
}

async function setIsDuplicate(client: ClientBase, rows: PlaceRow[], isDuplicate: boolean): Promise<void> {
  const regionIds = rows.map(({ regionId }) => regionId);
  const placeIndexes = rows.map(({ placeIndex }) => placeIndex);
  await client.query(UPDATE_IS_DUPLICATE, [regionIds, placeIndexes, isDuplicate]);
}

/** Leaves one row visible for each place in the regions or in the temporary table deleted_places. */
export async function markDuplicates(client: ClientBase, regionIds: number[]): Promise<void> {
  const affected = await client.query<{ objectId: string }>(SELECT_AFFECTED_OBJECT_IDS, [regionIds]);
  const objectIds = affected.rows.map(({ objectId }) => objectId);
  const groups = groupCopies((await client.query<PlaceRow>(SELECT_COPIES_BY_PREFERENCE, [objectIds])).rows);

  const preferredRows = groups.map(([preferredRow]) => preferredRow);
  const otherRows = groups.flatMap((copies) => copies.slice(1));
  await setIsDuplicate(client, preferredRows, false);
  await setIsDuplicate(client, otherRows, true);
}
