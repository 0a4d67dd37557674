import { applySurveyedPosition } from '@tour-guide/bundled-sights';
import type { DetailsRequest, PlaceDetails, VisitorInformation } from '@tour-guide/contracts';
import { localizePlace } from '../../catalog/localizePlace';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { getUtcOffsetMinutes } from '../../catalog/visitor-information/getUtcOffsetMinutes';
import { getVisitorInformation } from '../../catalog/visitor-information/getVisitorInformation';
import { DESCRIPTION_FACT_NAME } from '../../wikimedia/details/loadEntityFacts';
import { mergeFacts } from '../../wikimedia/details/mergeFacts';
import { buildSummary } from './buildSummary';
import type { DetailsDependencies } from './DetailsDependencies';
import { loadWikimediaDetails } from './loadWikimediaDetails';
import { findMapData } from './sightLookup';

/** Leaves time to build the response within 3 s. */
const DETAILS_TIMEOUT_MS = 2_500;

const NO_VISITOR_INFORMATION: VisitorInformation = {
  openingHoursToday: null,
  hasFee: null,
  wheelchairAccess: null,
  website: null,
  isClosedIndefinitely: null,
};

/** Returns the current map data, with what was stored beside a narration or else with what Wikimedia has. */
export async function loadDetails(
  dependencies: DetailsDependencies,
  { id, language, narrationLength = 'standard' }: DetailsRequest,
): Promise<PlaceDetails> {
  const { narrationReader, logger, detailsTimeoutMs = DETAILS_TIMEOUT_MS } = dependencies;
  const deadline = performance.now() + detailsTimeoutMs;
  const calls = new ProviderCalls(logger);

  const record = await findMapData(dependencies, calls, id);
  const stored =
    record && (await calls.callCatalog(() => narrationReader.findDetails(record, language, narrationLength)));
  const live = stored?.material
    ? null
    : await loadWikimediaDetails(dependencies, { id, record, language, deadline });

  const { facts = [], sources = [] } = stored?.material ?? live ?? {};
  const description =
    record?.descriptions?.[language] ?? facts.find(({ name }) => name === DESCRIPTION_FACT_NAME)?.value;
  const now = new Date();
  const placeRecord = record ? applySurveyedPosition(record, live?.surveyedPosition) : live?.entityRecord;
  const place = placeRecord && localizePlace(placeRecord, language);
  return {
    // The phone finds its tours by the id that it asked for.
    place: place ? { ...place, id, hasSource: sources.length > 0 || place.hasSource } : null,
    summary: buildSummary(sources, description, language),
    visitorInformation: record ? getVisitorInformation(record, now) : NO_VISITOR_INFORMATION,
    utcOffsetMinutes: record && getUtcOffsetMinutes(record, now),
    narration: stored?.narration ?? null,
    facts: mergeFacts(record?.facts ?? [], facts),
    sources,
    // /places/photo has no language, so a stored photo is credited in every language.
    photo: (stored ?? live)?.photo ?? null,
    outline: record?.outline ?? null,
    isPartial: calls.isPartial || (live?.isPartial ?? false),
  };
}
