import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocationFix, useSettings } from '../../contexts/stateHooks';
import { selectOriginFix } from '../../domain/mapView';
import { formatDistance, formatMaxDistance } from '../../i18n/formatDistance';
import { useMapView } from './useMapView';

/** From a less accurate position, only an upper bound of the distance is shown. */
const MAX_PRECISE_ACCURACY_METERS = 100;

interface SightDistances {
  /** The user's position, or the center of an area that the user is not in. */
  origin: Coordinates;
  isFromUser: boolean;
  /** From `origin`. Null for a sight that is the area's center. */
  formatSightDistance: (sight: Coordinates) => string | null;
  /** Null without a position. */
  formatDistanceFromUser: (sight: Coordinates) => string | null;
}

export function useSightDistances(): SightDistances {
  const { i18n } = useRuntime();
  const settings = useSettings();
  const view = useMapView();
  const fix = useLocationFix();
  const originFix = selectOriginFix(view, fix);
  const origin = originFix ?? view.area?.center ?? view.region;

  function formatDistanceFromUser(sight: Coordinates): string | null {
    if (!fix) return null;
    const distanceMeters = getDistanceMeters(fix, sight);
    const accuracyMeters = fix.accuracyMeters ?? 0;
    return accuracyMeters > MAX_PRECISE_ACCURACY_METERS
      ? formatMaxDistance(i18n, distanceMeters + accuracyMeters, settings)
      : formatDistance(i18n, distanceMeters, settings);
  }

  function formatDistanceFromCenter(sight: Coordinates): string | null {
    const distanceMeters = getDistanceMeters(origin, sight);
    // A search result is the center of its own area, and "0 m" would imply that the user is there.
    return distanceMeters === 0 ? null : formatDistance(i18n, distanceMeters, settings);
  }

  return {
    origin,
    isFromUser: originFix !== null,
    formatSightDistance: originFix ? formatDistanceFromUser : formatDistanceFromCenter,
    formatDistanceFromUser,
  };
}
