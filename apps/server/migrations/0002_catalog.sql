-- Up Migration

-- Each region has its own rows in every table, and an import replaces them all. There are no foreign keys,
-- because the import is the only writer and a check per row would take longer than the COPY itself.
CREATE TABLE regions (
  region_id integer PRIMARY KEY,
  name text NOT NULL UNIQUE,
  -- The highest value belongs to the region that changed last.
  revision integer NOT NULL,
  checksum text NOT NULL,
  -- The region's search keys are deleted through these cells, which saves an index on the largest table.
  search_cells integer[] NOT NULL
);

CREATE TABLE localities (
  region_id integer NOT NULL,
  locality_index integer NOT NULL,
  locality json NOT NULL,
  PRIMARY KEY (region_id, locality_index)
);

CREATE TABLE places (
  region_id integer NOT NULL,
  place_index integer NOT NULL,
  locality_index integer NOT NULL,
  latitude_band integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  prominence double precision NOT NULL,
  -- The number of merged objects, plus one each for an outline, a district and a city.
  completeness integer NOT NULL,
  is_minor_plaque boolean NOT NULL,
  -- True when another extract has a preferred row for the same place.
  is_duplicate boolean NOT NULL DEFAULT false,
  category text NOT NULL,
  -- The public id, then the ids of the objects that were merged into the place.
  object_ids text[] COLLATE "C" NOT NULL,
  summary json NOT NULL,
  details json NOT NULL,
  PRIMARY KEY (region_id, place_index)
);

-- Holds every column that nearby selects by, so only the selected rows are read from the table.
CREATE INDEX places_position_index ON places (latitude_band, lng)
  INCLUDE (lat, prominence, region_id, place_index, is_minor_plaque, category)
  WHERE NOT is_duplicate;

CREATE INDEX places_object_ids_index ON places USING gin (object_ids) WITH (fastupdate = off);

CREATE TABLE search_keys (
  region_id integer NOT NULL,
  place_index integer NOT NULL,
  -- 0 for the most prominent places.
  tier integer NOT NULL,
  search_cell integer NOT NULL,
  key text COLLATE "C" NOT NULL
);

CREATE INDEX search_keys_global_index ON search_keys (tier, key);
CREATE INDEX search_keys_local_index ON search_keys (tier, search_cell, key);

-- One row for all the streets of a locality that pass through a cell.
CREATE TABLE street_groups (
  street_cell bigint NOT NULL,
  region_id integer NOT NULL,
  locality_index integer NOT NULL,
  streets json NOT NULL
);

-- Compression would take longer than the rest of the table's import.
ALTER TABLE street_groups ALTER COLUMN streets SET STORAGE EXTERNAL;

CREATE INDEX street_groups_cell_index ON street_groups (street_cell);
CREATE INDEX street_groups_region_index ON street_groups (region_id);
