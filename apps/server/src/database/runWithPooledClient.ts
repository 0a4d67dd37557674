import type { Pool } from 'pg';

/** A pool, or one of its clients. */
export type Queryable = Pick<Pool, 'query'>;

/** Runs consecutive queries on one client, so that under load they wait in the pool's queue only once. */
export async function runWithPooledClient<Result>(
  pool: Pool,
  runQueries: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await runQueries(client);
  } finally {
    client.release();
  }
}
