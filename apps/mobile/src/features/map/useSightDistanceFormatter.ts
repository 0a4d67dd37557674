import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { useLocationFix } from '../../contexts/stateHooks';
import { useDistanceFormatter } from '../common/useDistanceFormatter';

/** Distances are from the user when their position is known, and otherwise from `center`. */
export function useSightDistanceFormatter(center: Coordinates): (sight: Coordinates) => string | null {
  const fix = useLocationFix();
  const formatDistance = useDistanceFormatter();
  return (sight) => {
    const distanceMeters = getDistanceMeters(fix ?? center, sight);
    // A search result is its own `center`, and "0 m" would imply that the user is there.
    return !fix && distanceMeters === 0 ? null : formatDistance(distanceMeters);
  };
}
