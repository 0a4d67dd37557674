import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { delay } from 'es-toolkit';
import { listenOnLoopback } from '../listenOnLoopback';
import { buildApiResponse } from './buildApiResponse';
import type { WikimediaFixtures } from './wikimediaFixtures';

interface WikimediaRequest {
  /** A Wikipedia edition such as `de`, or `wikidata`, or `thumbnail`. */
  site: string;
  parameters: Record<string, string>;
  headers: IncomingHttpHeaders;
}

interface HttpResponse {
  status?: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body: string | Buffer | object;
}

export const FAILURE_MODES = [
  'rate-limit',
  'server-error',
  'api-error',
  'html',
  'oversized',
  'hang',
] as const;
type FailureMode = (typeof FAILURE_MODES)[number];

/** Returns a response or a failure mode, or undefined to answer from the fixtures. */
type Interceptor = (request: WikimediaRequest) => Interception | Promise<Interception>;
type Interception = HttpResponse | FailureMode | undefined;

/** A GIF of one pixel. */
export const THUMBNAIL_BYTES = Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==', 'base64');

function buildFailureResponse(mode: Exclude<FailureMode, 'hang'>): HttpResponse {
  switch (mode) {
    case 'rate-limit':
      return { status: 429, headers: { 'retry-after': '60' }, body: 'Too many requests' };
    case 'server-error':
      return { status: 503, body: 'Service unavailable' };
    case 'api-error':
      return { body: { error: { code: 'internal_api_error', info: 'Loopback error' } } };
    case 'html':
      return { headers: { 'content-type': 'text/html' }, body: '<!DOCTYPE html><title>Error</title>' };
    case 'oversized':
      return { body: `{"batchcomplete":true,"entities":{}}${' '.repeat(20_000_000)}` };
  }
}

function buildThumbnailResponse(
  { images }: WikimediaFixtures,
  { parameters }: WikimediaRequest,
): HttpResponse {
  const image = images.find(({ fileName }) => fileName === parameters.file);
  if (!image) return { status: 404, body: 'Not found' };
  return {
    headers: { 'content-type': image.contentType ?? 'image/gif' },
    body: Buffer.concat([THUMBNAIL_BYTES], image.byteLengths?.[Number(parameters.width)]),
  };
}

function sendResponse(response: ServerResponse, { status = 200, headers, body }: HttpResponse): void {
  response.writeHead(status, { 'content-type': 'application/json; charset=utf-8', ...headers });
  response.end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
}

/** Starts a loopback stand-in for Wikipedia, Wikidata and the thumbnail host. The caller closes it. */
export async function startWikimediaServer({
  delayMs = 0,
  ...partialFixtures
}: Partial<WikimediaFixtures> & { delayMs?: number } = {}) {
  const fixtures = { pages: [], entities: [], images: [], ...partialFixtures };
  const requests: WikimediaRequest[] = [];
  let interceptor: Interceptor | null = null;

  const server = createServer();
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  const buildResponse = (request: WikimediaRequest): HttpResponse =>
    request.site === 'thumbnail'
      ? buildThumbnailResponse(fixtures, request)
      : { body: buildApiResponse(fixtures, request, origin) };

  server.on('request', async ({ url = '', headers }, response) => {
    const { pathname, searchParams } = new URL(url, origin);
    const request = { site: pathname.split('/')[1], parameters: Object.fromEntries(searchParams), headers };
    requests.push(request);
    if (delayMs > 0) await delay(delayMs);

    const interception = (await interceptor?.(request)) ?? buildResponse(request);
    if (interception === 'hang') return;
    sendResponse(
      response,
      typeof interception === 'string' ? buildFailureResponse(interception) : interception,
    );
  });

  return {
    /** The variables that point the API server at this one. */
    environment: {
      WIKIMEDIA_ENABLED: 'true',
      WIKIMEDIA_CONTACT: 'operator@example.org',
      WIKIPEDIA_API_URL: `${origin}/{language}/api.php`,
      WIKIDATA_API_URL: `${origin}/wikidata/api.php`,
    },
    origin,
    requests,
    /** Applies to every later request; null restores the fixtures. */
    setInterceptor(nextInterceptor: Interceptor | null): void {
      interceptor = nextInterceptor;
    },
    close: async (): Promise<void> => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
