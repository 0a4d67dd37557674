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

/** The objects of a file that the catalog is built from. One object can be in several lists. */
export interface MapObjects {
  sights: MapObject[];
  /** Settlements and administrative boundaries. */
  territories: MapObject[];
  streets: MapObject[];
  addressCounts: { city: AddressCounts; district: AddressCounts };
}

export function formatPlaceId({ type, id }: MapObject): string {
  return `osm:${type[0]}${id}`;
}
