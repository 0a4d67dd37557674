import { isPermissionGranted, type LocationFix, type LocationPermission } from '../../src/domain/location';
import type { LocationService, TrackingMode, TrackingOptions } from '../../src/services/LocationService';

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user chooses in the system's permission prompt. */
  promptResult: LocationPermission;
  isEnabled: boolean;
  /** Null keeps `getCurrentFix` pending until `emitFix`, as happens indoors. */
  fix: LocationFix | null;
  /** Null makes `startTracking` reject. */
  trackingMode: TrackingMode | null;
}

export interface FakeLocationService extends LocationService {
  setState: (changes: Partial<FakeLocationState>) => void;
  /** Moves the user, and reports the fix to watchers, tracking and pending `getCurrentFix` calls. */
  emitFix: (fix: LocationFix) => void;
  getPromptCount: () => number;
  isTracking: () => boolean;
}

const DEFAULT_STATE: FakeLocationState = {
  permission: 'undetermined',
  promptResult: 'precise',
  isEnabled: true,
  // In front of the Pantheon in Rome.
  fix: { lat: 41.899, lng: 12.4768, accuracyMeters: 10 },
  trackingMode: 'background',
};

export function createFakeLocationService(
  initialState: Partial<FakeLocationState> = {},
): FakeLocationService {
  const state = { ...DEFAULT_STATE, ...initialState };
  const watchers = new Set<(fix: LocationFix) => void>();
  const pendingResolvers: ((fix: LocationFix) => void)[] = [];
  let tracking: TrackingOptions | null = null;
  let promptCount = 0;

  const isAvailable = (): boolean => state.isEnabled && isPermissionGranted(state.permission);

  return {
    setState(changes) {
      Object.assign(state, changes);
    },
    emitFix(fix) {
      state.fix = fix;
      if (!isAvailable()) return;
      for (const listener of [...pendingResolvers.splice(0), ...watchers]) listener(fix);
      tracking?.onFix(fix);
    },
    getPromptCount: () => promptCount,
    isTracking: () => tracking !== null,
    getPermission: () => Promise.resolve(state.permission),
    requestPermission() {
      if (state.permission === 'undetermined' || state.permission === 'denied') {
        promptCount += 1;
        state.permission = state.promptResult;
      }
      return Promise.resolve(state.permission);
    },
    isEnabled: () => Promise.resolve(state.isEnabled),
    getLastKnownFix: () => Promise.resolve(isAvailable() ? state.fix : null),
    getCurrentFix() {
      if (!isAvailable()) return Promise.resolve(null);
      return state.fix
        ? Promise.resolve(state.fix)
        : new Promise((resolve) => pendingResolvers.push(resolve));
    },
    watchFixes(onFix) {
      watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
    startTracking(options) {
      if (!isAvailable() || !state.trackingMode) return Promise.reject(new Error('Location is unavailable'));
      tracking = options;
      return Promise.resolve(state.trackingMode);
    },
    stopTracking() {
      tracking = null;
      return Promise.resolve();
    },
  };
}
