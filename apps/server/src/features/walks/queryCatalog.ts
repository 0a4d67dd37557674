import type { CatalogDependencies } from '../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import type { Queryable } from '../../database/runWithPooledClient';
import { ApiError } from '../../http/ApiError';

/** Throws `unavailable` on a failure: a walk without the catalog would be poor, and the user would not know why. */
export async function queryCatalog<Result extends object>(
  { pool, logger }: CatalogDependencies,
  runQueries: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  const result = await new ProviderCalls(logger).queryCatalog(pool, runQueries);
  if (!result) throw new ApiError('unavailable', 'The catalog does not answer');
  return result;
}
