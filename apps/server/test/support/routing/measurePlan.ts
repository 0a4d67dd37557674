import polyline from '@googlemaps/polyline-codec';
import type { Leg, WalkPlanResponse } from '@tour-guide/contracts';
import {
  findNearestPathPoint,
  getBearingDegrees,
  getDistanceMeters,
  getPathLengthMeters,
  type Position,
  toCoordinates,
} from '@tour-guide/geo';
import { sumBy, windowed } from 'es-toolkit';
import { postJson } from '../postJson';

// These measures read only the returned paths, and share no code with the planner's turns.

const MIN_STREET_METERS = 30;
const MAX_INTERRUPTION_METERS = 50;
const MIN_ANGLE_DEGREES = 60;
const MAX_TURN_OFFSET_METERS = 30;

interface Way {
  name?: string;
  use?: string;
  path: Position[];
}

export function getWalkedMeters({ legs }: WalkPlanResponse) {
  return sumBy(legs, ({ path }) => getPathLengthMeters(path));
}

/** At the default pace and time at a stop. */
export function getWalkedMinutes(plan: WalkPlanResponse) {
  return (getWalkedMeters(plan) / 1.25 + 180 * plan.stops.length) / 60;
}

/** Asks Valhalla's map matching which ways a leg follows. */
export async function traceWays(routingUrl: string, { path }: Leg): Promise<Way[]> {
  if (getPathLengthMeters(path) < 10) return [];
  const { shape, edges } = await postJson(`${routingUrl}/trace_attributes`, {
    shape: path.map(([lon, lat]) => ({ lat, lon })),
    costing: 'pedestrian',
    filters: {
      action: 'include',
      attributes: ['shape', 'edge.names', 'edge.use', 'edge.begin_shape_index', 'edge.end_shape_index'],
    },
  });
  const matchedPath = polyline.decode(shape, 6).map(([lat, lng]) => [lng, lat]);
  const isOnLeg = (position) => findNearestPathPoint(path, toCoordinates(position)).distanceMeters < 1;
  return edges.map((edge) => {
    const wayPath = matchedPath.slice(edge.begin_shape_index, edge.end_shape_index + 1);
    // Map matching sometimes strays onto a way beside the leg, whose name and use then say nothing.
    return wayPath.every(isOnLeg)
      ? { name: edge.names?.[0], use: edge.use, path: wayPath }
      : { path: wayPath };
  });
}

function joinWaysByName(ways: Way[]) {
  const streets: Way[] = [];
  for (const way of ways) {
    const [previousStreet, lastStreet] = [streets.at(-2), streets.at(-1)];
    // A roundabout or a bridge with a name of its own does not end the street that continues behind it.
    const resumesStreet =
      way.name &&
      previousStreet?.name === way.name &&
      getPathLengthMeters(lastStreet.path) < MAX_INTERRUPTION_METERS;
    if (lastStreet && lastStreet.name === way.name) lastStreet.path.push(...way.path);
    else if (resumesStreet) previousStreet.path.push(...streets.pop().path, ...way.path);
    else streets.push({ ...way, path: [...way.path] });
  }
  return streets;
}

/** Returns the bearing from the start of `path` to its first position that is not close to the start. */
function getInitialBearing(path: Position[]) {
  const [start, ...points] = path.map(toCoordinates);
  const end = points.find((point) => getDistanceMeters(start, point) >= MIN_STREET_METERS) ?? points.at(-1);
  return getBearingDegrees(start, end);
}

/** Returns the points at which a leg turns by 60° or more from one named street into another, each followed for 30 m. */
export function findStreetChanges(ways: Way[]) {
  return windowed(joinWaysByName(ways), 2)
    .filter((pair) => pair.every(({ name, path }) => name && getPathLengthMeters(path) >= MIN_STREET_METERS))
    .map(([from, to]) => {
      const angle =
        ((getInitialBearing(to.path) - getInitialBearing(from.path.toReversed()) + 360) % 360) - 180;
      return { ...toCoordinates(to.path[0]), streetName: to.name, angle };
    })
    .filter(({ angle }) => Math.abs(angle) >= MIN_ANGLE_DEGREES);
}

export function hasTurn({ turns }: Leg, change: ReturnType<typeof findStreetChanges>[number]) {
  return turns.some(
    (turn) =>
      getDistanceMeters(turn, change) <= MAX_TURN_OFFSET_METERS &&
      turn.turnDirection === (change.angle > 0 ? 'right' : 'left'),
  );
}
