import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ValhallaActor } from './loadValhalla';

const ACTIONS_BY_PATH: Record<string, keyof ValhallaActor> = {
  '/status': 'status',
  '/locate': 'locate',
  '/route': 'route',
  '/sources_to_targets': 'matrix',
  '/trace_attributes': 'traceAttributes',
  '/trace_route': 'traceRoute',
};

const valhallaErrorSchema = z.object({ code: z.number(), message: z.string(), httpCode: z.number() });

/** Valhalla's HTTP API over the in-process engine, whose package has no server. */
export function createRoutingServer(actor: ValhallaActor): FastifyInstance {
  const server = fastify();
  // Valhalla reads JSON from a body of any type, or from the parameter `json`.
  server.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  for (const [path, action] of Object.entries(ACTIONS_BY_PATH)) {
    server.all<{ Querystring: { json?: string } }>(path, ({ body, query }) =>
      actor[action](body ?? query.json ?? {}),
    );
  }

  server.setErrorHandler((error, _request, reply) => {
    const { data } = valhallaErrorSchema.safeParse(error);
    if (!data) throw error;
    const { code, message, httpCode } = data;
    return reply.code(httpCode).send({ error_code: code, error: message, status_code: httpCode });
  });
  return server;
}
