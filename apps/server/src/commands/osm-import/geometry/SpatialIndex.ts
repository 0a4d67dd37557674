import type { BoundingBox, Coordinates } from '@tour-guide/geo';
import Flatbush from 'flatbush';
import { getCellBox, memoizeByCell } from './gridCells';
import { containsPoint } from './measurements';

const LONGITUDE_SHIFTS = [0, -360, 360];

/** Finds items by bounding box. Boxes may extend past the antimeridian, as those of a `Shape` do. */
export class SpatialIndex<Item> {
  private readonly boxes: BoundingBox[];
  /** Null without items, which Flatbush does not allow. */
  private readonly tree: Flatbush | null = null;
  private readonly findCellIndexes = memoizeByCell((point) => this.findIndexes(getCellBox(point)));

  constructor(
    private readonly items: readonly Item[],
    getBox: (item: Item) => BoundingBox,
  ) {
    this.boxes = items.map(getBox);
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const { west, south, east, north } of this.boxes) this.tree.add(west, south, east, north);
    this.tree.finish();
  }

  findInBox(box: BoundingBox): Item[] {
    return this.findIndexes(box).map((index) => this.items[index]);
  }

  findAtPoint(point: Coordinates): Item[] {
    return this.findCellIndexes(point)
      .filter((index) => containsPoint(this.boxes[index], point))
      .map((index) => this.items[index]);
  }

  private findIndexes({ west, south, east, north }: BoundingBox): number[] {
    return LONGITUDE_SHIFTS.flatMap(
      (shift) => this.tree?.search(west + shift, south, east + shift, north) ?? [],
    );
  }
}
