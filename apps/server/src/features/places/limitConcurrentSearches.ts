import type { PlacesResponse, SearchRequest } from '@tour-guide/contracts';
import { RateLimitError } from '../../http/ApiError';
import { ClientQueues } from '../../http/ClientQueues';
import { identifyClient } from '../../http/identifyClient';

const MAX_RUNNING_COUNT = 3;
/** Room for the guests of a hotel, who share one address and can search at the same moment. */
const MAX_WAITING_COUNT = 30;
const RETRY_AFTER_MS = 1_000;

type SearchHandler = (request: { ip: string; body: SearchRequest }) => Promise<PlacesResponse>;

/** Returns a handler that queues each client's searches, and refuses those for which its queue has no room. */
export function limitConcurrentSearches(handleSearch: SearchHandler): SearchHandler {
  const clientQueues = new ClientQueues(MAX_RUNNING_COUNT);
  return async (request) => {
    const client = identifyClient(request);
    const searchCount = clientQueues.getTaskCount(client);
    if (searchCount >= MAX_RUNNING_COUNT + MAX_WAITING_COUNT) {
      throw new RateLimitError(`This client already has ${searchCount} searches in progress`, RETRY_AFTER_MS);
    }
    return clientQueues.runTask(client, () => handleSearch(request));
  };
}
