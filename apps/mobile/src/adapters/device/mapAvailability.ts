import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** False in an Android build without a Google Maps key, where mounting the map crashes. Expo Go has its own key. */
export function isMapAvailable(): boolean {
  return (
    Platform.OS === 'ios' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasGoogleMapsKey === true
  );
}

/** Google is reported to reject Expo Go's key, which leaves the map black. See docs/app-release.md. */
export function isMapUnreliable(): boolean {
  return Platform.OS === 'android' && isRunningInExpoGo();
}
