import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';

// Per JavaScript runtime, which outlives the activity and its components.
let wasActivityDestroyed = false;

/**
 * For the root component, which unmounts when Android destroys the activity. expo-speech then shuts its engine down
 * for good, so the next activity of the same process reloads the app, which creates the native modules again.
 * `onDestroy` must keep its identity between renders.
 */
export function useActivityDestruction(onDestroy: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    if (wasActivityDestroyed)
      void reloadAppAsync('The speech engine was shut down with the previous activity');
    return () => {
      wasActivityDestroyed = true;
      onDestroy();
    };
  }, [onDestroy]);
}
