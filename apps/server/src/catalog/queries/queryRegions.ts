import type { Pool } from 'pg';

interface RegionCounts {
  name: string;
  placeCount: number;
  /** Null for a region that was last written before streets were counted. */
  streetCount: number | null;
}

const SELECT_REGIONS = `
  SELECT name, street_count AS "streetCount",
    (SELECT count(DISTINCT object_ids[1])::integer FROM places WHERE region_id = regions.region_id) AS "placeCount"
  FROM regions
  ORDER BY name`;

export async function queryRegions(pool: Pool): Promise<RegionCounts[]> {
  return (await pool.query<RegionCounts>(SELECT_REGIONS)).rows;
}
