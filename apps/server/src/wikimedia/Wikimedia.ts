import type { WikimediaConfig } from '../config';
import { CommonsApi } from './CommonsApi';
import { buildEditionEndpoint } from './editions';
import { WikidataApi } from './WikidataApi';
import { WikimediaClient } from './WikimediaClient';
import { WikipediaApi } from './WikipediaApi';

export interface Wikimedia {
  wikipedia: WikipediaApi;
  wikidata: WikidataApi;
  commons: CommonsApi;
}

/** Returns null when Wikimedia is disabled. Create one per process: it holds the request queue and the caches. */
export function createWikimedia(config: WikimediaConfig, requestTimeoutMs?: number): Wikimedia | null {
  if (!config.isEnabled) return null;
  const client = new WikimediaClient(config.contact, requestTimeoutMs);
  return {
    wikipedia: new WikipediaApi(client, config.wikipediaApiUrl),
    wikidata: new WikidataApi(client, config.wikidataApiUrl),
    commons: new CommonsApi(client, buildEditionEndpoint(config.wikipediaApiUrl, 'en')),
  };
}
