import {
  type ErrorCode,
  errorResponseSchema,
  type GenerateRequest,
  generateResponseSchema,
  placeDetailsSchema,
} from '@tour-guide/contracts';
import { buildNarrationPrompt, convertToPlainText, type ReferenceMaterial } from '@tour-guide/narration';
import { type CheckName, findFailedChecks, getLengthRatio } from '@tour-guide/narration/checks';
import { without } from 'es-toolkit';
import { ApiError, RateLimitError } from '../src/http/ApiError';
import { retryWhenRateLimited } from '../src/model/retryWhenRateLimited';
import type { EvaluationCase } from './evaluationCases';
import type { EvaluationOptions } from './parseEvaluationOptions';

/** A longer wait comes from a daily limit, which a run does not wait for. */
const MAX_WAIT_MS = 120_000;

interface Measurement {
  text: string;
  latencyMs: number;
  sourceCount: number;
  lengthRatio: number;
  failedChecks: CheckName[];
}

export interface CaseResult extends Pick<EvaluationCase, 'kind' | 'language'> {
  sightName: string;
  /** Null when `failure` is set. */
  measurement: Measurement | null;
  failure: ErrorCode | null;
}

/** Rejects with the server's ApiError. */
async function postJson(url: string, body: object): Promise<unknown> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(url, request).catch((cause: unknown) => {
    throw new Error(`No server answered at ${url}. Start one with "npm run dev:server", or set --url.`, {
      cause,
    });
  });
  if (response.ok) return response.json();

  const { code, message } = errorResponseSchema.parse(await response.json()).error;
  const retryAfterMs = Number(response.headers.get('retry-after')) * 1000;
  throw code === 'rate_limited' ? new RateLimitError(message, retryAfterMs) : new ApiError(code, message);
}

async function fetchMaterial(url: string, { sight, language }: EvaluationCase): Promise<ReferenceMaterial> {
  return placeDetailsSchema.parse(await postJson(`${url}/places/details`, { id: sight.id, language }));
}

async function timeGeneration(
  url: string,
  prompt: GenerateRequest,
): Promise<Pick<Measurement, 'text' | 'latencyMs'>> {
  const startTimeMs = performance.now();
  const { text } = generateResponseSchema.parse(await postJson(`${url}/generate`, prompt));
  return { text, latencyMs: Math.round(performance.now() - startTimeMs) };
}

async function measureCase(
  evaluationCase: EvaluationCase,
  { url, length }: EvaluationOptions,
): Promise<Measurement> {
  const { sight, language, kind, material } = evaluationCase;
  const { facts, sources } =
    material ?? (await retryWhenRateLimited(() => fetchMaterial(url, evaluationCase), MAX_WAIT_MS));
  const input = { sight, language, length, facts, sources };
  const prompt = buildNarrationPrompt(input);
  const { text, latencyMs } = await retryWhenRateLimited(() => timeGeneration(url, prompt), MAX_WAIT_MS);

  const failedChecks = findFailedChecks(text, input);
  const canUseOwnKnowledge = kind === 'famous' && sources.length === 0;
  return {
    text,
    latencyMs,
    sourceCount: sources.length,
    lengthRatio: getLengthRatio(convertToPlainText(text), input),
    failedChecks: canUseOwnKnowledge ? without(failedChecks, 'years') : failedChecks,
  };
}

/** Generates one narration with the app's prompt and measures it. A refused request is a result too. */
export async function evaluateCase(
  evaluationCase: EvaluationCase,
  options: EvaluationOptions,
): Promise<CaseResult> {
  const { kind, language, sight } = evaluationCase;
  const emptyResult = { kind, language, sightName: sight.name, measurement: null, failure: null };
  try {
    return { ...emptyResult, measurement: await measureCase(evaluationCase, options) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { ...emptyResult, failure: error.code };
  }
}
