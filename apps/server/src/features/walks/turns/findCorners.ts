import { type Coordinates, getDistanceMeters, toCoordinates } from '@tour-guide/geo';
import { orderBy, sumBy, windowed } from 'es-toolkit';
import type { RoutedLeg } from '../../../routing/routeLegs';
import { getAngleDegrees, splitIntoStretches, type Stretch } from './splitIntoStretches';

const MIN_JUNCTION_ANGLE_DEGREES = 40;
/** Away from a junction, the simplified path of a curve has corners of up to this angle. */
const MIN_BEND_ANGLE_DEGREES = 70;
const JUNCTION_RADIUS_METERS = 20;
const MAX_CORNERS_PER_KILOMETER = 7;

export interface Corner {
  point: Coordinates;
  /** Positive to the right. */
  angleDegrees: number;
  before: Stretch;
  after: Stretch;
}

function createCorner([before, after]: Stretch[]): Corner {
  const point = before.leg === after.leg ? before.end : toCoordinates(after.leg.path[0]);
  return { point, angleDegrees: getAngleDegrees(before.bearingDegrees, after.bearingDegrees), before, after };
}

function isAtJunction({ point, after: { leg } }: Corner): boolean {
  return leg.maneuvers.some(
    ({ pathIndex }) => getDistanceMeters(point, toCoordinates(leg.path[pathIndex])) <= JUNCTION_RADIUS_METERS,
  );
}

function needsInstruction(corner: Corner): boolean {
  const minAngleDegrees = isAtJunction(corner) ? MIN_JUNCTION_ANGLE_DEGREES : MIN_BEND_ANGLE_DEGREES;
  return Math.abs(corner.angleDegrees) >= minAngleDegrees;
}

function getImportance(corner: Corner): number {
  const { angleDegrees, before, after } = corner;
  return (
    Math.min(Math.abs(angleDegrees), 90) *
    Math.min(before.lengthMeters, after.lengthMeters, 60) *
    (isAtJunction(corner) ? 1 : 0.3)
  );
}

export function findCorners(legs: RoutedLeg[]): Corner[] {
  const corners = windowed(legs.flatMap(splitIntoStretches), 2).map(createCorner).filter(needsInstruction);
  const maxCount = (MAX_CORNERS_PER_KILOMETER * sumBy(legs, (leg) => leg.distanceMeters)) / 1_000;
  const keptCorners = orderBy(corners, [getImportance], ['desc']).slice(0, Math.floor(maxCount));
  return corners.filter((corner) => keptCorners.includes(corner));
}
