import polyline from '@googlemaps/polyline-codec';
import { type Coordinates, getPathLengthMeters, toPosition } from '@tour-guide/geo';
import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { callValhalla, type RoutingContext } from './callValhalla';
import { RoutingError } from './RoutingError';

const POLYLINE_DECIMAL_COUNT = 6;
const DEFAULT_TURN_PENALTY_SECONDS = 20;
/** Unconnected regions, no way near a location, and no path. */
const NO_PATH_CODES = new Set(['VALHALLA_170', 'VALHALLA_171', 'VALHALLA_442']);

export interface LegPoint extends Coordinates {
  /** The name of the way that leads on from here. */
  wayName: string | null;
  /** True where Valhalla has a maneuver: at both ends, and where the path changes to another way. */
  isJunction: boolean;
}

interface Waypoint extends Coordinates {
  /** The route may use any way within this distance. By default it uses the nearest. */
  radiusMeters?: number;
}

export interface RoutedLeg {
  points: LegPoint[];
  distanceMeters: number;
}

const legSchema = z.object({
  shape: z.string().min(1),
  summary: z.object({ has_ferry: z.boolean().default(false) }),
  maneuvers: z.array(z.object({ begin_shape_index: z.int(), street_names: z.array(z.string()).default([]) })),
});

export function createLeg(points: LegPoint[]): RoutedLeg {
  return { points, distanceMeters: getPathLengthMeters(points.map(toPosition)) };
}

function decodeLeg({ shape, maneuvers }: z.infer<typeof legSchema>): RoutedLeg {
  const points = polyline.decode(shape, POLYLINE_DECIMAL_COUNT).map(([lat, lng], index) => {
    const maneuver = maneuvers.findLast(({ begin_shape_index }) => begin_shape_index <= index);
    const wayName = maneuver?.street_names.at(0) ?? null;
    return { lat, lng, wayName, isJunction: maneuver?.begin_shape_index === index };
  });
  return createLeg(points);
}

/** Resolves to null when any leg has no path. Valhalla does not say which. */
async function requestLegs(
  context: RoutingContext,
  points: Waypoint[],
  turnPenaltySeconds: number,
): Promise<RoutedLeg[] | null> {
  // The points come from locatePublicPoints, which has checked their reachability.
  const locations = points.map(({ lat, lng, radiusMeters }) => ({
    lat,
    lon: lng,
    radius: radiusMeters,
    minimum_reachability: 0,
  }));
  const schema = z.object({ trip: z.object({ legs: z.array(legSchema).length(points.length - 1) }) });
  try {
    const { trip } = await callValhalla(
      context,
      'route',
      {
        locations,
        directions_type: 'maneuvers',
        costing_options: { pedestrian: { maneuver_penalty: turnPenaltySeconds } },
      },
      schema,
    );
    // use_ferry is only a penalty.
    return takeWhile(trip.legs, ({ summary }) => !summary.has_ferry).map(decodeLeg);
  } catch (error) {
    if (error instanceof RoutingError && NO_PATH_CODES.has(error.code)) return null;
    throw error;
  }
}

/**
 * Returns the legs between 2 to 50 consecutive points, up to the first point that cannot be reached on foot.
 * `turnPenaltySeconds` is the detour that is accepted to save one change of street.
 */
export async function routeLegs(
  context: RoutingContext,
  points: Waypoint[],
  turnPenaltySeconds: number = DEFAULT_TURN_PENALTY_SECONDS,
): Promise<RoutedLeg[]> {
  const legs = await requestLegs(context, points, turnPenaltySeconds);
  if (legs) return legs;
  if (points.length === 2) return [];

  const middleIndex = Math.floor(points.length / 2);
  const firstLegs = await routeLegs(context, points.slice(0, middleIndex + 1), turnPenaltySeconds);
  if (firstLegs.length < middleIndex) return firstLegs;
  return [...firstLegs, ...(await routeLegs(context, points.slice(middleIndex), turnPenaltySeconds))];
}
