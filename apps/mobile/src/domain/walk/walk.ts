import {
  coordinatesSchema,
  languageSchema,
  legSchema,
  MIN_STOP_COUNT,
  WALK_PACES,
} from '@tour-guide/contracts';
import { z } from 'zod';
import { settingsSchema } from '../settings';
import { type Sight, sightSchema } from '../sight';

const walkStopSchema = z.object({
  sight: sightSchema,
  status: z.enum(['pending', 'visited', 'skipped']),
  arrivalPoint: coordinatesSchema.optional(),
  isClosedIndefinitely: z.boolean().optional(),
});
export type WalkStop = z.infer<typeof walkStopSchema>;

/** The legs on streets, and the options for planning them again. */
const routeSchema = z.object({
  legs: z.array(legSchema),
  durationMinutes: z.number(),
  shouldAvoidStairs: z.boolean(),
});

/** A stop holds no tour id, which a deletion could invalidate: `findStopTour` looks its tour up. */
const walkPlanSchema = z.object({
  start: coordinatesSchema,
  pace: z.enum(WALK_PACES),
  isRoundTrip: z.boolean(),
  language: languageSchema,
  narrationLength: settingsSchema.shape.narrationLength,
  /** Only for the time estimate. Playback uses the current setting. */
  speechRate: settingsSchema.shape.speechRate,
  stops: z.array(walkStopSchema).min(1),
  /** Without it the walk runs on straight lines. */
  route: routeSchema.optional(),
  /** Makes the walk an area around `start`, whose stops have no order. */
  areaRadiusMeters: z.number().optional(),
});
export type WalkPlan = z.infer<typeof walkPlanSchema>;
export type WalkParameters = Omit<WalkPlan, 'stops' | 'route' | 'areaRadiusMeters'>;

export const walkSchema = walkPlanSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** Started, and neither ended by the user nor completed. The app offers to continue such a walk. */
  isInProgress: z.boolean().optional(),
  areDirectionsMuted: z.boolean().optional(),
  /** Its download is running or was interrupted, and continues by itself. */
  isDownloadPending: z.boolean().optional(),
});
export type Walk = z.infer<typeof walkSchema>;

type WalkStatus = 'planned' | 'started' | 'completed';

function isPending({ status }: WalkStop): boolean {
  return status === 'pending';
}

export function isArea({ areaRadiusMeters }: WalkPlan): boolean {
  return areaRadiusMeters !== undefined;
}

export function getWalkStatus({ stops }: WalkPlan): WalkStatus {
  const pendingCount = stops.filter(isPending).length;
  if (pendingCount === 0) return 'completed';
  return pendingCount === stops.length ? 'planned' : 'started';
}

export function findStop({ stops }: WalkPlan, sightId: string): WalkStop | undefined {
  return stops.find(({ sight }) => sight.id === sightId);
}

export function listPendingSights({ stops }: WalkPlan): Sight[] {
  return stops.filter(isPending).map(({ sight }) => sight);
}

export function canRemoveStop({ stops }: WalkPlan): boolean {
  return stops.length > MIN_STOP_COUNT;
}

/** Keeps the order of the other stops, and does not update `route`. Changes nothing unless `canRemoveStop`. */
export function removeStop<Plan extends WalkPlan>(plan: Plan, sightId: string): Plan {
  if (!canRemoveStop(plan)) return plan;
  return { ...plan, stops: plan.stops.filter(({ sight }) => sight.id !== sightId) };
}

export function setStopStatus(walk: Walk, sightId: string, status: WalkStop['status']): Walk {
  return {
    ...walk,
    stops: walk.stops.map((stop) => (stop.sight.id === sightId ? { ...stop, status } : stop)),
  };
}

export function resetProgress(walk: Walk): Walk {
  return { ...walk, stops: walk.stops.map((stop) => ({ ...stop, status: 'pending' })) };
}
