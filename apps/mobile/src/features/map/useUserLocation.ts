import { useIsFocused } from '@react-navigation/native';
import type { Coordinates } from '@tour-guide/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsLocationGranted } from '../../contexts/stateHooks';
import { DEFAULT_RADIUS_METERS } from '../../domain/area';
import { useAppActivation } from '../common/useAppActivation';

export interface UserLocation {
  isExplainingPermission: boolean;
  dismissExplanation: () => void;
  /** Finds the user's position, or explains the missing permission. */
  locateUser: () => void;
}

/** Gives the map the user's position: when permission is granted, when the app resumes, and on `locateUser`. */
export function useUserLocation(): UserLocation {
  const { locationStore, mapViewStore, walkGuide } = useRuntime();
  const isGranted = useIsLocationGranted();
  const isLocationDisabled = useStore(locationStore.store, ({ status }) => status === 'disabled');
  const isFocused = useIsFocused();
  const [isExplanationRequested, setIsExplanationRequested] = useState(false);

  // The positions of a walk are never sent, so they must not move the map and cause a query.
  const isWalkRunning = (): boolean => walkGuide.store.getState().walkId !== null;

  const handlePermissionGrant = useEffectEvent(() => {
    // A walk can obtain the permission too, from its own screen.
    if (isFocused) mapViewStore.centerOnUser();
  });
  useEffect(() => {
    if (isGranted) handlePermissionGrant();
  }, [isGranted]);

  function completePositionRequest(position: Coordinates): void {
    if (!isWalkRunning()) mapViewStore.completePositionRequest(position);
  }
  const handleWatchedFix = useEffectEvent(completePositionRequest);
  useEffect(() => {
    if (!isGranted || !isFocused || isLocationDisabled) return undefined;
    return locationStore.watchFixes((fix) => handleWatchedFix(fix));
  }, [isGranted, isFocused, isLocationDisabled, locationStore]);

  useAppActivation(() => {
    if (!isGranted || !isFocused || locationStore.store.getState().status === 'locating') return;
    // The user can enable location services in system settings.
    if (isLocationDisabled) void locationStore.locateUser(completePositionRequest);
    else if (!isWalkRunning()) mapViewStore.followUser(DEFAULT_RADIUS_METERS);
  });

  return {
    isExplainingPermission: isExplanationRequested && !isGranted,
    dismissExplanation: () => setIsExplanationRequested(false),
    locateUser: () => (isGranted ? mapViewStore.centerOnUser() : setIsExplanationRequested(true)),
  };
}
