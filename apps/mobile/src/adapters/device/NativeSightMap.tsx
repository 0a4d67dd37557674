import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactElement, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { type MapMarkerProps, type MapStyleElement, Marker, Polyline } from 'react-native-maps';
import type { MapMarker, SightMapProps } from '../../services/SightMap';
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
        <NativeMarker
          key={marker.key}
          marker={marker}
          onPress={({ timeStamp }) => {
            markerPressTimeRef.current = timeStamp;
            marker.onPress();
          }}
        />
      ))}
      {path && (
        <Polyline
          coordinates={path.points.map(toLatLng)}
          strokeColor={path.color}
          strokeWidth={PATH_WIDTH}
          lineCap="butt"
          lineDashPattern={path.isDashed ? [DASH_LENGTH, DASH_LENGTH] : undefined}
        />
      )}
    </MapView>
  );
}

interface NativeMarkerProps extends Pick<MapMarkerProps, 'onPress'> {
  marker: MapMarker;
}

/** The label is a marker of its own, or the empty corners around both would take the presses of other markers. */
function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactElement {
  const { icon, label, zIndex, accessibilityLabel } = marker;
  const sharedProps = { coordinate: toLatLng(marker), zIndex, onPress };
  return (
    <>
      <Marker {...sharedProps} anchor={CENTER_ANCHOR} accessibilityLabel={accessibilityLabel}>
        {icon}
      </Marker>
      {label && (
        // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
        <Marker
          key={label.key}
          {...sharedProps}
          anchor={{ x: 0.5 - label.offset.x / label.width, y: 0.5 - label.offset.y / label.height }}
          centerOffset={label.offset}
        >
          {label.element}
        </Marker>
      )}
    </>
  );
}
