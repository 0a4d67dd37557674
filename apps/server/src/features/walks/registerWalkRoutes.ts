import { walkPlanRequestSchema, walkPlanResponseSchema } from '@tour-guide/contracts';
import type { HttpServer } from '../../http/HttpServer';
import { planWalk } from './planWalk';
import type { WalkDependencies } from './WalkDependencies';

export function registerWalkRoutes(server: HttpServer, dependencies: WalkDependencies): void {
  server.post(
    '/walks/plan',
    {
      schema: {
        summary: 'Choose the stops of a walk, and route it on the streets',
        body: walkPlanRequestSchema,
        response: { 200: walkPlanResponseSchema },
      },
    },
    (request) => planWalk(dependencies, request.body),
  );
}
