import type { Pool, QueryConfig, QueryResult, QueryResultRow } from 'pg';

/** A pool, or one of its clients. */
export interface Queryable {
  query: <Row extends QueryResultRow>(
    query: string | QueryConfig,
    values?: unknown[],
  ) => Promise<QueryResult<Row>>;
}

/**
 * Runs consecutive queries on one client, so that under load they wait in the pool's queue only once. After
 * `signal` is aborted, the next query rejects without being sent.
 */
export async function runWithPooledClient<Result>(
  pool: Pool,
  runQueries: (client: Queryable) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await runQueries({
      query: async (query, values) => {
        signal?.throwIfAborted();
        return client.query(query, values);
      },
    });
  } finally {
    client.release();
  }
}
