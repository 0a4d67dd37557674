import type { Pool } from 'pg';

export async function getStoredCount(pool: Pool): Promise<number> {
  const { rows } = await pool.query('SELECT generation_count FROM generation_usage');
  return rows[0]?.generation_count ?? 0;
}
