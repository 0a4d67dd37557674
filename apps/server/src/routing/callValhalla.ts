import { z } from 'zod';
import { RoutingError } from './RoutingError';

/** A stock server's limit on the locations of one pedestrian request. */
export const MAX_LOCATION_COUNT = 50;
/** For one walk, which usually needs about 10. */
const MAX_REQUEST_COUNT = 80;

/** What the routing requests of one walk share. */
export interface RoutingContext {
  routingUrl: string;
  shouldAvoidStairs: boolean;
  signal: AbortSignal;
  /** `callValhalla` increments it. */
  requestCount: number;
}

const PEDESTRIAN_OPTIONS = {
  use_ferry: 0,
  // Leaves out every way that has a hiking grade.
  max_hiking_difficulty: 0,
  // Seconds of detour that are accepted to save one change of street.
  maneuver_penalty: 20,
  // The same for a gate that is not mapped as open to the public.
  gate_penalty: 300,
};

/** Only the type `wheelchair` excludes stairs. `step_penalty` takes them when there is no other way. */
const STEP_FREE_OPTIONS = { ...PEDESTRIAN_OPTIONS, type: 'wheelchair' };

const errorSchema = z.object({ error_code: z.int() });

/** Rejects with a RoutingError. Coordinates go in the body, so that no access log holds them. */
export async function callValhalla<Result>(
  context: RoutingContext,
  action: 'locate' | 'route',
  parameters: object,
  schema: z.ZodType<Result>,
): Promise<Result> {
  context.requestCount += 1;
  if (context.requestCount > MAX_REQUEST_COUNT) throw new RoutingError('TOO_MANY_REQUESTS');

  const { routingUrl, shouldAvoidStairs, signal } = context;
  const pedestrian = shouldAvoidStairs ? STEP_FREE_OPTIONS : PEDESTRIAN_OPTIONS;
  try {
    const response = await fetch(`${routingUrl}/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Client-Id': 'ai-tour-guide' },
      body: JSON.stringify({ ...parameters, costing: 'pedestrian', costing_options: { pedestrian } }),
      signal,
    });
    const body: unknown = await response.json();
    if (!response.ok) throw new RoutingError(`VALHALLA_${errorSchema.parse(body).error_code}`);
    return schema.parse(body);
  } catch (error) {
    throw error instanceof RoutingError ? error : new RoutingError('NO_VALID_RESPONSE', { cause: error });
  }
}
