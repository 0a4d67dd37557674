import { chunk, range } from 'es-toolkit';
import type { Pool } from 'pg';
import { queryOutdatedItemIds, saveItems } from '../../../catalog/writer/storedWikidataItems';
import type { WikimediaConfig } from '../../../config';
import { createCommandClient } from '../../../wikimedia/createCommandClient';
import { ENTITY_BATCH_SIZE } from '../../../wikimedia/WikidataApi';
import { WikimediaError } from '../../../wikimedia/WikimediaError';
import type { ProgressListener } from '../runWithProgressBar';
import { requestItems } from './requestItems';

const REFRESH_AGE_DAYS = 30;
const CONCURRENT_REQUEST_COUNT = 2;
const MAX_RETRY_AFTER_MS = 60_000;
/** In an outage, every further request would wait for its timeout too. */
const MAX_CONSECUTIVE_FAILURES = 2;

/** Fetches and stores the items that are new or old. Returns how many, and the last failure, if any. */
export async function refreshItems(
  pool: Pool,
  config: WikimediaConfig,
  ids: string[],
  onProgress: ProgressListener,
): Promise<{ fetchedCount: number; failure: WikimediaError | null }> {
  const client = createCommandClient(config, MAX_RETRY_AFTER_MS);
  const outdatedIds = await queryOutdatedItemIds(pool, ids, REFRESH_AGE_DAYS);
  // The workers share this iterator, so each batch goes to one of them.
  const batches = chunk(outdatedIds, ENTITY_BATCH_SIZE).values();
  let fetchedCount = 0;
  let consecutiveFailureCount = 0;
  let failure: WikimediaError | null = null;

  async function runWorker(): Promise<void> {
    for (const batchIds of batches) {
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return;
      try {
        await saveItems(pool, await requestItems(client, config.wikidataApiUrl, batchIds));
        fetchedCount += batchIds.length;
        consecutiveFailureCount = 0;
        onProgress(fetchedCount / outdatedIds.length);
      } catch (error) {
        if (!(error instanceof WikimediaError)) throw error;
        consecutiveFailureCount += 1;
        failure = error;
      }
    }
  }

  await Promise.all(range(CONCURRENT_REQUEST_COUNT).map(runWorker));
  return { fetchedCount, failure };
}
