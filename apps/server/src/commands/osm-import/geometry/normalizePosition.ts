import { type Position, wrapLongitude } from '@tour-guide/geo';

/** OpenStreetMap stores coordinates with 7 decimals. */
export const UNITS_PER_DEGREE = 1e7;

/** Returns the position as it is stored: rounded, with a longitude from -180 to 180. */
export function normalizePosition([lng, lat]: Position): Position {
  return [roundDegrees(wrapLongitude(lng)), roundDegrees(lat)];
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
