import { type Coordinates, toRadians, wrapLongitude } from '@tour-guide/geo';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Polyline, Svg } from 'react-native-svg';
import type { SightMapProps } from '../src/services/SightMap';
import { useColors } from '../src/ui/theme';

/** A plain panel that shows `targetRegion`. It has no tiles and no gestures. */
export function PreviewSightMap({
  targetRegion,
  markers,
  path,
  onRegionChange,
  onBackgroundPress,
}: SightMapProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const reportRegion = useEffectEvent(() => onRegionChange?.(targetRegion));
  useEffect(() => reportRegion(), [targetRegion]);

  const lngScale = Math.cos(toRadians(targetRegion.lat));
  const pointsPerDegree = Math.min(
    height / targetRegion.latDelta,
    width / (targetRegion.lngDelta * lngScale),
  );

  function projectCoordinates({ lat, lng }: Coordinates): { left: number; top: number } {
    return {
      left: width / 2 + wrapLongitude(lng - targetRegion.lng) * lngScale * pointsPerDegree,
      top: height / 2 - (lat - targetRegion.lat) * pointsPerDegree,
    };
  }

  return (
    <View
      style={[styles.panel, { backgroundColor: colors.fill }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Pressable style={StyleSheet.absoluteFill} onPress={onBackgroundPress} />
      {path && (
        <Svg width={width} height={height}>
          <Polyline
            points={path.points
              .map(projectCoordinates)
              .map(({ left, top }) => `${left},${top}`)
              .join(' ')}
            fill="none"
            stroke={path.color}
            strokeWidth={3}
            strokeDasharray={path.isDashed ? '8 6' : undefined}
          />
        </Svg>
      )}
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
          style={[styles.marker, { ...projectCoordinates(marker), zIndex: marker.zIndex }]}
        >
          {marker.icon}
          {marker.label && (
            <View
              style={[
                styles.label,
                { transform: [{ translateX: marker.label.offset.x }, { translateY: marker.label.offset.y }] },
              ]}
            >
              {marker.label.element}
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden' },
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -100,
    right: -100,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
