import type { Position } from '@tour-guide/geo';
import { UNITS_PER_DEGREE } from '../geometry/normalizePosition';
import type { NodeBatch } from '../pbf/elementTypes';
import { IdIndex } from './IdIndex';

/** Out of the range of longitudes. */
const UNREAD = 2 ** 31 - 1;

/** The positions of the nodes that the kept ways and relations need. */
export class NodePositions {
  private readonly ids: IdIndex;
  private readonly lngs: Int32Array;
  private readonly lats: Int32Array;

  constructor(paths: number[][]) {
    this.ids = new IdIndex(paths);
    this.lngs = new Int32Array(this.ids.length).fill(UNREAD);
    this.lats = new Int32Array(this.ids.length);
  }

  /** Batches arrive in reverse. A node keeps the position that is last in the file, which is its newest. */
  addNodes({ ids, getPoint }: NodeBatch): void {
    for (let nodeIndex = ids.length - 1; nodeIndex >= 0; nodeIndex--) {
      const index = this.ids.findIndex(ids[nodeIndex]);
      if (index === -1 || this.lngs[index] !== UNREAD) continue;
      const { lat, lng } = getPoint(nodeIndex);
      this.lngs[index] = Math.round(lng * UNITS_PER_DEGREE);
      this.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
    }
  }

  findPosition(id: number): Position | null {
    const index = this.ids.findIndex(id);
    if (index === -1 || this.lngs[index] === UNREAD) return null;
    return [this.lngs[index] / UNITS_PER_DEGREE, this.lats[index] / UNITS_PER_DEGREE];
  }
}
