import { useIsFocused } from '@react-navigation/native';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsLocationGranted } from '../../contexts/stateHooks';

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
  const { locationStore } = useRuntime();
  const isGranted = useIsLocationGranted();
  const isFocused = useIsFocused();
  const [isExplanationRequested, setIsExplanationRequested] = useState(false);
  const currentRequestId = useRef(0);

  function requestPosition(): void {
    const requestId = ++currentRequestId.current;
    let shownPosition: Coordinates | null = null;
    void locationStore.locateUser((position) => {
      if (requestId !== currentRequestId.current) return;
      if (shownPosition && getDistanceMeters(shownPosition, position) < MIN_CORRECTION_METERS) return;
      shownPosition = position;
      onLocated(position);
    });
  }

  const handlePermissionGrant = useEffectEvent(() => {
    // A walk can obtain the permission too, and must not lead to a query at the user's position.
    if (isFocused) requestPosition();
  });
  useEffect(() => {
    if (isGranted) handlePermissionGrant();
  }, [isGranted]);

  useEffect(
    () => (isGranted && isFocused ? locationStore.watchFixes() : undefined),
    [isGranted, isFocused, locationStore],
  );

  return {
    isExplainingPermission: isExplanationRequested && !isGranted,
    dismissExplanation: () => setIsExplanationRequested(false),
    locateUser: isGranted ? requestPosition : () => setIsExplanationRequested(true),
    cancelLocating: () => {
      currentRequestId.current++;
    },
  };
}
