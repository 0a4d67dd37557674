import type { WikimediaConfig } from '../config';
import { CommonsApi } from './CommonsApi';
import { createCommandClient } from './createCommandClient';
import { buildEditionEndpoint } from './editions';
import { WikidataApi } from './WikidataApi';
import { createWikimediaClient, type WikimediaClient } from './WikimediaClient';
import { WikipediaApi } from './WikipediaApi';

export interface Wikimedia {
  wikipedia: WikipediaApi;
  wikidata: WikidataApi;
  commons: CommonsApi;
}

function createApis(client: WikimediaClient, config: WikimediaConfig): Wikimedia {
  return {
    wikipedia: new WikipediaApi(client, config.wikipediaApiUrl),
    wikidata: new WikidataApi(client, config.wikidataApiUrl),
    commons: new CommonsApi(client, buildEditionEndpoint(config.wikipediaApiUrl, 'en')),
  };
}

/** Returns null when Wikimedia is disabled. Create one per process: it holds the quota and the caches. */
export function createWikimedia(config: WikimediaConfig, requestTimeoutMs?: number): Wikimedia | null {
  return config.isEnabled ? createApis(createWikimediaClient(config, requestTimeoutMs), config) : null;
}

/** Like `createWikimedia`, but a request waits for the quota and for Retry-After instead of failing. */
export function createWikimediaForCommand(config: WikimediaConfig, maxPauseMs: number): Wikimedia | null {
  return config.isEnabled ? createApis(createCommandClient(config, maxPauseMs), config) : null;
}
