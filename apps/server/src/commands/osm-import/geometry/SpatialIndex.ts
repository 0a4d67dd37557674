import type { BoundingBox, Coordinates } from '@tour-guide/geo';
import Flatbush from 'flatbush';

const LONGITUDE_SHIFTS = [0, -360, 360];

/** Finds items by bounding box. Boxes may extend past the antimeridian, as those of a `Shape` do. */
export class SpatialIndex<Item> {
  /** Null without items, which Flatbush does not allow. */
  private readonly tree: Flatbush | null = null;

  constructor(
    private readonly items: readonly Item[],
    getBox: (item: Item) => BoundingBox,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const { west, south, east, north } of items.map(getBox)) this.tree.add(west, south, east, north);
    this.tree.finish();
  }

  findInBox({ west, south, east, north }: BoundingBox): Item[] {
    const items: Item[] = [];
    for (const shift of LONGITUDE_SHIFTS) {
      if (!this.tree || east + shift < this.tree.minX || west + shift > this.tree.maxX) continue;
      const indexes = this.tree.search(west + shift, south, east + shift, north);
      for (const index of indexes) items.push(this.items[index]);
    }
    return items;
  }

  findAtPoint({ lat, lng }: Coordinates): Item[] {
    return this.findInBox({ west: lng, south: lat, east: lng, north: lat });
  }
}
