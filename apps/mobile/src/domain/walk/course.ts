import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@tour-guide/geo';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** The straight line to a destination. */
export interface Course {
  distanceMeters: number;
  direction: CompassDirection;
}

export function getCourse(from: Coordinates, to: Coordinates): Course {
  const sectorDegrees = 360 / COMPASS_DIRECTIONS.length;
  const sectorIndex = Math.round(getBearingDegrees(from, to) / sectorDegrees) % COMPASS_DIRECTIONS.length;
  return { distanceMeters: getDistanceMeters(from, to), direction: COMPASS_DIRECTIONS[sectorIndex] };
}
