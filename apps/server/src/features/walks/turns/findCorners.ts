import { type Coordinates, filterByRadius } from '@tour-guide/geo';
import { difference, orderBy, partition, windowed } from 'es-toolkit';
import { getAngleDegrees, type Stretch } from './splitIntoStretches';

const JUNCTION_RADIUS_METERS = 20;
const MIN_STREET_CHANGE_DEGREES = 30;
const MIN_JUNCTION_DEGREES = 45;
/** The simplified path of a curve has corners of up to this angle. */
const MIN_SHARP_DEGREES = 60;
const MIN_LONG_STRETCH_METERS = 35;
const MAX_CORNERS_PER_KILOMETER = 7;

export interface NamedStretch extends Stretch {
  streetName: string | null;
}

export interface Corner extends Coordinates {
  /** Positive to the right. */
  angleDegrees: number;
  isAtJunction: boolean;
  before: NamedStretch;
  after: NamedStretch;
}

function createCorner([before, after]: NamedStretch[]): Corner {
  const { lat, lng } = before.leg === after.leg ? before.end : after.leg.points[0];
  const nearPoints = filterByRadius(after.leg.points, { lat, lng }, JUNCTION_RADIUS_METERS);
  const angleDegrees = getAngleDegrees(before.bearingDegrees, after.bearingDegrees);
  return {
    lat,
    lng,
    angleDegrees,
    isAtJunction: nearPoints.some((point) => point.isJunction),
    before,
    after,
  };
}

function getShorterStretchMeters({ before, after }: Corner): number {
  return Math.min(before.lengthMeters, after.lengthMeters);
}

function isStreetChange({ before, after, isAtJunction }: Corner): boolean {
  const names = [before.streetName, after.streetName];
  return isAtJunction && !names.includes(null) && before.streetName !== after.streetName;
}

function isSharp({ angleDegrees }: Corner): boolean {
  return Math.abs(angleDegrees) >= MIN_SHARP_DEGREES;
}

function isTurn(corner: Corner): boolean {
  const minDegrees = isStreetChange(corner) ? MIN_STREET_CHANGE_DEGREES : MIN_JUNCTION_DEGREES;
  return isSharp(corner) || (corner.isAtJunction && Math.abs(corner.angleDegrees) >= minDegrees);
}

function isMajor(corner: Corner): boolean {
  if (isStreetChange(corner)) return true;
  return isSharp(corner) && getShorterStretchMeters(corner) >= MIN_LONG_STRETCH_METERS;
}

function getImportance(corner: Corner): number {
  return Math.abs(corner.angleDegrees) * getShorterStretchMeters(corner);
}

/** Returns every major corner, and as many of the others as a listener can take on `distanceMeters`. */
export function findCorners(stretches: NamedStretch[], distanceMeters: number): Corner[] {
  const corners = windowed(stretches, 2).map(createCorner).filter(isTurn);
  const [majorCorners, minorCorners] = partition(corners, isMajor);
  const maxCount = Math.floor((MAX_CORNERS_PER_KILOMETER * distanceMeters) / 1_000);
  const excessCorners = orderBy(minorCorners, ['isAtJunction', getImportance], ['desc']).slice(
    Math.max(0, maxCount - majorCorners.length),
  );
  return difference(corners, excessCorners);
}
