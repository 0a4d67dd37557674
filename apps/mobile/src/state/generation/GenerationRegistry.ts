import { getRequestKey, type TourContent, type TourRequest } from '../../domain/tour';
import type { GenerationPurpose, NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';

interface Generation {
  /** The purpose of the member that started it. */
  purpose: GenerationPurpose;
  content: Promise<TourContent>;
  controller: AbortController;
  memberCount: number;
}

/** Runs at most one generation per sight, language and length, and keeps its result while it has a member. */
export class GenerationRegistry {
  private readonly generationsByKey = new Map<string, Generation>();

  constructor(private readonly narrationClient: NarrationClient) {}

  /**
   * Joins the generation of `request`, or starts it. The caller leaves by aborting `signal`, and the last member
   * to leave cancels the generation.
   */
  async joinGeneration(
    request: TourRequest,
    purpose: GenerationPurpose,
    signal: AbortSignal,
  ): Promise<TourContent> {
    signal.throwIfAborted();
    const key = getRequestKey(request);
    const generation = this.generationsByKey.get(key) ?? this.startGeneration(request, purpose);
    this.generationsByKey.set(key, generation);
    generation.memberCount++;
    signal.addEventListener('abort', () => {
      generation.memberCount--;
      if (generation.memberCount === 0) this.endGeneration(key, generation);
    });

    try {
      return await generation.content;
    } catch (error) {
      this.endGeneration(key, generation);
      if (purpose === generation.purpose) throw error;
      // The failure can be particular to the other purpose: the backend refuses prefetches first, for example.
      return this.joinGeneration(request, purpose, signal);
    }
  }

  private startGeneration(request: TourRequest, purpose: GenerationPurpose): Generation {
    const controller = new AbortController();
    const content = runWithDeadline(
      (signal) => this.narrationClient.fetchTourContent(request, purpose, signal),
      controller.signal,
    );
    return { purpose, content, controller, memberCount: 0 };
  }

  private endGeneration(key: string, generation: Generation): void {
    generation.controller.abort();
    if (this.generationsByKey.get(key) === generation) this.generationsByKey.delete(key);
  }
}
