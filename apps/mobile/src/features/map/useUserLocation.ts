import { useIsFocused } from '@react-navigation/native';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsLocationGranted } from '../../contexts/stateHooks';
import { useAppActivation } from '../common/useAppActivation';

/** A current position this close to the last known one is not worth another query. */
const MIN_CORRECTION_METERS = 75;

export interface UserLocation {
  isExplainingPermission: boolean;
  dismissExplanation: () => void;
  /** Finds the user's position, or explains the missing permission. */
  locateUser: () => void;
  /** Keeps a position that arrives late from moving the map away from what the user chose since. */
  cancelLocating: () => void;
}

/** Calls `onLocated` as soon as permission is granted, and on each `locateUser`. */
export function useUserLocation(onLocated: (position: Coordinates) => void): UserLocation {
  const { locationStore, walkGuide } = useRuntime();
  const isGranted = useIsLocationGranted();
  const isLocationDisabled = useStore(locationStore.store, ({ status }) => status === 'disabled');
  const isFocused = useIsFocused();
  const [isExplanationRequested, setIsExplanationRequested] = useState(false);
  const activeRequest = useRef<{ shownPosition: Coordinates | null } | null>(null);

  function showPosition(position: Coordinates): void {
    if (!activeRequest.current) return;
    const { shownPosition } = activeRequest.current;
    if (shownPosition && getDistanceMeters(shownPosition, position) < MIN_CORRECTION_METERS) return;
    activeRequest.current = { shownPosition: position };
    onLocated(position);
  }

  function requestPosition(): void {
    activeRequest.current = { shownPosition: null };
    void locationStore.locateUser(showPosition);
  }

  const handlePermissionGrant = useEffectEvent(() => {
    // A walk can obtain the permission too, and must not lead to a query at the user's position.
    if (isFocused) requestPosition();
  });
  useEffect(() => {
    if (isGranted) handlePermissionGrant();
  }, [isGranted]);

  // A watched fix completes a request that timed out, except during a walk, whose positions are never sent.
  const handleWatchedFix = useEffectEvent((position: Coordinates) => {
    const isWalkRunning = walkGuide.store.getState().walkId !== null;
    if (activeRequest.current?.shownPosition === null && !isWalkRunning) showPosition(position);
  });
  useEffect(() => {
    if (!isGranted || !isFocused || isLocationDisabled) return undefined;
    return locationStore.watchFixes((fix) => handleWatchedFix(fix));
  }, [isGranted, isFocused, isLocationDisabled, locationStore]);

  // The user can enable location services in system settings.
  useAppActivation(() => {
    if (isLocationDisabled && isFocused) void locationStore.locateUser(showPosition);
  });

  return {
    isExplainingPermission: isExplanationRequested && !isGranted,
    dismissExplanation: () => setIsExplanationRequested(false),
    locateUser: isGranted ? requestPosition : () => setIsExplanationRequested(true),
    cancelLocating: () => {
      activeRequest.current = null;
    },
  };
}
