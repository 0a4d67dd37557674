import type { Position } from '@tour-guide/geo';
import { chunk } from 'es-toolkit';
import type { Names } from './catalogTypes';

/** A unit is about 1 m. Integers are half as long in JSON as fractions, and faster to write. */
const UNITS_PER_DEGREE = 100_000;

/** An element of street_groups.streets: all the lines of one name. */
export interface StoredStreet {
  names: Names;
  lines: number[][];
}

/** Returns longitudes and latitudes in turn. */
export function encodeLine(line: Position[]): number[] {
  const values: number[] = [];
  for (const [lng, lat] of line) values.push(lng, lat);
  return values.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
}

export function decodeLine(units: number[]): Position[] {
  return chunk(units, 2).map(([lng, lat]) => [lng / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
}
