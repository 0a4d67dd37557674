import type { Shape } from '../geometry/shapeTypes';
import type { AddressCounts } from '../localities/AddressCounts';
import type { ElementType } from '../pbf/elementTypes';
import type { Tags } from '../tags/tags';

/** A named node, way or relation with its geometry. */
export interface MapObject {
  type: ElementType;
  id: number;
  tags: Tags;
  shape: Shape;
}

/** The result of one read of a file. Objects are built during iteration, so they need not all stay in memory. */
export interface MapObjects {
  sights: Generator<MapObject>;
  streets: Generator<MapObject>;
  /** Settlements and administrative boundaries. */
  territories: Generator<MapObject>;
  addressCounts: { city: AddressCounts; district: AddressCounts };
  /** Of all relations in the file, kept or not. */
  relationCount: number;
}

export function formatPlaceId({ type, id }: MapObject): string {
  return `osm:${type[0]}${id}`;
}
