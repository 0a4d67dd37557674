import { generateText } from 'ai';
import type { ModelConfig } from '../config';
import { ApiError } from '../http/ApiError';
import type { Logger } from '../http/Logger';
import { createLanguageModel } from './createLanguageModel';
import { createContentBlockedError, mapProviderError } from './mapProviderError';
import type { TextModel } from './TextModel';

/** About three times a standard narration in Japanese, which leaves room for a model's reasoning. */
const MAX_OUTPUT_TOKENS = 2_000;

export function createProviderModel(config: ModelConfig, logger: Logger): TextModel {
  // The `ai` package prints warnings past the Logger, and they can quote a provider's response.
  globalThis.AI_SDK_LOG_WARNINGS = false;
  const model = createLanguageModel(config);

  return {
    description: `${config.modelId} (${config.provider})`,

    async generateText({ system, user }, signal) {
      const result = await generateText({
        model,
        instructions: system,
        prompt: user,
        abortSignal: signal,
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        // A retry waits for Retry-After, which outlasts the app's timeout.
        maxRetries: 0,
        // Reasoning uses up the time and output limits. Compatible servers can reject the parameter.
        reasoning: config.provider === 'openai-compatible' ? 'provider-default' : 'none',
        // OpenAI stores requests by default.
        providerOptions: { openai: { store: false } },
        // Otherwise each prompt is published to any tracing agent in the process.
        telemetry: { isEnabled: false },
      }).catch((error: unknown) => {
        signal.throwIfAborted();
        throw mapProviderError(error, logger);
      });

      if (result.finishReason === 'content-filter') throw createContentBlockedError();
      const text = result.text.trim();
      const hasUnclosedReasoning = text.includes('<think>');
      if (result.finishReason !== 'stop' || text === '' || hasUnclosedReasoning) {
        logger.logError('model_output_unusable');
        throw new ApiError('generation_failed', 'The model returned a truncated or empty answer');
      }
      return text;
    },
  };
}
