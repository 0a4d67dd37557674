import { getDistanceMeters } from '@tour-guide/geo';
import { getPathPose, getSampleAt, type PathTurn, type RoutePath, SAMPLE_INTERVAL_METERS } from './routePath';
import { getSide } from './side';

/** The samples of the way in and of the way out do not coincide. */
const MAX_WIDTH_METERS = 2 * SAMPLE_INTERVAL_METERS;
const MIN_LENGTH_METERS = 30;
/** The server's turns into and out of a dead end lie within this distance of its entrance. */
const JUNCTION_RADIUS_METERS = 20;

/** Removes the way to a stop and back, where the path returns by the same way. Keeps all before `minOffsetMeters`. */
export function cutDeadEnd(path: RoutePath, stopIndex: number, minOffsetMeters: number): RoutePath {
  const { samples, legOffsetsMeters, turns } = path;
  const legIndex = stopIndex + 1;
  const [stopOffsetMeters, nextStopOffsetMeters = stopOffsetMeters] = legOffsetsMeters.slice(legIndex);
  let startMeters = Math.round(stopOffsetMeters / SAMPLE_INTERVAL_METERS) * SAMPLE_INTERVAL_METERS;
  let endMeters = startMeters;
  while (
    startMeters > minOffsetMeters &&
    endMeters + SAMPLE_INTERVAL_METERS <= nextStopOffsetMeters &&
    getDistanceMeters(getSampleAt(path, startMeters), getSampleAt(path, endMeters)) <= MAX_WIDTH_METERS
  ) {
    startMeters -= SAMPLE_INTERVAL_METERS;
    endMeters += SAMPLE_INTERVAL_METERS;
  }
  if (stopOffsetMeters - startMeters < MIN_LENGTH_METERS) return path;

  const shiftOffset = (offsetMeters: number): number =>
    Math.max(Math.min(offsetMeters, startMeters), offsetMeters - (endMeters - startMeters));
  const junctionTurn = createJunctionTurn(path, startMeters, endMeters);
  return {
    samples: [
      ...samples.slice(0, startMeters / SAMPLE_INTERVAL_METERS),
      ...samples.slice(endMeters / SAMPLE_INTERVAL_METERS),
    ],
    legOffsetsMeters: legOffsetsMeters.map(shiftOffset),
    turns: [
      ...turns.filter(({ offsetMeters }) => offsetMeters < startMeters - JUNCTION_RADIUS_METERS),
      ...(junctionTurn ? [{ ...junctionTurn, legIndex }] : []),
      ...turns
        .filter(({ offsetMeters }) => offsetMeters > endMeters + JUNCTION_RADIUS_METERS)
        .map((turn) => ({ ...turn, offsetMeters: shiftOffset(turn.offsetMeters) })),
    ],
  };
}

/** Returns the turn from the path before `startMeters` onto the path after `endMeters`, or null for straight on. */
function createJunctionTurn(
  path: RoutePath,
  startMeters: number,
  endMeters: number,
): Omit<PathTurn, 'legIndex'> | null {
  const side = getSide(getPathPose(path, startMeters), getSampleAt(path, endMeters + JUNCTION_RADIUS_METERS));
  if (side === 'ahead' || side === 'nearby') return null;
  return {
    ...getSampleAt(path, startMeters),
    offsetMeters: startMeters,
    turnDirection: side === 'behind' ? 'back' : side,
    streetName: null,
    sightName: null,
  };
}
