import type { GenerateRequest, GenerateResponse } from '@tour-guide/contracts';
import {
  buildFollowUpPrompt,
  buildNarrationPrompt,
  cleanNarration,
  convertToPlainText,
} from '@tour-guide/narration';
import type { FollowUp } from '../../domain/followUp';
import type { GenerationFailure } from '../../domain/generationFailure';
import { localizeSight, type Tour, type TourContent, type TourRequest } from '../../domain/tour';
import type { GenerateOptions, NarrationService } from '../../services/NarrationService';
import type { NetworkService } from '../../services/NetworkService';
import { ServiceError } from '../../services/ServiceError';
import type { DetailsLoader } from './DetailsLoader';
import type { GenerationLimitStore } from './GenerationLimitStore';
import { loadSurroundings } from './loadSurroundings';

/**
 * - `listen`: the user waits, so the narration is written even without details.
 * - `rewrite`: as `listen`, but the model writes it although the backend has a stored one.
 * - `prefetch`: as `listen`, but the backend may refuse it under load.
 * - `download`: fails without details, because a retry would pay for a second narration.
 */
export type GenerationPurpose = 'listen' | 'rewrite' | 'prefetch' | 'download';

interface Dependencies {
  detailsLoader: DetailsLoader;
  generationLimitStore: GenerationLimitStore;
  narrationService: NarrationService;
  networkService: NetworkService;
}

/** Turns a tour request or a question into plain text from the backend. Stores nothing. */
export class NarrationClient {
  constructor(private readonly dependencies: Dependencies) {}

  async fetchTourContent(
    request: TourRequest,
    purpose: GenerationPurpose,
    signal: AbortSignal,
  ): Promise<TourContent> {
    const { detailsLoader } = this.dependencies;
    const details = await (purpose === 'download'
      ? detailsLoader.fetchDetailsWithRetry(request)
      : detailsLoader.loadDetails(request));
    if (details?.narration && purpose !== 'rewrite') return { narration: details.narration, details };

    signal.throwIfAborted();
    const input = {
      ...request,
      sight: localizeSight(request.sight, details),
      facts: details?.facts ?? [],
      sources: details?.sources ?? [],
    };
    const options = { signal, isPrefetch: purpose === 'prefetch' };
    const { text } = await this.generateText(buildNarrationPrompt(input), options);
    return { narration: requireText(cleanNarration(text, input)), details };
  }

  async fetchAnswer(tour: Tour, followUp: FollowUp, signal: AbortSignal): Promise<string> {
    const { detailsLoader } = this.dependencies;
    const prompt = buildFollowUpPrompt(tour, followUp, await loadSurroundings(detailsLoader, tour));
    signal.throwIfAborted();
    const { text } = await this.generateText(prompt, { signal });
    return requireText(convertToPlainText(text));
  }

  classifyFailure(error: unknown): GenerationFailure {
    // Both show "Service busy, try again".
    if (error instanceof ServiceError && ['busy', 'content-blocked'].includes(error.failure)) return 'busy';
    return this.dependencies.networkService.isOnline() ? 'other' : 'offline';
  }

  private generateText(prompt: GenerateRequest, options: GenerateOptions): Promise<GenerateResponse> {
    const { generationLimitStore, narrationService } = this.dependencies;
    const sendRequest = (): Promise<GenerateResponse> => narrationService.generate(prompt, options);
    // The backend refuses prefetches while it still accepts the user's requests.
    return options.isPrefetch ? sendRequest() : generationLimitStore.trackRequest(sendRequest);
  }
}

function requireText(text: string): string {
  if (text === '') throw new ServiceError('failed');
  return text;
}
