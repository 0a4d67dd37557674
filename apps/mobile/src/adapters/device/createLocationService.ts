import * as Location from 'expo-location';
import type { LocationFix, LocationPermission } from '../../domain/location';
import type { LocationService } from '../../services/LocationService';
import { startTracking, stopTracking } from './locationTracking';
import { startForegroundUpdates, toLocationFix } from './locationUpdates';

/** An older position can be in the city that a traveler has left. */
const MAX_LAST_KNOWN_AGE_MS = 30 * 60_000;

export function createLocationService(): LocationService {
  return {
    getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
    isEnabled: Location.hasServicesEnabledAsync,
    getLastKnownFix: () => resolveFix(Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS })),
    getCurrentFix: () =>
      resolveFix(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }),
      ),
    watchFixes(onFix) {
      // Without permission there are no fixes to report, and getPermission tells the caller why.
      const pendingSubscription = startForegroundUpdates(onFix).catch(() => null);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
    startTracking,
    stopTracking,
  };
}

function toPermission({
  status,
  canAskAgain,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  switch (status) {
    case Location.PermissionStatus.GRANTED:
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
    case Location.PermissionStatus.DENIED:
      return canAskAgain ? 'denied' : 'blocked';
    case Location.PermissionStatus.UNDETERMINED:
      return 'undetermined';
  }
}

/** `request` rejects when permission is missing, location services are off or no provider has a position. */
async function resolveFix(request: Promise<Location.LocationObject | null>): Promise<LocationFix | null> {
  const location = await request.catch(() => null);
  return location && toLocationFix(location);
}
