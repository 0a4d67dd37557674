import { delay } from 'es-toolkit';
import type { WikimediaConfig } from '../config';
import { createWikimediaClient, type Download, type WikimediaClient } from './WikimediaClient';
import { WikimediaLimitError } from './WikimediaError';

const REQUEST_TIMEOUT_MS = 30_000;

async function retryWhenLimited(sendRequest: () => Promise<Download>, maxPauseMs: number): Promise<Download> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof WikimediaLimitError)) throw error;
    const pauseMs = error.code === 'RATE_LIMITED' ? error.retryAfterMs : 0;
    if (pauseMs > maxPauseMs) throw error;
    await delay(error.retryAfterMs);
    return retryWhenLimited(sendRequest, maxPauseMs - pauseMs);
  }
}

/**
 * Returns a client for an operator's command. A request waits for our own quota as long as it takes, and for
 * Wikimedia's Retry-After up to `maxPauseMs` in total.
 */
export function createCommandClient(config: WikimediaConfig, maxPauseMs: number): WikimediaClient {
  const client = createWikimediaClient(config, REQUEST_TIMEOUT_MS);
  return {
    downloadResource: (request) => retryWhenLimited(() => client.downloadResource(request), maxPauseMs),
  };
}
