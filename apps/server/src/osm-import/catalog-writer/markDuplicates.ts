import type { ClientBase } from 'pg';

/** The new rows that have a copy, the hidden copies of the replaced rows, and all further copies of those. */
const SELECT_AFFECTED_PLACES = `
  SELECT added.region_id, added.place_index, added.object_ids
  FROM places added JOIN places other ON other.object_ids && added.object_ids
  WHERE added.region_id = ANY($1)
    AND (other.region_id, other.place_index) <> (added.region_id, added.place_index)
  UNION
  SELECT other.region_id, other.place_index, other.object_ids
  FROM replaced_places JOIN places other ON other.object_ids && replaced_places.object_ids
  WHERE other.is_duplicate
  UNION
  SELECT other.region_id, other.place_index, other.object_ids
  FROM affected JOIN places other ON other.object_ids && affected.object_ids`;

/** Completeness comes before age, because an extract's edge can cut off a part of a place, or its city. */
const SELECT_PREFERRED_COPY = `
  WITH RECURSIVE copies AS (
    SELECT affected.region_id, affected.place_index, affected.object_ids
    UNION
    SELECT other.region_id, other.place_index, other.object_ids
    FROM copies JOIN places other ON other.object_ids && copies.object_ids
  )
  SELECT region_id, place_index
  FROM copies
  JOIN places USING (region_id, place_index)
  JOIN regions USING (region_id)
  ORDER BY completeness DESC, revision DESC, place_index
  LIMIT 1`;

/**
 * Leaves one row visible for each place that the regions had or have. Rows are copies of one place when they
 * share an object id, directly or through other rows. Reads the temporary table replaced_places.
 */
export async function markDuplicates(client: ClientBase, regionIds: number[]): Promise<void> {
  await client.query(
    `WITH RECURSIVE affected AS (${SELECT_AFFECTED_PLACES}),
     decisions AS MATERIALIZED (
       SELECT region_id, place_index, (region_id, place_index) <> (${SELECT_PREFERRED_COPY}) AS is_duplicate
       FROM affected
     )
     UPDATE places SET is_duplicate = decisions.is_duplicate
     FROM decisions
     WHERE (places.region_id, places.place_index) = (decisions.region_id, decisions.place_index)
       AND places.is_duplicate <> decisions.is_duplicate`,
    [regionIds],
  );
}
