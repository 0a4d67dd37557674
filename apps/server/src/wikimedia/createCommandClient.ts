import { delay } from 'es-toolkit';
import type { WikimediaConfig } from '../config';
import { createWikimediaClient, type Download, type WikimediaClient } from './WikimediaClient';
import { WikimediaLimitError } from './WikimediaError';

/** For one request in total. Waits for our own quota do not count, because that always frees up. */
const MAX_PAUSE_MS = 300_000;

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

/** Returns a client for an operator's command, which waits for the quota and for Retry-After instead of failing. */
export function createCommandClient(config: WikimediaConfig): WikimediaClient {
  const client = createWikimediaClient(config);
  return {
    downloadResource: (request) => retryWhenLimited(() => client.downloadResource(request), MAX_PAUSE_MS),
  };
}
