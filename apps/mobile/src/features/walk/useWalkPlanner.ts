import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { findBundledPlacesNearby } from '@tour-guide/bundled-sights';
import { delay } from 'es-toolkit/promise/delay';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createSight } from '../../domain/sight';
import {
  createCandidateRequest,
  type PlanningResult,
  planWalk,
  type WalkOptions,
} from '../../domain/walk/planWalk';
import { ServiceError } from '../../services/ServiceError';
import { fetchWalkCandidates } from '../../state/walk/fetchWalkCandidates';
import { useSavedSights } from '../common/useSavedSights';

/** Planning blocks the JavaScript thread, so the progress label gets this long to be drawn first. */
const RENDER_DELAY_MS = 50;

/** Fails only when the backend does, and the saved and bundled sights are not enough for a walk. */
export function useWalkPlanner(): UseMutationResult<PlanningResult, Error, WalkOptions> {
  const { placesService } = useRuntime();
  const savedSights = useSavedSights();

  async function createPlan(options: WalkOptions): Promise<PlanningResult> {
    await delay(RENDER_DELAY_MS);
    try {
      const sights = await fetchWalkCandidates(placesService, options);
      return planWalk([...sights, ...savedSights.inCurrentLanguage], options);
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      const bundledSights = findBundledPlacesNearby(createCandidateRequest(options)).map(createSight);
      const result = planWalk([...savedSights.inAnyLanguage, ...bundledSights], options);
      if (!result.plan) throw error;
      return result;
    }
  }

  return useMutation({ mutationFn: createPlan, networkMode: 'always' });
}
