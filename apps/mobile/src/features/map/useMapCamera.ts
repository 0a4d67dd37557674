import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { type Area, DEFAULT_RADIUS_METERS, getSearchRadiusMeters } from '../../domain/area';
import { createRegion, type MapRegion, WORLD_REGION } from '../../domain/mapRegion';

/** Apple Maps does not report gestures, so panning is inferred from this much movement. */
const MIN_PAN_METERS = 150;

export interface MapCamera {
  /** Where sights are loaded. Null until there is a position or a search result. */
  area: Area | null;
  region: MapRegion;
  targetRegion: MapRegion;
  /** True after a pan, a zoom out or a jump to a search result, until the user searches there. */
  canSearchRegion: boolean;
  setRegion: (region: MapRegion) => void;
  moveToRegion: (region: MapRegion) => void;
  showArea: (center: Coordinates, radiusMeters?: number) => void;
  showSearchResult: (center: Coordinates) => void;
  searchRegion: () => Area;
}

export function useMapCamera(): MapCamera {
  const { nearbyCache, tourStore } = useRuntime();
  const [area, setArea] = useState(() => {
    // Offline and without location, the last area is the only way to the saved sights.
    const center =
      nearbyCache.store.getState().savedAreas.at(0)?.request ?? tourStore.getTours().at(0)?.sight;
    return center ? createArea(center) : null;
  });
  const [targetRegion, setTargetRegion] = useState(
    area ? createRegion(area.center, area.radiusMeters) : WORLD_REGION,
  );
  const [region, setRegion] = useState(targetRegion);
  const [panOrigin, setPanOrigin] = useState<Coordinates>(targetRegion);

  function jumpToArea(nextArea: Area): void {
    const nextRegion = createRegion(nextArea.center, nextArea.radiusMeters);
    setArea(nextArea);
    setTargetRegion(nextRegion);
    setRegion(nextRegion);
  }

  function showArea(center: Coordinates, radiusMeters?: number): void {
    jumpToArea(createArea(center, radiusMeters));
    setPanOrigin(center);
  }

  function searchRegion(): Area {
    const nextArea = createArea(region, getSearchRadiusMeters(region));
    setArea(nextArea);
    setPanOrigin(region);
    return nextArea;
  }

  const isZoomedOut = area !== null && getSearchRadiusMeters(region) > area.radiusMeters;
  return {
    area,
    region,
    targetRegion,
    canSearchRegion: isZoomedOut || getDistanceMeters(region, panOrigin) > MIN_PAN_METERS,
    setRegion,
    moveToRegion: setTargetRegion,
    showArea,
    showSearchResult: (center) => jumpToArea(createArea(center)),
    searchRegion,
  };
}

function createArea({ lat, lng }: Coordinates, radiusMeters = DEFAULT_RADIUS_METERS): Area {
  return { center: { lat, lng }, radiusMeters };
}
