import { type RefObject, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { SightMapProps } from '../../services/SightMap';
import { fromNativeBounds, fromNativeRegion, toNativeRegion } from './mapRegions';

const ANIMATION_DURATION_MS = 400;
const COMPLETION_TIMEOUT_MS = 1_000;

/** Returns the `MapView` props that move the map to `targetRegion` and call `onRegionChange`. */
export function useMapRegion(
  mapRef: RefObject<MapView | null>,
  { targetRegion, onRegionChange }: Pick<SightMapProps, 'targetRegion' | 'onRegionChange'>,
): MapViewProps {
  const [initialRegion] = useState(() => toNativeRegion(targetRegion));
  const [isReady, setIsReady] = useState(false);
  const appliedRegionRef = useRef(targetRegion);
  const completionTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    // The native map drops animateToRegion until it is ready.
    if (!isReady || targetRegion === appliedRegionRef.current) return;
    appliedRegionRef.current = targetRegion;
    mapRef.current?.animateToRegion(toNativeRegion(targetRegion), durationMs);
  }, [mapRef, isReady, targetRegion, durationMs]);

  useEffect(() => () => clearTimeout(completionTimerRef.current), []);

  async function reportVisibleRegion(): Promise<void> {
    const bounds = await mapRef.current?.getMapBoundaries();
    if (bounds) onRegionChange?.(fromNativeBounds(bounds));
  }

  // On iOS there is no completion event for the initial region, nor for the first change after an
  // animateToRegion that MapKit did not animate.
  function startCompletionTimer(): void {
    if (Platform.OS !== 'ios') return;
    clearTimeout(completionTimerRef.current);
    completionTimerRef.current = setTimeout(() => void reportVisibleRegion(), COMPLETION_TIMEOUT_MS);
  }

  return {
    initialRegion,
    onMapReady() {
      setIsReady(true);
      startCompletionTimer();
    },
    onRegionChangeStart: startCompletionTimer,
    onRegionChangeComplete(region) {
      clearTimeout(completionTimerRef.current);
      onRegionChange?.(fromNativeRegion(region));
    },
  };
}
