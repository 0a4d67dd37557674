import type { Pool } from 'pg';
import { ApiError } from '../../http/ApiError';
import type { HttpServer } from '../../http/HttpServer';
import type { Logger } from '../../http/Logger';

interface HealthDependencies {
  pools: Pool[];
  logger: Logger;
}

export function registerHealthRoutes(server: HttpServer, { pools, logger }: HealthDependencies): void {
  server.get('/health', { schema: { summary: 'Check that the process is up' } }, (_request, reply) =>
    reply.code(204).send(),
  );

  server.get(
    '/ready',
    { schema: { summary: 'Check that the database answers' } },
    async (_request, reply) => {
      try {
        await Promise.all(pools.map((pool) => pool.query('SELECT 1')));
      } catch (error) {
        logger.logError('database_failed', error);
        throw new ApiError('unavailable', 'The database does not answer');
      }
      return reply.code(204).send();
    },
  );
}
