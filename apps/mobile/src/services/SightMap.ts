import type { Coordinates } from '@tour-guide/geo';
import type { ComponentType, ReactElement } from 'react';
import type { LabelOffset } from '../domain/layOutMarkerLabels';
import type { MapRegion } from '../domain/mapRegion';

interface MarkerLabel {
  /** Changes whenever `element` looks different or moves. */
  key: string;
  element: ReactElement;
  /** In points. `element` can be narrower when `offset.x` is 0. */
  width: number;
  height: number;
  offset: LabelOffset;
}

export interface MapMarker extends Coordinates {
  /** Changes whenever `icon` looks different, so a map can draw each icon once. */
  key: string;
  /** Centered on the coordinates. */
  icon: ReactElement;
  /** Drawn at the marker's `zIndex`. A press on it is a press on the marker. */
  label?: MarkerLabel;
  accessibilityLabel: string;
  zIndex: number;
  onPress: () => void;
}

export interface SightMapProps {
  /** The map starts here, and moves whenever it receives a different object. */
  targetRegion: MapRegion;
  markers: readonly MapMarker[];
  path?: { points: readonly Coordinates[]; color: string; isDashed: boolean };
  showsUserLocation: boolean;
  /** Fires when the map comes to rest, after a gesture or a new `targetRegion`. */
  onRegionChange?: (region: MapRegion) => void;
  /** Fires for a press that hits no marker. */
  onBackgroundPress?: () => void;
}

/** Fills its parent view. */
export type SightMapComponent = ComponentType<SightMapProps>;
