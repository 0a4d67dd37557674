import { z } from 'zod';
import type { WikimediaClient } from './WikimediaClient';
import { WikimediaError } from './WikimediaError';

const DEFAULT_MAX_BYTES = 2_000_000;

interface ActionApiRequest<Result> {
  endpoint: string;
  parameters: Record<string, string>;
  schema: z.ZodType<Result>;
  maxBytes?: number;
}

const envelopeSchema = z.object({
  error: z.object({ code: z.string() }).optional(),
  warnings: z.unknown().optional(),
  batchcomplete: z.unknown().optional(),
  query: z.unknown().optional(),
  entities: z.unknown().optional(),
});

/** Errors and warnings have status 200. A query without matches has `batchcomplete` and nothing else. */
function assertSuccess(json: unknown): void {
  const { error, warnings, batchcomplete, query, entities } = envelopeSchema.parse(json);
  if (error) {
    const code = error.code === 'no-such-entity' ? 'NO_SUCH_ENTITY' : 'API_ERROR';
    throw new WikimediaError(code, `The API returned error ${error.code}`);
  }
  const isEmptyResult = batchcomplete !== undefined && warnings === undefined;
  if (query === undefined && entities === undefined && !isEmptyResult) {
    throw new WikimediaError('API_ERROR', 'The API returned neither query nor entities');
  }
}

/** Calls a MediaWiki Action API and returns the response as `schema` parses it. */
export async function callActionApi<Result>(
  client: WikimediaClient,
  { endpoint, parameters, schema, maxBytes = DEFAULT_MAX_BYTES }: ActionApiRequest<Result>,
): Promise<Result> {
  const url = new URL(endpoint);
  for (const [name, value] of Object.entries({ ...parameters, format: 'json', formatversion: '2' })) {
    url.searchParams.set(name, value);
  }
  const { body } = await client.downloadResource({ url, quota: 'api', maxBytes });

  try {
    const json: unknown = JSON.parse(body.toString());
    assertSuccess(json);
    return schema.parse(json);
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    throw new WikimediaError('INVALID_RESPONSE', 'The response is not the expected JSON', { cause: error });
  }
}

/** PHP serializes an empty map as `[]`. */
export function acceptEmptyArray<Output>(objectSchema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((value) => (Array.isArray(value) && value.length === 0 ? {} : value), objectSchema);
}
