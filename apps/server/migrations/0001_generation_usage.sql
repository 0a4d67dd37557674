-- Up Migration

-- One row for each UTC day. It is shared by all replicas and holds nothing about any client.
CREATE TABLE generation_usage (
  usage_date date PRIMARY KEY,
  generation_count integer NOT NULL
);
