import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { projectToPoints } from '../../../domain/mapRegion';
import type { Sight } from '../../../domain/sight';

/** In points, from the marker's center to the sheet. */
const MARKER_CLEARANCE = 44;

interface Props {
  selectedSight: Sight | undefined;
  /** In points from the top of the screen. */
  sheetTop: SharedValue<number>;
  children: ReactNode;
}

/**
 * Slides the map up with the sheet, as far as the selected marker needs to stay in view. Moving the map's region
 * instead would count as a pan, and move the start of a walk.
 */
export function MapAboveSheet({ selectedSight, sheetTop, children }: Props): ReactElement {
  const { mapViewStore } = useRuntime();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const markerBottom = useSharedValue(0);

  // The region is read once for each selection, so that the map does not slide against a later pan.
  useEffect(() => {
    if (!selectedSight) return;
    const { y } = projectToPoints(selectedSight, mapViewStore.getView().region, width);
    markerBottom.set(withTiming(Math.min(height, height / 2 + y + MARKER_CLEARANCE)));
    return () => markerBottom.set(withTiming(0));
  }, [mapViewStore, markerBottom, selectedSight, width, height]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, sheetTop.get() - markerBottom.get()) }],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}
