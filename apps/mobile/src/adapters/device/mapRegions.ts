import { type Coordinates, wrapLongitude } from '@tour-guide/geo';
import type { BoundingBox, LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../domain/mapRegion';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return {
    lat: latitude,
    lng: wrapLongitude(longitude),
    latDelta: latitudeDelta,
    lngDelta: toPositiveDelta(longitudeDelta),
  };
}

export function fromNativeBounds({ northEast, southWest }: BoundingBox): MapRegion {
  const latDelta = northEast.latitude - southWest.latitude;
  const lngDelta = toPositiveDelta(northEast.longitude - southWest.longitude);
  return {
    lat: southWest.latitude + latDelta / 2,
    lng: wrapLongitude(southWest.longitude + lngDelta / 2),
    latDelta,
    lngDelta,
  };
}

/** The east edge minus the west edge is negative across the antimeridian. */
function toPositiveDelta(lngDelta: number): number {
  return lngDelta < 0 ? lngDelta + 360 : lngDelta;
}
