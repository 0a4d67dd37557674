import type { DetailsRequest, Fact, PlaceDetails } from '@tour-guide/contracts';
import { withTimeout } from 'es-toolkit';
import { WIKIMEDIA_TIMEOUT_MS } from '../wikimedia/Wikimedia';
import { isWikimediaFailure } from '../wikimedia/WikimediaError';
import type { DetailsDependencies } from './DetailsDependencies';
import { findPhotoFileName } from './findPhotoFileName';
import { loadEntityFacts } from './loadEntityFacts';
import { loadSources } from './loadSources';
import { createNotFoundError, findMapData, findTopics } from './sightLookup';
import type { Topics } from './topics';

function mergeFacts(mapFacts: Fact[], entityFacts: Fact[]): Fact[] {
  const mapFactNames = new Set(mapFacts.map(({ name }) => name));
  return [...mapFacts, ...entityFacts.filter(({ name }) => !mapFactNames.has(name))];
}

/** Returns the map data, with every part from Wikimedia that arrives within the timeout. */
export async function loadDetails(
  { wikimedia, findSightRecord, logger, detailsTimeoutMs = WIKIMEDIA_TIMEOUT_MS }: DetailsDependencies,
  { id, language }: DetailsRequest,
): Promise<PlaceDetails> {
  const deadline = performance.now() + detailsTimeoutMs;
  const { record, isPartial } = await findMapData(findSightRecord, id);
  const { facts = [], outline = null } = record ?? {};
  if (!wikimedia) {
    if (!record) throw createNotFoundError(id);
    return { facts, sources: [], photo: null, outline, isPartial };
  }

  const { wikipedia, wikidata, commons } = wikimedia;
  const pendingTopics = findTopics(wikimedia, id, record);
  /** Resolves to undefined when Wikimedia fails or the deadline passes. */
  async function loadPart<Part>(load: (topics: Topics) => Promise<Part>): Promise<Part | undefined> {
    try {
      return await withTimeout(() => pendingTopics.then(load), Math.max(0, deadline - performance.now()));
    } catch (error) {
      if (!isWikimediaFailure(error)) throw error;
      logger.logError('wikimedia_failed', error);
      return undefined;
    }
  }

  const parts = await Promise.all([
    loadPart((topics) => loadSources(wikipedia, topics, language)),
    loadPart(async ({ sight }) => (sight?.entity ? loadEntityFacts(wikidata, sight.entity, language) : [])),
    loadPart(async (topics) => {
      const fileName = await findPhotoFileName(wikipedia, topics);
      return fileName === null ? null : commons.findCredit(fileName);
    }),
  ]);
  const [sources = [], entityFacts = [], photo = null] = parts;
  return {
    facts: mergeFacts(facts, entityFacts),
    sources,
    photo,
    outline,
    isPartial: isPartial || parts.includes(undefined),
  };
}
