import { Mutex } from 'es-toolkit/promise/mutex';
import { isRunningInExpoGo } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { runWithLock } from '../../domain/runWithLock';
import type { TrackingMode, TrackingOptions } from '../../services/LocationService';
import { startForegroundUpdates, toLocationFix, UPDATE_OPTIONS } from './locationUpdates';

const TASK_NAME = 'walk-location';

// The state is per process, like the task, which expo-task-manager requires to be defined at module scope.
let fixListener: TrackingOptions['onFix'] | null = null;
let foregroundSubscription: Location.LocationSubscription | null = null;
/** Without it, a stop could overtake a pending start and leave updates running. */
const mutex = new Mutex();

defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // The system restores the task after the app was killed during a walk.
  if (!fixListener) await stopTracking();
  // iOS reports a temporary loss of signal as an error, and continues.
  if (error) return;
  for (const location of data.locations) fixListener?.(toLocationFix(location));
});

export function startTracking({ notification, onFix }: TrackingOptions): Promise<TrackingMode> {
  fixListener = onFix;

  return runWithLock(mutex, async () => {
    // With location services off, Android registers the task and never runs it.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');

    await stopForegroundTracking();
    if (await startBackgroundTracking(notification)) return 'background';

    foregroundSubscription = await startForegroundUpdates((fix) => fixListener?.(fix));
    await activateKeepAwakeAsync(TASK_NAME);
    return 'foreground';
  });
}

export function stopTracking(): Promise<void> {
  fixListener = null;

  return runWithLock(mutex, async () => {
    await stopForegroundTracking();
    if (!isRunningInExpoGo() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}

/** Resolves to false where updates cannot continue in the background. */
async function startBackgroundTracking({ title, body }: TrackingOptions['notification']): Promise<boolean> {
  if (isRunningInExpoGo()) return false;

  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // iOS would pause while the user stands at a sight, and not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // With a foreground service, Android needs only the "while in use" permission.
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
    });
    return true;
  } catch {
    // Android refuses to start a foreground service once the app has left the foreground.
    return false;
  }
}

async function stopForegroundTracking(): Promise<void> {
  if (!foregroundSubscription) return;
  foregroundSubscription.remove();
  foregroundSubscription = null;
  await deactivateKeepAwake(TASK_NAME);
}
