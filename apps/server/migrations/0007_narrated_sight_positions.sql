-- Up Migration

-- Wikimedia's { lat, lng }, which replaces a bundled position. Details of a narrated sight do not ask Wikimedia.
ALTER TABLE narrated_sights ADD COLUMN surveyed_position jsonb;
