import type { Coordinates } from '@tour-guide/geo';

export interface LocationFix extends Coordinates {
  /** Null when the platform does not report it. */
  accuracyMeters: number | null;
}

/** `denied` can be requested again; `blocked` changes only in system settings. */
export type LocationPermission = 'precise' | 'approximate' | 'undetermined' | 'denied' | 'blocked';

export function isPermissionGranted(permission: LocationPermission): boolean {
  return permission === 'precise' || permission === 'approximate';
}
