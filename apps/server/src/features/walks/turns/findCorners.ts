import { type Coordinates, filterByRadius, getBearingDegrees } from '@tour-guide/geo';
import { windowed } from 'es-toolkit';
import { getAngleDegrees, type Stretch } from './splitIntoStretches';

const JUNCTION_RADIUS_METERS = 20;
const MIN_STREET_CHANGE_DEGREES = 30;
const MIN_JUNCTION_DEGREES = 45;
/** The simplified path of a curve has corners of up to this angle. */
const MIN_SHARP_DEGREES = 60;
const MIN_REVERSAL_DEGREES = 150;
const MAX_APPROACH_METERS = 35;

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

/** Two stretches in line can have a sharp offset between them, such as the entrance of a square. */
function getCornerDegrees(before: Stretch, after: Stretch): number {
  const angleDegrees = getAngleDegrees(before.bearingDegrees, after.bearingDegrees);
  if (Math.abs(angleDegrees) >= MIN_STREET_CHANGE_DEGREES) return angleDegrees;
  return getAngleDegrees(before.bearingDegrees, getBearingDegrees(before.end, after.samplePoint));
}

function createCorner([before, after]: NamedStretch[]): Corner {
  const { lat, lng } = before.leg === after.leg ? before.end : after.leg.points[0];
  const nearPoints = filterByRadius(after.leg.points, { lat, lng }, JUNCTION_RADIUS_METERS);
  const angleDegrees = getCornerDegrees(before, after);
  return {
    lat,
    lng,
    angleDegrees,
    isAtJunction: nearPoints.some((point) => point.isJunction),
    before,
    after,
  };
}

export function isAtStop({ before, after }: Corner): boolean {
  return before.leg !== after.leg;
}

/** Within a leg, even a hairpin leads onto another way. */
export function isReversal(corner: Corner): boolean {
  return isAtStop(corner) && Math.abs(corner.angleDegrees) >= MIN_REVERSAL_DEGREES;
}

export function isStreetChange({ before, after, isAtJunction }: Corner): boolean {
  const names = [before.streetName, after.streetName];
  return isAtJunction && !names.includes(null) && before.streetName !== after.streetName;
}

export function isSharp({ angleDegrees }: Corner): boolean {
  return Math.abs(angleDegrees) >= MIN_SHARP_DEGREES;
}

function isTurn(corner: Corner): boolean {
  const minDegrees = isStreetChange(corner) ? MIN_STREET_CHANGE_DEGREES : MIN_JUNCTION_DEGREES;
  return isSharp(corner) || (corner.isAtJunction && Math.abs(corner.angleDegrees) >= minDegrees);
}

/** A short stretch that runs straight into a street counts as that street, so that the turn before it names it. */
function extendApproach(stretch: NamedStretch, next: NamedStretch | undefined): NamedStretch {
  if (!next?.streetName || stretch.lengthMeters > MAX_APPROACH_METERS) return stretch;
  const angleDegrees = Math.abs(getAngleDegrees(stretch.bearingDegrees, next.bearingDegrees));
  if (angleDegrees >= MIN_STREET_CHANGE_DEGREES) return stretch;
  return { ...stretch, streetName: next.streetName, lengthMeters: stretch.lengthMeters + next.lengthMeters };
}

/** True for a short stretch at a hairpin, as to a crossing and back. It points away from the turn. */
function isShortDetour(stretch: Stretch, index: number, stretches: Stretch[]): boolean {
  if (stretch.lengthMeters > MAX_APPROACH_METERS) return false;
  return stretches
    .slice(Math.max(0, index - 1), index + 2)
    .filter(({ leg }) => leg === stretch.leg)
    .map(({ bearingDegrees }) => Math.abs(getAngleDegrees(stretch.bearingDegrees, bearingDegrees)))
    .some((angleDegrees) => angleDegrees >= MIN_REVERSAL_DEGREES);
}

export function findCorners(allStretches: NamedStretch[]): Corner[] {
  const stretches = allStretches.filter((stretch, index) => !isShortDetour(stretch, index, allStretches));
  const extendedStretches = stretches.map((stretch, index) =>
    extendApproach(stretch, stretches.at(index + 1)),
  );
  return windowed(extendedStretches, 2).map(createCorner).filter(isTurn);
}
