-- Up Migration

-- A mistyped word has hundreds of edits. This rules one out in a single lookup, in place of one for each tier.
CREATE INDEX search_keys_key_index ON search_keys (key);
