import type { GenerateRequest } from '@tour-guide/contracts';

export interface TextModel {
  /** Names the model in the start-up output. */
  description: string;
  /** Resolves to a complete, non-blank answer. Rejects with an ApiError, or with any error once aborted. */
  generateText: (prompt: GenerateRequest, signal: AbortSignal) => Promise<string>;
}
