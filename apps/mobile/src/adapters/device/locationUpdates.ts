import * as Location from 'expo-location';
import type { LocationFix } from '../../domain/location';

/** At the default accuracy, Android reports a position only every 100 m. */
export const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  mayShowUserSettingsDialog: false,
};

export function toLocationFix({ coords }: Location.LocationObject): LocationFix {
  // An unknown accuracy is negative on iOS and 0 on Android.
  const accuracyMeters = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters };
}

/** Rejects without location permission. Updates stop while the app is in the background. */
export function startForegroundUpdates(
  onFix: (fix: LocationFix) => void,
): Promise<Location.LocationSubscription> {
  return Location.watchPositionAsync(UPDATE_OPTIONS, (location) => onFix(toLocationFix(location)));
}
