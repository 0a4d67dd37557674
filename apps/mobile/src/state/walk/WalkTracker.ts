import type { Coordinates } from '@tour-guide/geo';
import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore } from 'zustand/vanilla';
import { isPermissionGranted, type LocationFix } from '../../domain/location';
import { runWithLock } from '../../domain/runWithLock';
import { isAccurateFix } from '../../domain/walk/detectArrival';
import { estimateSide, getHeadingDegrees, type Pose, type Side } from '../../domain/walk/side';
import type { LocationService, TrackingMode, TrackingOptions } from '../../services/LocationService';
import type { LocationStore } from '../LocationStore';

/**
 * Why arrivals are not detected, so that the user steps through the walk by hand.
 * `disabled`: location services are off. `unavailable`: the platform failed to start updates.
 */
const MANUAL_REASONS = ['denied', 'approximate', 'disabled', 'unavailable'] as const;
type ManualReason = (typeof MANUAL_REASONS)[number];

const RECENT_FIX_COUNT = 30;
/** Over a shorter distance, position noise decides the heading. */
const HEADING_BASELINE_METERS = 45;

type TrackerStatus = 'stopped' | 'starting' | TrackingMode | ManualReason;

interface TrackerState {
  status: TrackerStatus;
  /** The latest accurate fix. It is never stored or sent. */
  position: Pose | null;
}

interface Dependencies {
  locationService: LocationService;
  locationStore: LocationStore;
}

export function isTracking({ status }: TrackerState): boolean {
  return status === 'background' || status === 'foreground';
}

/** Runs the location updates of a walk. */
export class WalkTracker {
  readonly store = createStore<TrackerState>(() => ({ status: 'stopped', position: null }));

  /** Orders the platform calls, so that a stop cannot overtake a start that is still pending. */
  private readonly mutex = new Mutex();
  /** Null while no walk is running. */
  private options: TrackingOptions | null = null;
  private recentFixes: Coordinates[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  /** Shows the permission prompt, if permission is missing and the platform still offers it. */
  async startTracking(options: TrackingOptions): Promise<void> {
    const { locationService, locationStore } = this.dependencies;
    this.options = options;
    this.store.setState({ status: 'starting', position: null });
    if (!isPermissionGranted(await locationService.getPermission())) await locationStore.requestPermission();
    await this.refreshTracking();
  }

  stopTracking(): Promise<void> {
    this.options = null;
    this.recentFixes = [];
    this.store.setState({ status: 'stopped', position: null });
    return this.refreshTracking();
  }

  isManual(): boolean {
    return MANUAL_REASONS.some((reason) => reason === this.store.getState().status);
  }

  estimateSide(target: Coordinates): Side {
    return estimateSide(this.recentFixes, target);
  }

  /** Applies changes made in system settings. Call it when the app returns to the foreground. */
  refreshTracking(): Promise<void> {
    return runWithLock(this.mutex, async () => {
      const { options } = this;
      // Native location errors have no common type.
      const status = await this.applyOptions(options).catch((): TrackerStatus => 'unavailable');
      if (this.options === options) this.store.setState({ status });
    });
  }

  private async applyOptions(options: TrackingOptions | null): Promise<TrackerStatus> {
    const { locationService } = this.dependencies;
    const manualReason = options && (await this.findManualReason());
    if (!options || manualReason) {
      this.store.setState({ position: null });
      await locationService.stopTracking();
      return manualReason ?? 'stopped';
    }

    const state = this.store.getState();
    if (isTracking(state)) return state.status;

    await locationService.stopTracking();
    return locationService.startTracking({ ...options, onFix: (fix) => this.handleFix(fix) });
  }

  private async findManualReason(): Promise<ManualReason | null> {
    const { locationService } = this.dependencies;
    // With location services off, iOS also reports the permission as denied.
    if (!(await locationService.isEnabled())) return 'disabled';

    const permission = await locationService.getPermission();
    if (permission === 'precise') return null;
    return permission === 'approximate' ? 'approximate' : 'denied';
  }

  private handleFix(fix: LocationFix): void {
    if (!this.options) return;
    if (isAccurateFix(fix)) {
      const headingDegrees = getHeadingDegrees(this.recentFixes, fix, HEADING_BASELINE_METERS);
      this.store.setState({ position: { ...fix, headingDegrees } });
      this.recentFixes = [...this.recentFixes, fix].slice(-RECENT_FIX_COUNT);
    }
    this.options.onFix(fix);
  }
}
