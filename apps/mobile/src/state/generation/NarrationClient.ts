import type { GenerateRequest } from '@tour-guide/contracts';
import { convertToPlainText, buildFollowUpPrompt, buildNarrationPrompt } from '@tour-guide/narration';
import type { FollowUp } from '../../domain/followUp';
import type { GenerationFailure } from '../../domain/generationFailure';
import type { Tour, TourContent, TourRequest } from '../../domain/tour';
import type { GenerateOptions, NarrationService } from '../../services/NarrationService';
import type { NetworkService } from '../../services/NetworkService';
import { ServiceError } from '../../services/ServiceError';
import type { DetailsLoader } from './DetailsLoader';

interface Dependencies {
  detailsLoader: DetailsLoader;
  narrationService: NarrationService;
  networkService: NetworkService;
}

/** Turns a tour request or a question into plain text from the backend. Stores nothing. */
export class NarrationClient {
  constructor(private readonly dependencies: Dependencies) {}

  async fetchTourContent(request: TourRequest, options: GenerateOptions): Promise<TourContent> {
    const details = await this.dependencies.detailsLoader.loadDetails(request.sight.id, request.language);
    options.signal?.throwIfAborted();
    const material = { facts: details?.facts ?? [], sources: details?.sources ?? [] };
    const narration = await this.fetchText(buildNarrationPrompt({ ...request, ...material }), options);
    return { narration, details };
  }

  fetchAnswer(tour: Tour, followUp: FollowUp, signal: AbortSignal): Promise<string> {
    return this.fetchText(buildFollowUpPrompt(tour, followUp), { signal });
  }

  classifyFailure(error: unknown): GenerationFailure {
    // Both show "Service busy, try again".
    if (error instanceof ServiceError && ['busy', 'content-blocked'].includes(error.failure)) return 'busy';
    return this.dependencies.networkService.isOnline() ? 'other' : 'offline';
  }

  private async fetchText(prompt: GenerateRequest, options: GenerateOptions): Promise<string> {
    const response = await this.dependencies.narrationService.generate(prompt, options);
    const text = convertToPlainText(response.text);
    if (text === '') throw new ServiceError('failed');
    return text;
  }
}
