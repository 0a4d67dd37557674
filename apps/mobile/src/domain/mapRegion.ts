import type { Coordinates } from '@tour-guide/geo';

/** The visible part of the map: its center, and its positive extent in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}
