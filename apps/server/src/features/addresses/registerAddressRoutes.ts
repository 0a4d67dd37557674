import { reverseRequestSchema, reverseResponseSchema } from '@tour-guide/contracts';
import type { CatalogDependencies } from '../../catalog/PlaceDependencies';
import type { HttpServer } from '../../http/HttpServer';
import { findAddress } from './findAddress';

export function registerAddressRoutes(server: HttpServer, dependencies: CatalogDependencies): void {
  server.post(
    '/addresses/reverse',
    {
      schema: {
        summary: 'Find the address of a point',
        body: reverseRequestSchema,
        response: { 200: reverseResponseSchema },
      },
    },
    async (request) => ({ address: await findAddress(dependencies, request.body) }),
  );
}
