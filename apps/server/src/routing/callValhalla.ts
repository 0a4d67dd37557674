import { toMerged } from 'es-toolkit';
import { z } from 'zod';
import { RoutingError } from './RoutingError';

/** A stock server's limit on the locations of one pedestrian request. */
export const MAX_LOCATION_COUNT = 50;
/** For one walk, which usually needs about 10. */
const MAX_REQUEST_COUNT = 80;

/** `avoid` takes stairs only where there is no other way, and `exclude` never. */
export type StairsPolicy = 'allow' | 'avoid' | 'exclude';

/** What the routing requests of one walk share. */
export interface RoutingContext {
  routingUrl: string;
  stairsPolicy: StairsPolicy;
  signal: AbortSignal;
  /** `callValhalla` increments it. */
  requestCount: number;
}

const PEDESTRIAN_OPTIONS = {
  use_ferry: 0,
  // Leaves out every way that has a hiking grade.
  max_hiking_difficulty: 0,
  // Seconds of detour that are accepted to avoid a gate that is not mapped as open to the public.
  gate_penalty: 300,
};

const STAIRS_OPTIONS: Record<StairsPolicy, object> = {
  allow: {},
  avoid: { step_penalty: 1_800 },
  exclude: { type: 'wheelchair' },
};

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

  const { routingUrl, stairsPolicy, signal } = context;
  const pedestrian = { ...PEDESTRIAN_OPTIONS, ...STAIRS_OPTIONS[stairsPolicy] };
  try {
    const response = await fetch(`${routingUrl}/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Client-Id': 'ai-tour-guide' },
      body: JSON.stringify(toMerged(parameters, { costing: 'pedestrian', costing_options: { pedestrian } })),
      signal,
    });
    const body: unknown = await response.json();
    if (!response.ok) throw new RoutingError(`VALHALLA_${errorSchema.parse(body).error_code}`);
    return schema.parse(body);
  } catch (error) {
    throw error instanceof RoutingError ? error : new RoutingError('NO_VALID_RESPONSE', { cause: error });
  }
}
