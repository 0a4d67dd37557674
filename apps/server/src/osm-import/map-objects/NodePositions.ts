import type { Position } from '../geometry/shapeTypes';

/** The positions of selected nodes, in typed arrays because a Map holds at most 2^24 entries. */
export class NodePositions {
  private readonly sortedIds: Float64Array;
  private readonly lngs: Float64Array;
  private readonly lats: Float64Array;
  /** The result of the last search. */
  private cursor = 0;

  /** Selects the nodes of `paths`. */
  constructor(paths: number[][]) {
    this.sortedIds = new Float64Array(paths.reduce((count, path) => count + path.length, 0));
    let offset = 0;
    for (const path of paths) {
      this.sortedIds.set(path, offset);
      offset += path.length;
    }
    this.sortedIds.sort();
    this.lngs = new Float64Array(this.sortedIds.length).fill(NaN);
    this.lats = new Float64Array(this.sortedIds.length);
  }

  /** Ignores a node that is not selected. */
  set(id: number, lng: number, lat: number): void {
    const index = this.findLowerBound(id);
    if (this.sortedIds[index] !== id) return;
    this.lngs[index] = lng;
    this.lats[index] = lat;
  }

  get(id: number): Position | null {
    const index = this.findLowerBound(id);
    if (this.sortedIds[index] !== id || Number.isNaN(this.lngs[index])) return null;
    return [this.lngs[index], this.lats[index]];
  }

  /** Returns the first index whose id is not less than `id`. */
  private findLowerBound(id: number): number {
    const { sortedIds, cursor } = this;
    // Nodes arrive in ascending order and most are not selected, so the last result usually still holds.
    if (cursor > 0 && sortedIds[cursor - 1] < id && id <= sortedIds[cursor]) return cursor;

    let low = 0;
    let high = sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (sortedIds[middle] < id) low = middle + 1;
      else high = middle;
    }
    this.cursor = low;
    return low;
  }
}
