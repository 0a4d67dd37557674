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

/** The objects of a file that the catalog is built from. A street can also be a sight. */
export interface MapObjects {
  sights: MapObject[];
  /** Settlements and administrative boundaries. */
  territories: MapObject[];
  /** Streets outnumber the rest, so each shape is built during iteration and not retained. */
  streets: Generator<MapObject>;
  addressCounts: { city: AddressCounts; district: AddressCounts };
}

export function formatPlaceId({ type, id }: MapObject): string {
  return `osm:${type[0]}${id}`;
}
