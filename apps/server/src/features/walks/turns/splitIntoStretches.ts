import {
  type Coordinates,
  findNearestPathPoint,
  getBearingDegrees,
  getDistanceMeters,
  type Position,
  simplifyPath,
  toCoordinates,
  toPosition,
  wrapLongitude,
} from '@tour-guide/geo';
import { range, windowed } from 'es-toolkit';
import type { RoutedLeg } from '../../../routing/routeLegs';

/** Removes the steps aside at crossings and around obstacles. */
const TOLERANCE_METERS = 10;
/** A shorter stretch, such as a crossing, only joins its neighbors. */
const MIN_STRETCH_METERS = 20;
/** Far enough into a stretch to be past the junction at which it starts. */
const SAMPLE_DISTANCE_METERS = 40;

/** A straight part of a leg's simplified path. */
export interface Stretch {
  leg: RoutedLeg;
  start: Coordinates;
  end: Coordinates;
  lengthMeters: number;
  bearingDegrees: number;
  /** The point of the path at which the stretch's street is looked up. */
  samplePoint: Coordinates;
  /** The name of the way at `samplePoint`. Most sidewalks have none. */
  wayName: string | null;
}

/** Returns the change of bearing from -180 to 180, positive to the right. */
export function getAngleDegrees(fromBearingDegrees: number, toBearingDegrees: number): number {
  return ((toBearingDegrees - fromBearingDegrees + 540) % 360) - 180;
}

function createStretch(leg: RoutedLeg, start: Coordinates, end: Coordinates): Stretch {
  const lengthMeters = getDistanceMeters(start, end);
  const fraction = Math.min(0.5, SAMPLE_DISTANCE_METERS / lengthMeters);
  const { point: samplePoint, segmentIndex } = findNearestPathPoint(leg.points.map(toPosition), {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * wrapLongitude(end.lng - start.lng),
  });
  const { wayName } = leg.points[segmentIndex];
  const bearingDegrees = getBearingDegrees(start, end);
  return { leg, start, end, lengthMeters, bearingDegrees, samplePoint, wayName };
}

/** Splits the path where one named way leads into another, so that simplifying it keeps that point. */
function splitAtStreetChanges({ points }: RoutedLeg): Position[][] {
  const changeIndexes = range(1, points.length - 1).filter((index) => {
    const [previous, current] = [points[index - 1].wayName, points[index].wayName];
    return previous !== null && current !== null && previous !== current;
  });
  return windowed([0, ...changeIndexes, points.length - 1], 2).map(([startIndex, endIndex]) =>
    points.slice(startIndex, endIndex + 1).map(toPosition),
  );
}

export function splitIntoStretches(leg: RoutedLeg): Stretch[] {
  return splitAtStreetChanges(leg)
    .flatMap((path) => windowed(simplifyPath(path, TOLERANCE_METERS).map(toCoordinates), 2))
    .filter(([start, end]) => getDistanceMeters(start, end) >= MIN_STRETCH_METERS)
    .map(([start, end]) => createStretch(leg, start, end));
}
