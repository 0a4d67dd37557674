import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { type Area, createArea, getSearchRadiusMeters, isInArea } from './area';
import type { LocationFix } from './location';
import { createRegion, type MapRegion, WORLD_REGION } from './mapRegion';

/** Apple Maps does not report gestures, so panning is inferred from this much movement. */
const MIN_PAN_METERS = 150;

export interface MapView {
  /** Where sights are loaded. Null until there is a position, a search result or a stored area. */
  area: Area | null;
  /** What `area` is centered on. `initial` is the view at launch, and `region` a part of the map that the user chose. */
  anchor: 'initial' | 'user' | 'searchResult' | 'region';
  /** The visible part of the map. */
  region: MapRegion;
  /** Where the app last moved the map. Gestures change only `region`. */
  targetRegion: MapRegion;
}

export function createMapView(area: Area | null, anchor: MapView['anchor']): MapView {
  const region = area ? createRegion(area.center, area.radiusMeters) : WORLD_REGION;
  return { area, anchor, region, targetRegion: region };
}

/** Moves the area to the visible region, and leaves the map where it is. */
export function anchorToRegion(view: MapView): MapView {
  return { ...view, area: createArea(view.region, getSearchRadiusMeters(view.region)), anchor: 'region' };
}

export function isPannedFrom({ region }: MapView, center: Coordinates): boolean {
  return getDistanceMeters(region, center) > MIN_PAN_METERS;
}

/** True after a pan, a zoom out or a jump to a search result, until the user searches there. */
export function canSearchRegion(view: MapView): boolean {
  const { area, anchor, region, targetRegion } = view;
  if (!area) return isPannedFrom(view, targetRegion);
  const isZoomedOut = getSearchRadiusMeters(region) > area.radiusMeters;
  return anchor === 'searchResult' || isZoomedOut || isPannedFrom(view, area.center);
}

export function isMovedByUser(view: MapView): boolean {
  return view.anchor === 'searchResult' || view.anchor === 'region' || isPannedFrom(view, view.targetRegion);
}

/** Returns `fix` if distances are measured from the user, and null if they are measured from the area's center. */
export function selectOriginFix({ area, anchor }: MapView, fix: LocationFix | null): LocationFix | null {
  if (!fix || !area) return fix;
  return anchor === 'user' || isInArea(fix, area) ? fix : null;
}
