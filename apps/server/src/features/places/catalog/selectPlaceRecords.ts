/** Returns SQL that reads a PlaceRecord for each (region_id, place_index) that `keyQuery` selects. */
export function selectPlaceRecords(keyQuery: string): string {
  // LIMIT keeps the subquery a lookup by primary key, whatever number of rows the planner expects.
  return `
    SELECT record.* FROM (${keyQuery}) selected, LATERAL (
      SELECT object_ids[1] AS id, lat, lng, category, prominence, is_minor_plaque AS "isMinorPlaque",
        names, aliases, street, wikidata_id AS "wikidataId", article,
        district, city, state, country_code AS "countryCode"
      FROM places JOIN localities USING (region_id, locality_index)
      WHERE (region_id, place_index) = (selected.region_id, selected.place_index) AND NOT is_duplicate
      LIMIT 1
    ) record`;
}
