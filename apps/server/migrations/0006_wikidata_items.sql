-- Up Migration

-- What imports have fetched from Wikidata. No request reads it: an import copies what it needs into places.
CREATE TABLE wikidata_items (
  wikidata_id text COLLATE "C" PRIMARY KEY,
  -- The JSON null for an item that does not exist.
  item json NOT NULL,
  fetched_at timestamptz NOT NULL DEFAULT now()
);
