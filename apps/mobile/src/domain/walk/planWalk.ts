import { type Category, MAX_NEARBY_LIMIT, type NearbyRequest } from '@tour-guide/contracts';
import { type Area, createNearbyRequest, selectSightsInArea } from '../area';
import { solveOrienteering } from '../orienteering';
import type { Sight } from '../sight';
import { createWalkProblem } from './createWalkProblem';
import { estimateRangeMeters, estimateStopSeconds } from './estimateWalk';
import { scoreSights } from './scoreSights';
import { MIN_STOP_COUNT, type WalkParameters, type WalkPlan } from './walk';

const MAX_CANDIDATE_COUNT = MAX_NEARBY_LIMIT;

export const WALK_DURATIONS_MINUTES = [30, 60, 120] as const;

export interface WalkOptions extends WalkParameters {
  durationMinutes: (typeof WALK_DURATIONS_MINUTES)[number];
  /** Empty means every category. */
  interests: readonly Category[];
}

/**
 * Why fewer than two stops fit.
 * - `too-few-sights`: fewer than two sights are within walking range.
 * - `too-few-matches`: fewer than two of those match the interests.
 * - `too-little-time`: no two of those fit into the duration together.
 */
type PlanningFailure = 'too-few-sights' | 'too-few-matches' | 'too-little-time';

export type PlanningResult = { plan: WalkPlan; failure: null } | { plan: null; failure: PlanningFailure };

/** Returns the nearby query that finds the sights for `planWalk`. */
export function createCandidateRequest(options: WalkOptions): NearbyRequest {
  return createNearbyRequest(getReachableArea(options), options.language, MAX_CANDIDATE_COUNT);
}

/** `sights` can hold duplicates and sights that are out of range. */
export function planWalk(sights: readonly Sight[], options: WalkOptions): PlanningResult {
  // A settlement's point marks nothing to arrive at.
  const reachableSights = selectSightsInArea(sights, getReachableArea(options)).filter(
    ({ category }) => category !== 'settlement',
  );
  if (reachableSights.length < MIN_STOP_COUNT) return { plan: null, failure: 'too-few-sights' };

  const { interests } = options;
  const matchingSights = reachableSights.filter(
    ({ category }) => interests.length === 0 || interests.includes(category),
  );
  if (matchingSights.length < MIN_STOP_COUNT) return { plan: null, failure: 'too-few-matches' };

  const selectedSights = selectStops(matchingSights, options);
  if (selectedSights.length < MIN_STOP_COUNT) return { plan: null, failure: 'too-little-time' };

  return { plan: createPlan(selectedSights, options), failure: null };
}

function getReachableArea(options: WalkOptions): Area {
  const walkingSeconds = options.durationMinutes * 60 - MIN_STOP_COUNT * estimateStopSeconds(options);
  const outboundSeconds = options.isRoundTrip ? walkingSeconds / 2 : walkingSeconds;
  return {
    center: options.start,
    radiusMeters: Math.ceil(estimateRangeMeters(outboundSeconds, options.pace)),
  };
}

function selectStops(sights: readonly Sight[], options: WalkOptions): Sight[] {
  const candidates = scoreSights(sights).slice(0, MAX_CANDIDATE_COUNT);
  const route = solveOrienteering(createWalkProblem(candidates, options.durationMinutes * 60, options));
  return route.slice(1).map((node) => candidates[node - 1].sight);
}

function createPlan(sights: readonly Sight[], options: WalkOptions): WalkPlan {
  const { start, pace, isRoundTrip, language, narrationLength, speechRate } = options;
  return {
    start: { lat: start.lat, lng: start.lng },
    pace,
    isRoundTrip,
    language,
    narrationLength,
    speechRate,
    stops: sights.map((sight) => ({ sight, status: 'pending' })),
  };
}
