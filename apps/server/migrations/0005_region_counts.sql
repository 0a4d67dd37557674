-- Up Migration

ALTER TABLE regions
  ADD COLUMN street_count integer,
  -- Of all relations in the region's files. They come last in a file, so a truncated one loses them first.
  ADD COLUMN relation_count integer NOT NULL DEFAULT 0;

-- The files of an existing region had at least the relations that became places.
UPDATE regions SET relation_count = (
  SELECT count(DISTINCT object_id) FROM places, unnest(object_ids) AS object_id
  WHERE region_id = regions.region_id AND object_id LIKE 'osm:r%'
);
