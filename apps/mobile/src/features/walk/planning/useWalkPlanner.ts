import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { WalkPlanResponse } from '@tour-guide/contracts';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { createPlanRequest, type WalkOptions } from '../../../domain/walk/planning';

export type WalkPlanner = UseMutationResult<WalkPlanResponse, Error, WalkOptions>;

export function useWalkPlanner(): WalkPlanner {
  const { walkService } = useRuntime();
  return useMutation({ mutationFn: (options) => walkService.planWalk(createPlanRequest(options)) });
}
