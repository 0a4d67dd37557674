import type { GenerateRequest } from '@tour-guide/contracts';
import { ApiError } from '../http/ApiError';

/** The provider works, but this answer is blocked, truncated, blank or otherwise of no use. */
export class UnusableAnswerError extends ApiError {}

export interface TextModel {
  /** Names the model in the start-up output. */
  description: string;
  /**
   * Resolves to a complete, non-blank answer. Rejects with an ApiError, or with any error once aborted.
   * Before it rejects, it calls `onUnbilled` if the provider cannot have billed the call.
   */
  generateText: (
    prompt: GenerateRequest,
    signal: AbortSignal,
    onUnbilled?: () => Promise<void>,
  ) => Promise<string>;
}
