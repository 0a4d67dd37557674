import type { Queryable } from '../../database/runWithPooledClient';
import type { Locality, PlaceRecord } from '../catalogTypes';
import type { PlaceColumns } from '../storedPlaces';

interface SelectionQuery {
  /** The name of the prepared statement. */
  name: string;
  /** Selects region_id and place_index. */
  text: string;
  values: unknown[];
}

/** Reads the selected places that are not duplicates, in no order. */
export async function queryPlaceRecords(
  client: Queryable,
  selection: SelectionQuery,
): Promise<PlaceRecord[]> {
  // LIMIT keeps the subquery a lookup by primary key, whatever number of rows the planner expects.
  const text = `
    SELECT json_agg(summary) AS summaries,
      (SELECT locality FROM localities
       WHERE (region_id, locality_index) = (selected.region_id, place.locality_index))
    FROM (${selection.text}) selected, LATERAL (
      SELECT locality_index, summary FROM places
      WHERE (region_id, place_index) = (selected.region_id, selected.place_index) AND NOT is_duplicate
      LIMIT 1
    ) place
    GROUP BY selected.region_id, place.locality_index`;
  const { rows } = await client.query<{ summaries: PlaceColumns['summary'][]; locality: Locality }>({
    ...selection,
    text,
  });
  return rows.flatMap(({ summaries, locality }) =>
    summaries.map((summary) => Object.assign(summary, locality)),
  );
}
