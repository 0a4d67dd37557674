import { walkPlanRequestSchema, walkPlanResponseSchema } from '@tour-guide/contracts';
import type { HttpServer } from '../../http/HttpServer';
import { limitConcurrency } from '../../http/limitConcurrency';
import { planWalk } from './planWalk';
import type { WalkDependencies } from './WalkDependencies';
import type { WalkOptions } from './walkOptions';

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
    limitConcurrency((body: WalkOptions) => planWalk(dependencies, body)),
  );
}
