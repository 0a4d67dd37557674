import type { Language } from '@tour-guide/contracts';
import type { NarrationInput } from '@tour-guide/narration';
import type { CatalogPlace } from '../../catalog/catalogTypes';
import type { FindSightRecord } from '../../catalog/createSightRecordFinder';
import { localizePlace } from '../../catalog/localizePlace';
import type { NarrationReader } from '../../catalog/narrations/NarrationReader';
import type { NarratedSight, NarrationMaterial } from '../../catalog/narrations/saveNarration';
import { ApiError } from '../../http/ApiError';
import { findPhotoFileName } from '../../wikimedia/details/findPhotoFileName';
import { findSurveyedPosition } from '../../wikimedia/details/findSurveyedPosition';
import { loadEntityFacts } from '../../wikimedia/details/loadEntityFacts';
import { loadSources } from '../../wikimedia/details/loadSources';
import { mergeFacts } from '../../wikimedia/details/mergeFacts';
import { findRecordTopics, type Topics } from '../../wikimedia/details/topics';
import type { Wikimedia } from '../../wikimedia/Wikimedia';
import { WikimediaError } from '../../wikimedia/WikimediaError';
import type { NarrationOptions } from './parseNarrationOptions';
import { runWithRetries } from './runWithRetries';

export interface PlanDependencies {
  wikimedia: Wikimedia;
  findSightRecord: FindSightRecord;
  narrationReader: NarrationReader;
}

export interface NarrationJob {
  narratedSight: NarratedSight;
  input: NarrationInput;
}

export interface SightPlan {
  /** The narrations that are stored already and stay. */
  keptCount: number;
  /** One for each other language in which the sight has a source. */
  jobs: NarrationJob[];
}

async function downloadPhoto(
  { wikipedia, commons }: Wikimedia,
  topics: Topics,
): Promise<NarratedSight['photo']> {
  const fileName = await findPhotoFileName(wikipedia, topics);
  if (fileName === null) return null;
  const [credit, image, thumbnail] = await Promise.all([
    commons.findCredit(fileName),
    commons.findImage(fileName),
    commons.findImage(fileName, 'thumbnail'),
  ]);
  return credit && image && { ...image, credit, thumbnail };
}

async function loadMaterial(
  { wikipedia, wikidata }: Wikimedia,
  { record, topics, language }: { record: CatalogPlace; topics: Topics; language: Language },
): Promise<NarrationMaterial | null> {
  const sources = await loadSources(wikipedia, topics, language);
  if (sources.length === 0) return null;
  const entity = topics.sight?.entity;
  const entityFacts = entity ? await loadEntityFacts(wikidata, entity, language) : [];
  return { facts: mergeFacts(record.facts, entityFacts), sources };
}

async function buildPlan(
  { wikimedia, findSightRecord, narrationReader }: PlanDependencies,
  id: string,
  { languages, length, shouldOverwrite, isDryRun }: NarrationOptions,
): Promise<SightPlan> {
  const { record, isPartial } = await findSightRecord(id);
  if (!record || isPartial) throw new ApiError('unavailable', 'The catalog did not return the sight');

  const storedDetails = await Promise.all(
    languages.map((language) => narrationReader.findDetails(record, language, length)),
  );
  const missingLanguages = languages.filter(
    (_language, index) => shouldOverwrite || !storedDetails[index]?.narration,
  );
  const keptCount = languages.length - missingLanguages.length;
  if (missingLanguages.length === 0) return { keptCount, jobs: [] };

  const topics = await findRecordTopics(wikimedia, record);
  const inputs: NarrationInput[] = [];
  for (const language of missingLanguages) {
    const material = await loadMaterial(wikimedia, { record, topics, language });
    if (material) inputs.push({ ...material, sight: localizePlace(record, language), language, length });
  }

  const narratedSight = {
    id: storedDetails[0]?.sightId ?? id,
    wikidataId: topics.sight?.entity?.id ?? null,
    surveyedPosition: findSurveyedPosition(topics),
    photo: isDryRun || inputs.length === 0 ? null : await downloadPhoto(wikimedia, topics),
  };
  return { keptCount, jobs: inputs.map((input) => ({ narratedSight, input })) };
}

function rethrowAsApiError(error: unknown): never {
  if (!(error instanceof WikimediaError)) throw error;
  throw new ApiError('unavailable', `Wikimedia failed: ${error.message}`);
}

/** Loads all that the sight's missing narrations need. Rejects with an ApiError rather than leave a part out. */
export function planSight(
  dependencies: PlanDependencies,
  id: string,
  options: NarrationOptions,
): Promise<SightPlan> {
  return runWithRetries(() => buildPlan(dependencies, id, options).catch(rethrowAsApiError));
}
