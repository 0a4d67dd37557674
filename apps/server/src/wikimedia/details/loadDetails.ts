import type { DetailsRequest, Fact, PlaceDetails, Source } from '@tour-guide/contracts';
import { withTimeout } from 'es-toolkit';
import { isWikimediaFailure } from '../WikimediaError';
import type { DetailsDependencies } from './DetailsDependencies';
import { findPhotoFileName } from './findPhotoFileName';
import { loadEntityFacts } from './loadEntityFacts';
import { loadSources } from './loadSources';
import { createNotFoundError, findMapData, findTopics } from './sightLookup';
import { findTopicsWithoutWikidata } from './topics';

/** Leaves time to build the response within 3 s. */
const DETAILS_TIMEOUT_MS = 2_500;

function mergeFacts(mapFacts: Fact[], entityFacts: Fact[]): Fact[] {
  const mapFactNames = new Set(mapFacts.map(({ name }) => name));
  return [...mapFacts, ...entityFacts.filter(({ name }) => !mapFactNames.has(name))];
}

async function isFulfilledWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  const [{ status }] = await Promise.allSettled([withTimeout(() => promise, timeoutMs)]);
  return status === 'fulfilled';
}

/** Returns the map data, with every part from Wikimedia that arrives within the timeout. */
export async function loadDetails(
  { wikimedia, findSightRecord, logger, detailsTimeoutMs = DETAILS_TIMEOUT_MS }: DetailsDependencies,
  { id, language }: DetailsRequest,
): Promise<PlaceDetails> {
  const deadline = performance.now() + detailsTimeoutMs;
  const getRemainingMs = (): number => Math.max(0, deadline - performance.now());
  const { record, isPartial } = await findMapData(findSightRecord, id);
  const { facts = [], outline = null } = record ?? {};
  if (!wikimedia) {
    if (!record) throw createNotFoundError(id);
    return { facts, sources: [], photo: null, outline, isPartial };
  }

  /** Resolves to undefined when Wikimedia fails or the deadline passes. */
  async function waitForPart<Part>(pendingPart: Promise<Part>): Promise<Part | undefined> {
    try {
      return await withTimeout(() => pendingPart, getRemainingMs());
    } catch (error) {
      if (!isWikimediaFailure(error)) throw error;
      logger.logError('wikimedia_failed', error);
      return undefined;
    }
  }

  const { wikipedia, wikidata, commons } = wikimedia;
  const pendingTopics = findTopics(wikimedia, id, record);

  /** Every other part needs Wikidata. This one starts when that has failed or used half of the time. */
  async function loadFallbackSources(): Promise<Source[] | undefined> {
    if (!record || (await isFulfilledWithin(pendingTopics, getRemainingMs() / 2))) return undefined;
    const fallbackTopics = findTopicsWithoutWikidata(wikipedia, record);
    return waitForPart(fallbackTopics.then((topics) => loadSources(wikipedia, topics, language)));
  }

  const [sources, entityFacts, photo, fallbackSources] = await Promise.all([
    waitForPart(pendingTopics.then((topics) => loadSources(wikipedia, topics, language))),
    waitForPart(
      pendingTopics.then(({ sight }) =>
        sight?.entity ? loadEntityFacts(wikidata, sight.entity, language) : [],
      ),
    ),
    waitForPart(
      pendingTopics
        .then((topics) => findPhotoFileName(wikipedia, topics))
        .then((fileName) => (fileName === null ? null : commons.findCredit(fileName))),
    ),
    loadFallbackSources(),
  ]);
  return {
    facts: mergeFacts(facts, entityFacts ?? []),
    sources: sources ?? fallbackSources ?? [],
    photo: photo ?? null,
    outline,
    isPartial: isPartial || [sources, entityFacts, photo].includes(undefined),
  };
}
