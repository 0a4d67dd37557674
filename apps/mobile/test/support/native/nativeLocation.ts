import { AppState, Platform } from 'react-native';
import { NativeModuleMock } from './NativeModuleMock';

export const nativeTaskManager = Object.assign(new NativeModuleMock(), {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  notifyTaskFinishedAsync: async () => undefined,
});

/** Imitates LocationModule.swift and LocationModule.kt of expo-location, without the "always" permission. */
class NativeLocation extends NativeModuleMock {
  permission;
  isEnabled;
  lastLocation;
  watchIds = new Set();
  /** The options of each registered task, which the system keeps across launches. */
  tasks = new Map();

  reset() {
    this.permission = { status: 'granted', canAskAgain: true, isPrecise: true };
    this.isEnabled = true;
    this.lastLocation = null;
    this.watchIds.clear();
    this.tasks.clear();
  }

  emitLocation(coords: { latitude: number; longitude: number; accuracy: number }) {
    const location = { coords, timestamp: Date.now() };
    this.lastLocation = location;
    this.executeTasks({ data: { locations: [location] }, error: null });
    if (AppState.currentState === 'background') return;
    for (const watchId of this.watchIds) this.sendEvent('Expo.locationChanged', { watchId, location });
  }

  executeTasks(body: { data: object | null; error: object | null }) {
    for (const taskName of this.tasks.keys()) {
      nativeTaskManager.sendEvent(nativeTaskManager.EVENT_NAME, { ...body, executionInfo: { taskName } });
    }
  }

  async getForegroundPermissionsAsync() {
    const { isPrecise, ...response } = this.permission;
    return Platform.OS === 'ios'
      ? { ...response, ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
      : { ...response, android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  }

  /** The user accepts the prompt. */
  async requestForegroundPermissionsAsync() {
    if (this.permission.canAskAgain) this.permission.status = 'granted';
    return this.getForegroundPermissionsAsync();
  }

  async hasServicesEnabledAsync() {
    return this.isEnabled;
  }

  async getLastKnownPositionAsync({ maxAge = Infinity }) {
    this.assertPermission();
    return this.lastLocation && Date.now() - this.lastLocation.timestamp <= maxAge ? this.lastLocation : null;
  }

  async getCurrentPositionAsync() {
    this.assertPermission();
    if (!this.isEnabled || !this.lastLocation) throw new Error('Current location is unavailable');
    return this.lastLocation;
  }

  async watchPositionImplAsync(watchId) {
    this.assertPermission();
    this.watchIds.add(watchId);
  }

  async removeWatchAsync(watchId) {
    this.watchIds.delete(watchId);
  }

  async startLocationUpdatesAsync(taskName, options) {
    this.assertPermission();
    if (Platform.OS === 'ios' && !this.isEnabled) throw new Error('Location services are disabled');
    if (Platform.OS === 'android' && (!options.foregroundService || AppState.currentState === 'background')) {
      throw new Error('Background location requires a foreground service that starts in the foreground');
    }
    this.tasks.set(taskName, options);
  }

  async hasStartedLocationUpdatesAsync(taskName) {
    return this.tasks.has(taskName);
  }

  async stopLocationUpdatesAsync(taskName) {
    if (!this.tasks.delete(taskName)) throw new Error(`Task '${taskName}' not found`);
  }

  private assertPermission() {
    if (this.permission.status !== 'granted') throw new Error('Not authorized to use location services');
  }
}

export const nativeLocation = new NativeLocation();
