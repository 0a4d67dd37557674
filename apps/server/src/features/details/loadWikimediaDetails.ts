import type { DetailsRequest, PlaceDetails, Source } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { withTimeout } from 'es-toolkit';
import type { CatalogPlace, PlaceRecord } from '../../catalog/catalogTypes';
import { findPhotoFileName } from '../../wikimedia/details/findPhotoFileName';
import { findSurveyedPosition } from '../../wikimedia/details/findSurveyedPosition';
import { loadEntityFacts } from '../../wikimedia/details/loadEntityFacts';
import { loadSources } from '../../wikimedia/details/loadSources';
import { findTopicsWithoutWikidata } from '../../wikimedia/details/topics';
import { loadEntityRecord } from '../../wikimedia/fallback/loadEntityRecord';
import { isWikimediaFailure } from '../../wikimedia/WikimediaError';
import type { DetailsDependencies } from './DetailsDependencies';
import { findTopics } from './sightLookup';

interface WikimediaDetailsRequest extends Pick<DetailsRequest, 'id' | 'language'> {
  record: CatalogPlace | null;
  /** On the clock of `performance.now()`. */
  deadline: number;
}

interface WikimediaDetails extends Pick<PlaceDetails, 'facts' | 'sources' | 'photo' | 'isPartial'> {
  /** The place as Wikidata knows it, for a sight without map data. */
  entityRecord: PlaceRecord | null;
  surveyedPosition: Coordinates | null;
}

async function isFulfilledWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  const [{ status }] = await Promise.allSettled([withTimeout(() => promise, timeoutMs)]);
  return status === 'fulfilled';
}

/** Returns every part that arrives before the deadline, or null when Wikimedia is disabled. */
export async function loadWikimediaDetails(
  { wikimedia, logger }: DetailsDependencies,
  { id, record, language, deadline }: WikimediaDetailsRequest,
): Promise<WikimediaDetails | null> {
  if (!wikimedia) return null;
  const getRemainingMs = (): number => Math.max(0, deadline - performance.now());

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

  const [sources, entityFacts, photo, entityRecord, surveyedPosition, fallbackSources] = await Promise.all([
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
    waitForPart(
      pendingTopics.then(({ sight }) =>
        !record && sight?.entity ? loadEntityRecord(wikidata, sight.entity) : null,
      ),
    ),
    waitForPart(pendingTopics.then(findSurveyedPosition)),
    loadFallbackSources(),
  ]);
  return {
    facts: entityFacts ?? [],
    sources: sources ?? fallbackSources ?? [],
    photo: photo ?? null,
    entityRecord: entityRecord ?? null,
    surveyedPosition: surveyedPosition ?? null,
    isPartial: [sources, entityFacts, photo, entityRecord].includes(undefined),
  };
}
