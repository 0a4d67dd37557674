import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema, placeSchema } from '@tour-guide/contracts';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createApp } from '../src/app';
import { loadConfig } from '../src/config';
import { createLogger } from '../src/http/Logger';
import { createFakeModel } from './createFakeModel';

export const OPENAPI_FILE = new URL('../../../docs/openapi.json', import.meta.url);

const EMPTY_RESPONSES = { 204: { type: 'null', description: 'The check passed' } };

/** The successful responses that are not JSON, and so have no zod schema on their route. */
const NON_JSON_RESPONSES: Partial<Record<string, object>> = {
  '/health': EMPTY_RESPONSES,
  '/ready': EMPTY_RESPONSES,
  '/places/photo': { 200: { description: 'The image', content: { 'image/*': { schema: {} } } } },
};

const schemaRegistry = z.registry<{ id?: string }>();
schemaRegistry.add(errorResponseSchema, { id: 'Error' }).add(placeSchema, { id: 'Place' });

const convertZodSchemas = createJsonSchemaTransform({ schemaRegistry });

const describeRoute: SwaggerTransform = (route) => {
  const { schema, url } = convertZodSchemas(route);
  const errorResponse = { description: 'An error; see api.md', $ref: '#/components/schemas/Error' };
  const response = Object.assign({ default: errorResponse }, NON_JSON_RESPONSES[url] ?? schema.response);
  return { url, schema: { ...schema, response } };
};

/** Describes the real app's routes. It calls neither the database nor a model. */
export async function buildOpenApiDocument(): Promise<object> {
  const app = await createApp({
    config: loadConfig({ WIKIMEDIA_ENABLED: 'false' }),
    logger: createLogger(),
    model: createFakeModel(),
    registerPlugins: (server) =>
      server.register(swagger, {
        openapi: { openapi: '3.1.0', info: { title: 'Ai Tour Guide API', version: '1.0.0' } },
        transform: describeRoute,
        transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
      }),
  });
  await app.ready();
  return app.swagger();
}
