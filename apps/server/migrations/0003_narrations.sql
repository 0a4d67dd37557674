-- Up Migration

-- Only `npm run generate:narrations` writes these tables. They refer to a sight by its public id and not by its
-- region, so they outlast every import.
CREATE TABLE narrated_sights (
  sight_id text PRIMARY KEY,
  -- The item that was confirmed to be the sight itself. It resolves a request for a `wikidata:` id.
  wikidata_id text,
  -- All three are null for a sight without a photo.
  photo_credit jsonb,
  photo_content_type text,
  photo_body bytea
);

CREATE INDEX narrated_sights_wikidata_id_index ON narrated_sights (wikidata_id);

CREATE TABLE narrations (
  sight_id text NOT NULL REFERENCES narrated_sights ON DELETE CASCADE,
  language text NOT NULL,
  narration_length text NOT NULL,
  narration text NOT NULL,
  -- What the narration was written from.
  facts json NOT NULL,
  sources json NOT NULL,
  PRIMARY KEY (sight_id, language, narration_length)
);
