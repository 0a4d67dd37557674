import {
  buildFollowUpPrompt,
  buildNarrationPrompt,
  cleanNarration,
  convertToPlainText,
} from '@tour-guide/narration';
import type { FollowUp } from '../../domain/followUp';
import type { GenerationFailure } from '../../domain/generationFailure';
import { localizeSight, type Tour, type TourContent, type TourRequest } from '../../domain/tour';
import type { NarrationService } from '../../services/NarrationService';
import type { NetworkService } from '../../services/NetworkService';
import { ServiceError } from '../../services/ServiceError';
import type { DetailsLoader } from './DetailsLoader';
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
    const { detailsLoader, narrationService } = this.dependencies;
    const details = await (purpose === 'download'
      ? detailsLoader.fetchDetails(request)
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
    const { text } = await narrationService.generate(buildNarrationPrompt(input), options);
    return { narration: requireText(cleanNarration(text, input)), details };
  }

  async fetchAnswer(tour: Tour, followUp: FollowUp, signal: AbortSignal): Promise<string> {
    const { detailsLoader, narrationService } = this.dependencies;
    const prompt = buildFollowUpPrompt(tour, followUp, await loadSurroundings(detailsLoader, tour));
    signal.throwIfAborted();
    const { text } = await narrationService.generate(prompt, { signal });
    return requireText(convertToPlainText(text));
  }

  classifyFailure(error: unknown): GenerationFailure {
    // Both show "Service busy, try again".
    if (error instanceof ServiceError && ['busy', 'content-blocked'].includes(error.failure)) return 'busy';
    return this.dependencies.networkService.isOnline() ? 'other' : 'offline';
  }
}

function requireText(text: string): string {
  if (text === '') throw new ServiceError('failed');
  return text;
}
