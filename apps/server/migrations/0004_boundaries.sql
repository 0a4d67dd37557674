-- Up Migration

-- The boundaries of countries and cities, each divided into boxes with few positions. A region has none until
-- its next import.
CREATE TABLE boundary_parts (
  region_id integer NOT NULL,
  bounds box NOT NULL,
  boundary json NOT NULL,
  rings json NOT NULL
);

CREATE INDEX boundary_parts_bounds_index ON boundary_parts USING gist (bounds);
CREATE INDEX boundary_parts_region_index ON boundary_parts (region_id);
