import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import { anchorToRegion, canSearchRegion, type MapView } from '../../domain/mapView';

export function useMapView(): MapView {
  const view = useStore(useRuntime().mapViewStore.store, (state) => state.view);
  const isOnline = useIsOnline();
  // Offline there is no "Search this area", so the area follows the map.
  const followsRegion = !isOnline && view.area !== null && canSearchRegion(view);
  return useMemo(() => (followsRegion ? anchorToRegion(view) : view), [followsRegion, view]);
}
