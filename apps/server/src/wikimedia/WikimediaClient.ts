import PQueue from 'p-queue';
import { parseRetryAfterMs } from '../http/parseRetryAfterMs';
import { WikimediaError } from './WikimediaError';

const MAX_CONCURRENT_REQUESTS = 3;
const MAX_QUEUED_REQUESTS = 60;
/** Longer than a route waits, so that a slow response still fills the cache. */
const REQUEST_TIMEOUT_MS = 5_000;
const DEFAULT_RETRY_AFTER_MS = 5_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

interface DownloadRequest {
  url: URL;
  /** Wikimedia limits its APIs together, and its image hosts apart from them. */
  quota: 'api' | 'images';
  maxBytes: number;
  /** Queued requests start in descending order of priority; the default is 0. */
  priority?: number;
}

export interface Download {
  contentType: string;
  body: Buffer;
}

async function readBody(stream: AsyncIterable<Uint8Array> | null, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > maxBytes) {
      throw new WikimediaError('RESPONSE_TOO_LARGE', `The response body exceeds maxBytes ${maxBytes}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Sends GET requests within Wikimedia's usage limits. Every failure is a WikimediaError. */
export class WikimediaClient {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  private readonly retryTimes = { api: 0, images: 0 };
  private readonly userAgent: string;
  private readonly timeoutMs: number;

  constructor(contact: string | null, timeoutMs = REQUEST_TIMEOUT_MS) {
    this.userAgent = contact ? `AiTourGuide/1.0 (${contact})` : 'AiTourGuide/1.0';
    this.timeoutMs = timeoutMs;
  }

  async downloadResource(request: DownloadRequest): Promise<Download> {
    if (this.queue.size >= MAX_QUEUED_REQUESTS) {
      throw new WikimediaError('QUEUE_FULL', `${MAX_QUEUED_REQUESTS} requests are already queued`);
    }
    try {
      return await this.queue.add(() => this.sendRequest(request), { priority: request.priority ?? 0 });
    } catch (error) {
      if (error instanceof WikimediaError) throw error;
      throw new WikimediaError('REQUEST_FAILED', 'The connection failed or timed out', { cause: error });
    }
  }

  private async sendRequest({ url, quota, maxBytes }: DownloadRequest): Promise<Download> {
    if (Date.now() < this.retryTimes[quota]) {
      throw new WikimediaError('RATE_LIMITED', `Retry-After of quota ${quota} has not elapsed`);
    }

    const { ok, status, headers, body } = await fetch(url, {
      headers: { 'user-agent': this.userAgent },
      // A redirect could lead away from the allowed hosts.
      redirect: 'manual',
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    if (ok) return { contentType: headers.get('content-type') ?? '', body: await readBody(body, maxBytes) };

    const isRateLimited = status === 429 || headers.has('retry-after');
    if (isRateLimited) {
      const retryAfterMs = parseRetryAfterMs(headers.get('retry-after')) ?? DEFAULT_RETRY_AFTER_MS;
      const retryTime = Date.now() + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
      this.retryTimes[quota] = Math.max(this.retryTimes[quota], retryTime);
    }
    await body?.cancel();
    const code = isRateLimited ? 'RATE_LIMITED' : 'REQUEST_FAILED';
    throw new WikimediaError(code, `Expected status 200, received ${status}`, { statusCode: status });
  }
}
