import type { BoundingBox, Coordinates } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';

/** A cell is about 1 km high. */
const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;

export function getCellId({ lat, lng }: Coordinates): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * COLUMN_COUNT + Math.floor(lng * CELLS_PER_DEGREE);
}

/** Returns the ids of the cell and the eight around it. */
export function getSurroundingCellIds(cellId: number): number[] {
  return [cellId - COLUMN_COUNT, cellId, cellId + COLUMN_COUNT].flatMap((id) => [id - 1, id, id + 1]);
}

export function getCellBox({ lat, lng }: Coordinates): BoundingBox {
  const west = Math.floor(lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const south = Math.floor(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { west, south, east: west + 1 / CELLS_PER_DEGREE, north: south + 1 / CELLS_PER_DEGREE };
}

/**
 * Returns a function that calls `compute` for the first point of each cell, and reuses the result for the
 * others.
 */
export function memoizeByCell<Result>(
  compute: (point: Coordinates) => Result,
): (point: Coordinates) => Result {
  return memoize(compute, { getCacheKey: getCellId });
}
