import { delay } from 'es-toolkit/promise/delay';
import { createStore } from 'zustand/vanilla';
import { isPermissionGranted, type LocationFix, type LocationPermission } from '../domain/location';
import type { LocationService } from '../services/LocationService';

const LOCATION_TIMEOUT_MS = 10_000;
/** With approximate permission the system displaces a position by about this much or more. */
const MIN_APPROXIMATE_ACCURACY_METERS = 2_000;

export interface LocationState {
  permission: LocationPermission;
  /** The user's latest known position. It is never stored. */
  fix: LocationFix | null;
  status: 'idle' | 'locating' | 'unavailable' | 'disabled';
}

export class LocationStore {
  readonly store = createStore<LocationState>(() => ({
    permission: 'undetermined',
    fix: null,
    status: 'idle',
  }));

  constructor(private readonly locationService: LocationService) {}

  async loadPermission(): Promise<void> {
    this.setPermission(await this.locationService.getPermission());
  }

  async requestPermission(): Promise<void> {
    this.setPermission(await this.locationService.requestPermission());
  }

  /** Calls `onFix` with the last known position, then with the current one if it arrives in time. */
  async locateUser(onFix: (fix: LocationFix) => void): Promise<void> {
    if (!(await this.locationService.isEnabled())) {
      this.store.setState({ fix: null, status: 'disabled' });
      return;
    }

    const lastKnownFix = await this.locationService.getLastKnownFix();
    this.store.setState({ fix: lastKnownFix && this.limitAccuracy(lastKnownFix), status: 'locating' });
    if (lastKnownFix) onFix(lastKnownFix);

    const currentFix = await Promise.race([this.locationService.getCurrentFix(), delay(LOCATION_TIMEOUT_MS)]);
    if (!currentFix) {
      this.store.setState(({ status }) => ({ status: status === 'locating' ? 'unavailable' : status }));
      return;
    }
    this.setFix(currentFix);
    onFix(currentFix);
  }

  /** Keeps `fix` current and reports it to `onFix`, until the returned function is called. */
  watchFixes(onFix: (fix: LocationFix) => void): () => void {
    return this.locationService.watchFixes((fix) => {
      this.setFix(fix);
      onFix(fix);
    });
  }

  dismissFailure(): void {
    this.store.setState({ status: 'idle' });
  }

  private setFix(fix: LocationFix): void {
    this.store.setState({ fix: this.limitAccuracy(fix), status: 'idle' });
  }

  private limitAccuracy(fix: LocationFix): LocationFix {
    if (this.store.getState().permission !== 'approximate') return fix;
    return { ...fix, accuracyMeters: Math.max(fix.accuracyMeters ?? 0, MIN_APPROXIMATE_ACCURACY_METERS) };
  }

  private setPermission(permission: LocationPermission): void {
    this.store.setState(
      isPermissionGranted(permission) ? { permission } : { permission, fix: null, status: 'idle' },
    );
  }
}
