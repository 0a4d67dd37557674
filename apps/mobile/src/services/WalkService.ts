import type { WalkPlanRequest, WalkPlanResponse } from '@tour-guide/contracts';

/** Leaves the server time to fall back on estimates when its router does not answer. */
export const PLANNING_TIMEOUT_MS = 20_000;

export interface WalkService {
  /** Rejects with a `timeout` ServiceError after PLANNING_TIMEOUT_MS. */
  planWalk: (request: WalkPlanRequest) => Promise<WalkPlanResponse>;
}
