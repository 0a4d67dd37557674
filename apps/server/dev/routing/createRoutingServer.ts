import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ValhallaActor } from './loadValhalla';

const valhallaErrorSchema = z.object({ code: z.number(), message: z.string(), httpCode: z.number() });

/** Valhalla's HTTP API over the in-process engine, whose package has no server. */
export function createRoutingServer(actor: ValhallaActor): FastifyInstance {
  const server = fastify();
  server.get('/status', () => actor.status({}));
  server.post('/locate', ({ body }) => actor.locate(body));
  server.post('/route', ({ body }) => actor.route(body));
  server.post('/sources_to_targets', ({ body }) => actor.matrix(body));
  server.post('/trace_attributes', ({ body }) => actor.traceAttributes(body));

  server.setErrorHandler((error, _request, reply) => {
    const { data } = valhallaErrorSchema.safeParse(error);
    if (!data) throw error;
    const { code, message, httpCode } = data;
    return reply.code(httpCode).send({ error_code: code, error: message, status_code: httpCode });
  });
  return server;
}
