import type { Coordinates } from '@tour-guide/geo';
import { memoize, sum } from 'es-toolkit';
import { cleanText } from '../tags/tags';

/** A single address can hold a typing error. */
const MIN_ADDRESS_COUNT = 2;
/** A cell is about 1 km high. */
const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;

function getCellId({ lat, lng }: Coordinates): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * COLUMN_COUNT + Math.floor(lng * CELLS_PER_DEGREE);
}

/** Returns the ids of the cell and the eight around it. */
function getSurroundingCellIds(cellId: number): number[] {
  return [cellId - COLUMN_COUNT, cellId, cellId + COLUMN_COUNT].flatMap((id) => [id - 1, id, id + 1]);
}

/** Counts the values of one address tag in each grid cell, for areas whose settlement is outside the file. */
export class AddressCounts {
  private readonly countsByCellId = new Map<number, Map<string, number>>();
  private readonly getMajorityValue = memoize((cellId: number) => this.computeMajorityValue(cellId));

  addAddress(point: Coordinates, value: string | undefined): void {
    if (!value) return;
    const cellId = getCellId(point);
    const counts = this.countsByCellId.get(cellId) ?? new Map<string, number>();
    counts.set(value, (counts.get(value) ?? 0) + 1);
    this.countsByCellId.set(cellId, counts);
  }

  /**
   * Returns the value that more than half of the addresses around `point` have. Call it after the last
   * `addAddress`.
   */
  findMajorityValue(point: Coordinates): string | null {
    return this.getMajorityValue(getCellId(point));
  }

  private computeMajorityValue(centerCellId: number): string | null {
    const totals = new Map<string, number>();
    for (const cellId of getSurroundingCellIds(centerCellId)) {
      for (const [value, count] of this.countsByCellId.get(cellId) ?? []) {
        totals.set(value, (totals.get(value) ?? 0) + count);
      }
    }

    const addressCount = sum([...totals.values()]);
    for (const [value, count] of totals) {
      if (count >= MIN_ADDRESS_COUNT && count > addressCount / 2)
        return cleanText(value.split(';')[0]) || null;
    }
    return null;
  }
}
