import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactElement, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { type MapStyleElement, Marker, Polyline } from 'react-native-maps';
import type { SightMapProps } from '../../services/SightMap';
import { toLatLng } from './mapRegions';
import { useMapRegion } from './useMapRegion';

/** Apple Maps also reports a marker press as a map press, once it has ruled out a double tap. */
const DUPLICATE_PRESS_INTERVAL_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const PATH_WIDTH = 3;
/** Android measures dashes in pixels, and iOS in points. */
const DASH_LENGTH = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(8) : 8;

/** Google Maps ignores `showsPointsOfInterests`. */
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

export function NativeSightMap({
  targetRegion,
  markers,
  path,
  showsUserLocation,
  onRegionChange,
  onBackgroundPress,
}: SightMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const markerPressTimeRef = useRef(-Infinity);
  const regionProps = useMapRegion(mapRef, { targetRegion, onRegionChange });

  return (
    <MapView
      ref={mapRef}
      testID="sight-map"
      style={StyleSheet.absoluteFill}
      {...regionProps}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      customMapStyle={GOOGLE_MAP_STYLE}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // A MapRegion describes only a flat map with north at the top.
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={({ timeStamp }) => {
        if (timeStamp - markerPressTimeRef.current > DUPLICATE_PRESS_INTERVAL_MS) onBackgroundPress?.();
      }}
    >
      {/* Reordering children makes the native map remove and add them again. */}
      {sortBy(markers, ['key']).map((marker) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={marker.zIndex}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={({ timeStamp }) => {
            markerPressTimeRef.current = timeStamp;
            marker.onPress();
          }}
        >
          {marker.icon}
        </Marker>
      ))}
      {path && (
        <Polyline
          coordinates={path.points.map(toLatLng)}
          strokeColor={path.color}
          strokeWidth={PATH_WIDTH}
          lineCap="butt"
          lineDashPattern={[DASH_LENGTH, DASH_LENGTH]}
        />
      )}
    </MapView>
  );
}
