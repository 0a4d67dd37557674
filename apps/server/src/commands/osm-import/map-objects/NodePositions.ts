import type { Position } from '@tour-guide/geo';
import type { NodeBatch } from '../pbf/elementTypes';
import { IdIndex } from './IdIndex';

/** The positions of the nodes that the kept ways and relations need. */
export class NodePositions {
  private readonly ids: IdIndex;
  /** NaN until the node is read. */
  private readonly lngs: Float64Array;
  private readonly lats: Float64Array;

  constructor(paths: number[][]) {
    this.ids = new IdIndex(paths);
    this.lngs = new Float64Array(this.ids.length).fill(NaN);
    this.lats = new Float64Array(this.ids.length);
  }

  /** Batches arrive in reverse. A node keeps the position that is last in the file, which is its newest. */
  addNodes({ ids, getPoint }: NodeBatch): void {
    for (let nodeIndex = ids.length - 1; nodeIndex >= 0; nodeIndex--) {
      const index = this.ids.findIndex(ids[nodeIndex]);
      if (index === -1 || !Number.isNaN(this.lngs[index])) continue;
      const { lat, lng } = getPoint(nodeIndex);
      this.lngs[index] = lng;
      this.lats[index] = lat;
    }
  }

  findPosition(id: number): Position | null {
    const index = this.ids.findIndex(id);
    return index === -1 || Number.isNaN(this.lngs[index]) ? null : [this.lngs[index], this.lats[index]];
  }
}
