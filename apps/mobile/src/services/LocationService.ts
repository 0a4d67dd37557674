import type { LocationFix, LocationPermission } from '../domain/location';

export interface TrackingOptions {
  /** The texts of Android's foreground service notification. */
  notification: { title: string; body: string };
  onFix: (fix: LocationFix) => void;
}

/** `foreground` means that fixes stop when the screen locks, so the screen is kept awake. */
export type TrackingMode = 'background' | 'foreground';

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Location services can be switched off while permission is granted. */
  isEnabled: () => Promise<boolean>;
  getLastKnownFix: () => Promise<LocationFix | null>;
  /** Resolves to null when the platform reports a failure. Has no timeout, and can stay pending indoors. */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground, until the returned function is called. */
  watchFixes: (onFix: (fix: LocationFix) => void) => () => void;
  /** Starts high-accuracy updates for a walk. Call it in the foreground. Rejects when none can start. */
  startTracking: (options: TrackingOptions) => Promise<TrackingMode>;
  /** Also stops updates that an earlier process of the app left registered. */
  stopTracking: () => Promise<void>;
}
