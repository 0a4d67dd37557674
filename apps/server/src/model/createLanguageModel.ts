import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { LanguageModel } from 'ai';
import type { ModelConfig } from '../config';

// Explicit, because the clients would otherwise send the key to ANTHROPIC_BASE_URL or OPENAI_BASE_URL.
const ANTHROPIC_API_URL = 'https://api.anthropic.com/v1';
const OPENAI_API_URL = 'https://api.openai.com/v1';

/** Excludes a plain model id, which the `ai` package routes through a third party's gateway. */
type ProviderLanguageModel = Exclude<LanguageModel, string>;

export function createLanguageModel({
  provider,
  modelId,
  apiKey,
  baseUrl,
}: ModelConfig): ProviderLanguageModel {
  switch (provider) {
    case 'anthropic':
      return createAnthropic({ apiKey, baseURL: baseUrl ?? ANTHROPIC_API_URL })(modelId);
    case 'openai':
      return createOpenAI({ apiKey, baseURL: baseUrl ?? OPENAI_API_URL })(modelId);
    case 'openai-compatible':
      return createOpenAICompatible({ name: 'compatible', apiKey, baseURL: baseUrl })(modelId);
  }
}
