import type { Category, WalkPlanRequest, WalkPlanResponse } from '@tour-guide/contracts';
import { pick } from 'es-toolkit/object/pick';
import { roundCenter } from '../area';
import { createSight } from '../sight';
import { estimateStopSeconds } from './estimateWalk';
import type { WalkParameters, WalkPlan } from './walk';

export const WALK_DURATIONS_MINUTES = [30, 60, 120];

export interface WalkOptions extends WalkParameters, Pick<WalkPlanRequest, 'stopIds' | 'includedPlaceIds'> {
  durationMinutes: number;
  /** Empty means every category. */
  interests: Category[];
  shouldAvoidStairs: boolean;
}

export function createPlanRequest(options: WalkOptions): WalkPlanRequest {
  return {
    ...pick(options, [
      'durationMinutes',
      'isRoundTrip',
      'language',
      'pace',
      'interests',
      'shouldAvoidStairs',
      'stopIds',
      'includedPlaceIds',
    ]),
    start: roundCenter(options.start),
    stopDurationSeconds: Math.round(estimateStopSeconds(options)),
  };
}

export function createPlan(options: WalkOptions, { stops, legs, isRouted }: WalkPlanResponse): WalkPlan {
  return {
    ...pick(options, ['pace', 'isRoundTrip', 'language', 'narrationLength', 'speechRate']),
    start: pick(options.start, ['lat', 'lng']),
    stops: stops.map(({ place, ...fields }) => ({ ...fields, sight: createSight(place), status: 'pending' })),
    route: isRouted ? { legs, ...pick(options, ['durationMinutes', 'shouldAvoidStairs']) } : undefined,
  };
}
