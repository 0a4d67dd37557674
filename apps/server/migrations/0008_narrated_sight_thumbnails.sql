-- Up Migration

-- The photo at the width of the map's cards. Without it, the photo itself is served.
ALTER TABLE narrated_sights ADD COLUMN thumbnail_content_type text, ADD COLUMN thumbnail_body bytea;
