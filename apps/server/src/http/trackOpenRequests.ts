import type { HttpServer } from './HttpServer';

/** Counts the requests whose response has not ended. Must be called before the server listens. */
export function trackOpenRequests(server: HttpServer): { getCount: () => number } {
  let openRequestCount = 0;
  server.addHook('onRequest', (_request, reply, done) => {
    openRequestCount += 1;
    // Unlike Fastify's onResponse hook, this event also follows a disconnect.
    reply.raw.once('close', () => {
      openRequestCount -= 1;
    });
    done();
  });
  return { getCount: () => openRequestCount };
}
