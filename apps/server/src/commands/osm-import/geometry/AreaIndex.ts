import {
  containsPosition,
  type Coordinates,
  type Polygon,
  type Position,
  simplifyPath,
  unwrapLongitude,
} from '@tour-guide/geo';
import { getBoundingBox, getRingAreaSquareMeters } from './measurements';
import { MIN_RING_LENGTH, type Shape } from './shapeTypes';
import { SpatialIndex } from './SpatialIndex';

const TOLERANCE_METERS = 5;

interface Entry<Item> {
  item: Item;
  polygon: Polygon;
  areaSquareMeters: number;
}

/** Finds the items whose polygons contain a point. */
export class AreaIndex<Item extends { shape: Shape }> {
  private readonly index: SpatialIndex<Entry<Item>>;

  constructor(items: readonly Item[]) {
    const entries = items.flatMap((item) =>
      item.shape.polygons.map((polygon) => ({
        item,
        polygon: polygon.map(simplifyRing),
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
      .filter(({ polygon }) =>
        containsPosition(polygon, [unwrapLongitude(point.lng, polygon[0][0][0]), point.lat]),
      )
      .sort((first, second) => first.areaSquareMeters - second.areaSquareMeters)
      .map(({ item }) => item);
  }
}

function simplifyRing(ring: Position[]): Position[] {
  const simplifiedRing = simplifyPath(ring, TOLERANCE_METERS);
  return simplifiedRing.length >= MIN_RING_LENGTH ? simplifiedRing : ring;
}
