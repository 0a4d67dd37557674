import { localizeNames } from '@tour-guide/bundled-sights';
import type { Language } from '@tour-guide/contracts';
import {
  type Coordinates,
  findNearestPathPoint,
  getBearingDegrees,
  METERS_PER_DEGREE,
  type Position,
  toCoordinates,
} from '@tour-guide/geo';
import { minBy } from 'es-toolkit';
import type { Street } from '../../../catalog/queries/queryStreets';
import { getAngleDegrees, type Stretch } from './splitIntoStretches';

export const MAX_SIDEWALK_OFFSET_METERS = 30;
/** A path this close to a street's simplified line is that street. */
const MAX_STREET_OFFSET_METERS = 6;
const MAX_SIDEWALK_ANGLE_DEGREES = 30;

/** Rules out most lines at a small part of the cost of measuring the distance to them. */
function reachesLatitude(line: Position[], { lat }: Coordinates): boolean {
  const marginDegrees = MAX_SIDEWALK_OFFSET_METERS / METERS_PER_DEGREE;
  return (
    line.some((position) => position[1] >= lat - marginDegrees) &&
    line.some((position) => position[1] <= lat + marginDegrees)
  );
}

/** Returns Infinity unless the line runs along the stretch. */
function getOffsetMeters(line: Position[], { samplePoint, bearingDegrees }: Stretch): number {
  if (!reachesLatitude(line, samplePoint)) return Infinity;
  const { distanceMeters, segmentIndex } = findNearestPathPoint(line, samplePoint);
  const [from, to] = line.slice(segmentIndex, segmentIndex + 2).map(toCoordinates);
  const angleDegrees = Math.abs(getAngleDegrees(bearingDegrees, getBearingDegrees(from, to)));
  return Math.min(angleDegrees, 180 - angleDegrees) <= MAX_SIDEWALK_ANGLE_DEGREES ? distanceMeters : Infinity;
}

function findParallelStreet(
  streets: Street[],
  stretch: Stretch,
  maxOffsetMeters: number,
): Street | undefined {
  const parallelStreets = streets
    .map((street) => {
      const offsetMeters = Math.min(...street.lines.map((line) => getOffsetMeters(line, stretch)));
      return { street, offsetMeters };
    })
    .filter(({ offsetMeters }) => offsetMeters <= maxOffsetMeters);
  return minBy(parallelStreets, ({ offsetMeters }) => offsetMeters)?.street;
}

function findStreet(streets: Street[], stretch: Stretch): Street | undefined {
  if (!stretch.wayName) return findParallelStreet(streets, stretch, MAX_SIDEWALK_OFFSET_METERS);

  const sameNameStreets = streets.filter(({ names }) => names.local === stretch.wayName);
  return (
    findParallelStreet(sameNameStreets, stretch, MAX_STREET_OFFSET_METERS) ??
    // A maneuver of Valhalla keeps the name of its first meters where the path runs straight on into another street.
    findParallelStreet(streets, stretch, MAX_STREET_OFFSET_METERS) ??
    sameNameStreets.at(0)
  );
}

/** The catalog corrects and translates Valhalla's name, and names a sidewalk that is mapped apart from its street. */
export function findStreetName(streets: Street[], stretch: Stretch, language: Language): string | null {
  const street = findStreet(streets, stretch);
  return street ? localizeNames(street.names, language).name : stretch.wayName;
}
