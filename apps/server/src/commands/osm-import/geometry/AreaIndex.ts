import type { Coordinates, Polygon } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import { getBoundingBox, getRingAreaSquareMeters } from './measurements';
import { RingIndex } from './RingIndex';
import type { Shape } from './shapeTypes';
import { SpatialIndex } from './SpatialIndex';

interface Entry<Item> {
  item: Item;
  polygon: Polygon;
  areaSquareMeters: number;
}

/** Finds the items whose polygons contain a point. */
export class AreaIndex<Item extends { shape: Shape }> {
  private readonly index: SpatialIndex<Entry<Item>>;
  private readonly getRingIndex = memoize((polygon: Polygon) => new RingIndex(polygon));

  constructor(items: readonly Item[]) {
    const entries = items.flatMap((item) =>
      item.shape.polygons.map((polygon) => ({
        item,
        polygon,
        areaSquareMeters: getRingAreaSquareMeters(polygon[0]),
      })),
    );
    this.index = new SpatialIndex(entries, ({ polygon }) =>
      getBoundingBox({ polygons: [polygon], lines: [] }),
    );
  }

  /** Returns the smallest item first. */
  findContaining(point: Coordinates): Item[] {
    return this.index
      .findAtPoint(point)
      .filter(({ polygon }) => this.getRingIndex(polygon).containsPoint(point))
      .sort((first, second) => first.areaSquareMeters - second.areaSquareMeters)
      .map(({ item }) => item);
  }
}
