import polyline from '@googlemaps/polyline-codec';
import { type Coordinates, getPathLengthMeters, type Position } from '@tour-guide/geo';
import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { callValhalla, type RoutingContext } from './callValhalla';
import { RoutingError } from './RoutingError';

const POLYLINE_DECIMAL_COUNT = 6;
/** Unconnected regions, no way near a location, and no path. */
const NO_PATH_CODES = new Set(['VALHALLA_170', 'VALHALLA_171', 'VALHALLA_442']);

/** A junction at which the path changes to another way. */
export interface Maneuver {
  pathIndex: number;
  streetName: string | null;
}

export interface RoutedLeg {
  path: Position[];
  distanceMeters: number;
  maneuvers: Maneuver[];
}

const legSchema = z.object({
  shape: z.string().min(1),
  summary: z.object({ has_ferry: z.boolean().default(false) }),
  maneuvers: z.array(z.object({ begin_shape_index: z.int(), street_names: z.array(z.string()).default([]) })),
});

function decodeLeg({ shape, maneuvers }: z.infer<typeof legSchema>): RoutedLeg {
  const path = polyline.decode(shape, POLYLINE_DECIMAL_COUNT).map(([lat, lng]): Position => [lng, lat]);
  return {
    path,
    distanceMeters: getPathLengthMeters(path),
    maneuvers: maneuvers.map((maneuver) => ({
      pathIndex: maneuver.begin_shape_index,
      streetName: maneuver.street_names.at(0) ?? null,
    })),
  };
}

/** Resolves to null when any leg has no path. Valhalla does not say which. */
async function requestLegs(context: RoutingContext, points: Coordinates[]): Promise<RoutedLeg[] | null> {
  const locations = points.map(({ lat, lng }) => ({ lat, lon: lng }));
  const schema = z.object({ trip: z.object({ legs: z.array(legSchema).length(points.length - 1) }) });
  try {
    const { trip } = await callValhalla(
      context,
      'route',
      { locations, directions_type: 'maneuvers' },
      schema,
    );
    // use_ferry is only a penalty.
    return takeWhile(trip.legs, ({ summary }) => !summary.has_ferry).map(decodeLeg);
  } catch (error) {
    if (error instanceof RoutingError && NO_PATH_CODES.has(error.code)) return null;
    throw error;
  }
}

/** Returns the legs between 2 to 50 consecutive points, up to the first point that cannot be reached on foot. */
export async function routeLegs(context: RoutingContext, points: Coordinates[]): Promise<RoutedLeg[]> {
  const legs = await requestLegs(context, points);
  if (legs) return legs;
  if (points.length === 2) return [];

  const middleIndex = Math.floor(points.length / 2);
  const firstLegs = await routeLegs(context, points.slice(0, middleIndex + 1));
  if (firstLegs.length < middleIndex) return firstLegs;
  return [...firstLegs, ...(await routeLegs(context, points.slice(middleIndex)))];
}
