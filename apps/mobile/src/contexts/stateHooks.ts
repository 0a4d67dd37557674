import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { isPermissionGranted, type LocationFix } from '../domain/location';
import type { Settings } from '../domain/settings';
import type { Tour } from '../domain/tour';
import type { Walk } from '../domain/walk/walk';
import { isSpeaking } from '../state/playback/queueState';
import { useRuntime } from './RuntimeContext';

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore.store);
}

export function useIsOnline(): boolean {
  const { networkService } = useRuntime();
  return useSyncExternalStore(networkService.subscribe, networkService.isOnline);
}

export function useIsScreenReaderEnabled(): boolean {
  const { screenReaderService } = useRuntime();
  return useSyncExternalStore(screenReaderService.subscribe, screenReaderService.isEnabled);
}

export function useIsSpeaking(): boolean {
  return useStore(useRuntime().speechQueue.store, isSpeaking);
}

export function useIsLocationGranted(): boolean {
  return useStore(useRuntime().locationStore.store, ({ permission }) => isPermissionGranted(permission));
}

export function useLocationFix(): LocationFix | null {
  return useStore(useRuntime().locationStore.store, ({ fix }) => fix);
}

export function useTours(): readonly Tour[] {
  return useStore(useRuntime().tourStore.store, ({ tours }) => tours);
}

export function useTour(tourId: string | null): Tour | undefined {
  return useStore(useRuntime().tourStore.store, ({ tours }) => tours.find(({ id }) => id === tourId));
}

export function useWalk(walkId: string | null): Walk | undefined {
  return useStore(useRuntime().walkStore.store, ({ walks }) => walks.find(({ id }) => id === walkId));
}
