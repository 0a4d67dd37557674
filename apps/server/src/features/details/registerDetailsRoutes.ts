import { detailsRequestSchema, photoRequestSchema, placeDetailsSchema } from '@tour-guide/contracts';
import type { HttpServer } from '../../http/HttpServer';
import type { DetailsDependencies } from './DetailsDependencies';
import { loadDetails } from './loadDetails';
import { loadPhoto } from './loadPhoto';

export function registerDetailsRoutes(server: HttpServer, dependencies: DetailsDependencies): void {
  server.post(
    '/places/details',
    {
      schema: {
        summary: 'Get a sight with its facts, source texts, photo credit, outline and stored narration',
        body: detailsRequestSchema,
        response: { 200: placeDetailsSchema },
      },
    },
    (request) => loadDetails(dependencies, request.body),
  );

  server.post(
    '/places/photo',
    {
      schema: { summary: "Get a sight's photo as a raster image of at most 1 MB", body: photoRequestSchema },
    },
    async (request, reply) => {
      const { contentType, body } = await loadPhoto(dependencies, request.body);
      return reply.type(contentType).send(body);
    },
  );
}
