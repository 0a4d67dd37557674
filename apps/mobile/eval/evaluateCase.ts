import { type GenerateRequest, type NarrationLength } from '@tour-guide/contracts';
import { isLandmark } from '@tour-guide/contracts';
import { buildNarrationPrompt, getTargetWordCount, findUnsupportedYears } from '@tour-guide/narration';
import { type ReferenceMaterial } from '@tour-guide/narration';
import { getLengthRatio, hasMarkup, isWrittenInLanguage } from '@tour-guide/narration/measures';
import { delay } from 'es-toolkit';
import type { NarrationService } from '../src/services/NarrationService';
import type { PlacesService } from '../src/services/PlacesService';
import { ServiceError, type ServiceFailure } from '../src/services/ServiceError';
import type { Services } from '../src/services/Services';
import { runWithDeadline } from '../src/state/generation/runWithDeadline';
import type { EvaluationCase } from './evaluationCases';

/** A longer `Retry-After` comes from a daily limit, which a run does not wait for. */
const MAX_RETRY_AFTER_MS = 120_000;
const MAX_ATTEMPT_COUNT = 4;

type EvaluationServices = Pick<Services, 'narrationService' | 'placesService'>;

interface Measurement {
  text: string;
  latencyMs: number;
  sourceCount: number;
  isRightLanguage: boolean;
  lengthRatio: number;
  hasMarkup: boolean;
  /** Null for a landmark without a source, for which the prompt permits the model's own knowledge. */
  unsupportedYears: number[] | null;
}

export interface CaseResult extends Pick<EvaluationCase, 'kind' | 'language'> {
  sightName: string;
  /** Null when `failure` is set. */
  measurement: Measurement | null;
  failure: ServiceFailure | 'rate-limited' | null;
}

async function retryWhenRateLimited<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const retryAfterMs = error instanceof ServiceError ? error.retryAfterMs : null;
      if (retryAfterMs === null || retryAfterMs > MAX_RETRY_AFTER_MS) throw error;
      await delay(retryAfterMs);
    }
  }
  return sendRequest();
}

async function loadReferenceMaterial(
  { sight, language, material }: EvaluationCase,
  placesService: PlacesService,
): Promise<ReferenceMaterial> {
  if (material) return material;
  try {
    return await retryWhenRateLimited(() => placesService.getDetails({ id: sight.id, language }));
  } catch (error) {
    // The app, too, generates a narration without details when their request fails.
    if (error instanceof ServiceError) return { facts: [], sources: [] };
    throw error;
  }
}

async function timeGeneration(
  narrationService: NarrationService,
  prompt: GenerateRequest,
): Promise<{ text: string; latencyMs: number }> {
  const startTimeMs = performance.now();
  const { text } = await runWithDeadline((signal) => narrationService.generate(prompt, { signal }));
  return { text, latencyMs: Math.round(performance.now() - startTimeMs) };
}

async function measureCase(
  evaluationCase: EvaluationCase,
  length: NarrationLength,
  { narrationService, placesService }: EvaluationServices,
): Promise<Measurement> {
  const { sight, language } = evaluationCase;
  const material = await loadReferenceMaterial(evaluationCase, placesService);
  const promptInput = { sight, language, length, facts: material.facts, sources: material.sources };
  const prompt = buildNarrationPrompt(promptInput);
  const { text, latencyMs } = await retryWhenRateLimited(() => timeGeneration(narrationService, prompt));

  const canUseOwnKnowledge = isLandmark(sight) && material.sources.length === 0;
  return {
    text,
    latencyMs,
    sourceCount: material.sources.length,
    isRightLanguage: isWrittenInLanguage(text, language),
    lengthRatio: getLengthRatio(text, language, getTargetWordCount(promptInput)),
    hasMarkup: hasMarkup(text),
    unsupportedYears: canUseOwnKnowledge ? null : findUnsupportedYears(text, promptInput),
  };
}

/** Generates one narration with the app's prompt and measures it. A failed request is a result too. */
export async function evaluateCase(
  evaluationCase: EvaluationCase,
  length: NarrationLength,
  services: EvaluationServices,
): Promise<CaseResult> {
  const { kind, language, sight } = evaluationCase;
  const emptyResult = { kind, language, sightName: sight.name, measurement: null, failure: null };
  try {
    return { ...emptyResult, measurement: await measureCase(evaluationCase, length, services) };
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    return { ...emptyResult, failure: error.retryAfterMs === null ? error.failure : 'rate-limited' };
  }
}
